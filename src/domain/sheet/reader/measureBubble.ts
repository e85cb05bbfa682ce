import { createRange } from '../../common/collections';
import type { GreyImage } from '../../image/greyImage';
import { type BubbleLight, estimateLight } from './estimateLight';
import { type BubbleFrame, createPolarPoint, createSamplePattern, samplePattern } from './sampling';

const SAMPLE_COUNT = 64;
/** The last samples lie outside the printed letter. */
const RIM_SAMPLE_COUNT = 28;
const INTERIOR_RADIUS = 0.74;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** A spiral from the centre outwards, in which every sample stands for the same area. */
const INTERIOR_POINTS = createRange(SAMPLE_COUNT).map(index =>
  createPolarPoint(INTERIOR_RADIUS * Math.sqrt((index + 0.5) / SAMPLE_COUNT), index * GOLDEN_ANGLE),
);
const INTERIOR_PATTERN = createSamplePattern(INTERIOR_POINTS);

const levels = new Uint8Array(SAMPLE_COUNT);

/** Absorption is the fraction of the local light that print and ink take away. */
export interface BubbleMeasurement {
  absorption: number;
  rimAbsorption: number;
  /** 0 in even light; the depth of the shadow when its edge passes the bubble. */
  lightVariation: number;
  isCircled: boolean;
}

function sumLevels(start: number, end: number): number {
  let sum = 0;
  for (let index = start; index < end; index++) sum += levels[index];
  return sum;
}

function sumReflectance(light: BubbleLight, start: number, end: number): number {
  if (light.isEven) return sumLevels(start, end) / light.level;
  let sum = 0;
  for (let index = start; index < end; index++) {
    sum += Math.min(1, levels[index] / light.getLevel(INTERIOR_POINTS[index]));
  }
  return sum;
}

export function measureBubble(image: GreyImage, frame: BubbleFrame): BubbleMeasurement {
  const light = estimateLight(image, frame);
  samplePattern(image, frame, INTERIOR_PATTERN, levels);
  const centreSum = sumReflectance(light, 0, SAMPLE_COUNT - RIM_SAMPLE_COUNT);
  const rimSum = sumReflectance(light, SAMPLE_COUNT - RIM_SAMPLE_COUNT, SAMPLE_COUNT);
  return {
    absorption: 1 - (centreSum + rimSum) / SAMPLE_COUNT,
    rimAbsorption: 1 - rimSum / RIM_SAMPLE_COUNT,
    lightVariation: light.isEven ? 0 : light.variation,
    isCircled: light.isEven && light.isCircled,
  };
}
