import {
  hasSameStructure,
  inheritItemDetails,
  listChangedAnswers,
} from '../../domain/exam/keyOnly/compareKeys';
import type { GenerationContent } from '../../domain/exam/records';
import { buildAnswerKey } from '../../domain/grading/answerKey';
import type { Workspace } from '../workspace/createWorkspace';
import {
  buildExamRecord,
  type ExamInput,
  hasFrozenItems,
  loadCurrentGeneration,
  putGeneration,
} from './generations';

/**
 * Saves a typed key, and returns the exam's id. Letters changed after printing become key
 * corrections, since the sheets that are already out belong to the same paper.
 */
export function saveKeyOnlyExam(
  workspace: Workspace,
  { content, ...input }: ExamInput & { content: GenerationContent },
): Promise<string> {
  return workspace.runTransaction(async transaction => {
    const exam = await buildExamRecord(workspace, input);
    const { id: examId, courseId } = exam;
    const previous = await loadCurrentGeneration(workspace, exam);
    if (!previous) {
      await putGeneration(workspace, transaction, exam, content);
      return examId;
    }

    const corrections = await workspace.listRecords('keyCorrection', { examId });
    const answerKey = buildAnswerKey(previous, corrections);
    if (!hasSameStructure(previous, content) || !(await hasFrozenItems(workspace, previous))) {
      await putGeneration(
        workspace,
        transaction,
        exam,
        inheritItemDetails(content, previous, answerKey),
      );
      return examId;
    }

    const createdAt = Math.max(
      workspace.clock.now(),
      ...corrections.map(other => other.createdAt + 1),
    );
    for (const { itemId, optionIndex } of listChangedAnswers(answerKey, content.items)) {
      transaction.putRecord('keyCorrection', {
        id: workspace.createId(),
        examId,
        courseId,
        itemId,
        change: { kind: 'accept', optionIndexes: [optionIndex] },
        createdAt,
        undoneAt: null,
      });
    }
    transaction.putRecord('exam', exam);
    return examId;
  });
}
