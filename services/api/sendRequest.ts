import type { AxiosInstance, AxiosRequestConfig } from 'axios';

/** Every generated API function calls this, with the client as its last argument. */
export const sendRequest = async <Body>(
  config: AxiosRequestConfig,
  client: AxiosInstance,
): Promise<Body> => (await client.request<Body>(config)).data;
