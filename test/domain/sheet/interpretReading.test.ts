import { describe, expect, it } from 'vitest';
import { buildSampleLayout } from '../../../dev/sheets/buildSampleLayout';
import { renderFilledSheet, type SheetMarks } from '../../../dev/sheets/renderFilledSheet';
import { indexByStudentNumber } from '../../../src/domain/course/roster';
import { interpretReading } from '../../../src/domain/sheet/interpretReading';
import { readPage } from '../../support/sheetImages';

const MIXED_NUMBERS = ['0012345', '987654', '9876543', 's203234', '202412345678', '21-0457'];

function setUpSheet(studentNumbers = MIXED_NUMBERS, optionCounts = [4, 0], bookletCount = 2) {
  const layout = buildSampleLayout({ optionCounts, studentNumbers, bookletCount });
  const roster = indexByStudentNumber(studentNumbers.map(number => ({ number })));
  function readMarks(overrides: Partial<SheetMarks>, pageIndex = 0) {
    const marks = { name: '', studentNumber: '987654', booklet: 'B', answers: [], ...overrides };
    return readPage(renderFilledSheet(layout, marks, { pageIndex }), layout);
  }
  const interpretMarks = (overrides: Partial<SheetMarks>, pageIndex = 0) =>
    interpretReading(readMarks(overrides, pageIndex), roster);
  return { roster, readMarks, interpretMarks };
}

const { roster, readMarks, interpretMarks } = setUpSheet();

describe('the student number', () => {
  it.each(MIXED_NUMBERS)('reads %s from a mixed roster', studentNumber => {
    expect(interpretMarks({ studentNumber })).toMatchObject({ studentNumber, numberDoubt: null });
  });

  it('reads a number from a roster that uses the whole alphabet', () => {
    const numbers = [...'abcdefghijklmnopqrstuvwxyz'].map(letter => `${letter.repeat(3)}1234`);
    expect(setUpSheet(numbers).interpretMarks({ studentNumber: 'yyy1234' })).toMatchObject({
      studentNumber: 'yyy1234',
      numberDoubt: null,
    });
  });

  it.each([
    ['unused columns at both ends', '987654', 3, null],
    ['no mark', '', 0, 'blank'],
    ['a number that is not on the roster', '111111', 0, 'unknown'],
  ])('reports the doubt for %s', (_, studentNumber, startIndex, numberDoubt) => {
    const reading = readMarks({ studentNumber });
    reading.groups.unshift(...reading.groups.splice(12 - startIndex, startIndex));
    expect(interpretReading(reading, roster)).toMatchObject({ studentNumber, numberDoubt });
  });

  it('doubts a gap, although the marked digits spell a roster number', () => {
    expect(interpretMarks({ studentNumber: '987 654' })).toMatchObject({
      studentNumber: '987?654',
      numberDoubt: 'gap',
    });
  });

  it.each([
    ['987654', 'unclear'],
    ['0012345', null],
  ])(
    'doubts a trace after %s only if it could make a longer roster number',
    (studentNumber, numberDoubt) => {
      const reading = readMarks({ studentNumber });
      reading.groups[studentNumber.length].doubt = 'faint';
      expect(interpretReading(reading, roster).numberDoubt).toBe(numberDoubt);
    },
  );
});

describe('the booklet', () => {
  it('is not chosen when none is marked', () => {
    expect(interpretMarks({ booklet: null })).toMatchObject({
      booklet: null,
      bookletDoubt: 'blank',
    });
  });

  it('needs no mark when the exam has one', () => {
    expect(setUpSheet(MIXED_NUMBERS, [4], 1).interpretMarks({ booklet: null })).toMatchObject({
      booklet: 'A',
      bookletDoubt: null,
    });
  });
});

describe('the answers', () => {
  it('leaves a written answer pending', () => {
    expect(interpretMarks({ answers: [[2], '42'] }).answers).toEqual([
      { kind: 'bubbles', markedIndexes: [2], needsReview: false },
      { kind: 'written', awardedPoints: null },
    ]);
  });

  it('identifies a second page by itself, with the first page missing', () => {
    const sheet = setUpSheet(MIXED_NUMBERS, Array<number>(200).fill(5));
    expect(sheet.interpretMarks({ answers: Array<number[]>(200).fill([4]) }, 1)).toMatchObject({
      studentNumber: '987654',
      booklet: 'B',
      answers: [
        ...Array<object>(100).fill({ kind: 'missing' }),
        ...Array<object>(100).fill({ markedIndexes: [4], needsReview: false }),
      ],
    });
  });
});
