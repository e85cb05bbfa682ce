import type { Result } from '../common/result';
import { MAX_ROSTER_SIZE } from '../course/roster';
import { decodeText } from '../files/decodeText';
import {
  type DelimitedTable,
  findHeaderIndex,
  readDelimitedText,
  type Table,
  type TableOptions,
} from '../files/readDelimitedText';
import { isRosterHeader } from './columnHeadings';
import { repairTypedRows } from './repairTypedRows';
import type { RosterFailure } from './rosterFailure';
import type { Worksheet } from './workbook/worksheet';

interface RosterSheet extends Table {
  /** Empty unless the source is a workbook. */
  name: string;
}

/** On success there is at least one sheet, and the first is the likeliest to be the class list. */
export type RosterSource = Result<RosterSheet[], RosterFailure>;

/** The allowance above the roster limit is for titles and for headers that repeat on each page. */
const ROSTER_TABLE_OPTIONS: TableOptions = {
  isHeaderRow: isRosterHeader,
  maxRowCount: MAX_ROSTER_SIZE + 1000,
};

const MAX_LINE_LENGTH = 100_000;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Excel 97-2003 files and password-protected workbooks. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

export function isWorkbookFile(bytes: Uint8Array): boolean {
  return [ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE].some(signature =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

/** Tests whole blocks, so that it is quick. It always finds a line of twice the limit. */
function hasOverlongLine(text: string): boolean {
  for (let endIndex = MAX_LINE_LENGTH; endIndex < text.length; endIndex += MAX_LINE_LENGTH) {
    if (!/[\r\n]/.test(text.slice(endIndex - MAX_LINE_LENGTH, endIndex + 1))) return true;
  }
  return false;
}

export function readRosterTable(text: string): Result<DelimitedTable, RosterFailure> {
  if (hasOverlongLine(text)) return { ok: false, cause: 'line-too-long' };
  return readDelimitedText(text, ROSTER_TABLE_OPTIONS);
}

export function readRosterText(text: string): RosterSource {
  const table = readRosterTable(text);
  return table.ok ? { ok: true, value: [{ ...repairTypedRows(table.value), name: '' }] } : table;
}

function toRosterSource(worksheets: Result<Worksheet[], RosterFailure>): RosterSource {
  if (!worksheets.ok) return worksheets;
  const sheets = worksheets.value
    .filter(({ rows }) => rows.length > 0)
    .map(sheet => ({ ...sheet, headerIndex: findHeaderIndex(sheet.rows, isRosterHeader) }))
    .sort((first, second) => Number(first.headerIndex < 0) - Number(second.headerIndex < 0));
  return sheets.length > 0 ? { ok: true, value: sheets } : { ok: false, cause: 'no-students' };
}

/** The content decides the format: student systems save text and web pages under an .xls name. */
export async function readRosterFile(bytes: Uint8Array): Promise<RosterSource> {
  const { maxRowCount } = ROSTER_TABLE_OPTIONS;
  if (isWorkbookFile(bytes)) {
    const { readWorkbook } = await import('./workbook/readWorkbook');
    return toRosterSource(readWorkbook(bytes, maxRowCount));
  }
  const text = decodeText(bytes);
  if (!text.ok) return bytes.includes(0) ? { ok: false, cause: 'binary' } : text;
  if (!text.value.trimStart().startsWith('<')) return readRosterText(text.value);
  const { readHtmlTable } = await import('./workbook/readHtmlTable');
  return toRosterSource(readHtmlTable(text.value, maxRowCount));
}
