import * as z from 'zod';
import { foldText } from '../common/text';
import { createRequiredTextSchema } from '../common/validation';
import type { LearningOutcome, OutcomeWeight } from './records';

export const MAX_OUTCOME_TEXT_LENGTH = 1000;

/** `usedCodes` are the codes of the other outcomes in the same list. */
export function createOutcomeFormSchema(usedCodes: readonly string[]) {
  const foldedCodes = new Set(usedCodes.map(foldText));
  return z.object({
    code: createRequiredTextSchema(16).refine(
      code => !foldedCodes.has(foldText(code)),
      'outcomes.form.codeInUse',
    ),
    text: createRequiredTextSchema(MAX_OUTCOME_TEXT_LENGTH),
  });
}

export type OutcomeFormValues = z.infer<ReturnType<typeof createOutcomeFormSchema>>;

/** Returns `prefix` followed by the lowest positive integer that gives an unused code. */
export function suggestOutcomeCode(prefix: string, usedCodes: readonly string[]): string {
  const foldedCodes = new Set(usedCodes.map(foldText));
  let suffix = 1;
  while (foldedCodes.has(foldText(`${prefix}${suffix}`))) suffix++;
  return `${prefix}${suffix}`;
}

export function findOutcomeByCode<Outcome extends OutcomeFormValues>(
  outcomes: readonly Outcome[],
  code: string,
): Outcome | undefined {
  return outcomes.find(outcome => foldText(outcome.code) === foldText(code));
}

type OutcomeWeights = LearningOutcome['programOutcomeWeights'];

/** Returns a copy of `weights` with one entry set, or removed when `weight` is null. */
export function setOutcomeWeight(
  weights: OutcomeWeights,
  programOutcomeId: string,
  weight: OutcomeWeight | null,
): OutcomeWeights {
  const updated = { ...weights };
  if (weight === null) delete updated[programOutcomeId];
  else updated[programOutcomeId] = weight;
  return updated;
}
