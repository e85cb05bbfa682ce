import { NUMBER_CELL_HEIGHT } from '../../../domain/sheet/builder/dimensions';
import { type Box, listMarkerDiscs, type SheetPage } from '../../../domain/sheet/layout';
import { listPrintedCodeCells } from '../../../domain/sheet/sheetCode';
import type { PdfCanvas } from '../pdf/createCanvas';
import { drawEmptyBubble } from './drawBubble';
import { drawFooter, drawHeading, SHEET_COLORS, type SheetDocument } from './sheetDocument';

const FRAME_STYLE = { stroke: SHEET_COLORS.muted, lineWidth: 0.25, cornerRadius: 1.5 };
const LABEL_STYLE = { size: 2.8, face: 'bold' } as const;
const NOTE_STYLE = { size: 2.5, color: SHEET_COLORS.muted, verticalAlign: 'middle' } as const;
const QUESTION_NUMBER_RIGHT = 6.3;

function drawMarkers(canvas: PdfCanvas, { layout }: SheetDocument): void {
  for (const disc of layout.markers.flatMap(listMarkerDiscs)) {
    canvas.drawCircle(disc, { fill: disc.isBlack ? SHEET_COLORS.ink : SHEET_COLORS.paper });
  }
}

export function drawSheetCode(
  canvas: PdfCanvas,
  { layout }: SheetDocument,
  pageIndex: number,
  isNamed: boolean,
): void {
  // One path, so that no renderer leaves a hairline between adjacent cells.
  const cellPaths = listPrintedCodeCells(layout, pageIndex, isNamed).map(
    ({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}Z`,
  );
  canvas.drawPath(cellPaths.join(''), { fill: SHEET_COLORS.ink });
}

function drawField(canvas: PdfCanvas, box: Box, label: string): void {
  canvas.drawText(label, { ...LABEL_STYLE, x: box.x, y: box.y - 1.3 });
  canvas.drawRectangle(box, FRAME_STYLE);
}

function drawIdentityFields(canvas: PdfCanvas, { context, pdf }: SheetDocument, page: SheetPage) {
  const { t } = context;
  drawField(canvas, page.nameBox, t('sheet.print.name'));
  drawField(canvas, page.signatureBox, t('sheet.print.signature'));
  if (page.bookletBox) drawField(canvas, page.bookletBox, t('sheet.print.booklet'));

  const { x, y, width } = page.numberGrid;
  const label = t('sheet.print.studentNumber');
  const labelLeft = Math.min(x, x + width - pdf.measureText(label, LABEL_STYLE));
  canvas.drawText(label, { ...LABEL_STYLE, x: labelLeft, y: y - 1.3 });
  canvas.drawRectangle({ x, y, width, height: NUMBER_CELL_HEIGHT }, FRAME_STYLE);
  for (const { kind, index, area } of page.groups) {
    if (kind !== 'digit' || index === 0) continue;
    canvas.drawLine(area, { x: area.x, y: y + NUMBER_CELL_HEIGHT }, FRAME_STYLE);
  }
}

function drawQuestionNumber(canvas: PdfCanvas, questionIndex: number, row: Box): void {
  canvas.drawText(String(questionIndex + 1), {
    ...LABEL_STYLE,
    x: row.x + QUESTION_NUMBER_RIGHT,
    y: row.y + row.height / 2,
    align: 'right',
    verticalAlign: 'middle',
  });
}

function drawGroups(canvas: PdfCanvas, { context: { t } }: SheetDocument, page: SheetPage): void {
  const answerLabels: Record<string, string> = {
    T: t('sheet.print.trueLetter'),
    F: t('sheet.print.falseLetter'),
  };
  const identityLabels: Record<string, string> = { ' ': '␣' };
  for (const { kind, index, area, bubbles } of page.groups) {
    if (kind === 'answer') drawQuestionNumber(canvas, index, area);
    const labels = kind === 'answer' ? answerLabels : identityLabels;
    for (const bubble of bubbles) drawEmptyBubble(canvas, bubble, labels[bubble.value]);
  }
}

function drawWriteIns(canvas: PdfCanvas, { context: { t } }: SheetDocument, page: SheetPage): void {
  for (const { questionIndex, area } of page.writeInReferences) {
    drawQuestionNumber(canvas, questionIndex, area);
    canvas.drawText(t('sheet.print.writeInBox', { number: questionIndex + 1 }), {
      ...NOTE_STYLE,
      x: area.x + QUESTION_NUMBER_RIGHT + 2.3,
      y: area.y + area.height / 2,
    });
  }
  for (const { questionIndex, area } of page.writeInBoxes) {
    canvas.drawRectangle(area, FRAME_STYLE);
    canvas.drawText(String(questionIndex + 1), { ...LABEL_STYLE, x: area.x + 2, y: area.y + 4.2 });
  }
}

/** Draws, in millimetres, what named and blank copies of a page have in common. */
export function drawSheetPage(canvas: PdfCanvas, sheet: SheetDocument, pageIndex: number): void {
  const { pages } = sheet.layout;
  drawMarkers(canvas, sheet);
  drawHeading(canvas, sheet, sheet.context.t('sheet.print.caption'));
  drawIdentityFields(canvas, sheet, pages[pageIndex]);
  drawGroups(canvas, sheet, pages[pageIndex]);
  drawWriteIns(canvas, sheet, pages[pageIndex]);
  drawFooter(canvas, sheet, pageIndex, pages.length);
}
