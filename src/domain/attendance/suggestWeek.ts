import { DAY_MS } from '../common/time';
import type { AttendanceSession } from './records';

const DAYS_PER_WEEK = 7;

/** Local midnight on the Monday of the week that holds `time`. */
function getWeekStart(time: number): number {
  const date = new Date(time);
  const daysSinceMonday = (date.getDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() - daysSinceMonday).getTime();
}

/** The highest week so far, plus the calendar weeks since that week's first session. */
export function suggestWeek(
  sessions: readonly Pick<AttendanceSession, 'week' | 'startedAt'>[],
  weekCount: number,
  now: number,
): number {
  const [reference] = [...sessions].sort(
    (first, second) => second.week - first.week || first.startedAt - second.startedAt,
  );
  if (!reference) return 1;
  const elapsedMs = getWeekStart(now) - getWeekStart(reference.startedAt);
  const elapsedWeeks = Math.max(0, Math.round(elapsedMs / (DAYS_PER_WEEK * DAY_MS)));
  return Math.min(weekCount, reference.week + elapsedWeeks);
}
