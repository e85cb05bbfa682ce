import { normalizeStudentNumber } from '../course/studentNumber';
import {
  type Attendee,
  listStatuses,
  type MarkedSession,
  type RegisterStatus,
} from './markedSession';

export interface AttendanceRate {
  presentCount: number;
  /** Ended sessions, less those excused and those missed before the student joined. */
  sessionCount: number;
  /** Null while no session counts for the student. */
  ratio: number | null;
  isUnderMinimum: boolean;
}

export function computeRate(
  statuses: readonly RegisterStatus[],
  minimumPercent: number,
): AttendanceRate {
  const presentCount = statuses.filter(status => status === 'present').length;
  const sessionCount = presentCount + statuses.filter(status => status === 'absent').length;
  const ratio = sessionCount > 0 ? presentCount / sessionCount : null;
  const isUnderMinimum = 100 * presentCount < minimumPercent * sessionCount;
  return { presentCount, sessionCount, ratio, isUnderMinimum };
}

export function selectEndedSessions(sessions: readonly MarkedSession[]): MarkedSession[] {
  return sessions.filter(({ session }) => session.endedAt !== null);
}

/** Returns the rate of each of `students`, by normalized student number. */
export function computeAttendanceRates(
  sessions: readonly MarkedSession[],
  students: readonly Attendee[],
  minimumPercent: number,
): Map<string, AttendanceRate> {
  const endedSessions = selectEndedSessions(sessions);
  return new Map(
    students.map(student => [
      normalizeStudentNumber(student.number),
      computeRate(listStatuses(endedSessions, student), minimumPercent),
    ]),
  );
}
