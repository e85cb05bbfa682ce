import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { findAccreditationGaps } from '../../src/domain/accreditation/courseAccreditation';
import {
  loadAttainmentTarget,
  saveAttainmentTarget,
} from '../../src/services/accreditation/attainmentTargets';
import { addEvidence } from '../../src/services/accreditation/evidence';
import { saveImprovementNote } from '../../src/services/accreditation/improvementNotes';
import {
  loadCourseAccreditation,
  loadProgramAccreditation,
} from '../../src/services/accreditation/loadAccreditation';
import {
  type AccreditationFormat,
  createAccreditationExport,
} from '../../src/services/documents/accreditation/createAccreditationExport';
import { regradeExam } from '../../src/services/grading/regradeExam';
import { listLearningOutcomes, saveOutcomeList } from '../../src/services/outcomes/outcomes';
import type { Workspace } from '../../src/services/workspace/createWorkspace';
import { COURSE_ID, EXAM_ID } from '../support/buildRecords';
import { createAssessedCourse } from '../support/createAssessedCourse';
import { createDocumentContext } from '../support/createDocumentContext';
import { extractPdfText } from '../support/renderPdf';

const context = createDocumentContext();

async function exportReport(workspace: Workspace, format: AccreditationFormat, scope = 'course') {
  const program = await loadProgramAccreditation(workspace);
  const accreditation = scope === 'course' ? program.courses[0] : program;
  return createAccreditationExport(context.t, workspace, accreditation, format).buildBytes(context);
}

async function exportCsvColumn(workspace: Workspace, heading: string) {
  const text = Buffer.from(await exportReport(workspace, 'csv')).toString();
  const { data } = Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true });
  return data.map(record => record[heading]);
}

async function exportPdfText(workspace: Workspace, scope?: string) {
  const pages = await extractPdfText(await exportReport(workspace, 'pdf', scope));
  return pages.join(' ').replace(/\s+/g, ' ');
}

function addRubric(workspace: Workspace, title: string) {
  const file = { name: 'a.heic', mimeType: 'image/jpeg', bytes: Uint8Array.of(1, 2, 3) };
  return addEvidence(workspace, { courseId: COURSE_ID, title, outcomeIds: ['LO1'], file });
}

test('unassessed and unmapped outcomes are pointed out', async () => {
  const { workspace } = await createAssessedCourse();
  expect(findAccreditationGaps((await loadCourseAccreditation(workspace, COURSE_ID))!)).toEqual([
    { kind: 'unassessed', codes: ['LO3'] },
    { kind: 'unmapped', codes: ['LO3'] },
  ]);
});

test('a course follows the target across courses unless it has its own', async () => {
  const { workspace } = await createAssessedCourse();
  const programTarget = { studentPercent: 50, scorePercent: 50 };
  const courseTarget = { studentPercent: 80, scorePercent: 40 };
  await saveAttainmentTarget(workspace, programTarget);
  await saveAttainmentTarget(workspace, { ...courseTarget, courseId: COURSE_ID });
  expect(await loadAttainmentTarget(workspace, COURSE_ID)).toEqual(courseTarget);
  expect(await loadAttainmentTarget(workspace, 'another-course')).toEqual(programTarget);
});

test('attainment across courses covers only the chosen term', async () => {
  const { workspace } = await createAssessedCourse();
  expect(await loadProgramAccreditation(workspace, { term: 'Autumn 2020' })).toMatchObject({
    courses: [],
    programAttainments: [{ status: 'notAssessed' }],
  });
});

test('a pasted outcome with an existing code keeps its id and mapping', async () => {
  const { workspace } = await createAssessedCourse();
  await saveOutcomeList(workspace, {
    courseId: COURSE_ID,
    outcomes: [{ code: 'lo1', text: 'New' }],
  });
  const [outcome] = await listLearningOutcomes(workspace, COURSE_ID);
  expect(outcome).toMatchObject({ id: 'LO1', text: 'New', programOutcomeWeights: { PO1: 3 } });
});

test('the CSV has each attainment, blank where it is not assessed', async () => {
  const { workspace } = await createAssessedCourse();
  // PO1 is (3 × 4/6 + 1 × 1/3) / 4.
  expect(await exportCsvColumn(workspace, 'Attainment (%)')).toEqual([
    '66.67',
    '33.33',
    '',
    '58.33',
  ]);
});

test('a note that starts like a formula stays text in the CSV', async () => {
  const { workspace } = await createAssessedCourse();
  await saveImprovementNote(workspace, { id: 'LO1', courseId: COURSE_ID, text: '=SUM(A1)' });
  expect((await exportCsvColumn(workspace, 'Improvement actions'))[0]).toBe("'=SUM(A1)");
});

test('a key correction reaches the CSV and the PDF', async () => {
  const { workspace } = await createAssessedCourse();
  await regradeExam(workspace, {
    examId: EXAM_ID,
    request: { kind: 'correct', itemId: 'q3', change: { kind: 'accept', optionIndexes: [0, 1] } },
  });
  expect(await exportCsvColumn(workspace, 'Attainment (%)')).toEqual(['66.67', '100', '', '75']);
  expect(await exportPdfText(workspace)).toContain('Text of LO2 100% 3 3 (100%) Met');
});

test('the course PDF has the figures, gaps, actions, evidence and page numbers', async () => {
  const { workspace } = await createAssessedCourse();
  const text = 'Işık, Ωμέγα и Жук';
  await saveImprovementNote(workspace, { id: 'LO2', courseId: COURSE_ID, text });
  await addRubric(workspace, 'Rubric');
  const pdfText = await exportPdfText(workspace);
  for (const expected of [
    'MAT101 Calculus I',
    'Text of LO1 66.7% 3 2 (66.7%) Not met',
    'Not assessed: LO3',
    'at least 70% of the students',
    'LO1 Midterm 1, 2',
    text,
    'E01 Rubric LO1 JPG',
    'Page 1 of',
  ]) {
    expect(pdfText).toContain(expected);
  }
});

test('the program PDF shows what each course contributes', async () => {
  const { workspace } = await createAssessedCourse();
  expect(await exportPdfText(workspace, 'program')).toContain(
    'PO1 MAT101 · Spring 2027 LO1 (3), LO2 (1) 3 58.3%',
  );
});

test('the ZIP holds the reports and every file, under distinct and safe paths', async () => {
  const { workspace } = await createAssessedCourse();
  await addRubric(workspace, '../Ölçüt');
  await addRubric(workspace, '../Ölçüt');
  expect(unzipSync(await exportReport(workspace, 'zip'))).toEqual({
    'MAT101 Spring 2027 Course assessment report.pdf': expect.any(Uint8Array),
    'MAT101 Spring 2027 Course assessment report.csv': expect.any(Uint8Array),
    'Evidence/E01 .. Ölçüt.jpg': Uint8Array.of(1, 2, 3),
    'Evidence/E02 .. Ölçüt.jpg': Uint8Array.of(1, 2, 3),
  });
});
