import type { GreyImage } from '../../image/greyImage';
import type { Homography } from '../reading';
import { type AlignedBubble, fitBubble } from './fitBubble';
import { computeMedian } from './quantile';
import type { BubbleInk } from './subtractPrint';

/** A mark with this much ink may cover its ring. */
const RING_COVERING_INK = 0.12;
const MIN_FOUND_RING_SHARE = 0.7;
// Of the contrast of the page's typical ring.
const MIN_VISIBLE_RING_RATIO = 0.3;
const MIN_SURPLUS_RING_RATIO = 0.6;
const MAX_OBSCURED_GROUP_COUNT = 4;
const MAX_SHIFTED_GROUP_COUNT = 1;

interface Verification {
  /** False when the printed rings do not confirm that every group was read in the right position. */
  isAlignmentConfirmed: boolean;
  /** For each bubble, true when neither its print nor a mark is visible. */
  obscuredFlags: boolean[];
}

interface AlignedPage {
  image: GreyImage;
  homography: Homography;
  bubbles: AlignedBubble[];
  inks: BubbleInk[];
  indexesByGroup: number[][];
}

/** Looks for a ring one step past the last of `indexes`, where the layout has none. */
function hasSurplusRing(page: AlignedPage, indexes: number[], minContrast: number): boolean {
  const [previous, last] = indexes.slice(-2).map(index => page.bubbles[index]);
  const next = { x: 2 * last.x - previous.x, y: 2 * last.y - previous.y, radius: last.radius };
  const fit = fitBubble(page, next, { x: last.offsetX, y: last.offsetY }, false);
  return fit.isRingFound && fit.ringContrast >= minContrast;
}

/** True when the group at `indexes` lacks the ring at one end and has a surplus one at the other. */
function isGroupShifted(page: AlignedPage, indexes: number[], minContrast: number): boolean {
  const first = page.bubbles[indexes[0]];
  const last = page.bubbles[indexes[indexes.length - 1]];
  return (
    (!first.isRingFound && hasSurplusRing(page, indexes, minContrast)) ||
    (!last.isRingFound && hasSurplusRing(page, [...indexes].reverse(), minContrast))
  );
}

/**
 * A grid of bubbles also matches itself one row or column off. That leaves bubbles on bare paper
 * along one side, and surplus rings along the other.
 */
export function verifyAlignment(page: AlignedPage): Verification {
  const { bubbles, inks, indexesByGroup } = page;
  const unmarked = bubbles.filter(
    ({ isSkipped }, index) => !isSkipped && inks[index].ink < RING_COVERING_INK,
  );
  const contrasts = unmarked
    .filter(bubble => bubble.isRingFound)
    .map(bubble => bubble.ringContrast);
  if (contrasts.length <= MIN_FOUND_RING_SHARE * unmarked.length) {
    return { isAlignmentConfirmed: false, obscuredFlags: bubbles.map(() => false) };
  }

  const typicalContrast = computeMedian(contrasts);
  const obscuredFlags = bubbles.map(
    (bubble, index) =>
      inks[index].isPrintMissing &&
      fitBubble(page, bubble, { x: bubble.offsetX, y: bubble.offsetY }, false).ringContrast <
        MIN_VISIBLE_RING_RATIO * typicalContrast,
  );
  const isObscured = (index: number) => obscuredFlags[index];
  const obscuredGroups = indexesByGroup.filter(indexes => indexes.some(isObscured));
  const minContrast = MIN_SURPLUS_RING_RATIO * typicalContrast;
  const shiftedGroups = indexesByGroup.filter(indexes =>
    isGroupShifted(page, indexes, minContrast),
  );
  const isAlignmentConfirmed =
    shiftedGroups.length <= MAX_SHIFTED_GROUP_COUNT &&
    obscuredGroups.length <= MAX_OBSCURED_GROUP_COUNT &&
    !obscuredGroups.some(indexes => indexes.every(isObscured));
  return { isAlignmentConfirmed, obscuredFlags };
}
