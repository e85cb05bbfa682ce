import palettes from '../../../theme/palettes.json';
import type { PdfCanvas } from '../pdf/createCanvas';
import type { TextMeasurer } from '../pdf/createTextMeasurer';
import type { TextOptions, TextStyle } from '../pdf/types';

export const COLORS = palettes.light;
const LINE_SPACING = 1.4;
const MAX_UNSPLIT_LINES = 8;

/** The horizontal extent of a page's content. */
export interface Frame extends TextMeasurer {
  left: number;
  width: number;
}

/** A full-width slice of a report, which is never split across pages. */
export interface Band {
  height: number;
  /** Dropped at the top of a page. */
  marginTop?: number;
  keepsWithNext?: boolean;
  /** Drawn above this band when it starts a page. */
  repeatedHeader?: Band;
  draw(canvas: PdfCanvas, top: number): void;
}

export function getLineHeight(style: TextStyle): number {
  return style.size * LINE_SPACING;
}

/** Draws `lines` downwards; `options.y` is the top of the first line's box. */
export function drawLines(canvas: PdfCanvas, lines: readonly string[], options: TextOptions): void {
  const lineHeight = getLineHeight(options);
  lines.forEach((line, index) => {
    const y = options.y + (index + 0.5) * lineHeight;
    if (line !== '') canvas.drawText(line, { ...options, y, verticalAlign: 'middle' });
  });
}

/** Wraps text that cannot continue on another page, truncating it after `MAX_UNSPLIT_LINES`. */
export function wrapUnsplitText(frame: Frame, text: string, style: TextStyle, maxWidth: number) {
  const lines = frame.wrapText(text, style, maxWidth);
  if (lines.length <= MAX_UNSPLIT_LINES) return lines;
  const remainder = lines.splice(MAX_UNSPLIT_LINES - 1).join(' ');
  return [...lines, frame.truncateText(remainder, style, maxWidth)];
}
