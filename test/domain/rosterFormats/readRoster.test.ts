import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { compareRosters } from '../../../src/domain/rosterFormats/compareRosters';
import { detectColumns } from '../../../src/domain/rosterFormats/detectColumns';
import { readRosterRows } from '../../../src/domain/rosterFormats/readRosterRows';
import { readRosterFile } from '../../../src/domain/rosterFormats/readRosterSource';
import { formatNumericCell } from '../../../src/domain/rosterFormats/workbook/formatNumericCell';
import { buildWorkbook } from '../../support/buildWorkbook';

async function readRoster(content: string | Uint8Array) {
  const source = await readRosterFile(Buffer.from(content));
  return source.ok ? readRosterRows(source.value[0], detectColumns(source.value[0])) : source;
}

async function readEntryTexts(content: string | Uint8Array) {
  const reading = await readRoster(content);
  return reading.ok
    ? reading.value.entries.map(({ number, name }) => `${number}=${name}`)
    : reading;
}

describe('text', () => {
  test.each([
    ['number,name', '310045,Ada Brenn\n310046, Emre Şahin \n'],
    [
      'titles without a header',
      'MAT101,Calculus\n2026-27,Autumn\n310045,Ada Brenn\n310046,Emre Şahin',
    ],
    ['name first', 'Ada Brenn;310045\r\nEmre Şahin;310046'],
    ['spaces only', '310045 Ada Brenn\n310046 - Emre Şahin'],
    ['a numbered list', '1. Ada Brenn (310045)\n2. Emre Şahin (310046)'],
    ['a row count and split names', '1\t310045\tAda\tBrenn\n2\t310046\tEmre\tŞahin'],
    ['a department after the name', '310045,Ada Brenn,Physics\n310046,Emre Şahin,Biology'],
    ['Turkish headings', 'NO;ÖĞRENCİ NO;ADI;SOYADI\n1;310045;Ada;Brenn\n2;310046;Emre;Şahin'],
    ['German headings', 'Name;Vorname;Matr.-Nr.\nBrenn;Ada;310045\nŞahin;Emre;310046'],
    ['unknown headings', 'Tunnus,Nimi\n310045,Ada Brenn\n310046,Emre Şahin'],
    [
      'a national id first',
      'T.C. Kimlik No;Numara;Ad Soyad\n10000000146;310045;Ada Brenn\n10000000147;310046;Emre Şahin',
    ],
    [
      'Canvas ids',
      'Student,ID,SIS User ID\n Points Possible,,\nAda Brenn,71234,310045\nEmre Şahin,71235,310046',
    ],
    [
      'numbers in the username column',
      'Last Name,First Name,Username,Student ID\nBrenn,Ada,310045,\nŞahin,Emre,310046,',
    ],
    ['protected numbers', `Number,Name\n"=""310045""",Ada Brenn\n'310046,Emre Şahin`],
    ['numbers formatted as amounts', '310.045;Ada Brenn\n310046,00;Emre Şahin'],
    ['full-width and exponent forms', '３１００４５,Ada Brenn\n3.10046E+05,Emre Şahin'],
    [
      'a web page',
      '<table><tr><th>No<th>Name<tr><td>310045<td>Ada&nbsp;Brenn<tr><td>310046<td>Emre Şahin</table>',
    ],
    ['UTF-16', Buffer.from('\ufeff310045\tAda Brenn\n310046\tEmre Şahin', 'utf16le')],
  ])('reads %s', async (_description, content) => {
    expect(await readEntryTexts(content)).toEqual(['310045=Ada Brenn', '310046=Emre Şahin']);
  });

  test.each([
    '007,Brenn, Ada\n008,Suryani',
    'Brenn, Ada,007\nSuryani,008',
    'Name,Student No\nBrenn, Ada,007\nSuryani,008',
    '007, "Brenn, Ada"\n008, Suryani',
  ])('keeps the comma of a name in %j', async text => {
    expect(await readEntryTexts(text)).toEqual(['007=Brenn, Ada', '008=Suryani']);
  });

  test('reports every row that it skips, with the reason', async () => {
    const text = 'MAT101,Calculus\nID,Name\n1,Ada\n,Emre\n2,\nID,Name\n1,Ada\n3,Total';
    const reasons = ['title', 'noNumber', 'noName', 'title', 'repeated', 'total'];
    expect(await readRoster(text)).toMatchObject({
      value: { entries: [{ number: '1' }], skippedRows: reasons.map(reason => ({ reason })) },
    });
  });

  test.each([
    ['encoding', Buffer.from('1,J\xf6rn', 'latin1')],
    ['binary', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0])],
    ['no-students', 'Number,Name\n'],
    ['no-number-column', 'First name,Last name,Email\nAda,Brenn,ada1@example.edu'],
    ['no-number-column', 'Student,ID,Section\nAda Brenn,71234,A'],
    ['no-number-column', 'No;Adı Soyadı\n1;Ada Brenn\n2;Emre Şahin'],
    ['no-name-column', '310045\n310046'],
    ['scientific-notation', '3.1E+11,Ada\n3.1E+11,Emre'],
    ['duplicate-number', 's1,Ada\nS1,Emre'],
    ['number-too-long', '1234567890123,Ada'],
    ['line-too-long', 'a,'.repeat(100_000)],
    ['name-too-long', `1,${'a'.repeat(121)}`],
    ['too-many-rows', Array.from({ length: 5001 }, (_, index) => `${index},Ada`).join('\n')],
  ])('refuses with the cause %s', async (cause, content) => {
    expect(await readRoster(content)).toMatchObject({ ok: false, cause });
  });

  test('every row is the header, an entry or a reported skip', async () => {
    const cell = fc.constantFrom('', 'Name', 'No', 'Ada', ' Brenn', '7', '310045', 'x@y', 'a b 1');
    await fc.assert(
      fc.asyncProperty(fc.array(fc.array(cell, { maxLength: 4 })), async rows => {
        const source = await readRosterFile(Buffer.from(rows.join('\n')));
        fc.pre(source.ok);
        const [sheet] = source.value;
        const reading = readRosterRows(sheet, detectColumns(sheet));
        fc.pre(reading.ok);
        const { entries, skippedRows } = reading.value;
        expect(entries.length + skippedRows.length + Number(sheet.headerIndex >= 0)).toBe(
          rows.filter(cells => cells.join('') !== '').length,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('workbooks', () => {
  const rowsXml = '<row r="3"><c r="B3" s="1"><v>45</v></c><c r="D3" t="s"><v>0</v></c></row>';
  const sharedStrings = ['<r><t>Ada </t></r><r><t>O&apos;Brenn</t></r><rPh><t>x</t></rPh>'];
  const workbook = buildWorkbook({ sheets: [{ name: 'List', rowsXml }], sharedStrings });

  test('reads shared strings and the zeros that a cell format shows', async () => {
    expect(await readEntryTexts(workbook)).toEqual(["00045=Ada O'Brenn"]);
  });

  test('offers only the visible sheets that have rows', async () => {
    const sheets = [
      { name: 'Empty', rowsXml: '' },
      { name: 'Old', rowsXml, state: 'hidden' },
      { name: 'List', rowsXml },
    ];
    expect(await readRosterFile(buildWorkbook({ sheets, sharedStrings }))).toMatchObject({
      value: [{ name: 'List' }],
    });
  });

  test.each([
    ['2.02401010001E11', 'General', '202401010001'],
    ['1234567', '000', '1234567'],
    ['4501', '"S"00\\-000', 'S04-501'],
    ['310045', '#,##0.00', '310045'],
  ])('shows %s in the format %s as %s', (storedValue, formatCode, expected) => {
    expect(formatNumericCell(storedValue, formatCode)).toBe(expected);
  });

  test('refuses a workbook that is truncated at any length', async () => {
    for (let length = 4; length < workbook.length; length += 7) {
      expect(await readRoster(workbook.subarray(0, length))).toMatchObject({
        cause: 'unreadable-workbook',
      });
    }
  });

  test('refuses a zip bomb that declares a small size', async () => {
    const bomb = Buffer.from(buildWorkbook({ sheets: [{ name: '', rowsXml: ' '.repeat(27e6) }] }));
    const uncompressedSizeOffset = 22;
    bomb.writeUInt32LE(100, uncompressedSizeOffset);
    expect(await readRoster(bomb)).toEqual({ ok: false, cause: 'workbook-too-large' });
  });

  test('refuses over-nested XML', async () => {
    const nested = buildWorkbook({ sheets: [{ name: '', rowsXml: '<row>'.repeat(5000) }] });
    expect(await readRoster(nested)).toEqual({ ok: false, cause: 'unreadable-workbook' });
  });
});

test('a comparison names who joins, leaves and is renamed', () => {
  const toEntries = (names: Record<string, string>) =>
    Object.entries(names).map(([number, name]) => ({ number, name }));
  const current = toEntries({ s1: 'Ada', s2: 'Emre', s3: 'Nel' });
  expect(compareRosters(current, toEntries({ S1: 'Ada', s3: 'Nell', s4: 'Yuki' }))).toMatchObject({
    joins: [{ name: 'Yuki' }],
    leaves: [{ name: 'Emre' }],
    renamed: [{ name: 'Nell', previousName: 'Nel' }],
  });
});
