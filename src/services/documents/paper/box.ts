import { sumBy } from '../../../domain/common/collections';
import type { PdfCanvas } from '../pdf/createCanvas';
import type { TextMeasurer } from '../pdf/createTextMeasurer';
import type { TextStyle } from '../pdf/types';

/** Greys dark enough to survive a photocopier. */
export const COLORS = { ink: '#000000', muted: '#4d4d4d', rule: '#999999' };

/** The space that a line of text takes above and below its baseline, in em. */
export const LINE_ASCENT = 1.02;
export const LINE_DESCENT = 0.38;

/** A measured piece of a page. `draw` receives the left end of its first baseline. */
export interface Box {
  width: number;
  ascent: number;
  descent: number;
  draw(canvas: PdfCanvas, x: number, baseline: number): void;
}

export function getHeight(box: Box): number {
  return box.ascent + box.descent;
}

export function createSpacer(height: number): Box {
  return { width: 0, ascent: 0, descent: height, draw: () => undefined };
}

export function createTextBox(measurer: TextMeasurer, text: string, style: TextStyle): Box {
  return {
    width: measurer.measureText(text, style),
    ascent: style.size * LINE_ASCENT,
    descent: style.size * LINE_DESCENT,
    draw: (canvas, x, y) => canvas.drawText(text, { ...style, x, y }),
  };
}

export function indentBox(box: Box, indent: number): Box {
  return {
    ...box,
    width: box.width + indent,
    draw: (canvas, x, baseline) => box.draw(canvas, x + indent, baseline),
  };
}

/** Sets `boxes` side by side on one baseline. */
export function joinBoxes(boxes: readonly Box[]): Box {
  return {
    width: sumBy(boxes, box => box.width),
    ascent: Math.max(0, ...boxes.map(box => box.ascent)),
    descent: Math.max(0, ...boxes.map(box => box.descent)),
    draw(canvas, left, baseline) {
      let x = left;
      for (const box of boxes) {
        box.draw(canvas, x, baseline);
        x += box.width;
      }
    },
  };
}

/** Sets `boxes` one under another. The result has the first one's baseline. */
export function stackBoxes(boxes: readonly Box[]): Box {
  const ascent = boxes[0]?.ascent ?? 0;
  return {
    width: Math.max(0, ...boxes.map(box => box.width)),
    ascent,
    descent: sumBy(boxes, getHeight) - ascent,
    draw(canvas, x, baseline) {
      let top = baseline - ascent;
      for (const box of boxes) {
        box.draw(canvas, x, top + box.ascent);
        top += getHeight(box);
      }
    },
  };
}

/** Puts `label` before the first of `lines`, and indents the rest by its width. */
export function addHangingLabel(label: Box, lines: readonly Box[]): Box[] {
  return [
    joinBoxes([label, ...lines.slice(0, 1)]),
    ...lines.slice(1).map(line => indentBox(line, label.width)),
  ];
}
