import { MINUTE_MS } from '../../../src/domain/common/time';
import type { ServerContext } from '../../context';

const LIMIT_PER_DEVICE = { maxCount: 15, windowMs: 5 * MINUTE_MS };
/** High, because a whole class shares one IP address. */
const LIMIT_PER_IP_ADDRESS = { maxCount: 2000, windowMs: 5 * MINUTE_MS };

export interface ClientIdentity {
  deviceId: string;
  ipAddress: string;
}

/** Counts only wrong codes, so that any number of right ones can come from one address. */
export function createGuessLimiter({ rateLimiter, tokenSigner }: ServerContext, scope: string) {
  const getKey = (source: string) =>
    tokenSigner.computeMac('failed-guess', `${scope}:${source}`).toString('base64url');
  const listCounters = ({ deviceId, ipAddress }: ClientIdentity) => [
    { key: getKey(`device:${deviceId}`), limit: LIMIT_PER_DEVICE },
    { key: getKey(`ip:${ipAddress}`), limit: LIMIT_PER_IP_ADDRESS },
  ];

  return {
    async isBlocked(client: ClientIdentity): Promise<boolean> {
      const results = await Promise.all(
        listCounters(client).map(({ key, limit }) => rateLimiter.isExhausted(key, limit)),
      );
      return results.includes(true);
    },
    async countFailure(client: ClientIdentity): Promise<void> {
      await Promise.all(
        listCounters(client).map(({ key, limit }) => rateLimiter.tryConsume(key, limit)),
      );
    },
  };
}
