import palettes from '../../../theme/palettes.json';
import type { PdfCanvas } from '../pdf/createCanvas';
import type { PdfDocument } from '../pdf/createPdfDocument';
import type { TextMeasurer } from '../pdf/createTextMeasurer';
import type { PdfForm, TextOptions, TextStyle } from '../pdf/types';

export const COLORS = palettes.light;
const LINE_SPACING = 1.4;
const MAX_UNSPLIT_LINES = 8;
/** A form is stored uncompressed, so it takes about as many bytes as this many copies on pages. */
const MAX_INLINE_DRAW_COUNT = 2;
/** A form clips its content, and a table row's rule lies just below the row. */
const FORM_OVERHANG = 1;

/** The horizontal extent of a page's content. */
export interface Frame extends TextMeasurer, Pick<PdfDocument, 'createForm'> {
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

/** Once `band` recurs, draws it as a form, which is encoded and stored once for all its pages. */
export function createReusableBand(frame: Frame, band: Band): Band {
  const bounds = { x: frame.left, width: frame.width, height: band.height + FORM_OVERHANG };
  let drawCount = 0;
  let form: PdfForm | undefined;
  return {
    ...band,
    draw(canvas, top) {
      if (++drawCount <= MAX_INLINE_DRAW_COUNT) return band.draw(canvas, top);
      form ??= frame.createForm(bounds, formCanvas => band.draw(formCanvas, 0));
      return canvas.drawForm(form, { y: top });
    },
  };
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
