import { expect, it } from 'vitest';
import { createBlankResult } from '../../../src/domain/grading/createBlankResult';
import type { SheetResult } from '../../../src/domain/grading/records';
import { createDuplicateDetector } from '../../../src/domain/grading/repeatedScans';
import { buildBubbleAnswers, buildGeneration, buildItem } from '../../support/buildRecords';

const generation = buildGeneration([buildItem('first'), buildItem('second')]);

function buildScan(checksum: string, marks: string[], isHandFilled: boolean): SheetResult {
  return {
    ...createBlankResult(generation, checksum, 0),
    studentNumber: '1001',
    answers: buildBubbleAnswers(marks),
    pages: [
      {
        layoutId: 'layout',
        pageIndex: 0,
        answerIndexes: [0, 1],
        fileId: checksum,
        checksum,
        isHandFilled,
      },
    ],
  };
}

it('takes a new scan of a named sheet with the same marks for a duplicate', () => {
  const isDuplicate = createDuplicateDetector([buildScan('saved', ['A', 'B'], false)]);
  expect(isDuplicate(buildScan('new', ['A', 'B'], false))).toBe(true);
});

it('keeps a named sheet whose marks differ', () => {
  const isDuplicate = createDuplicateDetector([buildScan('saved', ['A', 'B'], false)]);
  expect(isDuplicate(buildScan('new', ['A', 'C'], false))).toBe(false);
});

it('keeps a hand-filled sheet with the same marks, which may be a classmate’s mismarked sheet', () => {
  const isDuplicate = createDuplicateDetector([buildScan('saved', ['A', 'B'], true)]);
  expect(isDuplicate(buildScan('new', ['A', 'B'], true))).toBe(false);
});
