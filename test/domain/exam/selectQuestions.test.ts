import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Question } from '../../../src/domain/bank/records';
import { createRange, sumBy } from '../../../src/domain/common/collections';
import { createSeededRandom } from '../../../src/domain/common/random';
import { ANY_QUESTION, EMPTY_BLUEPRINT, suggestRules } from '../../../src/domain/exam/blueprint';
import type { Blueprint, SelectionRule } from '../../../src/domain/exam/records';
import { selectQuestions } from '../../../src/domain/exam/selectQuestions';
import { buildQuestion } from '../../support/buildRecords';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };

function buildRule(count: number, criteria: Partial<SelectionRule> = {}): SelectionRule {
  return { ...ANY_QUESTION, ...criteria, count };
}

function runSelection(questions: Question[], blueprint: Partial<Blueprint>, seed = 1) {
  const pool = {
    questions,
    statistics: new Map(),
    questionIdsByExamId: new Map([['midterm', ['q0']]]),
  };
  return selectQuestions(pool, { ...EMPTY_BLUEPRINT, ...blueprint }, createSeededRandom(seed));
}

function buildQuestions(overrides: Partial<Question>[]): Question[] {
  return overrides.map((fields, index) => buildQuestion(`q${index}`, fields));
}

/** Exhaustive search, as the oracle for the matching. */
function canSatisfyRules(questions: Question[], rules: SelectionRule[]): boolean {
  const [rule, ...otherRules] = rules.filter(({ count }) => count > 0);
  if (!rule) return true;
  const remainingRules = [{ ...rule, count: rule.count - 1 }, ...otherRules];
  return questions.some(
    question =>
      (rule.topic ?? question.topic) === question.topic &&
      (rule.week ?? question.week) === question.week &&
      (rule.outcomeId === null || question.outcomeIds.includes(rule.outcomeId)) &&
      canSatisfyRules(
        questions.filter(other => other !== question),
        remainingRules,
      ),
  );
}

describe('rules', () => {
  test('a rule that asks for more than the bank has is named with both counts', () => {
    const questions = buildQuestions([{}, {}, {}, { topic: 'Series' }]);
    const rules = [buildRule(1, { topic: 'Series' }), buildRule(5, { topic: 'Limits' })];
    expect(runSelection(questions, { rules })).toMatchObject({
      shortages: [{ indexes: [1], requestedCount: 5, availableCount: 3 }],
    });
  });

  test('rules that are short only together are named together', () => {
    const rules = [buildRule(2, { topic: 'Limits' }), buildRule(2, { week: 1 })];
    expect(runSelection(buildQuestions([{}, {}, {}]), { rules })).toMatchObject({
      shortages: [{ indexes: [0, 1], requestedCount: 4, availableCount: 3 }],
    });
  });

  test('a question must meet every criterion of a rule', () => {
    const questions = buildQuestions([
      { week: 2, estimatedDifficulty: 'easy' },
      { week: 2, estimatedDifficulty: 'hard' },
      { week: 3, estimatedDifficulty: 'hard' },
    ]);
    const rules = [buildRule(2, { week: 2, difficulty: 'hard' })];
    expect(runSelection(questions, { rules })).toMatchObject({
      shortages: [{ availableCount: 1 }],
    });
  });

  test("an avoided exam's questions are not available", () => {
    const blueprint = { rules: [buildRule(2)], avoidedExamIds: ['midterm'] };
    expect(runSelection(buildQuestions([{}, {}]), blueprint)).toMatchObject({
      shortages: [{ availableCount: 1 }],
    });
  });

  test.each([
    [0, 'noQuestions'],
    [201, 'tooManyQuestions'],
  ])('a total of %i questions is refused', (count, cause) => {
    const questions = buildQuestions(createRange(201).map(() => ({})));
    expect(runSelection(questions, { rules: [buildRule(count)] })).toEqual({ ok: false, cause });
  });
});

test('a manual pick keeps its order and skips deleted questions', () => {
  const blueprint = { mode: 'manual' as const, pickedQuestionIds: ['q2', 'deleted', 'q0'] };
  expect(runSelection(buildQuestions([{}, {}, {}]), blueprint)).toMatchObject({
    value: [{ id: 'q2' }, { id: 'q0' }],
  });
});

describe('over many banks, rules and seeds', () => {
  const topics = fc.constantFrom('Limits', 'Series');
  const weeks = fc.constantFrom(1, 2);
  const banks = fc
    .array(fc.record({ topic: topics, week: weeks, outcomeIds: fc.subarray(['x', 'y']) }), {
      minLength: 4,
      maxLength: 7,
    })
    .map(buildQuestions);
  const ruleLists = fc.array(
    fc
      .record({
        topic: fc.option(topics, { freq: 2 }),
        week: fc.option(weeks, { freq: 2 }),
        outcomeId: fc.constantFrom(null, null, 'x', 'y'),
        count: fc.constantFrom(1, 1, 2),
      })
      .map(rule => buildRule(rule.count, rule)),
    { minLength: 1, maxLength: 4 },
  );
  const cases = fc.tuple(banks, ruleLists, fc.integer()).map(([questions, rules, seed]) => ({
    questions,
    rules,
    selection: runSelection(questions, { rules }, seed),
  }));

  test('selection succeeds exactly when some choice meets every rule', () => {
    fc.assert(
      fc.property(cases, ({ questions, rules, selection }) => {
        expect(selection.ok).toBe(canSatisfyRules(questions, rules));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the selected questions are distinct and meet every rule', () => {
    fc.assert(
      fc.property(cases, ({ rules, selection }) => {
        fc.pre(selection.ok);
        expect(new Set(selection.value).size).toBe(sumBy(rules, rule => rule.count));
        expect(canSatisfyRules(selection.value, rules)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('every reported shortage asks for more than is available', () => {
    fc.assert(
      fc.property(cases, ({ selection }) => {
        fc.pre(!selection.ok && selection.cause === 'shortage');
        for (const { requestedCount, availableCount } of selection.shortages) {
          expect(requestedCount).toBeGreaterThan(availableCount);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the suggested rules always generate', () => {
    const topicLists = fc.array(fc.constantFrom('', ...'aaaaaabcdefghi'), {
      minLength: 1,
      maxLength: 80,
      size: 'max',
    });
    fc.assert(
      fc.property(topicLists, topicList => {
        const questions = buildQuestions(topicList.map(topic => ({ topic })));
        const selection = runSelection(questions, { rules: suggestRules(questions) });
        expect(selection.ok && selection.value.length).toBe(Math.min(20, questions.length));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
