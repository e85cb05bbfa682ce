import type { LearningOutcome } from './records';

export function listOutcomeCodes(
  outcomeIds: readonly string[],
  outcomes: readonly LearningOutcome[],
): string[] {
  return outcomes.filter(({ id }) => outcomeIds.includes(id)).map(({ code }) => code);
}
