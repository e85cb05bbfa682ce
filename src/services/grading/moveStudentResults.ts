import { groupBy } from '../../domain/common/collections';
import { normalizeStudentNumber } from '../../domain/course/studentNumber';
import { applyEdit } from '../../domain/grading/editResult';
import { getNormalizedNumber } from '../../domain/grading/gradeExam';
import { getExamStudentId } from '../../domain/grading/joinResults';
import { UserFacingError } from '../userFacingError';
import type { Workspace } from '../workspace/createWorkspace';
import type { Transaction } from '../workspace/transaction';
import { writeResults } from './writeResults';

interface NumberChange {
  courseId: string;
  fromNumber: string;
  toNumber: string;
}

function selectByNumber<Record extends { studentNumber: string }>(
  records: Record[],
  number: string,
) {
  return records.filter(record => getNormalizedNumber(record) === normalizeStudentNumber(number));
}

/** Moves a student's results and absences in every exam of a course to a corrected number. */
export async function moveStudentResults(
  workspace: Workspace,
  transaction: Transaction,
  { courseId, fromNumber, toNumber }: NumberChange,
): Promise<void> {
  if (normalizeStudentNumber(fromNumber) === normalizeStudentNumber(toNumber)) return;

  const absences = await workspace.listRecords('examAbsence', { courseId });
  for (const absence of selectByNumber(absences, fromNumber)) {
    const moved = { ...absence, studentNumber: toNumber };
    transaction.deleteRecord('examAbsence', absence.id);
    transaction.putRecord('examAbsence', { ...moved, id: getExamStudentId(moved) });
  }

  const results = await workspace.listRecords('sheetResult', { courseId });
  for (const [examId, existing] of groupBy(results, result => result.examId)) {
    const removed = selectByNumber(existing, fromNumber);
    if (removed.length === 0) continue;
    if (selectByNumber(existing, toNumber).length > 0) {
      const exam = (await workspace.getRecord('exam', examId))?.name ?? '';
      throw new UserFacingError('grading.errors.bothNumbersGraded', { fromNumber, toNumber, exam });
    }
    // Doubts are kept: correcting the roster is no review of a sheet.
    const edit = { kind: 'number', studentNumber: toNumber } as const;
    const added = removed.map(result => {
      const { studentNumber, history } = applyEdit(result, edit, workspace.clock.now());
      return { ...result, id: workspace.createId(), studentNumber, history };
    });
    writeResults(transaction, { existing, removed, added });
  }
}
