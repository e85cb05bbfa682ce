import type { Points } from '../common/points';

export type Ranked<Entry> = Entry & { rank: number };

interface PointsOutOf {
  points: Points;
  maxPoints: Points;
}

export function isFullScore({ points, maxPoints }: PointsOutOf): boolean {
  return maxPoints > 0 && points === maxPoints;
}

/** From 0 to 1. Scores are compared as ratios, because generations can differ in their totals. */
export function getScoreRatio({ points, maxPoints }: PointsOutOf): number {
  return maxPoints > 0 ? points / maxPoints : 0;
}

/** Sorts `entries` stably. Entries for which `compare` returns 0 share a rank: 1, 1, 3. */
export function rankEntries<Entry extends object>(
  entries: readonly Entry[],
  compare: (first: Entry, second: Entry) => number,
): Ranked<Entry>[] {
  const sorted = [...entries].sort(compare);
  let rank = 1;
  return sorted.map((entry, index) => {
    if (index > 0 && compare(sorted[index - 1], entry) !== 0) rank = index + 1;
    return { ...entry, rank };
  });
}
