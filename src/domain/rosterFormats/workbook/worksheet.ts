import type { Result } from '../../common/result';
import type { TableRow } from '../../files/readDelimitedText';
import type { RosterFailure } from '../rosterFailure';

export interface Worksheet {
  name: string;
  rows: TableRow[];
}

/** Stops a streaming parser from inside one of its callbacks. */
export class WorkbookError extends Error {
  constructor(readonly failureCause: RosterFailure['cause']) {
    super(`Workbook refused with cause ${failureCause}`);
  }
}

/** Appends `row` unless it is empty. */
export function appendRow(rows: TableRow[], row: TableRow, maxRowCount: number): void {
  if (row.cells.some(cell => cell.trim())) rows.push(row);
  if (rows.length > maxRowCount) throw new WorkbookError('too-many-rows');
}

export function catchWorkbookFailure(
  readWorksheets: () => Worksheet[],
): Result<Worksheet[], RosterFailure> {
  try {
    return { ok: true, value: readWorksheets() };
  } catch (error) {
    const cause = error instanceof WorkbookError ? error.failureCause : 'unreadable-workbook';
    return { ok: false, cause };
  }
}
