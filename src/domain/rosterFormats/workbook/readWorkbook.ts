import type { TableRow } from '../../files/readDelimitedText';
import { MAX_COLUMN_COUNT } from '../detectColumns';
import { formatNumericCell } from './formatNumericCell';
import { unzipWorkbook } from './unzipWorkbook';
import { type Attributes, listChildAttributes, visitElements } from './visitElements';
import { appendRow, catchWorkbookFailure, WorkbookError } from './worksheet';

interface CellTables {
  sharedStrings: string[];
  /** The custom number format of each cell style. */
  formatCodes: (string | undefined)[];
}

/** Formulas (`f`) and phonetic guides (`rPh`) are not part of what a cell shows. */
function isShownText(path: readonly string[]): boolean {
  const name = path[path.length - 1];
  return name === 'v' || (name === 't' && path[path.length - 2] !== 'rPh');
}

function readSharedStrings(xml = ''): string[] {
  const strings: string[] = [];
  visitElements(xml, {
    onOpen(name) {
      if (name === 'si') strings.push('');
    },
    onText(text, path) {
      if (isShownText(path)) strings[strings.length - 1] += text;
    },
  });
  return strings;
}

function readFormatCodes(xml = ''): CellTables['formatCodes'] {
  const codesById = new Map(
    listChildAttributes(xml, 'numFmts').map(format => [format.numFmtId, format.formatCode]),
  );
  return listChildAttributes(xml, 'cellXfs').map(style => codesById.get(style.numFmtId));
}

/** Returns 0 for the `reference` "A7" and 27 for "AB7". */
function getColumnIndex(reference: string): number {
  let columnNumber = 0;
  for (let index = 0; reference[index] >= 'A'; index++) {
    columnNumber = columnNumber * 26 + parseInt(reference[index], 36) - 9;
  }
  return columnNumber - 1;
}

function getCellText(storedValue: string, attributes: Attributes, tables: CellTables): string {
  const { t: type = 'n', s: styleIndex = '0' } = attributes;
  if (type === 'n') return formatNumericCell(storedValue, tables.formatCodes[Number(styleIndex)]);
  if (type !== 's' || storedValue === '') return storedValue;
  const text = tables.sharedStrings.at(Number(storedValue));
  if (text === undefined) throw new WorkbookError('unreadable-workbook');
  return text;
}

function readRows(xml: string, tables: CellTables, maxRowCount: number): TableRow[] {
  const rows: TableRow[] = [];
  let row: TableRow = { lineNumber: 0, cells: [] };
  let cellAttributes: Attributes = {};
  let storedValue = '';
  visitElements(xml, {
    onOpen(name, attributes) {
      if (name === 'row') {
        row = { lineNumber: Number(attributes.r) || row.lineNumber + 1, cells: [] };
      } else if (name === 'c') {
        cellAttributes = attributes;
        storedValue = '';
      }
    },
    onText(text, path) {
      if (isShownText(path)) storedValue += text;
    },
    onClose(name) {
      if (name === 'row') appendRow(rows, row, maxRowCount);
      if (name !== 'c' || (cellAttributes.r && storedValue === '')) return;
      const columnIndex = cellAttributes.r ? getColumnIndex(cellAttributes.r) : row.cells.length;
      if (columnIndex >= MAX_COLUMN_COUNT) return;
      while (row.cells.length < columnIndex) row.cells.push('');
      row.cells[columnIndex] = getCellText(storedValue, cellAttributes, tables);
    },
  });
  return rows;
}

/** Reads the visible sheets of an .xlsx file, with each cell as the spreadsheet shows it. */
export function readWorkbook(bytes: Uint8Array, maxRowCount: number) {
  return catchWorkbookFailure(() => {
    const partsByPath = unzipWorkbook(bytes);
    // Each part is read once, so that many sheets cannot all name one large part.
    const takePart = (path: string) => {
      const part = partsByPath.get(path);
      if (part === undefined) throw new WorkbookError('unreadable-workbook');
      partsByPath.delete(path);
      return part;
    };
    const tables = {
      sharedStrings: readSharedStrings(partsByPath.get('xl/sharedstrings.xml')),
      formatCodes: readFormatCodes(partsByPath.get('xl/styles.xml')),
    };
    const links = listChildAttributes(takePart('xl/_rels/workbook.xml.rels'), 'Relationships');
    const targetsById = new Map(links.map(link => [link.Id, link.Target?.toLowerCase()]));
    return listChildAttributes(takePart('xl/workbook.xml'), 'sheets').flatMap(sheet => {
      const path = targetsById.get(sheet['r:id'])?.match(/worksheets\/.+/)?.[0];
      if (!path || (sheet.state ?? 'visible') !== 'visible') return [];
      return [
        { name: sheet.name ?? '', rows: readRows(takePart(`xl/${path}`), tables, maxRowCount) },
      ];
    });
  });
}
