import type { Result } from '../common/result';
import { MAX_ROSTER_SIZE, MAX_STUDENT_NAME_LENGTH, type RosterEntry } from '../course/roster';
import { MAX_STUDENT_NUMBER_LENGTH, normalizeStudentNumber } from '../course/studentNumber';
import type { Table, TableRow } from '../files/readDelimitedText';
import { isRosterHeader } from './columnHeadings';
import type { RosterColumns } from './detectColumns';
import { hasDigit, isScientificNotation, readNameCell, readNumberCell } from './rosterCells';
import type { RosterFailure } from './rosterFailure';

const TOTAL_LABEL = /^(?:total|sum|count|average|toplam|ortalama|summe|gesamt|anzahl):?$/i;

type SkipReason = 'title' | 'total' | 'noNumber' | 'noName' | 'repeated';

export interface SkippedRow extends TableRow {
  reason: SkipReason;
}

export interface RosterReading {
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

export function readRosterRows(
  { rows, headerIndex }: Table,
  columns: RosterColumns,
): Result<RosterReading, RosterFailure> {
  if (rows.length === headerIndex + 1) return { ok: false, cause: 'no-students' };
  if (columns.numberIndex === null) return { ok: false, cause: 'no-number-column' };
  if (columns.nameIndex === null) return { ok: false, cause: 'no-name-column' };

  const reading: RosterReading = { entries: [], skippedRows: [] };
  const earlierRows = new Map<string, { name: string; lineNumber: number }>();
  for (let index = 0; index < rows.length; index++) {
    if (index === headerIndex) continue;
    const row = rows[index];
    const entry = readRosterEntry(row, columns);
    const normalizedNumber = normalizeStudentNumber(entry.number);
    const earlier = earlierRows.get(normalizedNumber);
    const reason = index < headerIndex ? 'title' : getSkipReason(entry, row, headerIndex >= 0);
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
