import { randomInt } from 'node:crypto';
import { DAY_MS } from '../../../src/domain/common/time';
import type { RateLimiter } from '../../rateLimiter';

/** Limits a session to 16,000 devices. One counter would serialize a whole class's joins. */
const COUNTER_COUNT = 16;
const LIMIT_PER_COUNTER = { maxCount: 1000, windowMs: DAY_MS };

/** Counts a new device in the session. Resolves false when the session is full. */
export function tryCountDevice(rateLimiter: RateLimiter, sessionId: string): Promise<boolean> {
  const key = `session-device:${sessionId}:${randomInt(COUNTER_COUNT)}`;
  return rateLimiter.tryConsume(key, LIMIT_PER_COUNTER);
}
