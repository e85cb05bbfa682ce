import { groupBy, indexBy } from '../common/collections';
import type { Student } from '../course/records';
import { indexByStudentNumber } from '../course/roster';
import { normalizeStudentNumber } from '../course/studentNumber';
import type { AttendanceMark, AttendanceSession, AttendanceStatus, ManualMark } from './records';

/** `notEnrolled` is a session without a mark that began while the student was off the roster. */
export type RegisterStatus = AttendanceStatus | 'notEnrolled';

export type Attendee = Pick<Student, 'number' | 'name' | 'addedAt' | 'rosterGaps'>;

export interface MarkedSession {
  session: AttendanceSession;
  /** The mark that counts for each student, by normalized number. */
  marksByNumber: Map<string, AttendanceMark>;
}

/** Returns `sessions`, oldest first. A manual mark wins over a QR mark, whichever came first. */
export function applyManualMarks(
  sessions: readonly AttendanceSession[],
  manualMarks: readonly ManualMark[],
): MarkedSession[] {
  const manualMarksBySessionId = groupBy(manualMarks, mark => mark.sessionId);
  return [...sessions]
    .sort((first, second) => first.startedAt - second.startedAt)
    .map(session => {
      const marks = [...session.marks, ...(manualMarksBySessionId.get(session.id) ?? [])];
      const marksByNumber = indexBy(marks, mark => normalizeStudentNumber(mark.studentNumber));
      return { session, marksByNumber };
    });
}

function wasOffRoster({ addedAt, rosterGaps = [] }: Attendee, timestamp: number): boolean {
  return (
    timestamp < addedAt ||
    rosterGaps.some(({ leftAt, returnedAt }) => leftAt < timestamp && timestamp < returnedAt)
  );
}

/** Returns the status of `attendee` in each of `sessions`. */
export function listStatuses(
  sessions: readonly MarkedSession[],
  attendee: Attendee,
): RegisterStatus[] {
  const number = normalizeStudentNumber(attendee.number);
  return sessions.map(
    ({ session, marksByNumber }) =>
      marksByNumber.get(number)?.status ??
      (wasOffRoster(attendee, session.startedAt) ? 'notEnrolled' : 'absent'),
  );
}

/** Lists those who have a mark but are not in `roster`, as enrolled from their first session. */
export function listUnlistedAttendees(
  sessions: readonly MarkedSession[],
  roster: readonly Attendee[],
): Attendee[] {
  const seenNumbers = new Set(indexByStudentNumber(roster).keys());
  const attendees: Attendee[] = [];
  for (const { session, marksByNumber } of sessions) {
    for (const [number, { name }] of marksByNumber) {
      if (!seenNumbers.has(number)) attendees.push({ number, name, addedAt: session.startedAt });
      seenNumbers.add(number);
    }
  }
  return attendees;
}
