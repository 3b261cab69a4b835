import { HEARTBEAT_INTERVAL_MS, HEARTBEAT_TIMEOUT_MS } from '@/server/src/domain/sync';
import type { LiveClientMessage, LiveServerMessage } from '@/services/api/generated/api.schemas';
import type { AppServices } from '@/services/device/appServices';

interface LiveSocketHandlers {
  onOpen: () => void;
  onMessage: (message: LiveServerMessage) => void;
  /** Called once, when the socket closes or stops answering. Not called after `close`. */
  onLost: () => void;
}

export interface LiveSocket {
  send: (message: LiveClientMessage) => void;
  close: () => void;
}

/** One connection to /live, with a heartbeat that detects a socket that is dead but not closed. */
export function openLiveSocket(
  { apiUrl, network }: AppServices,
  handlers: LiveSocketHandlers,
): LiveSocket {
  const socket = network.openSocket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`);
  const pingTimer = setInterval(() => send({ type: 'ping' }), HEARTBEAT_INTERVAL_MS);
  let silenceTimer = setTimeout(reportLoss, HEARTBEAT_TIMEOUT_MS);

  function send(message: LiveClientMessage): void {
    if (socket.readyState === socket.OPEN) socket.send(JSON.stringify(message));
  }

  function close(): void {
    clearInterval(pingTimer);
    clearTimeout(silenceTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function reportLoss(): void {
    close();
    handlers.onLost();
  }

  socket.onopen = handlers.onOpen;
  socket.onclose = reportLoss;
  socket.onmessage = (event: MessageEvent<string>) => {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(reportLoss, HEARTBEAT_TIMEOUT_MS);
    handlers.onMessage(JSON.parse(event.data) as LiveServerMessage);
  };
  return { send, close };
}
