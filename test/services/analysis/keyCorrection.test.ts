import { expect, test } from 'vitest';
import { collectQuestionStatistics } from '../../../src/domain/analysis/questionStatistics';
import { loadClassReport } from '../../../src/services/analysis/classReport';
import { loadExamReport } from '../../../src/services/analysis/examReport';
import { buildAnalysisPdf } from '../../../src/services/documents/analysis/buildAnalysisPdf';
import { buildStudentPdf } from '../../../src/services/documents/analysis/buildStudentPdf';
import {
  buildClassTable,
  buildGradeTable,
} from '../../../src/services/documents/analysis/gradeTables';
import { regradeExam } from '../../../src/services/grading/regradeExam';
import type { Workspace } from '../../../src/services/workspace/createWorkspace';
import { buildExam, repeatRow } from '../../domain/analysis/buildExam';
import { buildClassReportInput } from '../../support/buildClassReportInput';
import { COURSE_ID, EXAM_ID } from '../../support/buildRecords';
import { createDocumentContext } from '../../support/createDocumentContext';
import { createTestWorkspace } from '../../support/createTestWorkspace';
import { extractPdfText } from '../../support/renderPdf';

/** Item q1 alone measures LO1. Its key is A, and the seven strong students chose C. */
async function createMiskeyedWorkspace(): Promise<Workspace> {
  const input = buildExam([...repeatRow('CAAA', 7), ...repeatRow('ABBB', 3)]);
  input.generations[0].items[0].outcomeIds = ['lo-0'];
  const { course, outcomes } = buildClassReportInput([input]);
  const { workspace } = await createTestWorkspace();
  await workspace.runTransaction(transaction => {
    transaction.putRecord('course', course);
    transaction.putRecord('learningOutcome', outcomes[0]);
    transaction.putRecord('exam', input.exam);
    transaction.putRecord('examGeneration', input.generations[0]);
    input.results.forEach(result => transaction.putRecord('sheetResult', result));
  });
  return workspace;
}

/** Reads item q1, LO1 and student 1 from every report. */
async function readFigures(workspace: Workspace) {
  const context = createDocumentContext();
  const examReport = await loadExamReport(workspace, EXAM_ID);
  const classReport = await loadClassReport(workspace, COURSE_ID);
  const readFirstRow = ([header, row], column) => row[header.indexOf(column)];
  const pdfOptions = { students: [classReport.students[0]], includesAnswers: false };
  const [studentPage] = await extractPdfText(
    await buildStudentPdf(context, classReport, pdfOptions),
  );
  const analysisPages = await extractPdfText(await buildAnalysisPdf(context, examReport));
  return {
    points: examReport.ranked[0].score.points,
    difficulty: examReport.versions[0].items[0].statistics.difficulty.value,
    bankDifficulty: collectQuestionStatistics([examReport.gradedExam]).get('q1').difficulty,
    examAttainment: examReport.attainments[0].ratio,
    courseAttainment: classReport.attainments[0].ratio,
    gradeCsvPoints: readFirstRow(buildGradeTable(examReport, context), 'Q1'),
    classCsvOverall: readFirstRow(buildClassTable(classReport, context), 'Overall %'),
    studentPdfScore: studentPage.match(/\d\/4/)[0],
    pdfSuspectsKey: analysisPages.join(' ').includes('Strong students chose C'),
  };
}

test('one key correction reaches scores, analysis, attainment and exports alike', async () => {
  const workspace = await createMiskeyedWorkspace();
  expect(await readFigures(workspace)).toEqual({
    points: 300,
    difficulty: 0.3,
    bankDifficulty: 0.3,
    examAttainment: 0.3,
    courseAttainment: 0.3,
    gradeCsvPoints: 0,
    classCsvOverall: 75,
    studentPdfScore: '3/4',
    pdfSuspectsKey: true,
  });

  const change = { kind: 'accept', optionIndexes: [2] };
  await regradeExam(workspace, {
    examId: EXAM_ID,
    request: { kind: 'correct', itemId: 'q1', change },
  });

  expect(await readFigures(workspace)).toEqual({
    points: 400,
    difficulty: 0.7,
    bankDifficulty: 0.7,
    examAttainment: 0.7,
    courseAttainment: 0.7,
    gradeCsvPoints: 1,
    classCsvOverall: 100,
    studentPdfScore: '4/4',
    pdfSuspectsKey: false,
  });
});
