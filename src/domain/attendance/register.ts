import { computeMean } from '../analysis/descriptiveStatistics';
import { sortByText } from '../common/text';
import { type AttendanceRate, computeRate, selectEndedSessions } from './attendanceRates';
import {
  type Attendee,
  listStatuses,
  listUnlistedAttendees,
  type MarkedSession,
  type RegisterStatus,
} from './markedSession';
import type { AttendanceSession } from './records';

export const DEFAULT_MINIMUM_PERCENT = 70;

export interface RegisterRow extends Attendee {
  /** One for each of the register's sessions. */
  statuses: RegisterStatus[];
  rate: AttendanceRate;
}

export interface Register {
  /** Ended sessions, by week and then by time. */
  sessions: AttendanceSession[];
  rows: RegisterRow[];
  minimumPercent: number;
  /** The mean of the students' rates. Null while nobody has one. */
  meanRatio: number | null;
}

/** The rows are `roster`, or everyone who has a mark when the course has no roster. */
export function buildRegister(
  allSessions: readonly MarkedSession[],
  roster: readonly Attendee[],
  minimumPercent: number,
): Register {
  const sessions = selectEndedSessions(allSessions);
  const attendees =
    roster.length > 0
      ? roster
      : sortByText(listUnlistedAttendees(sessions, roster), attendee => attendee.number);
  sessions.sort((first, second) => first.session.week - second.session.week);

  const rows = attendees.map(attendee => {
    const statuses = listStatuses(sessions, attendee);
    return { ...attendee, statuses, rate: computeRate(statuses, minimumPercent) };
  });
  const ratios = rows.flatMap(row => row.rate.ratio ?? []);
  return {
    sessions: sessions.map(({ session }) => session),
    rows,
    minimumPercent,
    meanRatio: ratios.length > 0 ? computeMean(ratios) : null,
  };
}
