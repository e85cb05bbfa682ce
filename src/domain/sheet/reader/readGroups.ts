import type { GreyImage } from '../../image/greyImage';
import { computeHomography } from '../geometry';
import type { BubbleGroup, Point } from '../layout';
import type { GroupReading, PageGeometry } from '../reading';
import { alignBubbles, type AlignedBubble } from './alignBubbles';
import { getBubbleGraph } from './bubbleGraph';
import { decideGroups, type GroupEvidence } from './decideGroups';
import { measureBubble } from './measureBubble';
import { computeQuantile } from './quantile';
import { createBubbleFrame } from './sampling';
import { type BubbleInk, subtractPrint } from './subtractPrint';

/** A mark with this much ink may cover its ring. */
const RING_COVERING_INK = 0.12;
const MIN_FOUND_RING_SHARE = 0.8;
/** Of the contrast of the page's typical ring. */
const MIN_VISIBLE_RING_RATIO = 0.25;
const MAX_OBSCURED_GROUP_COUNT = 2;
/** Paper bends smoothly, so one ring in this many describes its shape. */
const ANCHOR_INTERVAL = 7;

export interface PageReading {
  groups: GroupReading[];
  geometry: PageGeometry;
  /** False when the printed rings do not confirm that every group was read in the right position. */
  isAlignmentConfirmed: boolean;
}

function collectEvidence(
  groups: BubbleGroup[],
  alignedBubbles: AlignedBubble[],
  inks: BubbleInk[],
  minRingContrast: number,
): GroupEvidence[] {
  let bubbleIndex = 0;
  return groups.map(group => ({
    group,
    bubbles: group.bubbles.map(() => {
      const { ink, hasTrace } = inks[bubbleIndex];
      const { ringContrast } = alignedBubbles[bubbleIndex++];
      return {
        ink,
        hasTrace,
        isObscured: ink < RING_COVERING_INK && ringContrast < minRingContrast,
      };
    }),
  }));
}

/** A grid that is aligned one row or column off leaves a whole line of bubbles on bare paper. */
function isLineMissing(evidence: GroupEvidence[]): boolean {
  const affected = evidence.filter(({ bubbles }) => bubbles.some(bubble => bubble.isObscured));
  return (
    affected.length > MAX_OBSCURED_GROUP_COUNT ||
    affected.some(({ bubbles }) => bubbles.every(bubble => bubble.isObscured))
  );
}

/** Reads `groups`, given the page's `markers` and their centres in the image, `corners`. */
export function readGroups(
  image: GreyImage,
  { markers, groups }: { markers: Point[]; groups: BubbleGroup[] },
  corners: Point[],
): PageReading {
  const homography = computeHomography(markers, corners);
  const displacements = markers.map(({ x, y }) => ({ x, y, offsetX: 0, offsetY: 0 }));
  const graph = getBubbleGraph(groups);
  const alignedBubbles = alignBubbles({ image, homography, displacements }, graph);
  const measurements = alignedBubbles.map(({ x, y, offsetX, offsetY, radius }) =>
    measureBubble(image, createBubbleFrame(homography, x + offsetX, y + offsetY, radius)),
  );
  const inks = subtractPrint(graph, measurements);

  const unmarked = alignedBubbles.filter((_, index) => inks[index].ink < RING_COVERING_INK);
  const found = unmarked.filter(bubble => bubble.isRingFound);
  const areRingsLegible = found.length >= MIN_FOUND_RING_SHARE * unmarked.length;
  const typicalContrast = computeQuantile(
    found.map(bubble => bubble.ringContrast),
    0.5,
  );
  const minRingContrast = areRingsLegible ? MIN_VISIBLE_RING_RATIO * typicalContrast : 0;
  const evidence = collectEvidence(groups, alignedBubbles, inks, minRingContrast);
  const anchors = found.filter((_, index) => index % ANCHOR_INTERVAL === 0);
  return {
    groups: decideGroups(evidence),
    geometry: { homography, displacements: [...displacements, ...anchors] },
    isAlignmentConfirmed: areRingsLegible && !isLineMissing(evidence),
  };
}
