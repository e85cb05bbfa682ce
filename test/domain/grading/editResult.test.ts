import { expect, it } from 'vitest';
import { createBlankResult } from '../../../src/domain/grading/createBlankResult';
import { withReadingDoubts } from '../../../src/domain/grading/doubts';
import { applyEdit } from '../../../src/domain/grading/editResult';
import type { SheetResult } from '../../../src/domain/grading/records';
import { buildGeneration, buildItem, buildWrittenItem } from '../../support/buildRecords';

const DOUBLE_MARK = { kind: 'bubbles' as const, markedIndexes: [0, 1], needsReview: true };
const scanned: SheetResult = {
  ...createBlankResult(
    buildGeneration([buildItem('choice'), buildWrittenItem('written')]),
    'result',
    0,
  ),
  answers: [DOUBLE_MARK, { kind: 'written', awardedPoints: null }],
};
const marked = applyEdit(scanned, { kind: 'written', answerIndex: 1, awardedPoints: 100 }, 5);

it('records a corrected bubble with what was read', () => {
  const { history } = applyEdit(
    scanned,
    { kind: 'bubbles', answerIndex: 0, markedIndexes: [1] },
    5,
  );
  expect(history).toMatchObject([
    { answerIndex: 0, before: DOUBLE_MARK, after: { markedIndexes: [1] }, changedAt: 5 },
  ]);
});

it('ends the doubt about a confirmed double, with no history', () => {
  const { answers, history } = applyEdit(
    scanned,
    { kind: 'bubbles', answerIndex: 0, markedIndexes: [0, 1] },
    5,
  );
  expect([answers[0], history]).toEqual([{ ...DOUBLE_MARK, needsReview: false }, []]);
});

it('records a changed written mark, but not the first one', () => {
  const { history } = applyEdit(marked, { kind: 'written', answerIndex: 1, awardedPoints: 50 }, 6);
  expect(history).toMatchObject([{ before: { awardedPoints: 100 }, after: { awardedPoints: 50 } }]);
});

it('clears written marks when the booklet changes', () => {
  expect(applyEdit(marked, { kind: 'booklet', booklet: 'B' }, 6).answers[1]).toEqual({
    kind: 'written',
    awardedPoints: null,
  });
});

it('keeps written marks when the booklet is confirmed', () => {
  expect(applyEdit(marked, { kind: 'booklet', booklet: 'A' }, 6).answers).toEqual(marked.answers);
});

it('leaves the booklet in doubt when only the number is confirmed', () => {
  const doubtful = withReadingDoubts(scanned, ['unclearNumber', 'unclearBooklet']);
  expect(applyEdit(doubtful, { kind: 'number', studentNumber: '1001' }, 5)).toMatchObject({
    readingDoubts: ['unclearBooklet'],
    identityNeedsReview: true,
  });
});
