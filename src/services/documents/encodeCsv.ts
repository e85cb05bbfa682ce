import { utf8ToBytes } from '@noble/hashes/utils.js';
import Papa from 'papaparse';

export type CsvCell = string | number | null;

/** Spreadsheets need the byte-order mark to read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa's default pattern misses a formula that spans lines. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** Encodes `rows` as CSV. A string that starts like a formula is prefixed with an apostrophe. */
export function encodeCsv(rows: CsvCell[][], delimiter = ','): Uint8Array {
  const text = Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA_PREFIX });
  return utf8ToBytes(`${BYTE_ORDER_MARK}${text}\r\n`);
}
