import type { Language } from '../../../domain/common/language';
import { type CsvCell, encodeCsv } from '../encodeCsv';

function toDecimalComma(cell: CsvCell): CsvCell {
  return typeof cell === 'number' ? String(cell).replace('.', ',') : cell;
}

/**
 * Encodes `rows`, whose numbers are not negative, as a spreadsheet in `language` expects. A Turkish
 * one splits at semicolons, and would read 7.5 as a date.
 */
export function encodeReportCsv(rows: CsvCell[][], language: Language): Uint8Array {
  if (language !== 'tr') return encodeCsv(rows);
  const localizedRows = rows.map(row => row.map(toDecimalComma));
  return encodeCsv(localizedRows, ';');
}
