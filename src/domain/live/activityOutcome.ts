import { sumPoints } from '../exam/items';
import { aggregateAnswers, summarizeQuestions } from './aggregateAnswers';
import { scoreAnswers, toAnswerRule } from './answerRules';
import type { ActivityDefinition, Answer, LiveActivity, LiveResponse } from './records';
import { computeStandings } from './standings';

export function computeQuizOutcome(
  { items, language }: ActivityDefinition,
  responses: readonly LiveResponse[],
) {
  const rules = items.map(toAnswerRule);
  const scoredResponses = responses.map(response => ({
    ...response,
    points: scoreAnswers(rules, response.answers),
  }));
  return {
    ...computeStandings(scoredResponses),
    maxPoints: sumPoints(rules),
    questions: summarizeQuestions({ rules, language, responses }),
  };
}

export type QuizOutcome = ReturnType<typeof computeQuizOutcome>;

export function computeAggregates(
  { items, language, hiddenWords }: Pick<LiveActivity, 'items' | 'language' | 'hiddenWords'>,
  responses: readonly { answers: Answer[] }[],
) {
  return aggregateAnswers({ rules: items.map(toAnswerRule), language, responses }, hiddenWords);
}
