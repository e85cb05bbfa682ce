import type { PdfCanvas } from '../pdf/createCanvas';
import type { FontFace } from '../pdf/types';
import type { AssignedStudent } from './drawStudentIdentity';
import {
  addMillimetrePage,
  drawFooter,
  drawHeading,
  SHEET_COLORS,
  type SheetDocument,
} from './sheetDocument';

const MARGIN = 14;
const TABLE_TOP = 31;
const FOOTER_HEIGHT = 18;
const ROW_HEIGHT = 8.6;
const CELL_PADDING = 1.5;
/** Position, student number, name, booklet and signature. */
const COLUMN_WIDTHS = [11, 33, 73, 19, 46];

function drawRow(canvas: PdfCanvas, right: number, top: number, cells: string[], face: FontFace) {
  let left = MARGIN;
  cells.forEach((cell, index) => {
    canvas.drawText(cell, {
      x: left + CELL_PADDING,
      y: top + ROW_HEIGHT / 2,
      size: 3,
      face,
      verticalAlign: 'middle',
      maxWidth: COLUMN_WIDTHS[index] - 2 * CELL_PADDING,
    });
    left += COLUMN_WIDTHS[index];
  });
  const y = top + ROW_HEIGHT;
  const stroke = face === 'bold' ? SHEET_COLORS.ink : SHEET_COLORS.rule;
  canvas.drawLine({ x: MARGIN, y }, { x: right, y }, { stroke, lineWidth: 0.2 });
}

export function addSignatureList(sheet: SheetDocument, students: AssignedStudent[]): void {
  const { t } = sheet.context;
  const { width, height, bookletLetters } = sheet.layout;
  const hasBooklets = bookletLetters.length > 1;
  const headings = [
    '',
    t('sheet.print.studentNumber'),
    t('sheet.print.name'),
    hasBooklets ? t('sheet.print.booklet') : '',
    t('sheet.print.signature'),
  ];
  const rowsPerPage = Math.floor((height - TABLE_TOP - FOOTER_HEIGHT) / ROW_HEIGHT) - 1;
  const pageCount = Math.ceil(students.length / rowsPerPage);

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    addMillimetrePage(sheet.pdf, canvas => {
      drawHeading(canvas, sheet, t('sheet.print.signatureListCaption'));
      drawRow(canvas, width - MARGIN, TABLE_TOP, headings, 'bold');
      const start = pageIndex * rowsPerPage;
      students.slice(start, start + rowsPerPage).forEach(({ number, name, booklet }, index) => {
        const cells = [String(start + index + 1), number, name, hasBooklets ? booklet : ''];
        drawRow(canvas, width - MARGIN, TABLE_TOP + (index + 1) * ROW_HEIGHT, cells, 'regular');
      });
      drawFooter(canvas, sheet, pageIndex, pageCount);
    });
  }
}
