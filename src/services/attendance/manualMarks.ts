import type { AttendanceSession, AttendanceStatus } from '../../domain/attendance/records';
import type { RosterEntry } from '../../domain/course/roster';
import { normalizeStudentNumber } from '../../domain/course/studentNumber';
import type { Workspace } from '../workspace/createWorkspace';

export interface ManualMarkInput {
  session: Pick<AttendanceSession, 'id' | 'courseId'>;
  students: readonly RosterEntry[];
  /** Null deletes the manual marks, so that QR marks count again. */
  status: AttendanceStatus | null;
}

/** The id is derived, so that two devices that mark the same student write the same record. */
export function getManualMarkId(sessionId: string, studentNumber: string): string {
  return `${sessionId}:${normalizeStudentNumber(studentNumber)}`;
}

export function setManualMarks(
  workspace: Workspace,
  { session: { id: sessionId, courseId }, students, status }: ManualMarkInput,
): Promise<void> {
  return workspace.runTransaction(transaction => {
    const markedAt = workspace.clock.now();
    for (const { number: studentNumber, name } of students) {
      const id = getManualMarkId(sessionId, studentNumber);
      const mark = { id, courseId, sessionId, studentNumber, name, markedAt };
      if (status === null) transaction.deleteRecord('attendanceManualMark', id);
      else transaction.putRecord('attendanceManualMark', { ...mark, status, source: 'manual' });
    }
  });
}
