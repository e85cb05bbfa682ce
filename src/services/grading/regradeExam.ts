import { getContentSignature } from '../../domain/exam/items';
import { buildAnswerKey, type KeyedItem } from '../../domain/grading/answerKey';
import { applyRegrade, type RegradeRequest } from '../../domain/grading/previewRegrade';
import { UserFacingError } from '../userFacingError';
import type { Workspace } from '../workspace/createWorkspace';
import type { Transaction } from '../workspace/transaction';
import { loadGradedExam } from './loadGradedExam';

/** A bank question has one key: the frozen one while it is accepted, or else the first accepted. */
function getSingleKey({ item, acceptedOptionIndexes }: KeyedItem): number | null {
  const frozenKey = acceptedOptionIndexes.find(index => index === item.correctOptionIndex);
  return frozenKey ?? acceptedOptionIndexes.at(0) ?? null;
}

/** Gives a changed key to each unedited question, so that no later exam has the wrong one. */
async function updateBankKeys(
  workspace: Workspace,
  transaction: Transaction,
  { before, after }: Record<'before' | 'after', KeyedItem[]>,
): Promise<void> {
  for (const { item, itemIndex } of before) {
    const [oldKey, newKey] = [before[itemIndex], after[itemIndex]].map(getSingleKey);
    if (oldKey === newKey || item.questionId === null) continue;
    const question = await workspace.getRecord('question', item.questionId);
    const oldSignature = getContentSignature({ ...item, correctOptionIndex: oldKey });
    if (question && getContentSignature(question) === oldSignature) {
      transaction.putRecord('question', { ...question, correctOptionIndex: newKey });
    }
  }
}

/** Changes the rules that scores are derived from. No result is written. */
export function regradeExam(
  workspace: Workspace,
  { examId, request }: { examId: string; request: RegradeRequest },
): Promise<void> {
  return workspace.runTransaction(async transaction => {
    const gradedExam = await loadGradedExam(workspace, examId);
    if (!gradedExam) throw new UserFacingError('exams.errors.examDeleted');
    const stamp = { id: workspace.createId(), now: workspace.clock.now() };
    const { corrections, policy } = applyRegrade(gradedExam, request, stamp);
    for (const correction of corrections) {
      if (!gradedExam.corrections.includes(correction))
        transaction.putRecord('keyCorrection', correction);
    }
    if (policy && policy !== gradedExam.policy) transaction.putRecord('gradingPolicy', policy);
    for (const generation of gradedExam.generations) {
      await updateBankKeys(workspace, transaction, {
        before: buildAnswerKey(generation, gradedExam.corrections).items,
        after: buildAnswerKey(generation, corrections).items,
      });
    }
  });
}
