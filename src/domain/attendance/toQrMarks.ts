import { applyNumberCorrections } from '../classroom/applyNumberCorrections';
import type { NumberCorrection } from '../classroom/records';
import type { RosterEntry } from '../course/roster';
import type { AttendanceMark } from './records';

type ServerMark = RosterEntry & Pick<AttendanceMark, 'markedAt' | 'refusedNumbers'>;

export function toQrMarks(
  marks: readonly ServerMark[],
  corrections: readonly NumberCorrection[] = [],
): AttendanceMark[] {
  return applyNumberCorrections(marks, corrections).map(({ number, ...mark }) => ({
    ...mark,
    studentNumber: number,
    status: 'present',
    source: 'qr',
  }));
}
