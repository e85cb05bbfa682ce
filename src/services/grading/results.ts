import type { Exam } from '../../domain/exam/records';
import { applyEdit, type ResultEdit } from '../../domain/grading/editResult';
import { getNormalizedNumber } from '../../domain/grading/gradeExam';
import {
  detachPage,
  filterPages,
  findClashingResults,
  getExamStudentId,
  replaceResult,
} from '../../domain/grading/joinResults';
import type { ExamAbsence, ScannedPage, SheetResult } from '../../domain/grading/records';
import { listRepeatedScans } from '../../domain/grading/repeatedScans';
import { markGenerationExported } from '../exams/generations';
import { UserFacingError } from '../userFacingError';
import type { Workspace } from '../workspace/createWorkspace';
import { writeResults } from './writeResults';

/** A scanned page or typed answers, not saved yet. */
interface SaveDraftInput {
  result: SheetResult;
  /** The picture of `result.pages[0]`. Null for typed answers. */
  jpegBytes: Uint8Array | null;
  /** The clashing result that the instructor chose to replace. Without it, both are kept for review. */
  replacedResultId?: string;
}

export function saveDraft(
  workspace: Workspace,
  { result, jpegBytes, replacedResultId }: SaveDraftInput,
): Promise<SheetResult> {
  const { courseId, examId } = result;
  return workspace.runTransaction(async transaction => {
    const now = workspace.clock.now();
    await markGenerationExported(workspace, transaction, result.generationId);
    const existing = await workspace.listRecords('sheetResult', { examId });
    if (jpegBytes) {
      const file = { id: result.pages[0].fileId, name: 'sheet.jpg', mimeType: 'image/jpeg' };
      transaction.putFile({ ...file, courseId, examId, bytes: jpegBytes });
      const number = getNormalizedNumber(result);
      const isCounted = (other: SheetResult) =>
        other.pages.length > 0 && getNormalizedNumber(other) === number;
      if (number === '' || !existing.some(isCounted)) transaction.countScannedSheets(1);
    }

    const removed = findClashingResults(existing, result).filter(
      ({ id }) => id === replacedResultId,
    );
    const added = removed.length > 0 ? replaceResult(removed[0], result, now) : result;
    return writeResults(transaction, { existing, removed, added: [added] })[0];
  });
}

type ResultUpdate = (
  result: SheetResult,
  existing: SheetResult[],
) => { removed: SheetResult[]; added: SheetResult[] };

function updateResult(workspace: Workspace, resultId: string, update: ResultUpdate) {
  return workspace.runTransaction(async transaction => {
    const examId = (await workspace.getRecord('sheetResult', resultId))?.examId;
    const existing = examId ? await workspace.listRecords('sheetResult', { examId }) : [];
    const result = existing.find(({ id }) => id === resultId);
    if (!result) throw new UserFacingError('grading.errors.resultChanged');
    return writeResults(transaction, { existing, ...update(result, existing) });
  });
}

/** Takes the pages of `result` out of every other result that holds them too. */
const claimSharedPages: ResultUpdate = (result, existing) => {
  const isShared = ({ fileId }: ScannedPage) => result.pages.some(page => page.fileId === fileId);
  const removed = existing.filter(other => other !== result && other.pages.some(isShared));
  const remainders = removed.map(other => filterPages(other, page => !isShared(page)));
  return { removed, added: remainders.filter(({ pages }) => pages.length > 0) };
};

/** Resolves the saved result, whose id changes with its student number. */
export async function editResult(
  workspace: Workspace,
  { resultId, edit }: { resultId: string; edit: ResultEdit },
): Promise<SheetResult> {
  const [saved] = await updateResult(workspace, resultId, (result, existing) => {
    const edited = applyEdit(result, edit, workspace.clock.now());
    const hasNewNumber = getNormalizedNumber(edited) !== getNormalizedNumber(result);
    const { removed, added } = claimSharedPages(result, edit.kind === 'number' ? existing : []);
    return {
      removed: [result, ...removed],
      added: [hasNewNumber ? { ...edited, id: workspace.createId() } : edited, ...added],
    };
  });
  return saved;
}

/** Ends a clash between scans of one student's sheet: this result replaces the others. */
export async function keepResult(workspace: Workspace, resultId: string): Promise<SheetResult> {
  const [saved] = await updateResult(workspace, resultId, (result, existing) => {
    const now = workspace.clock.now();
    const confirmed = applyEdit(
      result,
      { kind: 'number', studentNumber: result.studentNumber },
      now,
    );
    const replaced = findClashingResults(existing, confirmed);
    const kept = replaced.reduce(
      (rescan, earlier) => replaceResult(earlier, rescan, now),
      confirmed,
    );
    return { removed: [result, ...replaced], added: [kept] };
  });
  return saved;
}

/** Gives one page of a result to another student. */
export async function reassignPage(
  workspace: Workspace,
  {
    resultId,
    pageIndex,
    studentNumber,
  }: { resultId: string; pageIndex: number; studentNumber: string },
): Promise<void> {
  await updateResult(workspace, resultId, result => {
    const { remaining, detached } = detachPage(result, pageIndex, workspace.createId());
    const reassigned = applyEdit(
      detached,
      { kind: 'number', studentNumber },
      workspace.clock.now(),
    );
    return { removed: [result], added: [remaining, reassigned] };
  });
}

export async function deleteResult(workspace: Workspace, resultId: string): Promise<void> {
  await updateResult(workspace, resultId, result => ({ removed: [result], added: [] }));
}

/** Keeps the first scan of each sheet that was scanned again with the same marks. */
export function deleteRepeatedScans(workspace: Workspace, examId: string): Promise<void> {
  return workspace.runTransaction(async transaction => {
    const existing = await workspace.listRecords('sheetResult', { examId });
    writeResults(transaction, { existing, removed: listRepeatedScans(existing), added: [] });
  });
}

interface AbsenceInput {
  exam: Exam;
  studentNumbers: string[];
  /** Null makes the students plainly missing again. */
  status: ExamAbsence['status'] | null;
}

export function setAbsences(
  workspace: Workspace,
  { exam, studentNumbers, status }: AbsenceInput,
): Promise<void> {
  return workspace.runTransaction(transaction => {
    for (const studentNumber of studentNumbers) {
      const absence = { courseId: exam.courseId, examId: exam.id, studentNumber };
      const id = getExamStudentId(absence);
      if (status) transaction.putRecord('examAbsence', { ...absence, id, status });
      else transaction.deleteRecord('examAbsence', id);
    }
  });
}
