import { expect, test } from 'vitest';
import { computeAggregates, computeQuizOutcome } from '../../../src/domain/live/activityOutcome';
import { listParticipation } from '../../../src/domain/live/listParticipation';
import { buildQuiz, buildQuizItem, buildUnscoredActivity } from '../../support/buildActivities';

/** One response for each of `answers`, to an activity with one item. */
function buildResponses(answers) {
  return answers.map((answer, index) => ({
    number: String(index),
    name: `Student ${index}`,
    submittedAt: 100 - index,
    answers: [answer],
  }));
}

function aggregateItem(kind, answers, hiddenWords = []) {
  return computeAggregates(
    { ...buildUnscoredActivity(kind), hiddenWords },
    buildResponses(answers),
  )[0];
}

function scoreItem(answers, overrides = {}) {
  return computeQuizOutcome(
    buildQuiz({ items: [buildQuizItem(overrides)] }),
    buildResponses(answers),
  );
}

test('students are ranked by score, and ties by earlier submission', () => {
  const { rankedEntries } = scoreItem([0, 0, 1]);
  expect(rankedEntries.map(({ rank, number }) => `${rank}:${number}`)).toEqual([
    '1:1',
    '2:0',
    '3:2',
  ]);
});

test('a quiz without responses has no average', () => {
  expect(scoreItem([]).averagePoints).toBeNull();
});

test('skips are not the commonest wrong answer', () => {
  expect(scoreItem([0, 2, 2, 1, null, null, null]).questions).toEqual([
    { correctCount: 1, commonestWrong: { value: 2, count: 2 } },
  ]);
});

test('wrong short answers are grouped ignoring case', () => {
  const { questions } = scoreItem(['Zero', 'zero ', 'one'], {
    type: 'short',
    acceptedAnswers: ['e'],
  });
  expect(questions[0].commonestWrong).toEqual({ value: 'zero', count: 2 });
});

test('a poll counts each option, and leaves skips out', () => {
  expect(aggregateItem('poll', [2, 2, 0, null])).toMatchObject({
    counts: [1, 0, 2],
    answeredCount: 3,
  });
});

test('a cloud counts an entry once for each student who sent it', () => {
  const { words } = aggregateItem('cloud', [
    ['Slope', 'slope ', 'SLOPE'],
    ['slope', '', 'area'],
  ]);
  expect(words).toEqual([
    { text: 'slope', count: 2 },
    { text: 'area', count: 1 },
  ]);
});

test('a ranking is ordered by mean rank', () => {
  expect(
    aggregateItem('ranking', [
      [2, 0, 1],
      [2, 1, 0],
      [1, 2, 0],
      [2, 1, 0],
    ]).entries,
  ).toEqual([
    { optionIndex: 2, meanRank: 1.25 },
    { optionIndex: 1, meanRank: 2 },
    { optionIndex: 0, meanRank: 2.75 },
  ]);
});

test("a student on two devices is listed once, as submitted, under the roster's name", () => {
  const devices = [null, 5].map(submittedAt => ({ number: 'B7', name: 'Typed', submittedAt }));
  expect(listParticipation(devices, [{ number: 'b7', name: 'Mira Tolland' }])).toEqual([
    { number: 'b7', name: 'Mira Tolland', submittedAt: 5 },
  ]);
});
