import type { Bubble, BubbleGroup } from '../layout';

const NEIGHBOUR_DISTANCE_RADII = 5;

/** A page's bubbles in the order of their groups, and for each the indexes of those around it. */
export interface BubbleGraph {
  bubbles: Bubble[];
  neighbourIndexes: number[][];
  indexesByGroup: number[][];
}

const graphsByGroups = new WeakMap<BubbleGroup[], BubbleGraph>();

function buildBubbleGraph(groups: BubbleGroup[]): BubbleGraph {
  const bubbles = groups.flatMap(group => group.bubbles);
  const neighbourIndexes = bubbles.map((): number[] => []);
  const indexesFromTop = [...bubbles.keys()].sort(
    (first, second) => bubbles[first].y - bubbles[second].y,
  );
  indexesFromTop.forEach((index, rank) => {
    const { x, y, radius } = bubbles[index];
    const maxDistance = NEIGHBOUR_DISTANCE_RADII * radius;
    for (let otherRank = rank + 1; otherRank < bubbles.length; otherRank++) {
      const otherIndex = indexesFromTop[otherRank];
      if (bubbles[otherIndex].y - y > maxDistance) break;
      if (Math.abs(bubbles[otherIndex].x - x) > maxDistance) continue;
      neighbourIndexes[index].push(otherIndex);
      neighbourIndexes[otherIndex].push(index);
    }
  });
  let bubbleCount = 0;
  const indexesByGroup = groups.map(group => group.bubbles.map(() => bubbleCount++));
  return { bubbles, neighbourIndexes, indexesByGroup };
}

/** Cached, since every sheet of a batch has the same `groups`. */
export function getBubbleGraph(groups: BubbleGroup[]): BubbleGraph {
  const graph = graphsByGroups.get(groups) ?? buildBubbleGraph(groups);
  graphsByGroups.set(groups, graph);
  return graph;
}
