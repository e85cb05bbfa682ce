import type { GreyImage } from '../../image/greyImage';
import type { Bubble, Point } from '../layout';
import type { Displacement, Homography } from '../reading';
import { fitRing } from './fitRing';
import { createBubbleFrame } from './sampling';

// Distances in these constants are in bubble radii.
const MIN_RING_CONTRAST = 0.025;
const MAX_FIT_ERROR = 0.07;
/** A ring found further than this from where it was expected is fitted again from there. */
const REFIT_SHIFT = 0.22;

export interface AlignedBubble extends Displacement {
  radius: number;
  ringContrast: number;
  /** False when the offset comes from the neighbours, as it does for most filled bubbles. */
  isRingFound: boolean;
  isRingComplete: boolean;
  /** True when the ring was not looked for, because the paper around it is flat. */
  isSkipped: boolean;
}

/** Looks for the ring of `bubble` at `offset` from its printed position. */
export function fitBubble(
  input: { image: GreyImage; homography: Homography },
  bubble: Omit<Bubble, 'value'>,
  offset: Point,
  canRefit: boolean,
): AlignedBubble {
  const { x, y, radius } = bubble;
  const frame = createBubbleFrame(input.homography, x + offset.x, y + offset.y, radius);
  const { shiftX, shiftY, contrast, isComplete, error } = fitRing(input.image, frame);
  const offsetX = offset.x + shiftX * radius;
  const offsetY = offset.y + shiftY * radius;
  const isCentred = shiftX * shiftX + shiftY * shiftY <= REFIT_SHIFT * REFIT_SHIFT;
  const isVisible = contrast >= MIN_RING_CONTRAST;
  if (canRefit && isVisible && !isCentred) {
    return fitBubble(input, bubble, { x: offsetX, y: offsetY }, false);
  }
  const isRingFound = isVisible && isCentred && error <= MAX_FIT_ERROR;
  return {
    x,
    y,
    radius,
    offsetX,
    offsetY,
    ringContrast: contrast,
    isRingFound,
    isRingComplete: isComplete,
    isSkipped: false,
  };
}

export function skipBubble(
  { x, y, radius }: Bubble,
  { offsetX, offsetY }: AlignedBubble,
): AlignedBubble {
  return {
    x,
    y,
    radius,
    offsetX,
    offsetY,
    ringContrast: 0,
    isRingFound: false,
    isRingComplete: false,
    isSkipped: true,
  };
}
