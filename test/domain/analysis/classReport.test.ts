import { describe, expect, test } from 'vitest';
import { buildClassReport, findStudent } from '../../../src/domain/analysis/classReport';
import { buildClassReportInput } from '../../support/buildClassReportInput';
import { buildStudent } from '../../support/buildRecords';
import { buildExam } from './buildExam';

const students = ['1', '2', '3'].map(number => buildStudent(number));
const PERFECT_ROWS = ['AA', 'AA', 'AA'];

function buildReport(quizRows, finalRows, { absences = [], weights = {}, ...overrides } = {}) {
  const exams = [
    buildExam(quizRows, { students }, 'quiz'),
    buildExam(finalRows, { students, absences }, 'final'),
  ];
  const savedWeights = Object.entries(weights).map(([examId, weight]) => ({ examId, weight }));
  return buildClassReport(buildClassReportInput(exams, { savedWeights, ...overrides }));
}

describe('the overall score', () => {
  test('weighs exams equally by default', () => {
    expect(findStudent(buildReport(['AA'], ['AB']), '1').overallRatio).toBe(0.75);
  });

  test('follows the saved weights', () => {
    const report = buildReport(['AA'], ['AB'], { weights: { quiz: 20, final: 60 } });
    expect(findStudent(report, '1').overallRatio).toBe(0.625);
  });

  test('excludes an exam of weight 0', () => {
    const report = buildReport(['AA'], ['AB'], { weights: { quiz: 0 } });
    expect(findStudent(report, '1').overallRatio).toBe(0.5);
  });

  test.each(['absent', 'excused'])('does not count an exam as zero when %s', status => {
    const report = buildReport(PERFECT_ROWS, ['AA'], {
      absences: [{ studentNumber: '2', status }],
    });
    expect(findStudent(report, '2').overallRatio).toBe(1);
  });

  test('is null without results, and stays out of the class mean', () => {
    const report = buildReport(['AA'], ['AA']);
    expect(findStudent(report, '2').overallRatio).toBeNull();
    expect(report.meanRatio).toBe(1);
  });
});

test('a student with a result but no roster entry is still reported', () => {
  const report = buildReport([...PERFECT_ROWS, 'AB'], PERFECT_ROWS);
  expect(findStudent(report, '4')).toMatchObject({ isOnRoster: false, overallRatio: 0.5 });
});

describe('falling behind', () => {
  const listConcerns = report => report.students.map(student => student.concerns);

  test('starts under an overall score of 50%', () => {
    const rows = ['AABB', 'ABBB', 'AAAA'];
    expect(listConcerns(buildReport(rows, rows))).toEqual([[], ['lowOverall'], []]);
  });

  test('includes a sharp drop relative to the class', () => {
    expect(listConcerns(buildReport(PERFECT_ROWS, ['AA', 'AB', 'AA']))).toEqual([
      [],
      ['dropped'],
      [],
    ]);
  });

  test('ignores a drop that the whole class shares', () => {
    expect(buildReport(PERFECT_ROWS, ['AB', 'AB', 'AB']).fallingBehind).toEqual([]);
  });

  test('includes an absence from an exam unless it is excused', () => {
    const absences = [
      { studentNumber: '2', status: 'absent' },
      { studentNumber: '3', status: 'excused' },
    ];
    expect(listConcerns(buildReport(PERFECT_ROWS, ['AA'], { absences }))).toEqual([
      [],
      ['missedExam'],
      [],
    ]);
  });

  test('includes low attendance from the third session', () => {
    const attendanceRates = new Map([
      ['1', { presentCount: 1, sessionCount: 2, ratio: 0.5, isUnderMinimum: true }],
      ['2', { presentCount: 2, sessionCount: 3, ratio: 2 / 3, isUnderMinimum: true }],
      ['3', { presentCount: 7, sessionCount: 10, ratio: 0.7, isUnderMinimum: false }],
    ]);
    const report = buildReport(PERFECT_ROWS, PERFECT_ROWS, { attendanceRates });
    expect(listConcerns(report)).toEqual([[], ['lowAttendance'], []]);
  });
});

test('a student whose only result is incomplete is listed, although there is no roster', () => {
  const exam = buildExam(['AA']);
  exam.results[0].answers[1] = { kind: 'missing' };
  expect(buildClassReport(buildClassReportInput([exam])).students).toMatchObject([
    { studentNumber: '1', overallRatio: null },
  ]);
});
