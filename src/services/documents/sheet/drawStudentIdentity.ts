import type { RosterEntry } from '../../../domain/course/roster';
import { normalizeStudentNumber } from '../../../domain/course/studentNumber';
import type { BookletLetter } from '../../../domain/exam/records';
import { NUMBER_CELL_HEIGHT } from '../../../domain/sheet/builder/dimensions';
import type { Box, SheetPage } from '../../../domain/sheet/layout';
import { listIdentityBubbles } from '../../../domain/sheet/listIdentityBubbles';
import type { PdfCanvas } from '../pdf/createCanvas';
import type { PdfDocument } from '../pdf/createPdfDocument';
import type { PdfForm } from '../pdf/types';
import { SHEET_COLORS } from './sheetDocument';

const NAME_PADDING = 3;
const NAME_STYLE = { size: 4.6, face: 'bold', verticalAlign: 'middle' } as const;
const WRAPPED_NAME_STYLE = { ...NAME_STYLE, size: 2.8 };
const WRAPPED_LINE_HEIGHT = 3.2;

export interface AssignedStudent extends RosterEntry {
  booklet: BookletLetter;
}

function drawName(canvas: PdfCanvas, pdf: PdfDocument, box: Box, name: string): void {
  const maxWidth = box.width - 2 * NAME_PADDING;
  const style = pdf.measureText(name, NAME_STYLE) <= maxWidth ? NAME_STYLE : WRAPPED_NAME_STYLE;
  const lines = pdf.wrapText(name, style, maxWidth);
  lines.forEach((line, index) => {
    const y = box.y + box.height / 2 + (index - (lines.length - 1) / 2) * WRAPPED_LINE_HEIGHT;
    canvas.drawText(line, { ...style, x: box.x + NAME_PADDING, y });
  });
}

/** Prints `caption` at the right of `box`, and returns the part of the box that remains. */
function drawCaption(canvas: PdfCanvas, pdf: PdfDocument, box: Box, caption: string): Box {
  const width = box.width - NAME_PADDING - pdf.measureText(caption, NAME_STYLE);
  canvas.drawText(caption, { ...NAME_STYLE, x: box.x + width, y: box.y + box.height / 2 });
  return { ...box, width };
}

/** A black disc of radius 1, stored once for all pre-marked bubbles. */
export function createUnitDisc(pdf: PdfDocument): PdfForm {
  return pdf.createForm({ x: -1, y: -1, width: 2, height: 2 }, canvas =>
    canvas.drawCircle({ x: 0, y: 0, radius: 1 }, { fill: SHEET_COLORS.ink }),
  );
}

/** Prints the student's name and number on `page`, and fills the number and booklet bubbles. */
export function drawStudentIdentity(
  canvas: PdfCanvas,
  { pdf, unitDisc }: { pdf: PdfDocument; unitDisc: PdfForm },
  page: SheetPage,
  student: AssignedStudent,
  bookletCaption: string | null,
): void {
  const nameBox = bookletCaption
    ? drawCaption(canvas, pdf, page.nameBox, bookletCaption)
    : page.nameBox;
  drawName(canvas, pdf, nameBox, student.name);
  const characters = [...normalizeStudentNumber(student.number)];
  for (const { kind, index, area } of page.groups) {
    if (kind !== 'digit' || index >= characters.length) continue;
    const center = { x: area.x + area.width / 2, y: area.y + NUMBER_CELL_HEIGHT / 2 };
    canvas.drawText(characters[index], { ...NAME_STYLE, ...center, size: 4, align: 'center' });
  }
  for (const { x, y, radius } of listIdentityBubbles(page, student.number, student.booklet)) {
    canvas.drawForm(unitDisc, { x, y, scale: radius });
  }
}
