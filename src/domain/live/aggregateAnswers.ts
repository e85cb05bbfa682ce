import { createRange, groupBy, sumBy } from '../common/collections';
import type { Language } from '../common/language';
import {
  type AnswerRule,
  isAnswered,
  isCorrectAnswer,
  isOptionOrder,
  isWordList,
  normalizeEntry,
} from './answerRules';
import type { Answer } from './records';

export interface WordCount {
  text: string;
  count: number;
}

export type ItemAggregate = { answeredCount: number } & (
  | { kind: 'choices'; counts: number[] }
  | { kind: 'words'; words: WordCount[] }
  /** From the best mean rank, which is the lowest, to the worst. */
  | { kind: 'order'; entries: { optionIndex: number; meanRank: number }[] }
);

export interface QuestionOutcome {
  correctCount: number;
  /** An option index or a normalized short answer. Null when nobody answered wrongly. */
  commonestWrong: { value: number | string; count: number } | null;
}

interface AggregationInput {
  rules: readonly AnswerRule[];
  language: Language;
  responses: readonly { answers: Answer[] }[];
}

function listGivenAnswers({ responses }: AggregationInput, itemIndex: number): Answer[] {
  return responses.map(({ answers }) => answers[itemIndex]).filter(isAnswered);
}

/** Most frequent first. Ties are ordered by value, so that every screen shows the same order. */
function countValues<Value extends number | string>(values: readonly Value[]) {
  return [...groupBy(values, value => value)]
    .map(([value, group]) => ({ value, count: group.length }))
    .sort((first, second) => second.count - first.count || (first.value < second.value ? -1 : 1));
}

/** An entry that one student repeats counts once. */
function countWords(answers: Answer[], language: Language, hiddenWords: Set<string>): WordCount[] {
  const words = answers
    .filter(isWordList)
    .flatMap(entries => [...new Set(entries.map(entry => normalizeEntry(entry, language)))])
    .filter(word => word !== '' && !hiddenWords.has(word));
  return countValues(words).map(({ value, count }) => ({ text: value, count }));
}

function computeMeanRanks(orders: number[][], optionCount: number) {
  if (orders.length === 0) return [];
  return createRange(optionCount)
    .map(optionIndex => ({
      optionIndex,
      meanRank: sumBy(orders, order => order.indexOf(optionIndex) + 1) / orders.length,
    }))
    .sort((first, second) => first.meanRank - second.meanRank);
}

/** Aggregates each item of a poll, a word cloud or a ranking. */
export function aggregateAnswers(
  input: AggregationInput,
  hiddenWords: readonly string[],
): ItemAggregate[] {
  return input.rules.map(({ type, optionCount }, itemIndex) => {
    const answers = listGivenAnswers(input, itemIndex);
    const answeredCount = answers.length;
    if (type === 'words') {
      const words = countWords(answers, input.language, new Set(hiddenWords));
      return { kind: 'words', answeredCount, words };
    }
    if (type === 'order') {
      const entries = computeMeanRanks(answers.filter(isOptionOrder), optionCount);
      return { kind: 'order', answeredCount, entries };
    }
    const counts = createRange(optionCount).map(
      optionIndex => answers.filter(answer => answer === optionIndex).length,
    );
    return { kind: 'choices', answeredCount, counts };
  });
}

export function summarizeQuestions(input: AggregationInput): QuestionOutcome[] {
  return input.rules.map((rule, itemIndex) => {
    const answers = listGivenAnswers(input, itemIndex);
    const wrongValues = answers
      .filter(answer => !isCorrectAnswer(rule, answer))
      .map(answer =>
        typeof answer === 'number' ? answer : normalizeEntry(String(answer), input.language),
      );
    return {
      correctCount: answers.length - wrongValues.length,
      commonestWrong: countValues(wrongValues).at(0) ?? null,
    };
  });
}
