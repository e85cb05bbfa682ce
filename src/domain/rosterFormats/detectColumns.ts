import { createRange } from '../common/collections';
import type { Table } from '../files/readDelimitedText';
import { getHeadingRole, type HeadingRole } from './columnHeadings';
import { isMostly, resemblesName, resemblesStudentNumber } from './rosterCells';

export interface RosterColumns {
  numberIndex: number | null;
  /** The full name, or the given name when `surnameIndex` is set. */
  nameIndex: number | null;
  surnameIndex: number | null;
}

export interface TableColumn {
  index: number;
  /** Empty when the table has no header. */
  heading: string;
  role: HeadingRole | null;
  /** The column's first non-empty cells. */
  samples: string[];
}

const SAMPLE_ROW_COUNT = 100;
export const MAX_COLUMN_COUNT = 1000;

export function listColumns({ rows, headerIndex }: Table): TableColumn[] {
  const headings = headerIndex < 0 ? [] : rows[headerIndex].cells;
  const sampleRows = rows.slice(headerIndex + 1, headerIndex + 1 + SAMPLE_ROW_COUNT);
  const columnCount = Math.max(headings.length, ...sampleRows.map(row => row.cells.length));
  return createRange(Math.min(columnCount, MAX_COLUMN_COUNT))
    .map(index => {
      const heading = headings.at(index)?.trim() ?? '';
      const samples = sampleRows.flatMap(row => row.cells.at(index)?.trim() || []);
      return { index, heading, role: getHeadingRole(heading), samples };
    })
    .filter(column => column.heading !== '' || column.samples.length > 0);
}

function isRowCounter({ samples }: TableColumn): boolean {
  const numbers = samples.map(sample => parseFloat(sample)).filter(Number.isFinite);
  return numbers.length > 0 && numbers.every(number => number <= SAMPLE_ROW_COUNT);
}

/** Long, mostly distinct values: unlike a row count, a year of study or a course code. */
function holdsLongNumbers({ samples }: TableColumn): boolean {
  return (
    isMostly(samples, sample => resemblesStudentNumber(sample) && /(\d\D*){5}/.test(sample)) &&
    new Set(samples).size * 2 >= samples.length
  );
}

function findHeadedNumberColumn(columns: readonly TableColumn[]): TableColumn | undefined {
  const selectColumns = (role: HeadingRole | null) =>
    columns.filter(column => column.role === role && column.samples.length > 0);
  // Canvas's "ID" is its own database key, which no student writes on a sheet.
  const isCanvas =
    columns.some(({ heading }) => /^SIS |^Current Score$/i.test(heading)) ||
    /^Student,ID,Section\b/.test(columns.map(column => column.heading).join());
  const genericColumns = [...selectColumns('number'), ...(isCanvas ? [] : selectColumns('id'))];
  return [
    ...selectColumns('studentNumber'),
    ...[...genericColumns, ...selectColumns('ordinal')].filter(
      column => !isRowCounter(column) || holdsLongNumbers(column),
    ),
    ...[...selectColumns('login'), ...selectColumns('fullName'), ...selectColumns(null)].filter(
      holdsLongNumbers,
    ),
    ...genericColumns,
  ].at(0);
}

function findUnheadedNumberColumn(columns: readonly TableColumn[]): TableColumn | undefined {
  return (
    columns.find(holdsLongNumbers) ??
    columns.find(({ samples }) => isMostly(samples, resemblesStudentNumber))
  );
}

/** Returns the name column, followed by the surname column if there is one. */
function findNameColumns(columns: readonly TableColumn[]): (TableColumn | undefined)[] {
  const findColumn = (role: HeadingRole) => columns.find(column => column.role === role);
  const givenName = findColumn('givenName') ?? findColumn('name');
  const surname = findColumn('surname') ?? findColumn('name');
  if (givenName && surname && givenName !== surname) return [givenName, surname];
  const headedName = findColumn('fullName') ?? givenName ?? surname;
  if (headedName) return [headedName];

  const unknownColumns = columns.filter(column => column.role === null);
  const [first, second] = unknownColumns.filter(({ samples }) => isMostly(samples, resemblesName));
  if (!first) return unknownColumns.slice(0, 1);
  const isSplitName =
    second?.index === first.index + 1 && !isMostly(first.samples, sample => sample.includes(' '));
  return isSplitName ? [first, second] : [first];
}

/** Finds the columns by their headings, or by their contents where the headings do not tell. */
export function detectColumns(table: Table): RosterColumns {
  const columns = listColumns(table);
  const numberColumn =
    table.headerIndex < 0 ? findUnheadedNumberColumn(columns) : findHeadedNumberColumn(columns);
  const [name, surname] = findNameColumns(columns.filter(column => column !== numberColumn));
  return {
    numberIndex: numberColumn?.index ?? null,
    nameIndex: name?.index ?? null,
    surnameIndex: surname?.index ?? null,
  };
}
