import { expect, test } from 'vitest';
import { createRange } from '../../../src/domain/common/collections';
import { buildAnswerKey } from '../../../src/domain/grading/answerKey';
import { scoreResult } from '../../../src/domain/grading/scoreResult';
import {
  buildBubbleAnswers,
  buildGeneration,
  buildItem,
  buildWrittenItem,
} from '../../support/buildRecords';

const buildItems = itemCount => createRange(itemCount, 1).map(number => buildItem(`q${number}`));
const buildCorrection = (change, overrides = {}) => ({
  itemId: 'q1',
  change,
  createdAt: 0,
  undoneAt: null,
  ...overrides,
});
const buildResult = answers => ({ booklet: 'A' as const, identityNeedsReview: false, answers });

function scoreMarks(marks, { corrections = [], penaltyDivisor = null } = {}) {
  const answerKey = buildAnswerKey(
    buildGeneration(buildItems(marks.length)),
    corrections,
    penaltyDivisor,
  );
  return scoreResult(buildResult(buildBubbleAnswers(marks)), answerKey);
}

function scoreWrittenAnswer(awardedPoints) {
  const answerKey = buildAnswerKey(buildGeneration([buildWrittenItem('q1')]));
  return scoreResult(buildResult([{ kind: 'written', awardedPoints }]), answerKey);
}

test('right, wrong, blank and double marks are told apart', () => {
  const { answers } = scoreMarks(['A', 'B', '', 'AB']);
  expect(answers.map(answer => answer.status)).toEqual(['right', 'wrong', 'blank', 'double']);
});

test('a double mark that includes the key earns nothing', () => {
  expect(scoreMarks(['A', 'AB'])).toMatchObject({ points: 100, maxPoints: 200 });
});

test('a mark is mapped through the option order of its booklet', () => {
  const booklets = [
    { letter: 'A' as const, entries: [{ itemId: 'q1', optionOrder: [2, 3, 1, 0] }] },
  ];
  const answerKey = buildAnswerKey(buildGeneration(buildItems(1), { booklets }));
  const { answers } = scoreResult(buildResult(buildBubbleAnswers(['D'])), answerKey);
  expect(answers[0]).toMatchObject({ status: 'right', chosenOptionIndex: 0 });
});

test('with 1 of 10 questions voided, a perfect paper is 9 of 9', () => {
  const corrections = [buildCorrection({ kind: 'void' })];
  expect(scoreMarks(Array(10).fill('A'), { corrections })).toMatchObject({
    points: 900,
    maxPoints: 900,
  });
});

test('crediting everyone also credits a blank', () => {
  expect(scoreMarks([''], { corrections: [buildCorrection({ kind: 'creditAll' })] }).points).toBe(
    100,
  );
});

test('undoing a correction restores the one before it', () => {
  const corrections = [
    buildCorrection({ kind: 'void' }, { createdAt: 2, undoneAt: 3 }),
    buildCorrection({ kind: 'accept', optionIndexes: [1, 2] }, { createdAt: 1 }),
  ];
  expect(scoreMarks(['C'], { corrections }).points).toBe(100);
});

test('three wrong answers at a third each cost exactly one right answer', () => {
  expect(scoreMarks(['A', 'A', 'B', 'B', 'B'], { penaltyDivisor: 3 }).points).toBe(100);
});

test('blanks and doubles cost nothing under negative marking', () => {
  expect(scoreMarks(['A', '', 'BC'], { penaltyDivisor: 4 }).points).toBe(100);
});

test('negative marking never takes a total below zero', () => {
  expect(scoreMarks(['B', 'B'], { penaltyDivisor: 4 }).points).toBe(0);
});

test('an unmarked written answer makes the score provisional', () => {
  expect(scoreWrittenAnswer(null).incompleteReasons).toEqual(['unmarkedAnswer']);
});

test('part points for a written answer count towards the total', () => {
  expect(scoreWrittenAnswer(40)).toMatchObject({ points: 40, incompleteReasons: [] });
});

test('a result without a booklet is provisional', () => {
  const result = { ...buildResult(buildBubbleAnswers(['A'])), booklet: null };
  expect(
    scoreResult(result, buildAnswerKey(buildGeneration(buildItems(1)))).incompleteReasons,
  ).toEqual(['unreviewedDoubt']);
});
