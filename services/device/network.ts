import { getAdapter, type AxiosAdapter } from 'axios';
import { addNetworkStateListener } from 'expo-network';

export interface Network {
  sendRequest: AxiosAdapter;
  openSocket: (url: string) => WebSocket;
  /** Reports that connectivity changed. The system's own verdict is unreliable, so none is passed. */
  subscribe: (listener: () => void) => () => void;
}

export const deviceNetwork: Network = {
  // The XHR adapter accepts React Native's { uri, name, type } form parts; global fetch does not.
  sendRequest: (config) => getAdapter('xhr')(config),
  openSocket: (url) => new WebSocket(url),
  subscribe(listener) {
    const subscription = addNetworkStateListener(() => listener());
    return () => subscription.remove();
  },
};
