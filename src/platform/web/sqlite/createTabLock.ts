import { SECOND_MS } from '../../../domain/common/time';
import type { TabLock } from '../../types/storage';

const LOCK_NAME = 'marksheaf-workspace';
/** Long enough for the lock of a page that is being reloaded to be released. */
const RELOAD_TIMEOUT_MS = 1.5 * SECOND_MS;
const TAKEOVER_TIMEOUT_MS = 20 * SECOND_MS;

/** Resolves a function that releases the lock, or null when it was not granted in `timeoutMs`. */
function requestLock(timeoutMs: number): Promise<(() => void) | null> {
  return new Promise(resolve => {
    const holdLock = () => new Promise<void>(releaseLock => resolve(releaseLock));
    navigator.locks
      .request(LOCK_NAME, { signal: AbortSignal.timeout(timeoutMs) }, holdLock)
      // A busy page can run the timer before it sees that the lock was granted.
      .catch(() =>
        navigator.locks.request(LOCK_NAME, { ifAvailable: true }, lock =>
          lock ? holdLock() : resolve(null),
        ),
      );
  });
}

/** `releaseFiles` closes the storage's file handles, which one tab at a time can hold. */
export function createTabLock(releaseFiles: () => Promise<void>): TabLock {
  const takeoverChannel = new BroadcastChannel(LOCK_NAME);
  let isHeld = false;

  return {
    async acquireLock({ takesOver, onTakeover }) {
      if (isHeld) return true;
      if (takesOver) takeoverChannel.postMessage('takeover');
      const releaseLock = await requestLock(takesOver ? TAKEOVER_TIMEOUT_MS : RELOAD_TIMEOUT_MS);
      if (!releaseLock) return false;

      isHeld = true;
      const handOver = async () => {
        await onTakeover();
        await releaseFiles();
        isHeld = false;
        releaseLock();
      };
      takeoverChannel.addEventListener('message', handOver, { once: true });
      return true;
    },
  };
}
