import { rankEntries } from '../analysis/ranking';
import type { Points } from '../common/points';
import { sumPoints } from '../exam/items';

interface ScoredSubmission {
  points: Points;
  submittedAt: number;
}

/** Ranks by score, and ties by earlier submission. The average of no entries is null. */
export function computeStandings<Entry extends ScoredSubmission>(entries: readonly Entry[]) {
  return {
    rankedEntries: rankEntries(
      entries,
      (first, second) => second.points - first.points || first.submittedAt - second.submittedAt,
    ),
    averagePoints: entries.length > 0 ? sumPoints(entries) / entries.length : null,
  };
}
