import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readDelimitedText } from '../../../src/domain/files/readDelimitedText';

function readTable(text: string) {
  return readDelimitedText(text, { isHeaderRow: cells => cells[0] === 'key', maxRowCount: 50 });
}

test('cells survive any delimiter and line break', () => {
  const cell = fc.string({ unit: fc.constantFrom(...'aş1 ,;|\t"\n') }).map(text => `x${text}`);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(cell, cell)),
      fc.constantFrom(',', ';', '\t', '|'),
      fc.constantFrom('\n', '\r\n', '\r'),
      (body, delimiter, newline) => {
        const rows = [['key', 'value'], ...body];
        expect(readTable(Papa.unparse(rows, { delimiter, newline }))).toMatchObject({
          value: { delimiter, rows: rows.map(cells => ({ cells })) },
        });
      },
    ),
    { seed: 1 },
  );
});

test('a sep= line names the delimiter', () => {
  expect(readTable('sep=,\na;b,c')).toMatchObject({
    value: { rows: [{ lineNumber: 2, cells: ['a;b', 'c'] }] },
  });
});

test('the header is found below title rows that have another delimiter', () => {
  expect(readTable('Science, 2027\nMAT101, spring\nRoom, 4\nkey;value\n1;2')).toMatchObject({
    value: { delimiter: ';', headerIndex: 3 },
  });
});

test('line numbers count empty rows and line breaks inside cells', () => {
  expect(readTable('a,"b\nc"\n\n,\nd,e')).toMatchObject({
    value: { rows: [{ lineNumber: 1 }, { lineNumber: 5 }] },
  });
});

test.each([
  ['malformed-quotes', 'a,b\nc,"d\ne,f', 2],
  ['too-many-rows', 'a,b\n'.repeat(500), 51],
  ['binary', 'a,\0', 1],
])('refuses with the cause %s', (cause, text, lineNumber) => {
  expect(readTable(text)).toEqual({ ok: false, cause, lineNumber });
});
