import type { ScoredAnswer } from '../../../domain/grading/scoreResult';
import type { Box, SheetPage } from '../../../domain/sheet/layout';
import { listKeyBubbles } from '../../../i18n/formatAnswers';
import type { PdfCanvas } from '../../documents/pdf/createCanvas';
import type { PdfDocument } from '../../documents/pdf/createPdfDocument';
import type { SheetPicture } from '../loadSheetPictures';
import { COLORS, CONTENT_TOP, PAGE_MARGIN, STATUS_COLORS, STATUS_SYMBOLS } from './style';

const KEY_RING_GAP_MM = 0.5;
const WRITE_IN_SYMBOL_INSET_MM = 6;

/** Draws in the layout's millimetres. */
function drawMarks(canvas: PdfCanvas, page: SheetPage, answers: readonly ScoredAnswer[]): void {
  const drawStatus = ({ status }: ScoredAnswer, area: Box) =>
    canvas.drawText(STATUS_SYMBOLS[status], {
      x: area.x + area.width + 0.3,
      y: area.y + area.height / 2,
      verticalAlign: 'middle',
      size: 4.5,
      face: 'bold',
      color: STATUS_COLORS[status],
    });

  for (const { kind, index, bubbles, area } of page.groups) {
    if (kind !== 'answer') continue;
    drawStatus(answers[index], area);
    if (answers[index].status === 'voided') continue;
    for (const printedIndex of listKeyBubbles(answers[index].entry)) {
      const bubble = bubbles[printedIndex];
      canvas.drawCircle(
        { ...bubble, radius: bubble.radius + KEY_RING_GAP_MM },
        { stroke: COLORS.good, lineWidth: 0.5 },
      );
    }
  }
  for (const { questionIndex, area } of page.writeInBoxes) {
    drawStatus(answers[questionIndex], { ...area, width: area.width - WRITE_IN_SYMBOL_INSET_MM });
  }
}

/** Adds a page with the scanned picture, a ring around each key and a symbol beside each answer. */
export async function drawMarkedPage(
  pdf: PdfDocument,
  { layout, pageIndex, jpegBytes }: SheetPicture,
  answers: readonly ScoredAnswer[],
): Promise<void> {
  const picture = await pdf.embedPicture(jpegBytes);
  const canvas = pdf.addPage();
  const { width, height } = pdf.pageSize;
  const scale = Math.min(
    (width - 2 * PAGE_MARGIN) / layout.width,
    (height - CONTENT_TOP - PAGE_MARGIN) / layout.height,
  );
  const bounds = { x: 0, y: 0, width: layout.width, height: layout.height };
  canvas.drawTransformed({ x: (width - layout.width * scale) / 2, y: CONTENT_TOP, scale }, () => {
    canvas.drawPicture(picture, bounds);
    canvas.drawRectangle(bounds, { stroke: COLORS.outline, lineWidth: 0.2 });
    // A sheet whose booklet is unknown has no scored answers.
    if (answers.length > 0) drawMarks(canvas, layout.pages[pageIndex], answers);
  });
}
