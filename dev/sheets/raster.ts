import type { RandomSource } from '../../src/domain/common/random';
import type { GreyImage } from '../../src/domain/image/greyImage';
import type { Box, Point } from '../../src/domain/sheet/layout';
import { getGlyph } from './strokeFont';

const SMALL_CAPITAL_RATIO = 0.72;

/** An image that is drawn on in millimetres. */
export interface Raster extends GreyImage {
  pixelsPerMm: number;
}

export interface Pen {
  level: number;
  width: number;
}

export interface Handwriting {
  slant: number;
  random: RandomSource;
}

function blendPixel({ pixels }: Raster, offset: number, level: number, coverage: number): void {
  if (coverage >= 1) pixels[offset] = level;
  else if (coverage > 0) pixels[offset] += (level - pixels[offset]) * coverage;
}

export function fillBox(raster: Raster, { x, y, width, height }: Box, level: number): void {
  const [left, top, right, bottom] = [x, y, x + width, y + height].map(length =>
    Math.round(length * raster.pixelsPerMm),
  );
  for (let row = top; row < bottom; row++) {
    raster.pixels.fill(level, row * raster.width + left, row * raster.width + right);
  }
}

/** Draws an antialiased line with round ends. */
function drawSegment(raster: Raster, start: Point, end: Point, pen: Pen): void {
  const { width, height, pixelsPerMm } = raster;
  const reach = (pen.width * pixelsPerMm) / 2 + 0.5;
  const startX = start.x * pixelsPerMm - 0.5;
  const startY = start.y * pixelsPerMm - 0.5;
  const spanX = (end.x - start.x) * pixelsPerMm;
  const spanY = (end.y - start.y) * pixelsPerMm;
  const squaredLength = spanX * spanX + spanY * spanY || 1;
  const left = Math.max(0, Math.ceil(startX + Math.min(0, spanX) - reach));
  const right = Math.min(width - 1, startX + Math.max(0, spanX) + reach);
  const top = Math.max(0, Math.ceil(startY + Math.min(0, spanY) - reach));
  const bottom = Math.min(height - 1, startY + Math.max(0, spanY) + reach);
  for (let row = top; row <= bottom; row++) {
    for (let column = left; column <= right; column++) {
      const projection = ((column - startX) * spanX + (row - startY) * spanY) / squaredLength;
      const fraction = Math.max(0, Math.min(1, projection));
      const x = column - startX - fraction * spanX;
      const y = row - startY - fraction * spanY;
      blendPixel(raster, row * width + column, pen.level, reach - Math.sqrt(x * x + y * y));
    }
  }
}

export function fillDisc(raster: Raster, center: Point, radius: number, level: number): void {
  drawSegment(raster, center, center, { level, width: 2 * radius });
}

export function drawPolyline(raster: Raster, points: Point[], pen: Pen): void {
  points.slice(1).forEach((end, index) => drawSegment(raster, points[index], end, pen));
}

export function measureText(text: string, capitalHeight: number): number {
  return [...text].reduce((sum, character) => sum + getGlyph(character).advance, 0) * capitalHeight;
}

/** Draws `text` from the left end of its baseline, unevenly when `handwriting` is given. */
export function drawText(
  raster: Raster,
  text: string,
  { x, y, capitalHeight }: Point & { capitalHeight: number },
  pen: Pen,
  handwriting?: Handwriting,
): void {
  const sampleJitter = () => (handwriting ? (handwriting.random() - 0.5) * 0.14 : 0);
  let left = x;
  for (const character of text) {
    const { strokes, advance } = getGlyph(character);
    const isLowercase = character !== character.toUpperCase();
    const size = capitalHeight * ((isLowercase ? SMALL_CAPITAL_RATIO : 1) + sampleJitter());
    const baseline = y + sampleJitter() * capitalHeight;
    const slant = (handwriting?.slant ?? 0) + sampleJitter();
    const rise = sampleJitter();
    for (const stroke of strokes) {
      const points = stroke.map(point => ({
        x: left + (point.x - slant * point.y) * size,
        y: baseline + (point.y + rise * point.x) * size,
      }));
      drawPolyline(raster, points, pen);
    }
    left += advance * size;
  }
}
