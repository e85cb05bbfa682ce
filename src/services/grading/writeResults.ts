import { groupBy } from '../../domain/common/collections';
import { getNormalizedNumber } from '../../domain/grading/gradeExam';
import { getExamStudentId, mergeStudentResults } from '../../domain/grading/joinResults';
import type { SheetResult } from '../../domain/grading/records';
import type { Transaction } from '../workspace/transaction';

interface ResultChanges {
  /** Every saved result of the exam, read inside the transaction. */
  existing: readonly SheetResult[];
  /** An edit removes the old version and adds the new one. */
  removed: readonly SheetResult[];
  added: readonly SheetResult[];
}

const listFileIds = (results: readonly SheetResult[]) =>
  results.flatMap(result => result.pages.map(page => page.fileId));

/**
 * Every write of a result goes through here. It joins pages and derives ids for the student numbers
 * involved, and deletes pictures that are no longer used. Returns `added` as they were saved.
 */
export function writeResults(
  transaction: Transaction,
  { existing, removed, added }: ResultChanges,
): SheetResult[] {
  const affectedNumbers = new Set([...removed, ...added].map(getNormalizedNumber));
  const before = existing.filter(result => affectedNumbers.has(getNormalizedNumber(result)));
  const unmerged = [...before.filter(result => !removed.includes(result)), ...added];
  const after = [...groupBy(unmerged, getNormalizedNumber).values()].flatMap(mergeStudentResults);

  const afterById = new Map(after.map(result => [result.id, result]));
  for (const { id } of before) {
    if (!afterById.has(id)) transaction.deleteRecord('sheetResult', id);
  }
  for (const result of after) {
    if (before.includes(result)) continue;
    transaction.putRecord('sheetResult', result);
    if (!result.isNumberUnconfirmed)
      transaction.deleteRecord('examAbsence', getExamStudentId(result));
  }
  const unaffected = existing.filter(result => !before.includes(result));
  const usedFileIds = new Set(listFileIds([...unaffected, ...after]));
  for (const fileId of listFileIds(before)) {
    if (!usedFileIds.has(fileId)) transaction.deleteRecord('file', fileId);
  }
  return added.map(
    result => afterById.get(result.id) ?? afterById.get(getExamStudentId(result)) ?? result,
  );
}
