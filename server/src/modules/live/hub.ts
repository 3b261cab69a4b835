import type { WSContext } from 'hono/ws';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../access/caller.ts';
import type { ChangeListener, ChangeNotification } from './changeNotifications.ts';
import { CLOSE_CODES, LiveConnection } from './connection.ts';
import { runPositionFeed } from './positionFeed.ts';

function isRecipient(caller: Caller, { companyId, driverIds }: ChangeNotification): boolean {
  if (caller.companyId !== companyId) return false;
  return (
    caller.role === 'allocator' || driverIds === 'allDrivers' || driverIds.includes(caller.userId)
  );
}

/** The sockets of this process. */
export class LiveHub implements ChangeListener {
  private readonly connections = new Set<LiveConnection>();
  private readonly feedController = new AbortController();

  constructor(private readonly dependencies: Dependencies) {
    void runPositionFeed(dependencies, this.connections, this.feedController.signal);
  }

  addConnection(socket: WSContext): LiveConnection {
    const connection = new LiveConnection(this.dependencies, socket);
    this.connections.add(connection);
    return connection;
  }

  removeConnection(connection: LiveConnection): void {
    connection.dispose();
    this.connections.delete(connection);
  }

  handleNotification(notification: ChangeNotification): void {
    for (const connection of this.connections) {
      if (connection.caller && isRecipient(connection.caller, notification))
        void connection.pushChanges();
    }
  }

  handleListening(): void {
    for (const connection of this.connections) void connection.pushChanges();
  }

  close(): void {
    this.feedController.abort();
    for (const connection of this.connections) connection.close(CLOSE_CODES.goingAway, 'shutdown');
  }
}
