import { expect, test } from 'vitest';
import { createRange } from '../../../src/domain/common/collections';
import { createSeededRandom } from '../../../src/domain/common/random';
import { shuffleOptions } from '../../../src/domain/live/activityForm';
import { normalizeEntry, scoreAnswers, toAnswerRule } from '../../../src/domain/live/answerRules';
import { buildQuizItem } from '../../support/buildActivities';
import { buildQuestion } from '../../support/buildRecords';

test.each([
  ['  İYİ ', 'tr', 'iyi'],
  ['ILIK', 'tr', 'ılık'],
  ['LIMIT', 'en', 'limit'],
  ['I\u0307zmir', 'en', 'izmir'],
  ['Chain \t Rule', 'en', 'chain rule'],
])('the entry "%s" in %s is "%s"', (text, language, expected) => {
  expect(normalizeEntry(text, language)).toBe(expected);
});

test.each([
  ['chain rule', ' CHAIN   rule', 100],
  ['2x + 1', '2X+1', 100],
  ['ışık', 'IŞIK', 100],
  ['kır', 'kir', 0],
  ['42', '', 0],
])('against the key "%s", the short answer "%s" scores %i', (accepted, answer, expected) => {
  const item = buildQuizItem({ type: 'short', acceptedAnswers: ['other', accepted] });
  expect(scoreAnswers([toAnswerRule(item)], [answer])).toBe(expected);
});

test('a score sums the points of the right answers, and a skip earns none', () => {
  const rules = [10, 20, 250].map(points => toAnswerRule(buildQuizItem({ points })));
  expect(scoreAnswers(rules, [0, 0, null])).toBe(30);
});

test('shuffling a picked question moves its key with the right option', () => {
  const shuffled = createRange(30).map(seed =>
    shuffleOptions(buildQuestion('q'), createSeededRandom(seed)),
  );
  const keyTexts = shuffled.map(question => question.options[question.correctOptionIndex]);
  expect(new Set(keyTexts)).toEqual(new Set(['First']));
  expect(new Set(shuffled.map(question => question.correctOptionIndex)).size).toBe(4);
});

test('a question that keeps its option order is not shuffled', () => {
  const question = buildQuestion('q', { keepOptionOrder: true });
  expect(shuffleOptions(question, createSeededRandom(1))).toBe(question);
});
