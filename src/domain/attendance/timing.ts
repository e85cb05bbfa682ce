import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../common/time';

/** How long one code stays on the screen. */
export const CODE_WINDOW_MS = 10 * SECOND_MS;
/** The server closes a session that has been open for this long. */
export const MAX_SESSION_DURATION_MS = 2 * HOUR_MS;
/** How long before that the instructor is reminded. */
export const REMINDER_LEAD_MS = 15 * MINUTE_MS;

export function getWindowIndex(time: number): number {
  return Math.floor(time / CODE_WINDOW_MS);
}
