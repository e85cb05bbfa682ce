import type { Student } from '../../domain/course/records';
import { getStudentId, type RosterEntry } from '../../domain/course/roster';
import { UserFacingError } from '../userFacingError';
import type { Workspace } from '../workspace/createWorkspace';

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
  });
}
