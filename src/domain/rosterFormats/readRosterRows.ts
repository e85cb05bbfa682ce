import type { Result } from '../common/result';
import { MAX_ROSTER_SIZE, MAX_STUDENT_NAME_LENGTH, type RosterEntry } from '../course/roster';
import { MAX_STUDENT_NUMBER_LENGTH, normalizeStudentNumber } from '../course/studentNumber';
import type { Table, TableRow } from '../files/readDelimitedText';
import { isRosterHeader } from './columnHeadings';
import type { RosterColumns } from './detectColumns';
import {
  hasDigit,
  isMostly,
  isScientificNotation,
  readNameCell,
  readNumberCell,
} from './rosterCells';
import type { RosterFailure } from './rosterFailure';

const TOTAL_LABEL = /^(?:total|sum|count|average|toplam|ortalama|summe|gesamt|anzahl):?$/i;
/** A course code, an academic year or a phrase. */
const TITLE_CELL = /^[^\d]{2,5}\d{3,4}[A-Z]?$|^20\d\d(?:[-–/]\d{2,4})?$|\s|^\D*$/;

type SkipReason = 'title' | 'total' | 'noNumber' | 'noName' | 'repeated';

export interface SkippedRow extends TableRow {
  reason: SkipReason;
}

interface RosterReading {
  /** In the order of the source. */
  entries: RosterEntry[];
  /** Every row that has text and is neither the header nor an entry. */
  skippedRows: SkippedRow[];
}

export function readRosterEntry({ cells }: TableRow, columns: RosterColumns): RosterEntry {
  const getCell = (index: number | null) => (index === null ? '' : cells[index]);
  const name = readNameCell(getCell(columns.nameIndex));
  const surname = columns.surnameIndex === null ? '' : readNameCell(getCell(columns.surnameIndex));
  return {
    number: readNumberCell(getCell(columns.numberIndex)),
    name: `${name} ${surname}`.trim(),
  };
}

function getSkipReason(entry: RosterEntry, row: TableRow, hasHeader: boolean): SkipReason | null {
  if (TOTAL_LABEL.test(entry.name) || TOTAL_LABEL.test(entry.number)) return 'total';
  if (!hasDigit(entry.number)) {
    if (isRosterHeader(row.cells)) return 'title';
    // Only a heading can vouch for a student number that has no digit.
    if (!hasHeader || !/^[\w.]+$/.test(entry.number)) return 'noNumber';
  }
  return /^[\d\s.,-]*$/.test(entry.name) ? 'noName' : null;
}

function getEntryFault({ number, name }: RosterEntry): RosterFailure['cause'] | null {
  if (isScientificNotation(number)) return 'scientific-notation';
  if (number.length > MAX_STUDENT_NUMBER_LENGTH) return 'number-too-long';
  return name.length > MAX_STUDENT_NAME_LENGTH ? 'name-too-long' : null;
}

/** Without a header, a title is told from a student only where student numbers are plain digits. */
function countTitleRows({ rows, headerIndex }: Table, numberIndex: number): number {
  if (headerIndex >= 0) return headerIndex;
  const numbers = rows.map(row => readNumberCell(row.cells[numberIndex]));
  if (!isMostly(numbers, number => /^\d{5,}$/.test(number))) return 0;
  return numbers.findIndex(number => !TITLE_CELL.test(number) || /\d{5}/.test(number));
}

export function readRosterRows(
  table: Table,
  columns: RosterColumns,
): Result<RosterReading, RosterFailure> {
  const { rows, headerIndex } = table;
  if (rows.length === headerIndex + 1) return { ok: false, cause: 'no-students' };
  if (columns.numberIndex === null) return { ok: false, cause: 'no-number-column' };
  if (columns.nameIndex === null) return { ok: false, cause: 'no-name-column' };

  const titleRowCount = countTitleRows(table, columns.numberIndex);
  const reading: RosterReading = { entries: [], skippedRows: [] };
  const earlierRows = new Map<string, { name: string; lineNumber: number }>();
  for (let index = 0; index < rows.length; index++) {
    if (index === headerIndex) continue;
    const row = rows[index];
    const entry = readRosterEntry(row, columns);
    const normalizedNumber = normalizeStudentNumber(entry.number);
    const earlier = earlierRows.get(normalizedNumber);
    const reason = index < titleRowCount ? 'title' : getSkipReason(entry, row, headerIndex >= 0);
    if (reason || earlier?.name === entry.name) {
      reading.skippedRows.push({ ...row, reason: reason ?? 'repeated' });
      continue;
    }
    const { lineNumber } = row;
    const cause = earlier ? 'duplicate-number' : getEntryFault(entry);
    if (cause) {
      const earlierLineNumber = earlier?.lineNumber;
      return { ok: false, cause, lineNumber, earlierLineNumber, text: entry.number };
    }
    earlierRows.set(normalizedNumber, { name: entry.name, lineNumber });
    reading.entries.push(entry);
  }
  if (reading.entries.length === 0) return { ok: false, cause: 'no-students' };
  if (reading.entries.length > MAX_ROSTER_SIZE) return { ok: false, cause: 'too-many-rows' };
  return { ok: true, value: reading };
}
