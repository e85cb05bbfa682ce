import { normalizeStudentNumber } from '../course/studentNumber';
import {
  type Attendee,
  listStatuses,
  listUnlistedAttendees,
  type MarkedSession,
  type RegisterStatus,
} from './markedSession';
import type { AttendanceMark } from './records';

export interface SessionEntry extends Attendee {
  status: RegisterStatus;
  mark?: AttendanceMark;
}

export interface Turnout {
  presentCount: number;
  /** Those present and those absent without an excuse. */
  expectedCount: number;
}

/** Lists `roster`, and then anyone else who has a mark, with their status in one session. */
export function listSessionEntries(
  markedSession: MarkedSession,
  roster: readonly Attendee[],
): SessionEntry[] {
  return [...roster, ...listUnlistedAttendees([markedSession], roster)].map(attendee => ({
    ...attendee,
    status: listStatuses([markedSession], attendee)[0],
    mark: markedSession.marksByNumber.get(normalizeStudentNumber(attendee.number)),
  }));
}

export function computeTurnout(entries: readonly SessionEntry[]): Turnout {
  const presentCount = entries.filter(entry => entry.status === 'present').length;
  const absentCount = entries.filter(entry => entry.status === 'absent').length;
  return { presentCount, expectedCount: presentCount + absentCount };
}
