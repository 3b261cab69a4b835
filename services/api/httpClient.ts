import { create, isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import { API_MARKER_HEADER } from '@/server/src/domain/sync';
import type { AppServices } from '@/services/device/appServices';
import { ApiError, UnreachableError } from './errors';
import type { ErrorBody } from './generated/api.schemas';

const REQUEST_TIMEOUT_MS = 20_000;
export const FILE_TRANSFER_TIMEOUT_MS = 180_000;

function readErrorBody({ data, config }: AxiosResponse<unknown>): ErrorBody {
  if (config.responseType !== 'arraybuffer') return data as ErrorBody;
  return JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) as ErrorBody;
}

function checkResponse(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  if (!response.headers[API_MARKER_HEADER]) {
    throw new UnreachableError(
      `Response with status ${response.status} lacks ${API_MARKER_HEADER}`,
    );
  }
  if (response.status >= 400) throw new ApiError(response.status, readErrorBody(response));
  return response;
}

function rethrowTransportError(error: unknown): never {
  throw isAxiosError(error) ? new UnreachableError(error.message) : error;
}

/** A client whose requests fail with ApiError or UnreachableError. */
export function createHttpClient(
  { apiUrl, network }: AppServices,
  signal?: AbortSignal,
): AxiosInstance {
  const client = create({
    baseURL: apiUrl,
    adapter: network.sendRequest,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    signal,
  });
  client.interceptors.response.use(checkResponse, rethrowTransportError);
  return client;
}
