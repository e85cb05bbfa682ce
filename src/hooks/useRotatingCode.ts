import { useSyncExternalStore } from 'react';
import type { AttendanceDisplay, RotatingCode } from '../contract/attendance';
import { ConnectionError } from '../contract/errors';
import { CODE_WINDOW_MS, getWindowIndex } from '../domain/attendance/timing';
import { useIsOnline } from './useIsOnline';

const TICK_MS = 100;

interface TimedDisplay extends AttendanceDisplay {
  /** The server's time less this device's. */
  clockOffsetMs: number;
}

/** Call it as the reply arrives. The offset errs by the reply's latency, so no code shows early. */
export function addClockOffset<Display extends AttendanceDisplay>(display: Display) {
  return { ...display, clockOffsetMs: display.serverTime - Date.now() };
}

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** The code for the server's current window, or null while the server is out of reach. */
export function useRotatingCode(query: {
  data: TimedDisplay | undefined;
  error: unknown;
}): RotatingCode | null {
  const { codes = [], clockOffsetMs = 0 } = query.data ?? {};
  const isOnline = useIsOnline();
  const windowIndex = useSyncExternalStore(subscribeToTicks, () =>
    getWindowIndex(Date.now() + clockOffsetMs),
  );
  if (!isOnline || query.error instanceof ConnectionError) return null;
  return codes.find(code => code.windowIndex === windowIndex) ?? null;
}

/** The time until the code changes, in steps of TICK_MS. */
export function useWindowRemainingMs(clockOffsetMs: number): number {
  return useSyncExternalStore(subscribeToTicks, () => {
    const elapsedMs = (Date.now() + clockOffsetMs) % CODE_WINDOW_MS;
    return CODE_WINDOW_MS - Math.floor(elapsedMs / TICK_MS) * TICK_MS;
  });
}
