import type { Student } from '../../domain/course/records';
import { getStudentId, type RosterEntry } from '../../domain/course/roster';
import { isSameStudentNumber } from '../../domain/course/studentNumber';
import { moveAttendanceMarks } from '../attendance/moveAttendanceMarks';
import { putNumberCorrection } from '../classroom/numberCorrections';
import { moveStudentResults } from '../grading/moveStudentResults';
import { UserFacingError } from '../userFacingError';
import type { Workspace } from '../workspace/createWorkspace';
import type { Transaction } from '../workspace/transaction';

type NumberChange = Parameters<typeof moveStudentResults>[2];

async function moveLiveResponses(
  workspace: Workspace,
  transaction: Transaction,
  { courseId, fromNumber, toNumber }: NumberChange,
): Promise<void> {
  const isMoved = (entry: RosterEntry) => isSameStudentNumber(entry.number, fromNumber);
  const renumberEntry = <Entry extends RosterEntry>(entry: Entry) =>
    isMoved(entry) ? { ...entry, number: toNumber } : entry;
  for (const result of await workspace.listRecords('liveResult', { courseId })) {
    if (!result.responses.some(isMoved) && !result.absentees.some(isMoved)) continue;
    transaction.putRecord('liveResult', {
      ...result,
      responses: result.responses.map(renumberEntry),
      absentees: result.absentees.map(renumberEntry),
    });
  }
}

/** Changes a student's name or number. Records under the old number move to the new one. */
export function correctStudent(
  workspace: Workspace,
  student: Student,
  { number, name }: RosterEntry,
): Promise<void> {
  return workspace.runTransaction(async transaction => {
    const { courseId } = student;
    const id = getStudentId(courseId, number);
    transaction.putRecord('student', { ...student, id, number, name });
    if (id === student.id) return;

    const owner = await workspace.getRecord('student', id);
    if (owner?.leftAt === null) throw new UserFacingError('roster.numberInUse');
    if (owner) throw new UserFacingError('roster.numberOfFormerStudent', { name: owner.name });
    transaction.deleteRecord('student', student.id);
    const change = { courseId, fromNumber: student.number, toNumber: number };
    await moveStudentResults(workspace, transaction, change);
    await moveAttendanceMarks(workspace, transaction, change);
    await moveLiveResponses(workspace, transaction, change);
    await putNumberCorrection(workspace, transaction, change);
  });
}
