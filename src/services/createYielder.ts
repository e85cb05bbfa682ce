import { waitForDelay } from '../domain/common/time';

const MAX_BLOCKING_MS = 50;

/**
 * Returns a function for long loops to await. It yields to the event loop on its first call and
 * then at most every MAX_BLOCKING_MS, and resolves true when it did.
 */
export function createYielder(): () => Promise<boolean> {
  let lastYieldAt = 0;
  return async () => {
    if (Date.now() - lastYieldAt < MAX_BLOCKING_MS) return false;
    await waitForDelay(0);
    lastYieldAt = Date.now();
    return true;
  };
}
