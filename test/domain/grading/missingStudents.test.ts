import { expect, it } from 'vitest';
import { createRange } from '../../../src/domain/common/collections';
import type { Exam } from '../../../src/domain/exam/records';
import { createBlankResult } from '../../../src/domain/grading/createBlankResult';
import { gradeExam } from '../../../src/domain/grading/gradeExam';
import { findNearbySheets, suggestStudents } from '../../../src/domain/grading/missingStudents';
import type { SheetResult } from '../../../src/domain/grading/records';
import { buildGeneration, buildItem, buildStudent } from '../../support/buildRecords';

const generation = buildGeneration([buildItem('item')]);

function buildScan(studentNumber: string, isHandFilled = true): SheetResult {
  const page = {
    layoutId: 'layout',
    pageIndex: 0,
    answerIndexes: [0],
    fileId: studentNumber,
    checksum: '',
    isHandFilled,
  };
  return {
    ...createBlankResult(generation, studentNumber, 0),
    studentNumber,
    isNumberUnconfirmed: true,
    pages: [page],
  };
}

function gradeClass(numbers: string[], results: SheetResult[]) {
  const students = numbers.map(number => buildStudent(number));
  return gradeExam({
    exam: {} as Exam,
    generations: [generation],
    corrections: [],
    policy: null,
    absences: [],
    results,
    students,
  });
}

it('finds only hand-filled sheets that are one digit away, doubtful ones first', () => {
  const results = [
    buildScan('1002'),
    buildScan('1003', false),
    buildScan('1022'),
    buildScan('7001'),
  ];
  const { gradedResults } = gradeClass(['1001', '1002', '1003', '1022'], results);
  const nearbySheets = findNearbySheets(gradedResults, buildStudent('1001'));
  expect(nearbySheets.map(({ result }) => result.studentNumber)).toEqual(['7001', '1002']);
});

it('suggests the nearest students who have no result', () => {
  const distantNumbers = createRange(5).map(index => `777${index}`);
  const gradedExam = gradeClass(
    ['1204', '1234', '1254', '1299', ...distantNumbers],
    [buildScan('1254')],
  );
  expect(suggestStudents(gradedExam, '12?4').map(student => student.number)).toEqual([
    '1204',
    '1234',
    '1299',
  ]);
});
