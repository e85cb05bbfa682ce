import { groupBy } from '../common/collections';
import type { DelimitedTable, Table } from '../files/readDelimitedText';
import { detectColumns } from './detectColumns';
import { hasDigit, isMostly, resemblesName, resemblesStudentNumber } from './rosterCells';

function mapCells(table: Table, transform: (cells: string[]) => string[]): Table {
  const rows = table.rows.map(row => ({ lineNumber: row.lineNumber, cells: transform(row.cells) }));
  return { rows, headerIndex: table.headerIndex };
}

/** Splits "1. 20240101 Mira Tolland" into one cell for each number and one for the name. */
function splitAtNumbers(line: string): string[] {
  const cells: string[] = [];
  let isInsideName = false;
  for (const word of line.split(/\s+/).filter(part => !/^[-–:]?$/.test(part))) {
    const isNumber = hasDigit(word);
    if (isInsideName && !isNumber) cells[cells.length - 1] += ` ${word}`;
    else cells.push(isNumber ? word.replace(/^\(|[):,]$/g, '') : word);
    isInsideName = !isNumber;
  }
  return cells;
}

/** Joins the halves of an unquoted "Tolland, Mira", which the space after the comma reveals. */
function joinSpacedName(cells: string[]): string[] {
  const index = cells.findIndex(resemblesName);
  const nextCell = cells.at(index + 1) ?? '';
  const isSplit = index >= 0 && !/^ [^"]/.test(cells[index]) && nextCell.startsWith(' ');
  return isSplit && resemblesName(nextCell) ? joinCells(cells, index, 2) : cells;
}

function joinCells(cells: readonly string[], startIndex: number, cellCount: number): string[] {
  const endIndex = startIndex + cellCount;
  const joined = cells.slice(startIndex, endIndex).join(',');
  return [...cells.slice(0, startIndex), joined, ...cells.slice(endIndex)];
}

function getUsualCellCount({ rows, headerIndex }: Table): number {
  if (headerIndex >= 0) return rows[headerIndex].cells.length;
  const groups = [...groupBy(rows, row => row.cells.length)];
  groups.sort((first, second) => second[1].length - first[1].length || first[0] - second[0]);
  return groups.at(0)?.[0] ?? 0;
}

/** Gives the surplus cells of a row back to its name. */
function joinSurplusCells(table: Table): Table {
  const usualCellCount = getUsualCellCount(table);
  if (table.rows.every(row => row.cells.length <= usualCellCount)) return table;
  const { nameIndex, surnameIndex } = detectColumns(table);
  const index = surnameIndex ?? nameIndex;
  if (index === null) return table;
  return mapCells(table, cells => {
    const surplus = cells.slice(index + 1, index + 1 + Math.max(0, cells.length - usualCellCount));
    const firstOtherIndex = surplus.findIndex(cell => !resemblesName(cell));
    const partCount = firstOtherIndex < 0 ? surplus.length : firstOtherIndex;
    return partCount > 0 ? joinCells(cells, index, partCount + 1) : cells;
  });
}

/** Repairs lists that were typed by hand: names with unquoted commas, or no delimiter at all. */
export function repairTypedRows(table: DelimitedTable): Table {
  if (table.delimiter !== ',') return table;
  if (table.headerIndex >= 0) return joinSurplusCells(table);
  const hasNumberCells = isMostly(table.rows, row => row.cells.some(resemblesStudentNumber));
  if (!hasNumberCells && isMostly(table.rows, row => row.cells.length <= 2)) {
    return mapCells(table, cells => splitAtNumbers(cells.join(',')));
  }
  return joinSurplusCells(mapCells(table, joinSpacedName));
}
