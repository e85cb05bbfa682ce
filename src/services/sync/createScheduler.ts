import { MINUTE_MS, SECOND_MS } from '../../domain/common/time';

const POLL_INTERVAL_MS = 30 * SECOND_MS;
const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/**
 * Runs `runTask` on request, then at an interval, and with exponential backoff for as long as it
 * rejects. Runs never overlap.
 */
export function createScheduler(runTask: (isNextRunDue: () => boolean) => Promise<void>) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isDue = false;
  let isStopped = false;
  let failureCount = 0;

  function scheduleRun(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(requestRun, delayMs);
  }

  async function runWhileDue(): Promise<void> {
    isRunning = true;
    while (isDue && !isStopped) {
      isDue = false;
      scheduleRun(POLL_INTERVAL_MS);
      try {
        await runTask(() => isDue || isStopped);
        failureCount = 0;
      } catch {
        scheduleRun(Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS));
      }
    }
    isRunning = false;
  }

  function requestRun(): void {
    isDue = true;
    if (!isRunning) void runWhileDue();
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(timer);
  }

  return { requestRun, stop };
}
