import { sortByText } from '../../domain/common/text';
import { setOutcomeWeight } from '../../domain/outcomes/outcomeForm';
import type { LearningOutcome, ProgramOutcome } from '../../domain/outcomes/records';
import type { Workspace } from '../workspace/createWorkspace';

/** An outcome to save. One without an `id` is new. */
type OutcomeDraft<Outcome> = Omit<Outcome, 'id' | 'updatedAt'> & { id?: string };

export async function listProgramOutcomes(workspace: Workspace): Promise<ProgramOutcome[]> {
  return sortByText(await workspace.listRecords('programOutcome'), outcome => outcome.code);
}

export async function listLearningOutcomes(
  workspace: Workspace,
  courseId: string,
): Promise<LearningOutcome[]> {
  const outcomes = await workspace.listRecords('learningOutcome', { courseId });
  return sortByText(outcomes, outcome => outcome.code);
}

export function saveProgramOutcome(workspace: Workspace, draft: OutcomeDraft<ProgramOutcome>) {
  return workspace.runTransaction(transaction => {
    const id = draft.id ?? workspace.createId();
    transaction.putRecord('programOutcome', { ...draft, id });
    return id;
  });
}

export function saveLearningOutcome(workspace: Workspace, draft: OutcomeDraft<LearningOutcome>) {
  return workspace.runTransaction(transaction => {
    const id = draft.id ?? workspace.createId();
    transaction.putRecord('learningOutcome', { ...draft, id });
    return id;
  });
}

/** Deletes the outcome and removes it from the mapping of every learning outcome. */
export function deleteProgramOutcome(workspace: Workspace, outcomeId: string): Promise<void> {
  return workspace.runTransaction(async transaction => {
    transaction.deleteRecord('programOutcome', outcomeId);
    for (const outcome of await workspace.listRecords('learningOutcome')) {
      if (outcome.programOutcomeWeights[outcomeId] === undefined) continue;
      const programOutcomeWeights = setOutcomeWeight(
        outcome.programOutcomeWeights,
        outcomeId,
        null,
      );
      transaction.putRecord('learningOutcome', { ...outcome, programOutcomeWeights });
    }
  });
}

/** Deletes the outcome and removes its tag from the bank's questions. */
export function deleteLearningOutcome(
  workspace: Workspace,
  { id, courseId }: LearningOutcome,
): Promise<void> {
  return workspace.runTransaction(async transaction => {
    transaction.deleteRecord('learningOutcome', id);
    for (const question of await workspace.listRecords('question', { courseId })) {
      if (!question.outcomeIds.includes(id)) continue;
      const outcomeIds = question.outcomeIds.filter(outcomeId => outcomeId !== id);
      transaction.putRecord('question', { ...question, outcomeIds });
    }
  });
}
