import type { GreyImage } from '../../image/greyImage';
import { projectPoint } from '../geometry';
import type { Point } from '../layout';
import type { Homography } from '../reading';

// Positions are fixed-point integers, which an interpreter handles much faster than floats.

const PATTERN_UNIT = 256;
const FRAME_UNIT = 64;
/** 2 ** 14, so that `>> 14` gives the pixel. */
const POSITION_UNIT = PATTERN_UNIT * FRAME_UNIT;
/** From this radius in pixels, the nearest pixel is as good as an interpolated one. */
const MIN_UNINTERPOLATED_RADIUS = 9;

/** Points around a bubble's centre. */
interface SamplePattern {
  xs: Int32Array;
  ys: Int32Array;
  /** A buffer for the offset of each point in the image. */
  offsets: Int32Array;
}

/** A bubble's centre in the image, and the image vectors of one radius along the page's axes. */
export interface BubbleFrame {
  centerX: number;
  centerY: number;
  rightX: number;
  rightY: number;
  downX: number;
  downY: number;
}

/** `points` are in bubble radii. */
export function createSamplePattern(points: Point[]): SamplePattern {
  return {
    xs: Int32Array.from(points, point => Math.round(point.x * PATTERN_UNIT)),
    ys: Int32Array.from(points, point => Math.round(point.y * PATTERN_UNIT)),
    offsets: new Int32Array(points.length),
  };
}

export function createPolarPoint(radius: number, angle: number): Point {
  return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
}

/** Linearises `matrix` around the page point (`x`, `y`). */
export function createBubbleFrame(
  matrix: Homography,
  x: number,
  y: number,
  radius: number,
): BubbleFrame {
  const depth = matrix[6] * x + matrix[7] * y + matrix[8];
  const center = projectPoint(matrix, x, y);
  const scale = (radius * FRAME_UNIT) / depth;
  return {
    centerX: (center.x * POSITION_UNIT) | 0,
    centerY: (center.y * POSITION_UNIT) | 0,
    rightX: ((matrix[0] - matrix[6] * center.x) * scale) | 0,
    rightY: ((matrix[3] - matrix[6] * center.y) * scale) | 0,
    downX: ((matrix[1] - matrix[7] * center.x) * scale) | 0,
    downY: ((matrix[4] - matrix[7] * center.y) * scale) | 0,
  };
}

function sampleNearest(
  { width, pixels }: GreyImage,
  { centerX, centerY, rightX, rightY, downX, downY }: BubbleFrame,
  { xs, ys, offsets }: SamplePattern,
  levels: Uint8Array,
): void {
  for (let index = xs.length - 1; index >= 0; index--) {
    const x = xs[index];
    const y = ys[index];
    const row = (centerY + x * rightY + y * downY) >> 14;
    offsets[index] = row * width + ((centerX + x * rightX + y * downX) >> 14);
  }
  // Many of the reads miss the CPU cache. In a loop this short, their latencies overlap.
  for (let index = xs.length - 1; index >= 0; index--) levels[index] = pixels[offsets[index]];
}

function sampleBilinear(
  { width, pixels }: GreyImage,
  { centerX, centerY, rightX, rightY, downX, downY }: BubbleFrame,
  { xs, ys }: SamplePattern,
  levels: Uint8Array,
): void {
  const originX = centerX - POSITION_UNIT / 2;
  const originY = centerY - POSITION_UNIT / 2;
  for (let index = xs.length - 1; index >= 0; index--) {
    const x = originX + xs[index] * rightX + ys[index] * downX;
    const y = originY + xs[index] * rightY + ys[index] * downY;
    const offset = (y >> 14) * width + (x >> 14);
    const fractionX = (x >> 6) & 255;
    const topLeft = pixels[offset];
    const bottomLeft = pixels[offset + width];
    const top = (topLeft << 8) + (pixels[offset + 1] - topLeft) * fractionX;
    const bottom = (bottomLeft << 8) + (pixels[offset + width + 1] - bottomLeft) * fractionX;
    levels[index] = ((top << 8) + (bottom - top) * ((y >> 6) & 255) + 32768) >> 16;
  }
}

/** Writes the grey level at each point of `pattern` into `levels`. */
export function samplePattern(
  image: GreyImage,
  frame: BubbleFrame,
  pattern: SamplePattern,
  levels: Uint8Array,
): void {
  const squaredRadius = Math.abs(frame.rightX * frame.downY - frame.rightY * frame.downX);
  const isLarge = squaredRadius >= (MIN_UNINTERPOLATED_RADIUS * FRAME_UNIT) ** 2;
  if (isLarge) sampleNearest(image, frame, pattern, levels);
  else sampleBilinear(image, frame, pattern, levels);
}

/** The grey level of the pixel that contains `point`, or of the nearest one in `image`. */
export function samplePoint({ width, height, pixels }: GreyImage, point: Point): number {
  const x = Math.max(0, Math.min(width - 1, Math.floor(point.x)));
  const y = Math.max(0, Math.min(height - 1, Math.floor(point.y)));
  return pixels[y * width + x];
}
