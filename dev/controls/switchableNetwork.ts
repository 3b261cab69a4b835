import type { Network } from '@/services/device/network';
import { AxiosError } from 'axios';
import type { DevStore } from './devState';

/** Wraps `network` so that `isOffline` acts like airplane mode. */
export function createSwitchableNetwork(network: Network, store: DevStore): Network {
  let latestSocket: WebSocket | undefined;
  store.subscribe(({ isOffline }) => {
    if (isOffline) latestSocket?.close();
  });

  return {
    async sendRequest(config) {
      if (store.getState().isOffline)
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return network.sendRequest(config);
    },
    openSocket(url) {
      latestSocket = network.openSocket(url);
      if (store.getState().isOffline) latestSocket.close();
      return latestSocket;
    },
    subscribe(listener) {
      const unsubscribeNetwork = network.subscribe(listener);
      const unsubscribeStore = store.subscribe((state, previous) => {
        if (state.isOffline !== previous.isOffline) listener();
      });
      return () => {
        unsubscribeNetwork();
        unsubscribeStore();
      };
    },
  };
}
