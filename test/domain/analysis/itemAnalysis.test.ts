import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { analyzeVersions } from '../../../src/domain/analysis/analyzeVersions';
import { weighExtremeGroups } from '../../../src/domain/analysis/extremeGroups';
import { createRange } from '../../../src/domain/common/collections';
import { createSeededRandom, shuffleItems } from '../../../src/domain/common/random';
import { gradeExam } from '../../../src/domain/grading/gradeExam';
import {
  buildGradingInput,
  buildMarkedResult,
  simulateGradingInput,
} from '../../support/buildGradingInput';
import {
  buildBubbleAnswers,
  buildGeneration,
  buildItem,
  buildWrittenItem,
} from '../../support/buildRecords';
import { buildExam, buildResults, repeatRow } from './buildExam';

const analyzeInput = input => analyzeVersions(gradeExam(input));
const analyzeFirstItem = input => analyzeInput(input)[0].items[0];
const listFlagKinds = rows => analyzeFirstItem(buildExam(rows)).flags.map(flag => flag.kind);

describe('difficulty', () => {
  test('is the share right among those who answered', () => {
    const { statistics } = analyzeFirstItem(buildExam(['A', 'A', 'A', 'B', '-']));
    expect(statistics.difficulty).toEqual({ ok: true, value: 0.75 });
  });

  test('does not count a double mark as an answer', () => {
    const input = buildExam(['A', 'B', 'B']);
    input.results[2].answers = buildBubbleAnswers(['AB']);
    expect(analyzeFirstItem(input).statistics.difficulty.value).toBe(0.5);
  });

  test('counts a written answer as right only at full points', () => {
    const generation = buildGeneration([buildWrittenItem('q1')]);
    const results = [100, 99, 0, 0].map((awardedPoints, index) =>
      buildMarkedResult(generation, `${index}`, [], {
        answers: [{ kind: 'written', awardedPoints }],
      }),
    );
    const { statistics } = analyzeFirstItem(buildGradingInput(generation, results));
    expect(statistics.difficulty.value).toBe(0.25);
  });

  test('excludes incomplete results', () => {
    const input = buildExam(['A', 'B']);
    input.results[1].identityNeedsReview = true;
    expect(analyzeFirstItem(input).statistics.difficulty.value).toBe(1);
  });
});

describe('discrimination', () => {
  test('needs ten students', () => {
    const { statistics } = analyzeFirstItem(buildExam([...repeatRow('AA', 8), 'BB']));
    expect(statistics.discrimination).toEqual({ ok: false, cause: 'tooFewStudents' });
  });

  test('is p of the top group less p of the bottom group', () => {
    const rows = [...repeatRow('AAA', 3), ...repeatRow('BAA', 4), 'ABB', 'BBB', 'BBB'];
    expect(analyzeFirstItem(buildExam(rows)).statistics.discrimination.value).toBeCloseTo(2 / 3);
  });

  test('shares the remaining group size among students tied across the edge', () => {
    const { top } = weighExtremeGroups([9, 7, 7, 7, 7, 4, 3, 2, 1, 0]);
    expect(top).toEqual([1, 0.5, 0.5, 0.5, 0.5, 0, 0, 0, 0, 0]);
  });

  test('rounds a group size of 13.5 up', () => {
    expect(weighExtremeGroups(createRange(50)).bottom.filter(Boolean)).toHaveLength(14);
  });
});

describe('flags', () => {
  test.each([
    [3, ['tooHard']],
    [4, []],
    [18, []],
    [19, ['tooEasy']],
  ])('%i right of 20 has the difficulty flags %j', (rightCount, expected) => {
    const kinds = listFlagKinds([
      ...repeatRow('A', rightCount),
      ...repeatRow('B', 20 - rightCount),
    ]);
    expect(kinds.filter(kind => kind.startsWith('too'))).toEqual(expected);
  });

  test('name the distractor that strong students chose', () => {
    const rows = [...repeatRow('CAAA', 5), ...repeatRow('ABBB', 5)];
    expect(analyzeFirstItem(buildExam(rows)).flags).toEqual([
      { kind: 'checkKey', optionIndexes: [2] },
    ]);
  });

  test('suspect the key when the whole class chose one distractor', () => {
    expect(listFlagKinds([...repeatRow('CA', 5), ...repeatRow('CB', 5)])).toEqual(['checkKey']);
  });

  test('name the distractors that nobody chose', () => {
    const { flags } = analyzeFirstItem(buildExam([...repeatRow('A', 6), ...repeatRow('B', 4)]));
    expect(flags).toEqual([{ kind: 'unusedDistractor', optionIndexes: [2, 3] }]);
  });

  test('do not depend on the order in which sheets were scanned', () => {
    const listFlags = input => analyzeInput(input)[0].items.map(item => item.flags);
    const property = fc.property(fc.nat(), seed => {
      const input = simulateGradingInput({ studentCount: 30, questionCount: 6, seed });
      const results = shuffleItems(input.results, createSeededRandom(seed));
      expect(listFlags({ ...input, results })).toEqual(listFlags(input));
    });
    fc.assert(property, { seed: 5, numRuns: 40 });
  });
});

describe('booklets and generations', () => {
  function buildTwoBookletExam(items, entriesOfA, entriesOfB, [marksOfA, marksOfB]) {
    const booklets = [
      { letter: 'A', entries: entriesOfA },
      { letter: 'B', entries: entriesOfB },
    ];
    const generation = buildGeneration(items, { booklets });
    return buildGradingInput(generation, [
      buildMarkedResult(generation, '1', marksOfA),
      buildMarkedResult(generation, '2', marksOfB, { booklet: 'B' }),
    ]);
  }
  const items = [buildItem('q1'), buildItem('q2')];
  const buildEntry = (itemId, optionOrder = [0, 1, 2, 3]) => ({ itemId, optionOrder });

  test('options are mapped back across shuffled booklets', () => {
    const input = buildTwoBookletExam(
      items,
      [buildEntry('q1'), buildEntry('q2')],
      [buildEntry('q2'), buildEntry('q1', [2, 3, 0, 1])],
      [
        ['C', 'D'],
        ['D', 'A'],
      ],
    );
    expect(analyzeFirstItem(input).statistics.all.optionCounts).toEqual([0, 0, 2, 0]);
  });

  test('booklets with their own items are analysed apart', () => {
    const input = buildTwoBookletExam(
      items,
      [buildEntry('q1')],
      [buildEntry('q2')],
      [['A'], ['B']],
    );
    const difficulties = analyzeInput(input).map(
      ({ items }) => items[0].statistics.difficulty.value,
    );
    expect(difficulties).toEqual([1, 0]);
  });

  test('an item pools the generations that share its id', () => {
    const first = buildGeneration(items);
    const second = buildGeneration([items[0], buildItem('q3')], {
      id: 'second',
      sequenceNumber: 2,
    });
    const results = [
      ...buildResults(first, ['AA']),
      ...buildResults(second, ['BA', 'BA', 'BA'], 2),
    ];
    const [newest] = analyzeInput(
      buildGradingInput(first, results, { generations: [first, second] }),
    );
    expect(newest.items.map(({ statistics }) => statistics.all.studentCount)).toEqual([4, 3]);
    expect(newest.items[0].statistics.difficulty.value).toBe(0.25);
  });
});

describe('reliability', () => {
  // Right counts 3, 2, 1, 0 have variance 1.25; the item variances sum to 0.625.
  const GUTTMAN_ROWS = ['AAA', 'AAB', 'AB-', 'BBB'];

  test('follows the KR-20 formula, with a blank as wrong', () => {
    const { kr20, standardError } = analyzeInput(buildExam(GUTTMAN_ROWS))[0].reliability.value;
    expect(kr20).toBeCloseTo(1.5 * (1 - 0.625 / 1.25), 12);
    expect(standardError).toBeCloseTo(Math.sqrt(1.25 * 0.25), 12);
  });

  test.each(['void', 'creditAll'])('excludes an item after a %s correction', kind => {
    const corrections = [{ itemId: 'q4', change: { kind }, createdAt: 0, undoneAt: null }];
    const rows = GUTTMAN_ROWS.map(row => `${row}B`);
    const [version] = analyzeInput(buildExam(rows, { corrections }));
    expect(version.reliability.value.kr20).toBeCloseTo(0.75, 12);
    expect(version.items[3].statistics).toBeNull();
  });

  test.each([
    [['A', 'B'], 'tooFewQuestions'],
    [['AB', 'BA'], 'equalScores'],
  ])('of %j is not computable, with the cause %s', (rows, cause) => {
    expect(analyzeInput(buildExam(rows))[0].reliability).toEqual({ ok: false, cause });
  });
});
