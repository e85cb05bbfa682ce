export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const systemClock: Clock = { now: () => Date.now() };

/** Formats `timestamp` as YYYY-MM-DD in the device's time zone. */
export function toIsoDate(timestamp: number): string {
  const offsetMs = new Date(timestamp).getTimezoneOffset() * MINUTE_MS;
  return new Date(timestamp - offsetMs).toISOString().slice(0, 10);
}

/** Returns local midnight of `isoDate` (YYYY-MM-DD). `new Date(isoDate)` would use UTC. */
export function parseIsoDate(isoDate: string): Date {
  const [year, month, day] = isoDate.split('-').map(Number);
  return new Date(year, month - 1, day);
}

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}
