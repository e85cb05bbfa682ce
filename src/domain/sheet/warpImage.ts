import { createRange } from '../common/collections';
import type { GreyImage, ImageSize } from '../image/greyImage';
import type { Point } from './layout';

/** The mapping is evaluated at the corners of square cells, and interpolated inside them. */
const CELL_SIZE = 24;
/** Positions and gains have 12 fractional bits. */
const UNIT = 1 << 12;
const WHITE = 255;

/** Where an output point lies in the source image, and the factor applied to its grey level. */
interface WarpNode extends Point {
  gain: number;
}

interface Warp {
  source: GreyImage;
  output: Uint8ClampedArray;
  backgroundLevel: number;
}

function interpolateNodes(top: WarpNode, bottom: WarpNode, fraction: number): WarpNode {
  return {
    x: ((top.x + (bottom.x - top.x) * fraction - 0.5) * UNIT) | 0,
    y: ((top.y + (bottom.y - top.y) * fraction - 0.5) * UNIT) | 0,
    gain: ((top.gain + (bottom.gain - top.gain) * fraction) * UNIT) | 0,
  };
}

/** Fills the output pixels from `start` up to `end`, which lie between two nodes. */
function fillSpan(warp: Warp, start: number, end: number, left: WarpNode, right: WarpNode): void {
  const { output, backgroundLevel } = warp;
  const { width, height, pixels } = warp.source;
  const lastColumn = width - 1;
  const lastRow = height - 1;
  const saturated = WHITE * UNIT;
  const stepX = ((right.x - left.x) / CELL_SIZE) | 0;
  const stepY = ((right.y - left.y) / CELL_SIZE) | 0;
  const stepGain = ((right.gain - left.gain) / CELL_SIZE) | 0;
  let { x, y, gain } = left;
  for (let index = start; index < end; index++, x += stepX, y += stepY, gain += stepGain) {
    const column = x >> 12;
    const row = y >> 12;
    if ((column | row) < 0 || column >= lastColumn || row >= lastRow) {
      output[index] = backgroundLevel;
      continue;
    }
    const offset = row * width + column;
    const topLeft = pixels[offset];
    const bottomRight = pixels[offset + width + 1];
    // Most of a page is bare paper, and the output starts white.
    if (topLeft * gain >= saturated && bottomRight * gain >= saturated) continue;
    const fractionX = (x >> 4) & 255;
    const bottomLeft = pixels[offset + width];
    const top = (topLeft << 8) + (pixels[offset + 1] - topLeft) * fractionX;
    const bottom = (bottomLeft << 8) + (bottomRight - bottomLeft) * fractionX;
    output[index] = ((((top << 8) + (bottom - top) * ((y >> 4) & 255)) >> 16) * gain) >> 12;
  }
}

/** Resamples `source`. Output pixels that `mapPoint` places outside it get `backgroundLevel`. */
export function warpImage(
  source: GreyImage,
  { width, height }: ImageSize,
  mapPoint: (x: number, y: number) => WarpNode,
  backgroundLevel = WHITE,
): GreyImage {
  const output = new Uint8ClampedArray(width * height).fill(WHITE);
  const warp = { source, output, backgroundLevel };
  const cellColumnCount = Math.ceil(width / CELL_SIZE);
  const nodeRows = createRange(Math.ceil(height / CELL_SIZE) + 1).map(row =>
    createRange(cellColumnCount + 1).map(column =>
      mapPoint(column * CELL_SIZE + 0.5, row * CELL_SIZE + 0.5),
    ),
  );

  for (let y = 0; y < height; y++) {
    const top = nodeRows[Math.floor(y / CELL_SIZE)];
    const bottom = nodeRows[Math.floor(y / CELL_SIZE) + 1];
    const fraction = (y % CELL_SIZE) / CELL_SIZE;
    let left = interpolateNodes(top[0], bottom[0], fraction);
    for (let column = 0; column < cellColumnCount; column++) {
      const right = interpolateNodes(top[column + 1], bottom[column + 1], fraction);
      const start = y * width + column * CELL_SIZE;
      fillSpan(warp, start, Math.min(start + CELL_SIZE, (y + 1) * width), left, right);
      left = right;
    }
  }
  return { width, height, pixels: new Uint8Array(output.buffer) };
}
