import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { freezeQuestion, sumPoints } from '../../../src/domain/exam/items';
import {
  estimateMeanScore,
  isOutdated,
  linkItems,
  rankReplacements,
  replaceItem,
  substituteQuestion,
} from '../../../src/domain/exam/reviewItems';
import { scalePoints } from '../../../src/domain/exam/scalePoints';
import {
  buildGeneration,
  buildItem,
  buildQuestion,
  buildWrittenItem,
} from '../../support/buildRecords';

describe('scaling to 100', () => {
  function scaleToHundred(pointsList: number[]) {
    const items = pointsList.map((points, index) => buildItem(String(index), { points }));
    return scalePoints(buildGeneration(items), 10_000);
  }

  test('the remainder is spread in hundredths', () => {
    expect(scaleToHundred([100, 100, 100]).map(item => item.points)).toEqual([3334, 3333, 3333]);
  });

  test('proportions are kept', () => {
    expect(scaleToHundred([100, 300]).map(item => item.points)).toEqual([2500, 7500]);
  });

  test('the total is exact and no item drops to zero', () => {
    const pointsLists = fc.array(fc.integer({ min: 1, max: 100_000 }), {
      minLength: 1,
      maxLength: 200,
      size: 'max',
    });
    fc.assert(
      fc.property(pointsLists, pointsList => {
        const items = scaleToHundred(pointsList);
        expect(sumPoints(items)).toBe(10_000);
        expect(items.every(({ points }) => Number.isInteger(points) && points > 0)).toBe(true);
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});

describe('editing items', () => {
  const question = buildQuestion('q');
  const item = { ...freezeQuestion(question, 'item'), points: 750 };

  test('a swapped-in question takes the points of the item that it replaces', () => {
    expect(substituteQuestion(item, buildQuestion('other'), 'new')).toMatchObject({
      id: 'new',
      questionId: 'other',
      points: 750,
    });
  });

  test('a refreshed item gets a new id when its key has changed', () => {
    expect(substituteQuestion(item, { ...question, correctOptionIndex: 2 }, 'new').id).toBe('new');
  });

  test('a refreshed item keeps its id when only its topic has changed', () => {
    expect(substituteQuestion(item, { ...question, topic: 'Series' }, 'new').id).toBe('item');
  });

  test('points set in the review do not make an item outdated', () => {
    expect(isOutdated({ item, question })).toBe(false);
  });

  test('an edited stem makes an item outdated', () => {
    expect(isOutdated({ item, question: { ...question, stem: 'Edited' } })).toBe(true);
  });

  test('an item cannot move past the written answers', () => {
    const items = [item, buildItem('second'), buildWrittenItem('written')];
    expect(replaceItem(items, item, 0, 2).map(({ id }) => id)).toEqual([
      'second',
      'item',
      'written',
    ]);
  });

  test('replacements are unused questions, those of the same topic first', () => {
    const pool = {
      questions: [
        question,
        buildQuestion('series', { topic: 'Series' }),
        buildQuestion('avoided'),
        buildQuestion('limits'),
      ],
      statistics: new Map(),
      questionIdsByExamId: new Map([['quiz', ['avoided']]]),
    };
    const replacements = rankReplacements(pool, item, { items: [item], avoidedExamIds: ['quiz'] });
    expect(replacements.map(({ id }) => id)).toEqual(['limits', 'series']);
  });
});

test('the expected average weights known difficulties by points', () => {
  const questions = [
    buildQuestion('measured', { points: 300, estimatedDifficulty: 'hard' }),
    buildQuestion('estimated', { estimatedDifficulty: 'hard' }),
    buildQuestion('untested'),
  ];
  const items = questions.map(question => freezeQuestion(question, question.id));
  const statistics = new Map([['measured', { answeredCount: 40, difficulty: 0.9, uses: [] }]]);
  expect(estimateMeanScore(linkItems(items, questions), statistics)).toEqual({
    ratio: 0.75,
    ratedCount: 2,
  });
});
