import type { RateLimiter } from '../../../server/rateLimiter';
import type { Clock } from '../../../src/domain/common/time';

export function createMemoryRateLimiter(clock: Clock): RateLimiter {
  const counters = new Map<string, { eventCount: number; expiresAt: number }>();
  function findCounter(key: string) {
    const counter = counters.get(key);
    return counter && counter.expiresAt > clock.now() ? counter : undefined;
  }
  return {
    async tryConsume(key, { maxCount, windowMs }) {
      const counter = findCounter(key) ?? { eventCount: 0, expiresAt: clock.now() + windowMs };
      counters.set(key, counter);
      counter.eventCount++;
      return counter.eventCount <= maxCount;
    },
    isExhausted: async (key, { maxCount }) => (findCounter(key)?.eventCount ?? 0) >= maxCount,
  };
}
