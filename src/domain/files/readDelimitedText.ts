import Papa from 'papaparse';
import type { Result } from '../common/result';

export interface TableRow {
  /** The line on which the row starts, counted from 1. */
  lineNumber: number;
  /** As written: neither trimmed nor converted. */
  cells: string[];
}

export interface Table {
  /** Every row that has any text, including the header and the title rows above it. */
  rows: TableRow[];
  /** The header's index in `rows`, or -1 when there is none. */
  headerIndex: number;
}

export interface DelimitedTable extends Table {
  delimiter: string;
}

export interface DelimitedTextFailure {
  cause: 'binary' | 'malformed-quotes' | 'too-many-rows';
  lineNumber: number;
}

export interface TableOptions {
  isHeaderRow(cells: readonly string[]): boolean;
  maxRowCount: number;
}

/** In order of preference: a comma is the likeliest to be part of a cell's own text. */
const DELIMITERS = ['\t', ';', '|', ','];
const SEPARATOR_LINE = /^"?sep=(.)"?[\t;,]*(?=\n)/i;
const SAMPLE_ROW_COUNT = 50;
const SAMPLE_LENGTH = 64 * 1024;
/** A spreadsheet can save all of its 1,048,576 rows, although nearly all are empty. */
const MAX_LINE_COUNT = 1_100_000;

export function findHeaderIndex(
  rows: readonly TableRow[],
  isHeaderRow: TableOptions['isHeaderRow'],
): number {
  return rows.slice(0, SAMPLE_ROW_COUNT).findIndex(row => isHeaderRow(row.cells));
}

/** A delimiter that reveals the header outranks any other; then, the more rows it splits the better. */
function scoreDelimiter(sample: string, delimiter: string, options: TableOptions): number {
  const { data, errors } = Papa.parse<string[]>(sample, {
    delimiter,
    newline: '\n',
    preview: SAMPLE_ROW_COUNT,
  });
  const splitRows = data.filter(cells => cells.filter(cell => cell.trim()).length > 1);
  const headerScore = splitRows.some(cells => options.isHeaderRow(cells))
    ? SAMPLE_ROW_COUNT * 2
    : 0;
  return headerScore + splitRows.length - (errors.length > 0 ? 0.5 : 0);
}

function detectDelimiter(text: string, options: TableOptions): string {
  const sample = text.slice(0, SAMPLE_LENGTH).replace(/^\n+/, '');
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(sample, delimiter, options));
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? DELIMITERS[scores.indexOf(bestScore)] : ',';
}

/** Stops counting at MAX_LINE_COUNT. */
function countLineBreaks(text: string): number {
  const lineBreak = /\r\n?|\n/g;
  let count = 0;
  while (count < MAX_LINE_COUNT && lineBreak.test(text)) count++;
  return count;
}

/** Splits CSV or pasted cells into rows. The delimiter is detected unless a "sep=" line names it. */
export function readDelimitedText(
  source: string,
  options: TableOptions,
): Result<DelimitedTable, DelimitedTextFailure> {
  if (source.includes('\0')) return { ok: false, cause: 'binary', lineNumber: 1 };
  if (countLineBreaks(source) === MAX_LINE_COUNT) {
    return { ok: false, cause: 'too-many-rows', lineNumber: MAX_LINE_COUNT };
  }
  const text = source.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const delimiter = SEPARATOR_LINE.exec(text)?.[1] ?? detectDelimiter(text, options);

  const rows: TableRow[] = [];
  let lineNumber = 1;
  let cause: DelimitedTextFailure['cause'] | undefined;
  Papa.parse<string[]>(text.replace(SEPARATOR_LINE, ''), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, so it cannot stop at a limit.
    fastMode: false,
    step({ data: cells, errors }, parser) {
      const content = cells.join('');
      if (content.trim()) rows.push({ lineNumber, cells });
      if (errors.length > 0) cause = 'malformed-quotes';
      if (rows.length > options.maxRowCount) cause = 'too-many-rows';
      if (cause) parser.abort();
      else lineNumber += 1 + countLineBreaks(content);
    },
  });
  if (cause) return { ok: false, cause, lineNumber };
  const headerIndex = findHeaderIndex(rows, options.isHeaderRow);
  return { ok: true, value: { delimiter, rows, headerIndex } };
}
