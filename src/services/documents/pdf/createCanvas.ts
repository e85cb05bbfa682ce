import type { PDFRef } from 'pdf-lib';
import type { FontSet } from './createFontSet';
import { sumGlyphWidths, type TextMeasurer } from './createTextMeasurer';
import {
  formatColor,
  formatLength,
  formatMatrix,
  formatPaintedPath,
  formatRectangle,
  formatSvgPath,
  formatTransform,
} from './operators';
import type {
  PdfForm,
  PdfPicture,
  PdfResource,
  Point,
  Rectangle,
  ShapeStyle,
  Size,
  TextOptions,
  Transform,
} from './types';

/** The height of DejaVu's capitals and digits, at font size 1. */
const CAP_HEIGHT = 0.729;

const ALIGN_FACTORS = { left: 0, center: 0.5, right: 1 };
const BASELINE_OFFSETS = { baseline: 0, middle: CAP_HEIGHT / 2, top: CAP_HEIGHT };

/** What a canvas has drawn, and the resources that it used. */
export interface CanvasContent {
  operators: string[];
  resources: { Font: Record<string, PDFRef>; XObject: Record<string, PDFRef> };
}

/** A page or a form. */
export type PdfCanvas = ReturnType<typeof createCanvas>['canvas'];

export function createCanvas({ width, height }: Size, fontSet: FontSet, measurer: TextMeasurer) {
  const content: CanvasContent = { operators: [], resources: { Font: {}, XObject: {} } };
  const { operators, resources } = content;

  function drawXObject({ name, ref }: PdfResource, matrixOperator: string): void {
    resources.XObject[name] = ref;
    operators.push(`q ${matrixOperator} /${name} Do Q`);
  }

  const canvas = {
    width,
    height,

    /** Draws one line of text, and returns its width. */
    drawText(text: string, options: TextOptions): number {
      const { size, color, maxWidth, align = 'left', verticalAlign = 'baseline' } = options;
      const visibleText =
        maxWidth === undefined ? text : measurer.truncateText(text, options, maxWidth);
      const glyphs = fontSet.encodeText(visibleText, options.face);
      if (glyphs.length === 0) return 0;

      let textOperators = '';
      let currentFont: PdfResource | undefined;
      for (let index = 0; index < glyphs.length; index++) {
        const { font, hexCode } = glyphs[index];
        if (font !== currentFont) {
          textOperators += `${currentFont ? '> Tj ' : ''}/${font.name} ${formatLength(size)} Tf <`;
          resources.Font[font.name] = font.ref;
          currentFont = font;
        }
        textOperators += hexCode;
      }
      const textWidth = sumGlyphWidths(glyphs) * size;
      const x = formatLength(options.x - textWidth * ALIGN_FACTORS[align]);
      const y = formatLength(options.y + size * BASELINE_OFFSETS[verticalAlign]);
      const fillState = color ? `${formatColor(color)} rg` : '0 g';
      operators.push(`BT ${fillState} 1 0 0 -1 ${x} ${y} Tm ${textOperators}> Tj ET`);
      return textWidth;
    },

    drawLine(start: Point, end: Point, style: ShapeStyle = {}): void {
      const formatPoint = ({ x, y }: Point) => `${formatLength(x)} ${formatLength(y)}`;
      operators.push(formatPaintedPath(`${formatPoint(start)} m ${formatPoint(end)} l`, style));
    },

    drawRectangle(rectangle: Rectangle, style: ShapeStyle & { cornerRadius?: number }): void {
      operators.push(formatPaintedPath(formatRectangle(rectangle, style.cornerRadius), style));
    },

    drawCircle({ x, y, radius }: Point & { radius: number }, style: ShapeStyle): void {
      const bounds = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
      operators.push(formatPaintedPath(formatRectangle(bounds, radius), style));
    },

    /** `pathData` is the `d` attribute of an SVG path. */
    drawPath(pathData: string, style: ShapeStyle): void {
      const path = formatSvgPath(pathData);
      if (path) operators.push(formatPaintedPath(path, style));
    },

    drawPicture(picture: PdfPicture, bounds: Rectangle): void {
      const matrix = [bounds.width, 0, 0, -bounds.height, bounds.x, bounds.y + bounds.height];
      drawXObject(picture, formatMatrix(matrix));
    },

    /** An array as `transform` is the matrix [a, b, c, d, e, f], as in SVG. */
    drawForm(form: PdfForm, transform: Transform | number[] = {}): void {
      drawXObject(
        form,
        Array.isArray(transform) ? formatMatrix(transform) : formatTransform(transform),
      );
    },

    /** Applies `transform` to whatever `draw` draws on this canvas. */
    drawTransformed(transform: Transform, draw: () => void): void {
      operators.push(`q ${formatTransform(transform)}`);
      draw();
      operators.push('Q');
    },
  };
  return { canvas, content };
}
