import { assert, expect, test } from 'vitest';
import { gradeExam } from '../../../src/domain/grading/gradeExam';
import { detectColumns } from '../../../src/domain/rosterFormats/detectColumns';
import { fillGradebook } from '../../../src/domain/rosterFormats/fillGradebook';
import {
  encodeGradebook,
  findExamColumn,
  readGradebook,
} from '../../../src/domain/rosterFormats/gradebook';
import { buildGradingInput, buildMarkedResult } from '../../support/buildGradingInput';
import { buildGeneration, buildItem } from '../../support/buildRecords';

const generation = buildGeneration([buildItem('q1'), buildItem('q2')]);
const { gradedResults } = gradeExam(
  buildGradingInput(generation, [
    buildMarkedResult(generation, '001', ['A', 'B']),
    buildMarkedResult(generation, '002', ['A', 'A'], { identityNeedsReview: true }),
  ]),
);

/** Fills the column named after the exam, or a new one. Student 001 has 1 of 2 points. */
function fillFile(content: string | Buffer, examName = 'Midterm') {
  const reading = readGradebook(Buffer.from(content));
  assert(reading.ok);
  const gradebook = reading.value;
  const column = findExamColumn(gradebook, examName);
  const filled = fillGradebook(gradebook, gradedResults, {
    columns: detectColumns(gradebook),
    gradeColumnIndex: column?.index ?? null,
    newHeading: examName,
    maxPoints: column?.maxPoints ?? 200,
  });
  const bytes = Buffer.from(encodeGradebook(gradebook, filled.rows));
  return { ...filled, bytes, text: bytes.toString() };
}

test('fills the Moodle column that is named after the exam', () => {
  const header = 'First name,Last name,ID number,Quiz: Midterm (Real),Course total (Real)\n';
  expect(fillFile(`${header}Ada,Brenn,001,-,7.00\n`).text).toBe(
    `${header}Ada,Brenn,001,1.00,7.00\n`,
  );
});

test('adds a Canvas column before the computed ones, with its points possible', () => {
  const source =
    'Student;ID;SIS User ID;Final Score\r\nPoints Possible;;;(read only)\r\nAda;002;001;7,50\r\n';
  expect(fillFile(source).text).toBe(
    'Student;ID;SIS User ID;Midterm;Final Score\r\nPoints Possible;;;2,00;(read only)\r\nAda;002;001;1,00;7,50\r\n',
  );
});

test('scales to a Blackboard column, and keeps its tabs, quotes and UTF-16', () => {
  const encodeFile = (grade: string) =>
    Buffer.from(
      `\ufeff"Last Name"\t"Student ID"\t"Midterm [Total Pts: 15 Score] |81"\n"Şahin"\t"001"\t"${grade}"\n`,
      'utf16le',
    );
  expect(fillFile(encodeFile('')).bytes).toEqual(encodeFile('7.50'));
});

test('an incomplete result is blank, and counts as replacing the grade there', () => {
  const { rows, replacedCount } = fillFile('Name,ID number,Midterm\nEmre,002,9');
  expect({ row: rows[1], replacedCount }).toEqual({ row: ['Emre', '002', ''], replacedCount: 1 });
});

test('a student without a result keeps the grade there', () => {
  expect(fillFile('Name,ID number,Midterm\nYuki,003,9').rows[1]).toEqual(['Yuki', '003', '9']);
});

test('lists everyone who gets no grade, treating leading zeros as significant', () => {
  expect(fillFile('Name,ID number\nAda,1\nEmre,002').unfilledStudents).toMatchObject([
    { number: '001', reason: 'notInGradebook' },
    { number: '1', reason: 'noResult' },
    { number: '002', reason: 'incomplete' },
  ]);
});

test('a new column lines up in a row that omits its trailing cells', () => {
  expect(fillFile('Name,ID number,Quiz\nAda,001').rows[1]).toEqual(['Ada', '001', '', '1.00']);
});

test('an exam name that starts like a formula stays text', () => {
  expect(fillFile('Name,ID number\nAda,001', '=SUM(A1)').text).toContain("'=SUM(A1)");
});

test('a student name that is a formula stays text, while dashes and signed numbers are untouched', () => {
  expect(fillFile('Name,ID number,Phone,Quiz,Lab\n=SUM(A1),001,+90 555,-,-1.5').text).toContain(
    `"'=SUM(A1)",001,+90 555,-,-1.5,1.00`,
  );
});

test.each(['001,Ada', 'PK\x03\x04', ''])('refuses %j as not a gradebook', text => {
  expect(readGradebook(Buffer.from(text))).toEqual({ ok: false, cause: 'not-a-gradebook' });
});
