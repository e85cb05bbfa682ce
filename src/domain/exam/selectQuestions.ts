import type { Question, QuestionType } from '../bank/records';
import { groupBy, indexBy } from '../common/collections';
import { type RandomSource, shuffleItems } from '../common/random';
import type { Result } from '../common/result';
import {
  countRequestedQuestions,
  excludeExams,
  findMatchingQuestions,
  type QuestionPool,
} from './blueprint';
import { matchDemands, type Shortage } from './matchDemands';
import { type Blueprint, MAX_EXAM_QUESTION_COUNT, type RuleCriteria } from './records';

const TYPE_ORDER: QuestionType[] = ['mc', 'tf', 'short'];

export type SelectionFailure =
  | { cause: 'noQuestions' | 'tooManyQuestions' }
  /** The `indexes` of a shortage index the blueprint's rules. */
  | { cause: 'shortage'; shortages: Shortage[] };

type Selection = Result<Question[], SelectionFailure>;

function checkQuestionCount(questionCount: number): Selection | null {
  if (questionCount === 0) return { ok: false, cause: 'noQuestions' };
  return questionCount > MAX_EXAM_QUESTION_COUNT ? { ok: false, cause: 'tooManyQuestions' } : null;
}

/** Indexes `pool`, so that a rule with a topic or a week does not scan the whole bank. */
function createQuestionFinder(pool: QuestionPool): (criteria: RuleCriteria) => Question[] {
  const questionsByTopic = groupBy(pool.questions, question => question.topic);
  const questionsByWeek = groupBy(pool.questions, question => question.week);

  function narrowQuestions({ topic, week }: RuleCriteria): Question[] {
    if (topic !== null) return questionsByTopic.get(topic) ?? [];
    return week === null ? pool.questions : (questionsByWeek.get(week) ?? []);
  }
  return criteria =>
    findMatchingQuestions({ ...pool, questions: narrowQuestions(criteria) }, criteria);
}

function selectByRules(pool: QuestionPool, blueprint: Blueprint, random: RandomSource): Selection {
  const allowedPool = excludeExams(pool, blueprint.avoidedExamIds);
  const shuffledPool = { ...allowedPool, questions: shuffleItems(allowedPool.questions, random) };
  const findCandidates = createQuestionFinder(shuffledPool);
  const { matched, shortages } = matchDemands(
    blueprint.rules.map(rule => ({
      count: rule.count,
      candidates: findCandidates(rule),
    })),
  );
  if (shortages.length > 0) return { ok: false, cause: 'shortage', shortages };
  const questions = shuffleItems(matched, random);
  return {
    ok: true,
    value: TYPE_ORDER.flatMap(type => questions.filter(question => question.type === type)),
  };
}

/** Returns questions in the order of `ids`, without those that have been deleted. */
export function findQuestionsByIds(pool: QuestionPool, ids: readonly string[]): Question[] {
  const questionsById = indexBy(pool.questions, question => question.id);
  return ids.flatMap(id => questionsById.get(id) ?? []);
}

/** Chooses an exam's questions. It succeeds whenever some choice meets every rule. */
export function selectQuestions(
  pool: QuestionPool,
  blueprint: Blueprint,
  random: RandomSource,
): Selection {
  if (blueprint.mode === 'rules') {
    const requestedCount = countRequestedQuestions(blueprint);
    return checkQuestionCount(requestedCount) ?? selectByRules(pool, blueprint, random);
  }
  const questions = findQuestionsByIds(pool, blueprint.pickedQuestionIds);
  return checkQuestionCount(questions.length) ?? { ok: true, value: questions };
}
