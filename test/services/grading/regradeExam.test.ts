import { expect, it } from 'vitest';
import {
  getGainedPoints,
  previewRegrade,
  type RegradeRequest,
} from '../../../src/domain/grading/previewRegrade';
import { formatScore } from '../../../src/i18n/formatNumbers';
import { regradeExam } from '../../../src/services/grading/regradeExam';
import { createScanningFixture } from '../../support/createScanningFixture';

/** Students 1001 (booklet A) and 1002 (booklet B) are perfect; 1003 has A's first question wrong. */
async function createGradedClass() {
  const { workspace, examId, saveSheet, listRightAnswers, loadExam } = await createScanningFixture({
    choiceCount: 10,
  });
  const [[rightIndex], ...otherAnswers] = listRightAnswers() as number[][];
  const wrongIndex = (rightIndex + 1) % 4;
  await saveSheet();
  await saveSheet({ studentNumber: '1002', booklet: 'B', answers: listRightAnswers('B') });
  await saveSheet({ studentNumber: '1003', answers: [[wrongIndex], ...otherAnswers] });
  const [{ itemId, optionOrder }] = (await loadExam()).generations[0].booklets[0].entries;

  async function applyRequest(request: RegradeRequest): Promise<string[]> {
    await regradeExam(workspace, { examId, request });
    const { gradedResults } = await loadExam();
    return gradedResults
      .map(({ result, score }) => `${result.studentNumber} ${formatScore(score, 'en')}`)
      .sort();
  }
  return { itemId, wrongOptionIndex: optionOrder[wrongIndex], applyRequest, loadExam };
}

it('makes a perfect paper 9/9 in every booklet when one of ten questions is voided', async () => {
  const { itemId, applyRequest } = await createGradedClass();
  expect(await applyRequest({ kind: 'correct', itemId, change: { kind: 'void' } })).toEqual([
    '1001 9/9',
    '1002 9/9',
    '1003 9/9',
  ]);
});

it('previews who gains and who loses under a new key', async () => {
  const { itemId, wrongOptionIndex, loadExam } = await createGradedClass();
  const change = { kind: 'accept' as const, optionIndexes: [wrongOptionIndex] };
  const { moves } = previewRegrade(await loadExam(), { kind: 'correct', itemId, change });
  const gains = moves.map(move => [move.gradedResult.result.studentNumber, getGainedPoints(move)]);
  expect(Object.fromEntries(gains)).toEqual({ 1001: -100, 1002: -100, 1003: 100 });
});

it('returns to the previous correction when the latest is undone', async () => {
  const { itemId, applyRequest, loadExam } = await createGradedClass();
  await applyRequest({ kind: 'correct', itemId, change: { kind: 'creditAll' } });
  expect(await applyRequest({ kind: 'correct', itemId, change: { kind: 'void' } })).toContain(
    '1003 9/9',
  );
  const voiding = (await loadExam()).corrections.find(({ change }) => change.kind === 'void')!;
  expect(await applyRequest({ kind: 'undo', correctionId: voiding.id })).toContain('1003 10/10');
});

it('deducts for wrong answers once negative marking is on', async () => {
  const { applyRequest } = await createGradedClass();
  expect(await applyRequest({ kind: 'setPenalty', penaltyDivisor: 4 })).toEqual([
    '1001 10/10',
    '1002 10/10',
    '1003 8.75/10',
  ]);
});
