import type { AxiosInstance, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import type { AppServices } from '@/services/device/appServices';
import { hasErrorCode } from './errors';
import { refreshSession } from './generated/api';
import type { AuthSession } from './generated/api.schemas';
import { createHttpClient } from './httpClient';

export type Tokens = Pick<AuthSession, 'accessToken' | 'refreshToken'>;

interface SessionClientOptions {
  services: AppServices;
  tokens: Tokens;
  signal: AbortSignal;
  onRefreshed: (tokens: Tokens) => Promise<void>;
  /** Called only when the server refuses the refresh token, never when it is unreachable. */
  onRefreshRefused: () => void;
}

export interface SessionClient {
  api: AxiosInstance;
  getAccessToken: () => string;
}

/** A client that sends the user's access token, and refreshes it once after a 401. */
export function createSessionClient(options: SessionClientOptions): SessionClient {
  const { services, signal } = options;
  const { refreshToken } = options.tokens;
  let { accessToken } = options.tokens;
  let sharedRefresh: Promise<void> | null = null;

  async function refreshAccessToken(): Promise<void> {
    try {
      ({ accessToken } = await refreshSession(
        { refreshToken },
        createHttpClient(services, signal),
      ));
      await options.onRefreshed({ accessToken, refreshToken });
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token')) options.onRefreshRefused();
      throw error;
    } finally {
      sharedRefresh = null;
    }
  }

  function sendWithToken(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    config.headers.setAuthorization(`Bearer ${accessToken}`);
    return services.network.sendRequest(config);
  }

  async function sendWithRefresh(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const sentToken = accessToken;
    const response = await sendWithToken(config);
    if (response.status !== 401) return response;
    if (sentToken === accessToken) {
      sharedRefresh ??= refreshAccessToken();
      await sharedRefresh;
    }
    return sendWithToken(config);
  }

  const api = createHttpClient(services, signal);
  api.defaults.adapter = sendWithRefresh;
  return { api, getAccessToken: () => accessToken };
}
