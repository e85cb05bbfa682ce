import { expect, test } from 'vitest';
import { analyzeExam } from '../../../src/domain/analysis/analyzeExam';
import { buildHistogram } from '../../../src/domain/analysis/descriptiveStatistics';
import { getInitials } from '../../../src/domain/analysis/getInitials';
import { isFullScore } from '../../../src/domain/analysis/ranking';
import { gradeExam } from '../../../src/domain/grading/gradeExam';
import { buildGeneration, buildItem, buildStudent } from '../../support/buildRecords';
import { buildExam, buildResults } from './buildExam';

const analyzeInput = input => analyzeExam(gradeExam(input));

test('equal scores share a rank, and the next rank is skipped', () => {
  const { ranked } = analyzeInput(buildExam(['AB', 'AA', 'BB', 'BA']));
  const ranks = ranked.map(({ studentNumber, rank }) => `${studentNumber}:${rank}`);
  expect(ranks).toEqual(['2:1', '1:2', '4:2', '3:4']);
});

test('incomplete, excused and missing students are listed apart from the ranks', () => {
  const input = buildExam(['AA', 'BB'], {
    students: ['1', '2', '3', '4'].map(number => buildStudent(number)),
    absences: [{ studentNumber: '3', status: 'excused' }],
  });
  input.results[1].answers[1] = { kind: 'missing' };
  const { unranked, summary } = analyzeInput(input);
  expect(unranked.map(({ status }) => status)).toEqual(['incomplete', 'excused', 'noSheet']);
  expect(summary.mean).toBe(200);
});

test('the summary has the mean, median, range and population standard deviation', () => {
  expect(analyzeInput(buildExam(['AAAA', 'AAAB', 'AAAA', 'ABBB'])).summary).toEqual({
    mean: 300,
    median: 350,
    min: 100,
    max: 400,
    standardDeviation: Math.sqrt(15_000),
  });
});

test('each booklet has its own mean', () => {
  const input = buildExam(['AA', 'AB', 'BB']);
  const { booklets } = input.generations[0];
  booklets.push({ ...booklets[0], letter: 'B' });
  input.results[2].booklet = 'B';
  expect(analyzeInput(input).bookletMeans).toEqual([
    { letter: 'A', studentCount: 2, meanPoints: 150 },
    { letter: 'B', studentCount: 1, meanPoints: 0 },
  ]);
});

test('generations with different totals are ranked by ratio', () => {
  const input = buildExam(['AAAB']);
  const shorter = buildGeneration([buildItem('q1')], { id: 'second', sequenceNumber: 2 });
  input.generations.push(shorter);
  input.results.push(...buildResults(shorter, ['A'], 2));
  const { ranked, summary } = analyzeInput(input);
  expect(ranked.map(({ studentNumber }) => studentNumber)).toEqual(['2', '1']);
  expect(summary.mean).toBe(350);
});

test('an exam without results has no summary and no versions', () => {
  expect(analyzeInput(buildExam(['A'], { results: [] }))).toMatchObject({
    summary: null,
    versions: [],
  });
});

test('0 out of 0 is not a full score', () => {
  expect(isFullScore({ points: 0, maxPoints: 0 })).toBe(false);
});

test('a histogram bin includes its lower bound, and the last also includes 100%', () => {
  const counts = buildHistogram([0, 0.29, 0.3, 0.7 - 0.4, 0.9, 1]).map(bin => bin.count);
  expect(counts).toEqual([1, 0, 1, 2, 0, 0, 0, 0, 0, 2]);
});

test.each([
  ['Maria de los Ángeles', 'en', 'MÁ'],
  ['ismail ışık', 'tr', 'İI'],
  ['  Li ', 'en', 'L'],
  ['', 'en', '#'],
])('the initials of "%s" in %s are %s', (name, locale, expected) => {
  expect(getInitials(name, locale)).toBe(expected);
});
