import { createRange } from '../../common/collections';
import type { GreyImage } from '../../image/greyImage';
import type { Point } from '../layout';
import { type BubbleFrame, createPolarPoint, createSamplePattern, samplePattern } from './sampling';

// Distances are in bubble radii.
const CIRCLE_RADIUS = 1.42;
const CIRCLE_SAMPLE_COUNT = 16;
/** Diagonally between bubbles, beyond the reach of a mark that overshoots its ring. */
const CORNER_DISTANCE = 2;
const CORNER_SAMPLE_COUNT = 3;
const CORNER_SPREAD = 0.25;
/** Light that varies by less than this fraction around a bubble counts as even. */
const MAX_EVEN_VARIATION = 0.09;
/** With ink on this many of the surrounding samples, the student has drawn around the bubble. */
const MIN_CIRCLED_SAMPLE_COUNT = 8;

const SURROUND_PATTERN = createSamplePattern([
  ...createRange(CIRCLE_SAMPLE_COUNT).map(index =>
    createPolarPoint(CIRCLE_RADIUS, (2 * Math.PI * index) / CIRCLE_SAMPLE_COUNT),
  ),
  ...createRange(4).flatMap(cornerIndex => {
    const angle = ((cornerIndex + 0.5) * Math.PI) / 2;
    const corner = createPolarPoint(CORNER_DISTANCE, angle);
    return createRange(CORNER_SAMPLE_COUNT).map(index => {
      const step = createPolarPoint(
        CORNER_SPREAD,
        angle + (2 * Math.PI * index) / CORNER_SAMPLE_COUNT,
      );
      return { x: corner.x + step.x, y: corner.y + step.y };
    });
  }),
]);

const levels = new Uint8Array(SURROUND_PATTERN.xs.length);

/** The grey level that bare paper would have inside a bubble. */
export type BubbleLight =
  | { isEven: true; level: number; isCircled: boolean }
  | { isEven: false; variation: number; getLevel(point: Point): number };

/** The brightest of a corner's samples, since a stray line seldom covers them all. */
function getCornerLevel(cornerIndex: number): number {
  const start = CIRCLE_SAMPLE_COUNT + cornerIndex * CORNER_SAMPLE_COUNT;
  return Math.max(levels[start], levels[start + 1], levels[start + 2], 1);
}

function measureEvenLight(minLevel: number): BubbleLight {
  let sum = 0;
  let count = 0;
  for (let index = levels.length - 1; index >= 0; index--) {
    const level = levels[index];
    if (level < minLevel) continue;
    sum += level;
    count++;
  }
  const isCircled = levels.length - count >= MIN_CIRCLED_SAMPLE_COUNT;
  return { isEven: true, level: Math.max(1, sum / count), isCircled };
}

/**
 * Models the edge of a shadow as straight. Light is then constant along lines parallel to the
 * edge, and each such line meets the paper around the bubble on both sides.
 */
function modelShadowEdge(minLevel: number, minCentreLevel: number): (point: Point) => number {
  const circle = createRange(CIRCLE_SAMPLE_COUNT).map(index => Math.max(levels[index], minLevel));
  const angle = Math.atan2(
    circle.reduce((sum, level, index) => sum + level * SURROUND_PATTERN.ys[index], 0),
    circle.reduce((sum, level, index) => sum + level * SURROUND_PATTERN.xs[index], 0),
  );
  const towardsLight = createPolarPoint(1 / CIRCLE_RADIUS, angle);

  function interpolateCircle(circleAngle: number): number {
    const position = (circleAngle / (2 * Math.PI) + 1) * CIRCLE_SAMPLE_COUNT;
    const index = Math.floor(position);
    const level = circle[index % CIRCLE_SAMPLE_COUNT];
    return level + (circle[(index + 1) % CIRCLE_SAMPLE_COUNT] - level) * (position - index);
  }

  return ({ x, y }) => {
    const distance = x * towardsLight.x + y * towardsLight.y;
    const halfArc = Math.acos(distance);
    const level = (interpolateCircle(angle + halfArc) + interpolateCircle(angle - halfArc)) / 2;
    return distance > 0 ? Math.max(level, minCentreLevel) : level;
  };
}

export function estimateLight(image: GreyImage, frame: BubbleFrame): BubbleLight {
  samplePattern(image, frame, SURROUND_PATTERN, levels);
  const bottomRight = getCornerLevel(0);
  const bottomLeft = getCornerLevel(1);
  const topLeft = getCornerLevel(2);
  const topRight = getCornerLevel(3);
  const darkest = Math.min(bottomRight, bottomLeft, topLeft, topRight);
  const variation = 1 - darkest / Math.max(bottomRight, bottomLeft, topLeft, topRight);
  // Anything darker than every corner is ink, not shadow.
  const minLevel = Math.floor(darkest * (1 - MAX_EVEN_VARIATION));
  if (variation <= MAX_EVEN_VARIATION) return measureEvenLight(minLevel);

  // The centre lies on both diagonals, so it is no darker than the darker end of either.
  const diagonalLevel = Math.max(Math.min(topLeft, bottomRight), Math.min(topRight, bottomLeft));
  const getLevel = modelShadowEdge(Math.max(1, minLevel), diagonalLevel * (1 - MAX_EVEN_VARIATION));
  return { isEven: false, variation, getLevel };
}
