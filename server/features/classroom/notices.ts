import { setTimeout as sleep } from 'node:timers/promises';
import { createCoalescer } from '../../../src/domain/classroom/createCoalescer';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/database';

/** The PostgreSQL channel that carries notices between server processes. */
export const RELAY_CHANNEL = 'classroom_notices';
const MIN_NOTICE_INTERVAL_MS = 500;

/** Tells the sockets on `channel`, in every server process, that something changed. */
export type NoticePublisher = (channel: string) => void;

/** Sends a channel's first notice at once, and merges those that follow it within the interval. */
export function throttleNotices(send: (channel: string) => unknown): NoticePublisher {
  return createCoalescer(async (channel: string) => {
    await send(channel);
    await sleep(MIN_NOTICE_INTERVAL_MS, undefined, { ref: false });
  });
}

export function createSqlNoticePublisher({ logger }: ServerContext, db: Database): NoticePublisher {
  // Clients also poll, so a lost notice only delays them.
  return throttleNotices(channel =>
    db
      .execute('SELECT pg_notify($1, $2)', [RELAY_CHANNEL, channel])
      .catch((error: Error) => logger.warn({ reason: error.message }, 'Notice was not published')),
  );
}
