import { expect, it } from 'vitest';
import { editResult, reassignPage, saveDraft } from '../../../src/services/grading/results';
import { createScanningFixture } from '../../support/createScanningFixture';

const createTwoPageFixture = () => createScanningFixture({ choiceCount: 160 });
const PERFECT_RESULT = { score: { points: 16_000, incompleteReasons: [] } };

it.each([
  [0, 1],
  [1, 0],
])('joins pages scanned in the order %i, %i into one result', async (...pageIndexes) => {
  const { saveSheet, loadExam } = await createTwoPageFixture();
  for (const pageIndex of pageIndexes) await saveSheet({}, pageIndex);
  expect((await loadExam()).gradedResults).toMatchObject([PERFECT_RESULT]);
});

it('keeps a result provisional while a page is missing', async () => {
  const { saveSheet, loadExam } = await createTwoPageFixture();
  await saveSheet({}, 1);
  expect((await loadExam()).gradedResults[0].score.incompleteReasons).toEqual(['missingPage']);
});

it('counts the pages of one student as one sheet', async () => {
  const { workspace, saveSheet } = await createTwoPageFixture();
  await saveSheet({}, 0);
  await saveSheet({}, 1);
  expect(await workspace.getUsedCount('monthlySheets')).toBe(1);
});

it('takes the booklet from the page that has one marked', async () => {
  const { saveSheet, loadExam } = await createTwoPageFixture();
  await saveSheet({ booklet: null }, 1);
  await saveSheet({}, 0);
  expect((await loadExam()).gradedResults).toMatchObject([PERFECT_RESULT]);
});

it('doubts pages with different booklets', async () => {
  const { saveSheet, listRightAnswers } = await createTwoPageFixture();
  await saveSheet({}, 0);
  const joined = await saveSheet({ booklet: 'B', answers: listRightAnswers('B') }, 1);
  expect(joined.readingDoubts).toEqual(['mixedBooklets']);
});

it('joins a page without a number once its student is chosen', async () => {
  const { workspace, saveSheet, loadExam } = await createTwoPageFixture();
  await saveSheet({}, 0);
  const { id: resultId } = await saveSheet({ studentNumber: '' }, 1);
  await editResult(workspace, { resultId, edit: { kind: 'number', studentNumber: '1001' } });
  expect((await loadExam()).gradedResults).toMatchObject([PERFECT_RESULT]);
});

it('replaces only the page that is scanned again', async () => {
  const { workspace, saveSheet, scanSheet, loadExam } = await createTwoPageFixture();
  await saveSheet({}, 0);
  const joined = await saveSheet({ answers: [] }, 1);
  await saveDraft(workspace, { ...(await scanSheet({}, 1)), replacedResultId: joined.id });
  expect((await loadExam()).gradedResults).toMatchObject([PERFECT_RESULT]);
  expect(await workspace.countRecords('file')).toBe(2);
});

it('moves a page that joined the wrong student', async () => {
  const { workspace, saveSheet, loadExam } = await createTwoPageFixture();
  await saveSheet({ studentNumber: '1002' }, 0);
  await saveSheet({}, 0);
  const { id: resultId } = await saveSheet({}, 1);
  await reassignPage(workspace, { resultId, pageIndex: 1, studentNumber: '1002' });
  const reasons = (await loadExam()).gradedResults.map(({ result, score }) => [
    result.studentNumber,
    score.incompleteReasons,
  ]);
  expect(Object.fromEntries(reasons)).toEqual({ 1001: ['missingPage'], 1002: [] });
  expect(await workspace.countRecords('file')).toBe(3);
});
