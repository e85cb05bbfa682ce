import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { utf16fromString } from '@exodus/bytes/utf16.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';
import { parsePoints, type Points } from '../common/points';
import type { Result } from '../common/result';
import { foldText } from '../common/text';
import { decodeText } from '../files/decodeText';
import type { DelimitedTable, TableRow } from '../files/readDelimitedText';
import { listColumns } from './detectColumns';
import { isWorkbookFile, readRosterTable } from './readRosterSource';
import type { RosterFailure } from './rosterFailure';

interface GradeColumn {
  index: number;
  /** The heading without the platform's own id and scale. */
  title: string;
  /** Null when the file does not say what the column is out of. */
  maxPoints: Points | null;
}

/** A learning platform's export, with what is needed to write it back in the same form. */
export interface Gradebook extends DelimitedTable {
  gradeColumns: GradeColumn[];
  /** A new column goes before the platform's computed columns. */
  newColumnIndex: number;
  /** Canvas's "Points Possible" row. */
  maxPointsRow: TableRow | undefined;
  decimalSeparator: string;
  lineBreak: string;
  quotesEveryCell: boolean;
  /** Null for UTF-8 without a byte-order mark. */
  markedEncoding: ReturnType<typeof getBOMEncoding>;
}

const BLACKBOARD_MAX_POINTS = /\[[^\]:]{1,30}: ?([\d.,]+)/;
const PLATFORM_SUFFIX = / (?:\[.*|\(\d+\))$/;
/** Spares what a platform must read back: a lone dash, a signed grade or a phone number. */
const FORMULA = /^(?:[=@]|[+-](?![\d\s.,%()-]*$))/;

function describeColumns(table: DelimitedTable) {
  const maxPointsRow = table.rows.find(row => /^points possible$/i.test(row.cells[0].trim()));
  const columns = listColumns(table).map(column =>
    maxPointsRow?.cells[column.index]?.startsWith('(') ? { ...column, role: 'readOnly' } : column,
  );
  const gradeColumns = columns
    .filter(({ role, heading }) => role === null && heading !== '')
    .map(({ index, heading }) => {
      const maxText = maxPointsRow?.cells[index] ?? BLACKBOARD_MAX_POINTS.exec(heading)?.[1];
      const title = heading.replace(PLATFORM_SUFFIX, '');
      return { index, title, maxPoints: parsePoints(maxText ?? '') || null };
    });
  const writableColumns = columns.filter(({ role, heading }) => role !== 'readOnly' && heading);
  return { gradeColumns, maxPointsRow, newColumnIndex: (writableColumns.at(-1)?.index ?? 0) + 1 };
}

export function readGradebook(bytes: Uint8Array): Result<Gradebook, RosterFailure> {
  if (isWorkbookFile(bytes)) return { ok: false, cause: 'not-a-gradebook' };
  const text = decodeText(bytes);
  if (!text.ok) return bytes.includes(0) ? { ok: false, cause: 'not-a-gradebook' } : text;
  const table = readRosterTable(text.value);
  if (!table.ok && table.cause !== 'binary') return table;
  if (!table.ok || table.value.headerIndex < 0) return { ok: false, cause: 'not-a-gradebook' };

  const { rows, headerIndex, delimiter } = table.value;
  const quotedHeader = Papa.unparse([rows[headerIndex].cells], { delimiter, quotes: true });
  const hasDecimalComma = rows.some(row => row.cells.some(cell => /^\d+,\d\d?$/.test(cell)));
  const gradebook: Gradebook = {
    ...table.value,
    ...describeColumns(table.value),
    decimalSeparator: hasDecimalComma ? ',' : '.',
    lineBreak: /\r\n?|\n/.exec(text.value)?.[0] ?? '\n',
    quotesEveryCell: text.value.includes(quotedHeader),
    markedEncoding: getBOMEncoding(bytes),
  };
  return { ok: true, value: gradebook };
}

/** Finds the column named after the exam. Moodle writes "Assignment: Midterm (Real)". */
export function findExamColumn(gradebook: Gradebook, examName: string): GradeColumn | undefined {
  const foldedName = foldText(examName);
  return gradebook.gradeColumns.find(({ title }) =>
    [title, title.replace(/^[^:]*: | \([^()]*\)$/g, '')].map(foldText).includes(foldedName),
  );
}

/** Writes `rows` with the delimiter, quoting, line breaks and encoding of `gradebook`. */
export function encodeGradebook(gradebook: Gradebook, rows: string[][]): Uint8Array {
  const { delimiter, lineBreak, quotesEveryCell, markedEncoding } = gradebook;
  const body = Papa.unparse(rows, {
    delimiter,
    newline: lineBreak,
    quotes: quotesEveryCell,
    escapeFormulae: FORMULA,
  });
  const text = `${markedEncoding ? '\ufeff' : ''}${body}${lineBreak}`;
  if (markedEncoding === 'utf-16le') return utf16fromString(text, 'uint8-le');
  if (markedEncoding === 'utf-16be') return utf16fromString(text, 'uint8-be');
  return utf8fromString(text);
}
