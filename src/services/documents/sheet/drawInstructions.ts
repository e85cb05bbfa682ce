import type { Box, Point, SheetPage } from '../../../domain/sheet/layout';
import type { PdfCanvas } from '../pdf/createCanvas';
import { drawEmptyBubble } from './drawBubble';
import { SHEET_COLORS, type SheetDocument } from './sheetDocument';

const TEXT_STYLE = { size: 2.55, color: SHEET_COLORS.muted };
const LINE_HEIGHT = 3.5;
const BULLET_INDENT = 3;
const EXAMPLE_PITCH = 5.6;
const EXAMPLE_RADIUS = 2;
const PEN_STYLE = { stroke: SHEET_COLORS.ink, lineWidth: 0.35 };
const FILL_STYLE = { fill: SHEET_COLORS.ink };
const RIGHT_MARKS = [{ path: 'M-2 0A2 2 0 0 0 2 0A2 2 0 0 0 -2 0Z', style: FILL_STYLE }];
const WRONG_MARKS = [
  { path: 'M-1.2 0L-0.3 1.1L1.9 -1.9', style: PEN_STYLE },
  { path: 'M-1.7 -1.7L1.7 1.7M1.7 -1.7L-1.7 1.7', style: PEN_STYLE },
  { path: 'M0 -2A2 2 0 0 0 0 2Z', style: FILL_STYLE },
];

function drawExamples(canvas: PdfCanvas, { context: { t } }: SheetDocument, origin: Point): void {
  const { y } = origin;
  let { x } = origin;
  for (const [label, marks] of [
    [t('sheet.print.right'), RIGHT_MARKS],
    [t('sheet.print.wrong'), WRONG_MARKS],
  ] as const) {
    x += canvas.drawText(label, { x, y, size: 2.55, face: 'bold', verticalAlign: 'middle' }) + 4;
    for (const { path, style } of marks) {
      drawEmptyBubble(canvas, { value: '', x, y, radius: EXAMPLE_RADIUS });
      canvas.drawTransformed({ x, y }, () => canvas.drawPath(path, style));
      x += EXAMPLE_PITCH;
    }
    x += 2;
  }
}

function listInstructions({ context: { t }, layout }: SheetDocument, isNamed: boolean): string[] {
  const hasBooklets = layout.bookletLetters.length > 1;
  const bookletInstruction = t(isNamed ? 'sheet.print.checkBooklet' : 'sheet.print.markBooklet');
  return [
    t('sheet.print.fillCompletely'),
    t(isNamed ? 'sheet.print.checkName' : 'sheet.print.markNumber'),
    ...(hasBooklets ? [bookletInstruction] : []),
    ...(!isNamed && layout.pages.length > 1 ? [t('sheet.print.repeatOnEveryPage')] : []),
    t('sheet.print.keepCornersClear'),
  ];
}

function getInstructionsBox({ nameBox, signatureBox }: SheetPage): Omit<Box, 'height'> {
  return { x: nameBox.x, y: signatureBox.y + signatureBox.height + 6, width: nameBox.width };
}

/** Draws example marks and the filling instructions beside the number grid. */
export function drawInstructions(canvas: PdfCanvas, sheet: SheetDocument, isNamed: boolean): void {
  const box = getInstructionsBox(sheet.layout.pages[0]);
  drawExamples(canvas, sheet, box);
  let y = box.y + 7;
  for (const instruction of listInstructions(sheet, isNamed)) {
    canvas.drawText('•', { ...TEXT_STYLE, x: box.x, y });
    for (const line of sheet.pdf.wrapText(instruction, TEXT_STYLE, box.width - BULLET_INDENT)) {
      canvas.drawText(line, { ...TEXT_STYLE, x: box.x + BULLET_INDENT, y });
      y += LINE_HEIGHT;
    }
  }
}
