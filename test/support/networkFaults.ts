import { AxiosError } from 'axios';
import { API_MARKER_HEADER } from '@/server/src/domain/sync';

export function passRequest(_config, send) {
  return send();
}

export function dropRequest(config) {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** The server handles the request, and the response never arrives. */
export async function loseResponse(config, send) {
  await send();
  return dropRequest(config);
}

/** The server handles two copies of the request concurrently. */
export async function duplicateRequest(config, send) {
  // The adapter writes each copy's multipart boundary to its headers.
  const [response] = await Promise.all([send({ headers: config.headers.concat() }), send()]);
  return response;
}

export function respondWithServerError(config) {
  return buildErrorResponse(config, 500, 'internal_error');
}

export function buildErrorResponse(config, status, code) {
  return {
    config,
    status,
    headers: { [API_MARKER_HEADER]: '1' },
    data: JSON.stringify({ code, message: 'Injected fault' }),
  };
}

/** Returns an interceptor that treats the device's current access token as expired. */
export async function expireAccessToken(device, next = passRequest) {
  const { accessToken } = JSON.parse(await device.services.secureStore.getItem('auth.tokens'));
  return (config, send) =>
    config.headers.Authorization === `Bearer ${accessToken}`
      ? buildErrorResponse(config, 401, 'invalid_token')
      : next(config, send);
}

/** Fakes the app's timers only. Sockets, HTTP and waitUntil keep running in real time. */
export function installFakeTimers() {
  jest.useFakeTimers({
    doNotFake: [
      'Date',
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'performance',
      'hrtime',
    ],
  });
}
