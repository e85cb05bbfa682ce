import { sortByText } from '../../domain/common/text';
import {
  findOutcomeByCode,
  type OutcomeFormValues,
  setOutcomeWeight,
} from '../../domain/outcomes/outcomeForm';
import {
  type LearningOutcome,
  OUTCOME_WEIGHTS,
  type ProgramOutcome,
} from '../../domain/outcomes/records';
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

/**
 * Saves a pasted list as the learning outcomes of `courseId`, or as program outcomes without it.
 * An outcome whose code exists keeps its id and mapping, and takes the new text.
 */
export function saveOutcomeList(
  workspace: Workspace,
  { courseId, outcomes }: { courseId?: string; outcomes: readonly OutcomeFormValues[] },
): Promise<void> {
  return workspace.runTransaction(async transaction => {
    const kind = courseId ? 'learningOutcome' : 'programOutcome';
    const existingOutcomes = await workspace.listRecords(kind, { courseId });
    const learningFields = courseId ? { courseId, programOutcomeWeights: {} } : {};
    for (const { code, text } of outcomes) {
      const existing = findOutcomeByCode(existingOutcomes, code);
      const outcome = existing ?? { id: workspace.createId(), code, ...learningFields };
      transaction.putRecord(kind, { ...outcome, text });
    }
  });
}

/** Steps a weight through 1, 2, 3 and none. It is read here, so that quick taps all count. */
export function cycleOutcomeWeight(
  workspace: Workspace,
  { outcomeId, programOutcomeId }: { outcomeId: string; programOutcomeId: string },
): Promise<void> {
  return workspace.runTransaction(async transaction => {
    const outcome = await workspace.getRecord('learningOutcome', outcomeId);
    if (!outcome) return;
    const weights = outcome.programOutcomeWeights;
    const nextWeight = OUTCOME_WEIGHTS.find(weight => weight > (weights[programOutcomeId] ?? 0));
    const programOutcomeWeights = setOutcomeWeight(weights, programOutcomeId, nextWeight ?? null);
    transaction.putRecord('learningOutcome', { ...outcome, programOutcomeWeights });
  });
}

/** Deletes the outcome and removes it from the mapping of every learning outcome. */
export function deleteProgramOutcome(workspace: Workspace, outcomeId: string): Promise<void> {
  return workspace.runTransaction(async transaction => {
    transaction.deleteRecord('programOutcome', outcomeId);
    transaction.deleteRecord('improvementNote', outcomeId);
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

/** Deletes the outcome and removes its tag from questions and evidence, which are kept. */
export function deleteLearningOutcome(
  workspace: Workspace,
  { id, courseId }: LearningOutcome,
): Promise<void> {
  return workspace.runTransaction(async transaction => {
    transaction.deleteRecord('learningOutcome', id);
    transaction.deleteRecord('improvementNote', id);
    for (const kind of ['question', 'evidence'] as const) {
      for (const record of await workspace.listRecords(kind, { courseId })) {
        if (!record.outcomeIds.includes(id)) continue;
        const outcomeIds = record.outcomeIds.filter(outcomeId => outcomeId !== id);
        transaction.putRecord(kind, { ...record, outcomeIds });
      }
    }
  });
}
