import * as z from 'zod';
import type { Clock } from '../src/domain/common/time';
import type { Database } from './database/database';

interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** Fixed-window counters, shared by all server processes. A `key` must hold no personal data. */
export interface RateLimiter {
  /** Counts one event, and returns false when it exceeds `limit`. */
  tryConsume(key: string, limit: RateLimit): Promise<boolean>;
  /** Returns true when `limit` is used up, without counting an event. */
  isExhausted(key: string, limit: RateLimit): Promise<boolean>;
}

const countRow = z.object({ event_count: z.number() });

export function createSqlRateLimiter(db: Database, clock: Clock): RateLimiter {
  return {
    async tryConsume(key, { maxCount, windowMs }) {
      const row = await db.queryOne(
        countRow,
        `INSERT INTO rate_limits AS current (key, event_count, expires_at) VALUES ($1, 1, $3)
         ON CONFLICT (key) DO UPDATE SET
           event_count = CASE WHEN current.expires_at <= $2 THEN 1 ELSE current.event_count + 1 END,
           expires_at = CASE WHEN current.expires_at <= $2 THEN $3 ELSE current.expires_at END
         RETURNING event_count`,
        [key, new Date(clock.now()), new Date(clock.now() + windowMs)],
      );
      return row.event_count <= maxCount;
    },
    async isExhausted(key, { maxCount }) {
      const row = await db.queryOptional(
        countRow,
        'SELECT event_count FROM rate_limits WHERE key = $1 AND expires_at > $2',
        [key, new Date(clock.now())],
      );
      return row !== null && row.event_count >= maxCount;
    },
  };
}

export async function purgeRateLimits(db: Database, clock: Clock): Promise<void> {
  await db.execute('DELETE FROM rate_limits WHERE expires_at <= $1', [new Date(clock.now())]);
}
