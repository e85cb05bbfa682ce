import type { GreyImage } from './greyImage';

/** A prime, so that the samples do not line up in columns. */
const SAMPLE_STEP = 53;
const INK_LEVEL = 160;
const MAX_INK_RATIO = 0.0002;

/** True for a scanned page with no more ink than dust leaves, such as the back of a sheet. */
export function isBlankPage({ pixels }: GreyImage): boolean {
  let remainingInkCount = (pixels.length / SAMPLE_STEP) * MAX_INK_RATIO;
  for (let index = 0; index < pixels.length; index += SAMPLE_STEP) {
    if (pixels[index] < INK_LEVEL && --remainingInkCount < 0) return false;
  }
  return true;
}
