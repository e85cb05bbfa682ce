import { expect, test } from 'vitest';
import { createSeededRandom } from '../../../src/domain/common/random';
import { findOnlyPrintedGeneration, getVersionCode } from '../../../src/domain/exam/examState';
import { listWrittenQuestions } from '../../../src/domain/grading/writtenAnswers';
import { exportPaperPdf } from '../../../src/services/exams/examDocuments';
import { reviseExam } from '../../../src/services/exams/exams';
import { exportSheetPdf } from '../../../src/services/sheets/exportSheetPdf';
import { exportSheetLayout } from '../../../src/services/sheets/sheetLayouts';
import { createDocumentContext } from '../../support/createDocumentContext';
import { createScanningFixture } from '../../support/createScanningFixture';
import { extractPdfText } from '../../support/renderPdf';

/** A printed generation of one-point questions, and an unprinted one of half-point questions. */
async function createRevisedExam() {
  const fixture = await createScanningFixture({ choiceCount: 5, writtenCount: 1 });
  const { workspace, examId, loadExam } = fixture;
  const [printed] = (await loadExam()).generations;
  const items = printed.items.map(item => ({ ...item, points: 50 }));
  await reviseExam(workspace, { examId, items }, createSeededRandom(1));
  const revised = (await loadExam()).generations.find(({ id }) => id !== printed.id)!;
  return { ...fixture, printed, revised };
}

test('a written answer is marked out of the points of its own generation', async () => {
  const { saveSheet, loadExam, printed, revised } = await createRevisedExam();
  await saveSheet();
  const gradedExam = { ...(await loadExam()), generations: [printed, revised] };
  expect(listWrittenQuestions(gradedExam)).toMatchObject([{ answers: [{ maxPoints: 100 }] }]);
});

test('typed answers default to the printed generation, not a newer unprinted one', async () => {
  const { loadExam, printed } = await createRevisedExam();
  expect(findOnlyPrintedGeneration(await loadExam())).toEqual(printed);
});

test('typed answers have no default generation once two are printed', async () => {
  const { workspace, loadExam, revised } = await createRevisedExam();
  await exportSheetLayout(workspace, revised.id);
  expect(findOnlyPrintedGeneration(await loadExam())).toBeNull();
});

test('a paper and its answer sheet print the same version code', async () => {
  const { workspace, revised } = await createRevisedExam();
  const context = createDocumentContext();
  const documents = [
    await exportPaperPdf(workspace, revised.id, context),
    await exportSheetPdf(workspace, revised, context, { kind: 'blank' }),
  ];
  for (const bytes of documents) {
    const [text] = await extractPdfText(bytes);
    expect(text).toContain(`Version 2, code ${getVersionCode(revised)}`);
  }
});

test('generations with one sequence number, as two devices make them, differ in code', () => {
  expect(getVersionCode({ id: 'phone' })).not.toBe(getVersionCode({ id: 'laptop' }));
});
