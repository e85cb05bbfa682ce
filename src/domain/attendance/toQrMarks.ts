import type { RosterEntry } from '../course/roster';
import type { AttendanceMark } from './records';

type ServerMark = RosterEntry & Pick<AttendanceMark, 'markedAt' | 'refusedNumbers'>;

export function toQrMarks(marks: readonly ServerMark[]): AttendanceMark[] {
  return marks.map(({ number, ...mark }) => ({
    ...mark,
    studentNumber: number,
    status: 'present',
    source: 'qr',
  }));
}
