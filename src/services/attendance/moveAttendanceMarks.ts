import type { AttendanceMark } from '../../domain/attendance/records';
import { isSameStudentNumber } from '../../domain/course/studentNumber';
import type { Workspace } from '../workspace/createWorkspace';
import type { Transaction } from '../workspace/transaction';
import { getManualMarkId } from './manualMarks';

function findMark(marks: readonly AttendanceMark[], studentNumber: string) {
  return marks.find(mark => isSameStudentNumber(mark.studentNumber, studentNumber));
}

export async function moveAttendanceMarks(
  workspace: Workspace,
  transaction: Transaction,
  { courseId, fromNumber, toNumber }: Record<'courseId' | 'fromNumber' | 'toNumber', string>,
): Promise<void> {
  for (const session of await workspace.listRecords('attendanceSession', { courseId })) {
    const qrMark = findMark(session.marks, fromNumber);
    if (qrMark) {
      const marks = session.marks.filter(mark => mark !== qrMark);
      // A mark that the student made under the correct number stands.
      if (!findMark(marks, toNumber)) marks.push({ ...qrMark, studentNumber: toNumber });
      transaction.putRecord('attendanceSession', { ...session, marks });
    }

    const manualMarkId = getManualMarkId(session.id, fromNumber);
    const manualMark = await workspace.getRecord('attendanceManualMark', manualMarkId);
    if (manualMark) {
      const id = getManualMarkId(session.id, toNumber);
      transaction.deleteRecord('attendanceManualMark', manualMarkId);
      transaction.putRecord('attendanceManualMark', { ...manualMark, id, studentNumber: toNumber });
    }
  }
}
