import type { ExamDetails } from '../../domain/exam/examForm';
import type { Exam, ExamGeneration, GenerationContent } from '../../domain/exam/records';
import type { Unstamped } from '../../domain/workspace/record';
import { UserFacingError } from '../userFacingError';
import type { Workspace } from '../workspace/createWorkspace';
import type { RecordReader } from '../workspace/recordReader';
import type { Transaction } from '../workspace/transaction';

/** An exam to save. One without an `examId` is new. */
export interface ExamInput {
  examId?: string;
  courseId: string;
  details: ExamDetails;
}

export async function loadExistingExam(workspace: RecordReader, examId: string): Promise<Exam> {
  const exam = await workspace.getRecord('exam', examId);
  if (!exam) throw new UserFacingError('exams.errors.examDeleted');
  return exam;
}

export async function loadCurrentGeneration(workspace: RecordReader, exam: Unstamped<Exam>) {
  if (exam.currentGenerationId === null) return null;
  return workspace.getRecord('examGeneration', exam.currentGenerationId);
}

export async function buildExamRecord(
  workspace: Workspace,
  { examId, courseId, details }: ExamInput,
): Promise<Unstamped<Exam>> {
  if (examId) return { ...(await loadExistingExam(workspace, examId)), ...details };
  const createdAt = workspace.clock.now();
  return { ...details, id: workspace.createId(), courseId, currentGenerationId: null, createdAt };
}

/** Freezes a generation. Call it in the transaction that exports it or saves a result for it. */
export async function markGenerationExported(
  workspace: Workspace,
  transaction: Transaction,
  generationId: string,
): Promise<void> {
  const generation = await workspace.getRecord('examGeneration', generationId);
  if (!generation) throw new UserFacingError('exams.errors.generationReplaced');
  if (generation.exportedAt !== null) return;
  transaction.putRecord('examGeneration', { ...generation, exportedAt: workspace.clock.now() });
}

export async function isGenerationFrozen(
  workspace: RecordReader,
  generation: ExamGeneration,
): Promise<boolean> {
  if (generation.exportedAt !== null) return true;
  const results = await workspace.listRecords('sheetResult', { examId: generation.examId });
  return results.some(result => result.generationId === generation.id);
}

/** True when a generation is frozen, or shares an item with one that is. */
export async function hasFrozenItems(
  workspace: RecordReader,
  { examId, items }: ExamGeneration,
): Promise<boolean> {
  const itemIds = new Set(items.map(item => item.id));
  for (const generation of await workspace.listRecords('examGeneration', { examId })) {
    const sharesItem = generation.items.some(item => itemIds.has(item.id));
    if (sharesItem && (await isGenerationFrozen(workspace, generation))) return true;
  }
  return false;
}

/**
 * Saves `exam` with `content` as its current generation. The previous one is kept if it is frozen.
 * An id is never reused, so a sheet printed on another device cannot be graded with a new key.
 */
export async function putGeneration(
  workspace: Workspace,
  transaction: Transaction,
  exam: Unstamped<Exam>,
  { items, booklets }: GenerationContent,
): Promise<void> {
  let lastSequenceNumber = 0;
  for (const generation of await workspace.listRecords('examGeneration', { examId: exam.id })) {
    const isCurrent = generation.id === exam.currentGenerationId;
    if (isCurrent && !(await isGenerationFrozen(workspace, generation))) {
      transaction.deleteRecord('examGeneration', generation.id);
    } else {
      lastSequenceNumber = Math.max(lastSequenceNumber, generation.sequenceNumber);
    }
  }
  const id = workspace.createId();
  transaction.putRecord('examGeneration', {
    id,
    courseId: exam.courseId,
    examId: exam.id,
    sequenceNumber: lastSequenceNumber + 1,
    items,
    booklets,
    exportedAt: null,
  });
  transaction.putRecord('exam', { ...exam, currentGenerationId: id });
}
