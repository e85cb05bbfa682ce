import { expect, test } from 'vitest';
import { regradeExam } from '../../../src/services/grading/regradeExam';
import { buildQuestion, EXAM_ID } from '../../support/buildRecords';
import { createTestWorkspace } from '../../support/createTestWorkspace';
import { fillWorkspace, putRecord } from '../../support/sync/createSyncedPair';

/** Corrects the exam's only item, whose key is option 0, while the bank holds `question`. */
async function correctKey(optionIndexes: number[], question = buildQuestion('q1')) {
  const { workspace } = await createTestWorkspace();
  await fillWorkspace({ workspace });
  await putRecord({ workspace }, 'question', question);
  await regradeExam(workspace, {
    examId: EXAM_ID,
    request: { kind: 'correct', itemId: 'q1', change: { kind: 'accept', optionIndexes } },
  });
  const readBankKey = async () => (await workspace.getRecord('question', 'q1'))!.correctOptionIndex;
  return { workspace, readBankKey };
}

test('a key that is replaced in an exam is replaced in the bank', async () => {
  const { readBankKey } = await correctKey([2]);
  expect(await readBankKey()).toBe(2);
});

test('undoing the correction restores the key in the bank', async () => {
  const { workspace, readBankKey } = await correctKey([2]);
  const [{ id: correctionId }] = await workspace.listRecords('keyCorrection');
  await regradeExam(workspace, { examId: EXAM_ID, request: { kind: 'undo', correctionId } });
  expect(await readBankKey()).toBe(0);
});

test('accepting a second answer leaves the key in the bank', async () => {
  const { readBankKey } = await correctKey([0, 2]);
  expect(await readBankKey()).toBe(0);
});

test('a question that was edited after generating keeps its own key', async () => {
  const options = ['Third', 'Second', 'First', 'Fourth'];
  const { readBankKey } = await correctKey([2], buildQuestion('q1', { options }));
  expect(await readBankKey()).toBe(0);
});
