import { sql } from 'drizzle-orm';
import pg from 'pg';
import { CONNECTION_OPTIONS, type Database } from '../../db/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { describeError } from '../../logging.ts';
import type { Change } from '../sync/changeLog.ts';

const CHANNEL = 'tareline_changes';
const RECONNECT_DELAY_MS = 1000;
/** Keeps the payload below NOTIFY's limit of 8,000 bytes. */
const MAX_LISTED_DRIVERS = 100;

export interface ChangeNotification {
  companyId: string;
  driverIds: string[] | 'allDrivers';
}

export interface ChangeListener {
  handleNotification: (notification: ChangeNotification) => void;
  /** Called after every (re)connection, since notifications sent in between are lost. */
  handleListening: () => void;
}

/** PostgreSQL delivers the notification to every server process when the transaction commits. */
export async function notifyChanges(
  db: Database,
  companyId: string,
  changes: Change[],
): Promise<void> {
  const driverIds = [...new Set(changes.flatMap((change) => change.driverId ?? []))];
  const isBroadcast =
    changes.some((change) => change.isBroadcast) || driverIds.length > MAX_LISTED_DRIVERS;
  const notification: ChangeNotification = {
    companyId,
    driverIds: isBroadcast ? 'allDrivers' : driverIds,
  };
  await db.execute(sql`select pg_notify(${CHANNEL}, ${JSON.stringify(notification)})`);
}

/** Listens until the returned function is called. `pg` does not reconnect a listener itself. */
export async function listenForChanges(
  { config, logger }: Dependencies,
  listener: ChangeListener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function scheduleReconnect(error: unknown): void {
    if (isStopped) return;
    logger.warn({ error: describeError(error) }, 'change listener disconnected');
    void client.end();
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => void connect().catch(scheduleReconnect), RECONNECT_DELAY_MS);
  }

  async function connect(): Promise<void> {
    client = new pg.Client({ connectionString: config.DATABASE_URL, ...CONNECTION_OPTIONS });
    client.on('error', scheduleReconnect);
    client.on('notification', ({ payload }) => {
      if (payload) listener.handleNotification(JSON.parse(payload) as ChangeNotification);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    listener.handleListening();
  }

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
