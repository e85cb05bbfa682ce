import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { analyzeExam } from '../../../src/domain/analysis/analyzeExam';
import { buildClassReport } from '../../../src/domain/analysis/classReport';
import { gradeExam } from '../../../src/domain/grading/gradeExam';
import { buildClassPdf } from '../../../src/services/documents/analysis/buildClassPdf';
import { buildStudentPdf } from '../../../src/services/documents/analysis/buildStudentPdf';
import {
  buildClassTable,
  buildGradeTable,
} from '../../../src/services/documents/analysis/gradeTables';
import { encodeReportCsv } from '../../../src/services/documents/report/encodeReportCsv';
import { buildExam } from '../../domain/analysis/buildExam';
import { buildClassReportInput } from '../../support/buildClassReportInput';
import { buildStudent } from '../../support/buildRecords';
import { createDocumentContext } from '../../support/createDocumentContext';
import { extractPdfText } from '../../support/renderPdf';

const context = createDocumentContext();
const NAMES = ['=SUM(A1)', 'Işıl Şahin', 'Ελένη Дмитриева'];
const students = NAMES.map((name, index) => buildStudent(String(index + 1), { name }));

function parseCsv(bytes: Uint8Array) {
  return Papa.parse(new TextDecoder().decode(bytes), { header: true, skipEmptyLines: true }).data;
}

function exportGrades(input, language = 'en') {
  const table = buildGradeTable(analyzeExam(gradeExam(input)), createDocumentContext({ language }));
  return parseCsv(encodeReportCsv(table, language));
}

describe('the grade CSV', () => {
  test('keeps every name as text', () => {
    const rows = exportGrades(buildExam(['A', 'A', 'A'], { students }));
    expect(rows.map(row => row.Name)).toEqual(["'=SUM(A1)", NAMES[1], NAMES[2]]);
  });

  test("puts a shuffled booklet's points under booklet A's question numbers", () => {
    const input = buildExam(['AB']);
    const { booklets } = input.generations[0];
    booklets.push({ letter: 'B', entries: [...booklets[0].entries].reverse() });
    input.results[0].booklet = 'B';
    expect(exportGrades(input)[0]).toMatchObject({ Booklet: 'B', Score: '1', Q1: '0', Q2: '1' });
  });

  test('leaves incomplete and absent students blank, with the reason', () => {
    const absences = [{ studentNumber: '3', status: 'absent' }];
    const input = buildExam(['BB', 'AA'], { students, absences });
    input.results[1].answers[1] = { kind: 'missing' };
    expect(exportGrades(input)).toMatchObject([
      { Status: 'Graded', Score: '0', Q1: '0' },
      { Status: 'Page missing', Score: '', Q1: '' },
      { Status: 'Absent', Score: '', Q1: '' },
    ]);
  });

  test('shows the penalty that separates the score from the sum of its questions', () => {
    const [row] = exportGrades(buildExam(['AB'], { policy: { penaltyDivisor: 4 } }));
    expect(row).toMatchObject({ Score: '0.75', Penalty: '0.25', Q1: '1', Q2: '0' });
  });

  test('uses decimal commas in Turkish', () => {
    expect(exportGrades(buildExam(['ABB']), 'tr')[0].Yüzde).toBe('33,33');
  });
});

test('the class CSV leaves a provisional overall score blank', () => {
  const exams = ['quiz', 'final'].map(examId => buildExam(['AA', 'AB'], { students }, examId));
  exams[1].results[0].identityNeedsReview = true;
  const table = buildClassTable(buildClassReport(buildClassReportInput(exams)), context);
  expect(parseCsv(encodeReportCsv(table, 'en')).map(row => row['Overall %'])).toEqual([
    '',
    '50',
    '',
  ]);
});

test('the class PDF continues in a second table when exams do not fit across a page', async () => {
  const exams = [...'abcdefghi'].map(examId => buildExam(['AA', 'AA', 'AA'], { students }, examId));
  const bytes = await buildClassPdf(context, buildClassReport(buildClassReportInput(exams)));
  expect((await extractPdfText(bytes)).join(' ').match(/All students/g)).toHaveLength(2);
});

describe('student PDFs', () => {
  const report = buildClassReport(buildClassReportInput([buildExam(['AA', 'AB'], { students })]));
  const extractPages = async (includesAnswers: boolean) =>
    extractPdfText(
      await buildStudentPdf(context, report, { students: report.students, includesAnswers }),
    );

  test("never put two students' reports on one page", async () => {
    const pages = await extractPages(true);
    const namesByPage = pages.map(page => NAMES.filter(name => page.includes(name)));
    expect(namesByPage).toEqual(NAMES.map(name => [name]));
  });

  test('report progress that rises to 1', async () => {
    const shares: number[] = [];
    const reportProgress = async (completed, total) => void shares.push(completed / total);
    const options = { students: report.students, includesAnswers: false };
    await buildStudentPdf({ ...context, reportProgress }, report, options);
    expect(shares).toEqual([0, 1, 2, 4, 5, 6].map(sixths => expect.closeTo(sixths / 6)));
  });

  test.each([true, false])(
    'show the questions only if includesAnswers (%s)',
    async includesAnswers => {
      const [page] = await extractPages(includesAnswers);
      expect(page.includes('Stem of q1')).toBe(includesAnswers);
    },
  );
});
