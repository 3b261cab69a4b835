import type { LocalNotification } from '@/services/device/notifications';

export type PushMessage = LocalNotification;

/** A source of messages that should interrupt the user. */
export interface PushGateway {
  /** Starts delivery to the recipient that `token` identifies. */
  register: (token: string) => void;
  /** Returns a function that removes `handler`. */
  onMessage: (handler: (message: PushMessage) => void) => () => void;
}

interface PushEmitter extends Pick<PushGateway, 'onMessage'> {
  emit: (message: PushMessage) => void;
}

export function createPushEmitter(): PushEmitter {
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    emit: (message) => handlers.forEach((handler) => handler(message)),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
