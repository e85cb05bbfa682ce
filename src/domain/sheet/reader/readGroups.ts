import type { GreyImage } from '../../image/greyImage';
import { computeHomography } from '../geometry';
import type { BubbleGroup, Point } from '../layout';
import type { GroupReading, PageGeometry } from '../reading';
import { alignBubbles } from './alignBubbles';
import { getBubbleGraph } from './bubbleGraph';
import { decideGroups } from './decideGroups';
import { isBlackAndWhite } from './isBlackAndWhite';
import { measureBubble } from './measureBubble';
import { createBubbleFrame } from './sampling';
import { subtractPrint } from './subtractPrint';
import { BLACK_AND_WHITE_THRESHOLDS, GREY_THRESHOLDS } from './thresholds';
import { verifyAlignment } from './verifyAlignment';

/** Paper bends smoothly, so one ring in this many describes its shape. */
const ANCHOR_INTERVAL = 7;

interface PageReading {
  groups: GroupReading[];
  geometry: PageGeometry;
  isAlignmentConfirmed: boolean;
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
  const { indexesByGroup } = graph;
  const bubbles = alignBubbles({ image, homography, displacements }, graph);
  const measurements = bubbles.map(({ x, y, offsetX, offsetY, radius }) =>
    measureBubble(image, createBubbleFrame(homography, x + offsetX, y + offsetY, radius)),
  );

  const thresholds = isBlackAndWhite(image, homography, graph.bubbles)
    ? BLACK_AND_WHITE_THRESHOLDS
    : GREY_THRESHOLDS;
  const inks = subtractPrint(graph, measurements, thresholds);
  const page = { image, homography, bubbles, inks, indexesByGroup };
  const { isAlignmentConfirmed, obscuredFlags } = verifyAlignment(page);
  const evidence = indexesByGroup.map((indexes, groupIndex) => ({
    group: groups[groupIndex],
    bubbles: indexes.map(index => inks[index]),
    isObscured: indexes.some(index => obscuredFlags[index]),
  }));
  const anchors = bubbles.filter((_, index) => index % ANCHOR_INTERVAL === 0);
  return {
    groups: decideGroups(evidence, thresholds),
    geometry: { homography, displacements: [...displacements, ...anchors] },
    isAlignmentConfirmed,
  };
}
