import type { Bubble } from '../../../domain/sheet/layout';
import type { PdfCanvas } from '../pdf/createCanvas';
import { SHEET_COLORS } from './sheetDocument';

const RING_WIDTH = 0.28;
const LABEL_SIZE = 2.4;

export function drawEmptyBubble(canvas: PdfCanvas, bubble: Bubble, label = bubble.value): void {
  const { bubbleFill, bubbleLabel, ink } = SHEET_COLORS;
  canvas.drawCircle(bubble, { fill: bubbleFill, stroke: ink, lineWidth: RING_WIDTH });
  canvas.drawText(label, {
    x: bubble.x,
    y: bubble.y,
    size: LABEL_SIZE,
    color: bubbleLabel,
    align: 'center',
    verticalAlign: 'middle',
  });
}
