import { describe, expect, test } from 'vitest';
import {
  computeLearningAttainments,
  computeProgramAttainments,
  getStudentRatio,
} from '../../../src/domain/accreditation/attainment';
import {
  compareWithTarget,
  DEFAULT_ATTAINMENT_TARGET,
} from '../../../src/domain/accreditation/attainmentTarget';
import { selectExamSamples } from '../../../src/domain/accreditation/selectExamSamples';
import type { ExamItem } from '../../../src/domain/exam/records';
import { type ExamGradingInput, gradeExam } from '../../../src/domain/grading/gradeExam';
import { buildGradingInput, buildMarkedResult } from '../../support/buildGradingInput';
import {
  buildGeneration,
  buildItem,
  buildLearningOutcome,
  buildProgramOutcome,
  buildStudent,
  buildWrittenItem,
  COURSE_ID,
  EXAM_ID,
} from '../../support/buildRecords';

/** Every key is A. A dash is a blank. */
function buildExam(items: ExamItem[], marksByStudent: Record<string, string>) {
  const generation = buildGeneration(items);
  const results = Object.entries(marksByStudent).map(([number, marks]) =>
    buildMarkedResult(
      generation,
      number,
      [...marks].map(mark => mark.replace('-', '')),
    ),
  );
  return buildGradingInput(generation, results);
}

//          q1 (2, LO1)  q2 (3, LO1 and LO2)  q3 (5, LO2)    LO1    LO2
//   ada         2               3                 5         5/5    8/8
//   ben         0               3                 0         3/5    3/8
//   cem         2               0                 5         2/5    5/8
const midterm = buildExam(
  [
    buildItem('q1', { points: 200, outcomeIds: ['LO1'] }),
    buildItem('q2', { points: 300, outcomeIds: ['LO1', 'LO2'] }),
    buildItem('q3', { points: 500, outcomeIds: ['LO2'] }),
  ],
  { ada: 'AAA', ben: 'BA-', cem: 'ABA' },
);
const final = buildExam([buildItem('q4', { points: 1000, outcomeIds: ['LO1'] })], { ada: 'B' });
const outcomes = [
  buildLearningOutcome('LO1', { programOutcomeWeights: { PO1: 3 } }),
  buildLearningOutcome('LO2', { programOutcomeWeights: { PO1: 1 } }),
  buildLearningOutcome('LO3', { programOutcomeWeights: { PO1: 2, PO2: 3 } }),
];
const examRecord = { id: 'record', courseId: COURSE_ID, examId: EXAM_ID, updatedAt: 0 };

function computeAttainments(...exams: ExamGradingInput[]) {
  return computeLearningAttainments(outcomes, exams.map(gradeExam));
}

describe('a learning outcome', () => {
  test('is the share of points earned on its questions, with blanks as zero', () => {
    const [first, second] = computeAttainments(midterm);
    expect([first.ratio, second.ratio]).toEqual([10 / 15, 16 / 24]);
  });

  test('counts a student who is exactly on the target score', () => {
    const [attainment] = computeAttainments(midterm);
    expect(attainment).toMatchObject({ studentCount: 3, reachedCount: 2, status: 'notMet' });
  });

  test('has each student’s own share', () => {
    expect(getStudentRatio(computeAttainments(midterm)[1], ' Ben')).toBe(3 / 8);
  });

  test('is not assessed without a graded question', () => {
    expect(computeAttainments(midterm)[2]).toMatchObject({ ratio: null, status: 'notAssessed' });
  });

  test('pools points over the exams that each student sat', () => {
    const [attainment] = computeAttainments(midterm, { ...final, students: [buildStudent('ben')] });
    expect(attainment.ratio).toBe(10 / 25);
    expect([...attainment.studentRatios.values()]).toEqual([5 / 15, 3 / 5, 2 / 5]);
  });

  test('leaves out an incomplete result', () => {
    const [ada, ...others] = midterm.results;
    const results = [{ ...ada, identityNeedsReview: true }, ...others];
    expect(computeAttainments({ ...midterm, results })[0].ratio).toBe(5 / 10);
  });

  test('leaves out a voided question', () => {
    const change = { kind: 'void' } as const;
    const corrections = [{ ...examRecord, itemId: 'q2', change, createdAt: 0, undoneAt: null }];
    expect(computeAttainments({ ...midterm, corrections })[0]).toMatchObject({
      earnedPoints: 400,
      possiblePoints: 600,
      items: [{ questionNumber: 1 }],
    });
  });

  test('ignores negative marking', () => {
    const policy = { ...examRecord, penaltyDivisor: 4 };
    expect(computeAttainments({ ...midterm, policy })[0].ratio).toBe(10 / 15);
  });

  test('counts the part credit of a written answer', () => {
    const generation = buildGeneration([
      buildWrittenItem('q', { points: 400, outcomeIds: ['LO1'] }),
    ]);
    const result = buildMarkedResult(generation, 'ada', [], {
      answers: [{ kind: 'written', awardedPoints: 100 }],
    });
    expect(computeAttainments(buildGradingInput(generation, [result]))[0].ratio).toBe(1 / 4);
  });

  test('pools a question that two generations print at different positions', () => {
    const [first] = midterm.generations;
    const second = buildGeneration([...first.items].reverse(), { id: 'second', sequenceNumber: 2 });
    const results = [...midterm.results, buildMarkedResult(second, 'dua', ['B', 'B', 'A'])];
    const [{ items }] = computeAttainments({ ...midterm, generations: [first, second], results });
    expect(items).toMatchObject([
      { item: { id: 'q2' }, studentCount: 4, earnedPoints: 600 },
      { item: { id: 'q1' }, studentCount: 4, earnedPoints: 600, questionNumber: 3 },
    ]);
  });

  test('counts questions that were linked after the exam, each once', () => {
    const outcome = buildLearningOutcome('LO1', { linkedItemIds: ['q1', 'q3'] });
    expect(computeLearningAttainments([outcome], [gradeExam(midterm)])).toMatchObject([
      { earnedPoints: 2000, possiblePoints: 3000 },
    ]);
  });
});

describe('a program outcome', () => {
  const programOutcomes = ['PO1', 'PO2'].map(buildProgramOutcome);
  const learningAttainments = computeAttainments(midterm, final);
  const [assessed, unassessed] = computeProgramAttainments(programOutcomes, learningAttainments);

  test('is the weighted mean of its assessed learning outcomes', () => {
    expect(assessed.ratio).toBeCloseTo((3 * (10 / 25) + 1 * (16 / 24)) / 4, 12);
  });

  test('weights each student’s own shares in the same way', () => {
    expect(getStudentRatio(assessed, 'ben')).toBeCloseTo((3 * (3 / 5) + 1 * (3 / 8)) / 4, 12);
  });

  test('is not assessed when none of its learning outcomes is', () => {
    expect(unassessed).toMatchObject({ ratio: null, studentCount: 0, status: 'notAssessed' });
  });

  test('spans courses, counting a student who takes both once', () => {
    const physics = computeLearningAttainments(
      [buildLearningOutcome('PHY', { programOutcomeWeights: { PO1: 2 } })],
      [gradeExam(buildExam([buildItem('p', { outcomeIds: ['PHY'] })], { ada: 'A', dua: 'B' }))],
    );
    const [overall] = computeProgramAttainments(programOutcomes, [
      ...learningAttainments,
      ...physics,
    ]);
    expect(overall.ratio).toBeCloseTo((3 * (10 / 25) + 1 * (16 / 24) + 2 * (1 / 2)) / 6, 12);
    expect(overall.studentCount).toBe(4);
  });
});

test.each([
  [7, 'met'],
  [6, 'notMet'],
])('with %i of 10 students on the default target, the status is %s', (reachedCount, status) => {
  const ratios = Array.from({ length: 10 }, (_, index) => (index < reachedCount ? 0.6 : 0.599));
  expect(compareWithTarget(ratios, DEFAULT_ATTAINMENT_TARGET).status).toBe(status);
});

test.each([
  [midterm, ['best ada', 'middle cem', 'weakest ben']],
  [final, ['best ada']],
  [buildExam([buildItem('q')], { a: 'A', b: 'A', c: 'A' }), ['best a', 'middle b', 'weakest c']],
])('sample sheets are chosen by score and never repeat (%#)', (exam, expected) => {
  const samples = selectExamSamples(gradeExam(exam))?.samples;
  expect(
    samples?.map(({ kind, gradedResult }) => `${kind} ${gradedResult.result.studentNumber}`),
  ).toEqual(expected);
});
