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

/** A node in fixed point. A shape of its own lets the engine store its fields as integers. */
interface FixedNode {
  fixedX: number;
  fixedY: number;
  fixedGain: number;
}

function toFixedNode({ x, y, gain }: WarpNode): FixedNode {
  return {
    fixedX: ((x - 0.5) * UNIT) | 0,
    fixedY: ((y - 0.5) * UNIT) | 0,
    fixedGain: (gain * UNIT) | 0,
  };
}

function interpolateNodes(top: FixedNode, bottom: FixedNode, rowInCell: number): FixedNode {
  return {
    fixedX: top.fixedX + ((((bottom.fixedX - top.fixedX) * rowInCell) / CELL_SIZE) | 0),
    fixedY: top.fixedY + ((((bottom.fixedY - top.fixedY) * rowInCell) / CELL_SIZE) | 0),
    fixedGain: top.fixedGain + ((((bottom.fixedGain - top.fixedGain) * rowInCell) / CELL_SIZE) | 0),
  };
}

function canInterpolate({ width, height }: ImageSize, fixedX: number, fixedY: number): boolean {
  return (fixedX | fixedY) >= 0 && fixedX >> 12 < width - 1 && fixedY >> 12 < height - 1;
}

/** Fills the output pixels from `start` up to `end`, which lie between two nodes. */
function fillSpan(warp: Warp, start: number, end: number, left: FixedNode, right: FixedNode): void {
  const { source, output } = warp;
  const { width, pixels } = source;
  const diagonalStride = width + 1;
  const { fixedGain } = left;
  let { fixedX: x, fixedY: y } = left;
  const stepX = ((right.fixedX - x) / CELL_SIZE) | 0;
  const stepY = ((right.fixedY - y) / CELL_SIZE) | 0;
  const stepGain = ((right.fixedGain - fixedGain) / CELL_SIZE) | 0;
  const maxUnsaturatedLevel = ((WHITE * UNIT) / Math.min(fixedGain, right.fixedGain)) | 0;
  const mayLeaveSource =
    !canInterpolate(source, x, y) || !canInterpolate(source, right.fixedX, right.fixedY);
  for (let index = start; index < end; index++, x += stepX, y += stepY) {
    if (mayLeaveSource && !canInterpolate(source, x, y)) {
      output[index] = warp.backgroundLevel;
      continue;
    }
    const offset = (y >> 12) * width + (x >> 12);
    const topLeft = pixels[offset];
    const bottomRight = pixels[offset + diagonalStride];
    // Most of a page is bare paper, and the output starts white.
    if (topLeft > maxUnsaturatedLevel && bottomRight > maxUnsaturatedLevel) continue;
    const fractionX = (x >> 4) & 255;
    const bottomLeft = pixels[offset + width];
    const top = (topLeft << 8) + (pixels[offset + 1] - topLeft) * fractionX;
    const bottom = (bottomLeft << 8) + (bottomRight - bottomLeft) * fractionX;
    const level = ((top << 8) + (bottom - top) * ((y >> 4) & 255)) >> 16;
    output[index] = (level * (fixedGain + (index - start) * stepGain)) >> 12;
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
      toFixedNode(mapPoint(column * CELL_SIZE + 0.5, row * CELL_SIZE + 0.5)),
    ),
  );

  for (let y = 0; y < height; y++) {
    const top = nodeRows[Math.floor(y / CELL_SIZE)];
    const bottom = nodeRows[Math.floor(y / CELL_SIZE) + 1];
    const rowInCell = y % CELL_SIZE;
    let left = interpolateNodes(top[0], bottom[0], rowInCell);
    for (let column = 0; column < cellColumnCount; column++) {
      const right = interpolateNodes(top[column + 1], bottom[column + 1], rowInCell);
      const start = y * width + column * CELL_SIZE;
      fillSpan(warp, start, Math.min(start + CELL_SIZE, (y + 1) * width), left, right);
      left = right;
    }
  }
  return { width, height, pixels: new Uint8Array(output.buffer) };
}
