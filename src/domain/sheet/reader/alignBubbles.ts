import { createRange, sumBy } from '../../common/collections';
import type { GreyImage } from '../../image/greyImage';
import { interpolateOffset } from '../geometry';
import type { Bubble, Point } from '../layout';
import type { PageGeometry } from '../reading';
import type { BubbleGraph } from './bubbleGraph';
import { type AlignedBubble, fitBubble, skipBubble } from './fitBubble';
import { createPolarPoint } from './sampling';

// Distances in these constants are in bubble radii.
/** After a ring this close to where it was expected, the next one need not be fitted. */
const MAX_FLAT_SHIFT = 0.08;
const MAX_NEIGHBOUR_DISAGREEMENT = 0.3;
/** Under half the distance between bubbles, so that the search cannot converge on the next one. */
const MAX_SEARCH_DISTANCE = 1.3;
/** Bounds the time spent on a blurred page, where no search finds anything. */
const MAX_SEARCH_COUNT = 20;
const MAX_CLUSTER_SIZE = 9;
const SEARCH_STARTS = [
  { x: 0, y: 0 },
  ...createRange(6).map(index => createPolarPoint(0.5, (index * Math.PI) / 3)),
  ...createRange(12).map(index => createPolarPoint(1, (index * Math.PI) / 6)),
];

interface AlignmentInput extends PageGeometry {
  image: GreyImage;
}

/** The mean offset of those of `indexes` whose ring has been found, or null when there is none. */
function averageOffsets(fits: AlignedBubble[], indexes: number[]): Point | null {
  let sumX = 0;
  let sumY = 0;
  let totalWeight = 0;
  for (let rank = 0; rank < indexes.length; rank++) {
    if (indexes[rank] >= fits.length) continue;
    const { isRingFound, offsetX, offsetY, ringContrast } = fits[indexes[rank]];
    if (!isRingFound) continue;
    sumX += offsetX * ringContrast;
    sumY += offsetY * ringContrast;
    totalWeight += ringContrast;
  }
  return totalWeight > 0 ? { x: sumX / totalWeight, y: sumY / totalWeight } : null;
}

/** The bubble at `index` and the first of those within two steps of it. */
function listCluster({ bubbles, neighbourIndexes }: BubbleGraph, index: number): Bubble[] {
  const memberIndexes = [index];
  for (const nearIndex of [index, ...neighbourIndexes[index]]) {
    if (memberIndexes.length >= MAX_CLUSTER_SIZE) break;
    memberIndexes.push(
      ...neighbourIndexes[nearIndex].filter(next => !memberIndexes.includes(next)),
    );
  }
  return memberIndexes.slice(0, MAX_CLUSTER_SIZE).map(memberIndex => bubbles[memberIndex]);
}

/**
 * Finds the offset of a cluster of bubbles that has no aligned neighbour. They are searched for
 * together, since any one of them may be filled.
 */
function searchCluster(input: AlignmentInput, cluster: Bubble[], expected: Point): Point {
  const { radius } = cluster[0];
  let best = { offset: expected, contrastSum: 0 };
  for (const { x, y } of SEARCH_STARTS) {
    const start = { x: expected.x + x * radius, y: expected.y + y * radius };
    const fits = cluster
      .map(bubble => fitBubble(input, bubble, start, true))
      .filter(fit => fit.isRingFound);
    const offset = averageOffsets(fits, [...fits.keys()]);
    if (!offset) continue;
    const distance = Math.hypot(offset.x - expected.x, offset.y - expected.y);
    if (distance > MAX_SEARCH_DISTANCE * radius) continue;
    const completeCount = fits.filter(fit => fit.isRingComplete).length;
    const isAtExpectedOffset = x === 0 && y === 0 && completeCount > cluster.length / 2;
    if (isAtExpectedOffset) return offset;
    const contrastSum = sumBy(fits, fit => fit.ringContrast);
    if (contrastSum > best.contrastSum) best = { offset, contrastSum };
  }
  return best.offset;
}

function isFoundNear(fit: AlignedBubble, expected: Point, maxRadii: number): boolean {
  const shiftX = fit.offsetX - expected.x;
  const shiftY = fit.offsetY - expected.y;
  return fit.isRingFound && Math.sqrt(shiftX * shiftX + shiftY * shiftY) <= maxRadii * fit.radius;
}

/** Fits the rings in order, each from the offset of the neighbours before it. */
function followRings(input: AlignmentInput, graph: BubbleGraph) {
  const { bubbles, neighbourIndexes, indexesByGroup } = graph;
  const fits: AlignedBubble[] = [];
  const knownDisplacements = [...input.displacements];
  let searchCount = 0;
  function searchAround(index: number): Point {
    const expected = interpolateOffset(knownDisplacements, bubbles[index].x, bubbles[index].y);
    if (++searchCount > MAX_SEARCH_COUNT) return expected;
    return searchCluster(input, listCluster(graph, index), expected);
  }

  for (const indexes of indexesByGroup) {
    let isFlat = false;
    for (const index of indexes) {
      if (isFlat && index !== indexes[indexes.length - 1]) {
        fits.push(skipBubble(bubbles[index], fits[index - 1]));
        isFlat = false;
        continue;
      }
      const expected = averageOffsets(fits, neighbourIndexes[index]) ?? searchAround(index);
      const fit = fitBubble(input, bubbles[index], expected, true);
      fits.push(fit);
      if (fit.isRingFound) knownDisplacements.push(fit);
      isFlat = isFoundNear(fit, expected, MAX_FLAT_SHIFT);
    }
  }
  return { fits, knownDisplacements };
}

/** Finds each bubble in the image. A curl or a fold moves bubbles by a radius or more. */
export function alignBubbles(input: AlignmentInput, graph: BubbleGraph): AlignedBubble[] {
  const { fits, knownDisplacements } = followRings(input, graph);
  return fits.map((fit, index) => {
    const expected =
      averageOffsets(fits, graph.neighbourIndexes[index]) ??
      interpolateOffset(knownDisplacements, fit.x, fit.y);
    if (isFoundNear(fit, expected, MAX_NEIGHBOUR_DISAGREEMENT)) return fit;
    const refit = fit.isSkipped ? fit : fitBubble(input, fit, expected, false);
    if (!refit.isRingFound) {
      refit.offsetX = expected.x;
      refit.offsetY = expected.y;
    }
    return refit;
  });
}
