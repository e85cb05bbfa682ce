import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { listItemSets, sumPoints } from '../../../src/domain/exam/items';
import { buildKeyOnlyContent } from '../../../src/domain/exam/keyOnly/buildKeyOnlyContent';
import { formatKeyFields } from '../../../src/domain/exam/keyOnly/keyOnlyForm';
import { parseKeyText } from '../../../src/domain/exam/keyOnly/parseKeyText';
import type { GenerationContent } from '../../../src/domain/exam/records';
import { scalePoints } from '../../../src/domain/exam/scalePoints';
import { buildAnswerKey } from '../../../src/domain/grading/answerKey';
import { buildKeyOnlyValues, buildValidKeyOnlyContent } from '../../support/buildKeyOnlyValues';

function listPrintedKeys(content: GenerationContent): string[] {
  return [...buildAnswerKey(content).entriesByBooklet.values()].map(entries =>
    entries
      .map(entry => 'ABCD'[entry.optionOrder.indexOf(entry.acceptedOptionIndexes[0])])
      .join(''),
  );
}

describe('a typed key', () => {
  test.each([
    'BDAC',
    'bd ac\n',
    'B, D, A, C',
    'B\r\nD\r\n\r\nA\r\nC',
    '1. B 2) D 3-A 4: C',
    '1\tB\t3\tA\n2\tD\t4\tC',
    '1\t2\t3\t4\nB\tD\tA\tC',
  ])('%j reads as BDAC', text => {
    expect(parseKeyText(text, 4)).toEqual({ ok: true, value: [1, 3, 0, 2] });
  });

  test.each([
    ['ABE', { cause: 'invalidLetter', character: 'E' }],
    ['AB-D', { cause: 'invalidLetter', character: '-' }],
    ['1A 2BC', { cause: 'unpairedNumbers' }],
    ['1. AB 2. 3. C', { cause: 'unpairedNumbers' }],
    ['1A 2B 4C', { cause: 'missingNumber', number: 3 }],
  ])('%j is refused with its cause', (text, failure) => {
    expect(parseKeyText(text, 4)).toMatchObject(failure);
  });
});

describe('a second booklet', () => {
  test('without an order it has items of its own', () => {
    expect(buildValidKeyOnlyContent([{ key: 'ABC' }, { key: 'CAB' }]).items).toHaveLength(6);
  });

  test("with an order it shares booklet A's items", () => {
    expect(
      buildValidKeyOnlyContent([{ key: 'ABC' }, { key: 'CAB', order: '3 1 2' }]).items,
    ).toHaveLength(3);
  });

  test('its key follows from the order of questions and options', () => {
    const content = buildValidKeyOnlyContent([{ key: 'ABC' }, { order: '3cabd, 1, 2DCAB' }]);
    expect(listPrintedKeys(content)).toEqual(['ABC', 'AAD']);
  });

  test('it is scaled to the total on its own', () => {
    const content = buildValidKeyOnlyContent([{ key: 'ABC' }, { key: 'CAB' }], 1);
    const items = scalePoints(content, 10_000);
    expect(listItemSets({ ...content, items }).map(sumPoints)).toEqual([10_000, 10_000]);
  });

  test.each([
    [{}, { field: 'key', cause: 'emptyKey' }],
    [{ key: 'AB' }, { field: 'key', cause: 'keyLength' }],
    [
      { key: 'CBB', order: '3 1 2' },
      { cause: 'keyMismatch', number: 2, sourceNumber: 1, letter: 'A' },
    ],
    [{ order: '3 1' }, { field: 'order', cause: 'orderLength' }],
    [{ order: '3 1 1' }, { cause: 'missingNumber', number: 2 }],
    [{ order: '4 1 2 3' }, { cause: 'missingNumber', number: 3 }],
    [{ order: '3AABC 1 2' }, { cause: 'invalidOrderEntry', entry: '3AABC' }],
  ])('%j is refused with its cause', (booklet, failure) => {
    const values = buildKeyOnlyValues([{ key: 'ABC' }, booklet], 1);
    expect(buildKeyOnlyContent(values, randomUUID)).toMatchObject({ ...failure, bookletIndex: 1 });
  });
});

test('more than 200 questions are refused', () => {
  const values = buildKeyOnlyValues([{ key: 'A'.repeat(200) }], 1);
  expect(buildKeyOnlyContent(values, randomUUID)).toMatchObject({ cause: 'tooManyQuestions' });
});

test('reopening the form and saving it changes no key', () => {
  const keys = fc.string({ unit: fc.constantFrom(...'ABCD'), minLength: 7, maxLength: 7 });
  const optionOrders = fc.shuffledSubarray([...'ABCD'], { minLength: 4 });
  const orders = fc
    .tuple(fc.shuffledSubarray([...'1234567'], { minLength: 7 }), optionOrders)
    .map(([numbers, letters]) => numbers.join(' ') + letters.join(''));
  fc.assert(
    fc.property(keys, keys, orders, fc.nat(2), (firstKey, secondKey, order, writtenCount) => {
      const content = buildValidKeyOnlyContent(
        [{ key: firstKey }, { key: secondKey }, { order }],
        writtenCount,
      );
      const fields = formatKeyFields(buildAnswerKey(content));
      const reopened = buildValidKeyOnlyContent(fields.booklets.slice(0, 3), fields.writtenCount);
      expect(listPrintedKeys(reopened)).toEqual(listPrintedKeys(content));
    }),
    { seed: 5, numRuns: 200 },
  );
});
