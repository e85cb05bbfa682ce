import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildSampleLayout } from '../../../dev/sheets/buildSampleLayout';
import { buildSheetLayout } from '../../../src/domain/sheet/buildSheetLayout';
import type { Box, SheetPage } from '../../../src/domain/sheet/layout';
import { decodeSheetCode, encodeSheetCode } from '../../../src/domain/sheet/sheetCode';
import { buildGeneration, buildItem, buildWrittenItem } from '../../support/buildRecords';

const MIXED_NUMBERS = ['0012345', '987654', 's203234', '202412345678'];
const ROUNDING_TOLERANCE = 0.02;

const layoutOptionsArbitrary = fc.record({
  optionCounts: fc.array(fc.constantFrom(0, 2, 3, 4, 5), {
    minLength: 1,
    maxLength: 200,
    size: 'max',
  }),
  studentNumbers: fc.array(fc.stringMatching(/^[a-z]{0,3}-?[0-9]{1,8}$/), {
    maxLength: 60,
    size: 'max',
  }),
  bookletCount: fc.integer({ min: 1, max: 4 }),
  paperSize: fc.constantFrom('a4', 'letter'),
});

function listAreas(page: SheetPage): Box[] {
  const parts = [...page.groups, ...page.writeInBoxes, ...page.writeInReferences];
  return [page.nameBox, page.signatureBox, ...parts.map(part => part.area)];
}

function doBoxesOverlap(first: Box, second: Box): boolean {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return width > ROUNDING_TOLERANCE && height > ROUNDING_TOLERANCE;
}

describe('buildSheetLayout', () => {
  it.each([
    ['a4', 100, 1],
    ['letter', 100, 1],
    ['a4', 200, 2],
    ['letter', 200, 2],
  ] as const)(
    'on %s, puts %i five-option questions on %i page(s)',
    (paperSize, questionCount, pageCount) => {
      const optionCounts = Array<number>(questionCount).fill(5);
      expect(
        buildSampleLayout({ optionCounts, paperSize, studentNumbers: MIXED_NUMBERS }).pages,
      ).toHaveLength(pageCount);
    },
  );

  it('gives each question exactly its own bubbles or one write-in box', () => {
    const property = fc.property(layoutOptionsArbitrary, options => {
      const entries = buildSampleLayout(options).pages.flatMap(page => [
        ...page.groups
          .filter(({ kind }) => kind === 'answer')
          .map(group => [group.index, group.bubbles.length]),
        ...page.writeInBoxes.map(box => [box.questionIndex, 0]),
      ]);
      expect(entries.sort(([first], [second]) => first - second)).toEqual([
        ...options.optionCounts.entries(),
      ]);
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it('keeps all areas apart and between the markers', () => {
    const property = fc.property(layoutOptionsArbitrary, options => {
      const { pages, markers } = buildSampleLayout(options);
      const [topLeft, , bottomRight] = markers;
      const misplaced = pages
        .map(listAreas)
        .flatMap(areas =>
          areas.filter(
            (area, index) =>
              area.x < topLeft.x ||
              area.x + area.width > bottomRight.x + ROUNDING_TOLERANCE ||
              area.y + area.height > bottomRight.y - bottomRight.size / 2 ||
              areas.slice(0, index).some(other => doBoxesOverlap(area, other)),
          ),
        );
      expect(misplaced).toEqual([]);
    });
    fc.assert(property, { seed: 2, numRuns: 40 });
  });

  it('labels a true/false question T and F', () => {
    const generation = buildGeneration([buildItem('first', { type: 'tf', optionCount: 2 })]);
    const result = buildSheetLayout({ generation, studentNumbers: [], paperSize: 'a4' });
    expect(result.ok && result.value.pages[0].groups.at(-1)?.bubbles).toMatchObject([
      { value: 'T' },
      { value: 'F' },
    ]);
  });

  it('refuses a roster with every letter at each of twelve indexes', () => {
    const studentNumbers = [...'abcdefghijklmnopqrstuvwxyz'].map(letter => letter.repeat(12));
    const generation = buildGeneration([buildWrittenItem('first')]);
    expect(buildSheetLayout({ generation, studentNumbers, paperSize: 'a4' })).toEqual({
      ok: false,
      cause: 'number-grid-too-large',
    });
  });

  it('gives rosters of one shape the same id', () => {
    const buildId = (studentNumbers: string[]) =>
      buildSampleLayout({ optionCounts: [4], studentNumbers }).id;
    expect(buildId(['1234'])).toBe(buildId(['5678', '90']));
  });
});

describe('the sheet code', () => {
  const code = {
    formatVersion: 1,
    examTag: 4095,
    generationTag: 17,
    namedFlag: 1,
    layoutTag: 987654,
    pageIndex: 19,
  };

  it('decodes what it encodes', () => {
    expect(decodeSheetCode(encodeSheetCode(code))).toEqual(code);
  });

  it('rejects any one, two or three wrong cells', () => {
    const cellIndexes = fc.uniqueArray(fc.nat(63), { minLength: 1, maxLength: 3 });
    const property = fc.property(cellIndexes, wrongIndexes => {
      const bits = encodeSheetCode(code).map((bit, index) =>
        wrongIndexes.includes(index) ? 1 - bit : bit,
      );
      expect(decodeSheetCode(bits)).toBeNull();
    });
    fc.assert(property, { seed: 3, numRuns: 300 });
  });
});
