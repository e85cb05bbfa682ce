import { filterQuestions, type QuestionBank } from '../bank/questionBank';
import type { Question } from '../bank/records';
import { groupBy, sumBy } from '../common/collections';
import { apportionTotal } from './apportionTotal';
import type { Blueprint, RuleCriteria, SelectionRule } from './records';

const SUGGESTED_QUESTION_COUNT = 20;
const MAX_SUGGESTED_RULE_COUNT = 8;

export const ANY_QUESTION: RuleCriteria = {
  topic: null,
  week: null,
  outcomeId: null,
  difficulty: null,
  type: null,
};

export const EMPTY_BLUEPRINT: Blueprint = {
  mode: 'rules',
  rules: [],
  avoidedExamIds: [],
  pickedQuestionIds: [],
  shufflesOptions: true,
};

/** A course's bank, with what rules need to know about its questions. */
export interface QuestionPool extends Pick<QuestionBank, 'questions' | 'statistics'> {
  questionIdsByExamId: ReadonlyMap<string, readonly string[]>;
}

export function excludeExams<Pool extends QuestionPool>(pool: Pool, examIds: string[]): Pool {
  const excludedIds = new Set(examIds.flatMap(id => pool.questionIdsByExamId.get(id) ?? []));
  if (excludedIds.size === 0) return pool;
  return { ...pool, questions: pool.questions.filter(({ id }) => !excludedIds.has(id)) };
}

export function findMatchingQuestions(pool: QuestionPool, criteria: RuleCriteria): Question[] {
  return filterQuestions(pool, { ...criteria, searchText: '' });
}

/** Suggests rules that `questions` can always meet: one a topic, in proportion to its size. */
export function suggestRules(questions: readonly Question[]): SelectionRule[] {
  const questionCount = Math.min(SUGGESTED_QUESTION_COUNT, questions.length);
  const topics = [...groupBy(questions, question => question.topic)].map(([topic, members]) => ({
    topic,
    size: members.length,
    meanWeek: sumBy(members, question => question.week) / members.length,
  }));
  if (topics.length > MAX_SUGGESTED_RULE_COUNT || (topics.length === 1 && !topics[0].topic)) {
    return [{ ...ANY_QUESTION, count: questionCount }];
  }
  topics.sort((first, second) => first.meanWeek - second.meanWeek);
  const counts = apportionTotal(
    topics.map(({ size }) => size),
    questionCount,
  );
  return topics.map(({ topic }, index) => ({ ...ANY_QUESTION, topic, count: counts[index] }));
}

export function countRequestedQuestions({ mode, rules, pickedQuestionIds }: Blueprint): number {
  return mode === 'rules' ? sumBy(rules, rule => rule.count) : pickedQuestionIds.length;
}

/** True when two blueprints ask for the same questions, whatever they say about shuffling. */
export function isSameSelection(first: Blueprint, second: Blueprint): boolean {
  const serializeSelection = ({ mode, rules, avoidedExamIds, pickedQuestionIds }: Blueprint) =>
    JSON.stringify(mode === 'rules' ? { rules, avoidedExamIds } : pickedQuestionIds);
  return serializeSelection(first) === serializeSelection(second);
}
