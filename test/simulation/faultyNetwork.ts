import { setTimeout as sleep } from 'node:timers/promises';
import {
  dropRequest,
  duplicateRequest,
  loseResponse,
  passRequest,
  respondWithServerError,
} from '@/test/support/networkFaults';

const RESPONSE_DELAY_MS = 60;
const REPLAY_DELAY_MS = 100;

export const REQUEST_FAULTS = {
  dropRequest,
  loseResponse,
  duplicateRequest,
  respondWithServerError,

  async failAfterCommit(config, send) {
    await send();
    return respondWithServerError(config);
  },

  async delayResponse(_config, send) {
    const response = await send();
    await sleep(RESPONSE_DELAY_MS);
    return response;
  },

  /** A copy reaches the server after later requests, even if the app has restarted by then. */
  replayLater(config, send, network) {
    const overrides = { headers: config.headers.concat(), signal: undefined, timeout: 0 };
    network.trackRequest(sleep(REPLAY_DELAY_MS).then(() => send(overrides)));
    return send();
  },

  expireToken(config, send, network) {
    network.isTokenExpired = true;
    return sendWithInvalidToken(config, send);
  },
};

function sendWithInvalidToken(config, send) {
  return send({ headers: config.headers.concat({ Authorization: 'Bearer expired' }) });
}

/** Applies `faultNames` to the device's next requests, one each. A null entry passes its request. */
export function installFaultyNetwork(device, faultNames) {
  const network = {
    faultNames: [...faultNames],
    isTokenExpired: false,
    pendingRequests: new Set(),
    trackRequest(request) {
      network.pendingRequests.add(request);
      void Promise.allSettled([request]).then(() => network.pendingRequests.delete(request));
      return request;
    },
  };

  async function applyNextFault(config, send) {
    if (config.url === '/auth/refresh') network.isTokenExpired = false;
    if (network.isTokenExpired) return sendWithInvalidToken(config, send);
    const applyFault = REQUEST_FAULTS[network.faultNames.shift()] ?? passRequest;
    return applyFault(config, send, network);
  }

  device.network.intercept = (config, send) => network.trackRequest(applyNextFault(config, send));
  return network;
}
