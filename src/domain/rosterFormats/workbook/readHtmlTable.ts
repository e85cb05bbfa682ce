import type { TableRow } from '../../files/readDelimitedText';
import { MAX_COLUMN_COUNT } from '../detectColumns';
import { visitElements } from './visitElements';
import { appendRow, catchWorkbookFailure, WorkbookError } from './worksheet';

/** Reads the text of every table row in `html` as one worksheet. */
export function readHtmlTable(html: string, maxRowCount: number) {
  return catchWorkbookFailure(() => {
    const rows: TableRow[] = [];
    let cells: string[] = [];
    let lineNumber = 0;
    const appendText = (text: string) => {
      if (cells.length > 0) cells[cells.length - 1] += text;
    };
    visitElements(
      html,
      {
        onOpen(name) {
          if (name === 'td' || name === 'th') cells.push('');
          if (cells.length > MAX_COLUMN_COUNT) throw new WorkbookError('line-too-long');
          if (name === 'br') appendText(' ');
        },
        onText: appendText,
        onClose(name) {
          if (name !== 'tr') return;
          appendRow(rows, { lineNumber: ++lineNumber, cells }, maxRowCount);
          cells = [];
        },
      },
      false,
    );
    return [{ name: '', rows }];
  });
}
