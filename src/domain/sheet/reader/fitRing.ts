import { createRange } from '../../common/collections';
import type { GreyImage } from '../../image/greyImage';
import { type BubbleFrame, createPolarPoint, createSamplePattern, samplePattern } from './sampling';

const STEPS_PER_RADIUS = 7;
const MAX_SHIFT_STEPS = 3;
/** The ring is compared with the paper this many steps to either side of it. */
const RIDGE_STEPS = 2;
const RING_INDEX = MAX_SHIFT_STEPS + RIDGE_STEPS;
const RAY_LENGTH = 2 * RING_INDEX + 1;
/** Turned away from the page's axes, along which the neighbouring rings are closest. */
const DIRECTIONS = createRange(4).map(index => createPolarPoint(1, ((index + 0.5) * Math.PI) / 4));

/** For each diameter, the samples across one end of it and then, in step, across the other. */
const RING_PATTERN = createSamplePattern(
  DIRECTIONS.flatMap(({ x, y }) =>
    [1, -1].flatMap(end =>
      createRange(RAY_LENGTH, -RING_INDEX).map(step => {
        const distance = end + step / STEPS_PER_RADIUS;
        return { x: x * distance, y: y * distance };
      }),
    ),
  ),
);

const levels = new Uint8Array(RING_PATTERN.xs.length);
const scores = new Int32Array(RAY_LENGTH);
const shifts = new Float64Array(DIRECTIONS.length);

interface RingFit {
  /** From the frame's centre to the ring's, in radii. */
  shiftX: number;
  shiftY: number;
  /** How much darker the ring is than both its sides, as a fraction of the light. */
  contrast: number;
  /** False when some diameter barely meets a line, as between a letter and its neighbour's ring. */
  isComplete: boolean;
  /** The disagreement between the four diameters, in radii. */
  error: number;
}

/** A thin dark line scores its depth; the edge of a mark or a shadow scores 0. */
function measureRidge(index: number): number {
  const before = levels[index - RIDGE_STEPS];
  // `value & (value >> 31)` is min(value, 0). On paper noise, branches are mostly mispredicted.
  const rise = levels[index + RIDGE_STEPS] - before;
  const depth = before + (rise & (rise >> 31)) - levels[index];
  return depth - (depth & (depth >> 31));
}

/** Stores the ring's shift along one diameter, and returns its contrast there. */
function fitDiameter(directionIndex: number): number {
  const start = directionIndex * 2 * RAY_LENGTH;
  let bestStep = RING_INDEX;
  let bestScore = 0;
  for (let step = RIDGE_STEPS; step < RAY_LENGTH - RIDGE_STEPS; step++) {
    const near = measureRidge(start + step);
    const far = measureRidge(start + RAY_LENGTH + step);
    // A line at both ends is worth more than a darker one, such as a pen stroke, at one end.
    const score = near + far + 2 * (near < far ? near : far);
    scores[step] = score;
    if (score > bestScore) {
      bestScore = score;
      bestStep = step;
    }
  }
  const before = scores[bestStep - 1];
  const after = scores[bestStep + 1];
  const fraction = (after - before) / (before + bestScore + after + 1);
  shifts[directionIndex] = (bestStep + fraction - RING_INDEX) / STEPS_PER_RADIUS;
  const ringLevelSum = levels[start + bestStep] + levels[start + RAY_LENGTH + bestStep];
  return bestScore / (2 * ringLevelSum + bestScore + 1);
}

/** Looks for a bubble's printed ring within about 0.4 radii of the centre of `frame`. */
export function fitRing(image: GreyImage, frame: BubbleFrame): RingFit {
  samplePattern(image, frame, RING_PATTERN, levels);
  let shiftX = 0;
  let shiftY = 0;
  let contrast = 0;
  let minContrast = 1;
  for (let index = 0; index < 4; index++) {
    const diameterContrast = fitDiameter(index);
    contrast += diameterContrast / 4;
    minContrast = Math.min(minContrast, diameterContrast);
    shiftX += (shifts[index] * DIRECTIONS[index].x) / 2;
    shiftY += (shifts[index] * DIRECTIONS[index].y) / 2;
  }
  let error = 0;
  for (let index = 0; index < 4; index++) {
    const { x, y } = DIRECTIONS[index];
    error += Math.abs(shifts[index] - shiftX * x - shiftY * y) / 4;
  }
  return { shiftX, shiftY, contrast, isComplete: minContrast > contrast / 2, error };
}
