import type { NumberCorrection } from '../../domain/classroom/records';
import { getStudentId } from '../../domain/course/roster';
import { isSameStudentNumber } from '../../domain/course/studentNumber';
import type { RecordReader } from '../workspace/recordReader';
import type { Transaction } from '../workspace/transaction';

/** Also points the student's earlier corrections at the new number. */
export async function putNumberCorrection(
  workspace: RecordReader,
  transaction: Transaction,
  change: Omit<NumberCorrection, 'id' | 'updatedAt'>,
): Promise<void> {
  const { courseId, fromNumber, toNumber } = change;
  for (const earlier of await workspace.listRecords('numberCorrection', { courseId })) {
    if (isSameStudentNumber(earlier.toNumber, fromNumber)) {
      transaction.putRecord('numberCorrection', { ...earlier, toNumber });
    }
  }
  transaction.putRecord('numberCorrection', { ...change, id: getStudentId(courseId, fromNumber) });
}

/** Omits a correction whose former number belongs to a student again. */
export async function listNumberCorrections(
  workspace: RecordReader,
  courseId: string,
): Promise<NumberCorrection[]> {
  const corrections = await workspace.listRecords('numberCorrection', { courseId });
  const owners = await Promise.all(corrections.map(({ id }) => workspace.getRecord('student', id)));
  return corrections.filter((_, index) => owners[index] === null);
}
