import type { TFunction } from 'i18next';
import type { RuleCriteria } from '../../../domain/exam/records';
import type { LearningOutcome } from '../../../domain/outcomes/records';

/** "Topic · Limits" for a rule with one criterion, and "Limits · Week 2 · Hard" for several. */
export function describeRule(
  { topic, week, outcomeId, difficulty, type }: RuleCriteria,
  outcomes: readonly LearningOutcome[],
  t: TFunction,
): string {
  const outcomeCode = outcomes.find(({ id }) => id === outcomeId)?.code;
  const parts = [
    topic === '' ? t('questions.noTopic') : topic,
    week && t('common.week', { week }),
    outcomeId && (outcomeCode ?? t('exams.rules.deletedOutcome')),
    difficulty && t(`questions.difficulty.${difficulty}`),
    type && t(`questions.types.${type}`),
  ].filter(part => part !== null);
  if (parts.length === 0) return t('exams.rules.anyQuestion');
  if (parts.length === 1 && topic) parts.unshift(t('questions.fields.topic'));
  if (parts.length === 1 && outcomeCode) parts.unshift(t('questions.fields.outcome'));
  return parts.join(' · ');
}
