import type { GreyImage } from '../../image/greyImage';
import { projectPoint } from '../geometry';
import type { Bubble } from '../layout';
import type { Homography } from '../reading';
import { samplePoint } from './sampling';

const MIN_MIDTONE_LEVEL = 64;
const MAX_MIDTONE_LEVEL = 192;
const MAX_MIDTONE_SHARE = 0.02;
const SAMPLES_PER_RADIUS = 7;

/** Detects a copier's 1-bit scan. Any other image has midtones at the rings and the letters. */
export function isBlackAndWhite(image: GreyImage, matrix: Homography, bubbles: Bubble[]): boolean {
  let whiteCount = 0;
  let midtoneCount = 0;
  for (const [index, { x, y, radius }] of bubbles.entries()) {
    const distance = (radius * (index % (SAMPLES_PER_RADIUS + 1))) / SAMPLES_PER_RADIUS;
    const level = samplePoint(image, projectPoint(matrix, x + distance, y));
    if (level > MAX_MIDTONE_LEVEL) whiteCount++;
    else if (level >= MIN_MIDTONE_LEVEL) midtoneCount++;
    if (midtoneCount >= MAX_MIDTONE_SHARE * bubbles.length) return false;
  }
  return midtoneCount < MAX_MIDTONE_SHARE * whiteCount;
}
