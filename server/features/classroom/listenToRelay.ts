import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import type { StopFunction } from '../../context';
import type { Database } from '../../database/database';
import { RELAY_CHANNEL } from './notices';

const RECONNECT_DELAY_MS = 500;

interface RelayListener {
  onNotice(channel: string): void;
  /** Called on every connection. Notices published while disconnected are lost. */
  onConnect(): void;
}

/** Listens on a connection outside the pool, and reconnects until it is stopped. */
export function listenToRelay(db: Database, logger: Logger, listener: RelayListener): StopFunction {
  let client: pg.Client | undefined;
  let isStopped = false;
  const logError = (error: Error) => logger.warn({ reason: error.message }, 'Notice relay is down');

  async function listenUntilDisconnected(connection: pg.Client): Promise<void> {
    const ended = new Promise(resolve => connection.once('end', resolve));
    connection.on('error', logError);
    connection.on('notification', ({ payload }) => payload && listener.onNotice(payload));
    await connection.connect();
    await connection.query(`LISTEN ${RELAY_CHANNEL}`);
    if (isStopped) return;
    client = connection;
    listener.onConnect();
    await ended;
  }

  async function listenUntilStopped(): Promise<void> {
    while (!isStopped) {
      const connection = new pg.Client({ ...db.pool.options, keepAlive: true });
      await listenUntilDisconnected(connection).catch(logError);
      await connection.end();
      if (!isStopped) await sleep(RECONNECT_DELAY_MS);
    }
  }

  const listening = listenUntilStopped();
  return async () => {
    isStopped = true;
    await client?.end();
    await listening;
  };
}
