import { createPushEmitter, type PushGateway, type PushMessage } from '@/services/push/pushGateway';

export interface ScriptedPushGateway extends PushGateway {
  /** Delivers `message` only if `token` is the registered one, as a push service does. */
  send: (token: string, message: PushMessage) => void;
}

/** A stand-in for a push service, driven by the dev panel and by tests. */
export function createScriptedPushGateway(): ScriptedPushGateway {
  const { emit, onMessage } = createPushEmitter();
  let registeredToken: string | null = null;
  return {
    onMessage,
    register(token) {
      registeredToken = token;
    },
    send(token, message) {
      if (token === registeredToken) emit(message);
    },
  };
}

export function mergePushGateways(...gateways: PushGateway[]): PushGateway {
  return {
    register: (token) => gateways.forEach((gateway) => gateway.register(token)),
    onMessage(handler) {
      const unsubscribers = gateways.map((gateway) => gateway.onMessage(handler));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
