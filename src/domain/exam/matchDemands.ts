import { sumBy } from '../common/collections';

/** Asks for `count` of its `candidates`, preferring earlier ones. */
interface Demand<Candidate> {
  count: number;
  candidates: readonly Candidate[];
}

/** Demands that together ask for more than the distinct candidates that they have. */
export interface Shortage {
  indexes: number[];
  requestedCount: number;
  availableCount: number;
}

function mergeOverlappingSets(sets: Set<number>[]): Set<number>[] {
  return sets.reduce<Set<number>[]>((merged, set) => {
    const overlapping = merged.filter(other => [...other].some(member => set.has(member)));
    const union = new Set([set, ...overlapping].flatMap(members => [...members]));
    return [...merged.filter(other => !overlapping.includes(other)), union];
  }, []);
}

/**
 * Finds a maximum bipartite matching by augmenting paths, giving no candidate to two demands.
 * `shortages` is empty exactly when some assignment meets every demand.
 */
export function matchDemands<Candidate>(demands: readonly Demand<Candidate>[]) {
  const ownerIndexes = new Map<Candidate, number>();

  function assignCandidate(demandIndex: number, visitedIndexes: Set<number>): boolean {
    visitedIndexes.add(demandIndex);
    const { candidates } = demands[demandIndex];
    const releaseCandidate = (candidate: Candidate) => {
      const ownerIndex = ownerIndexes.get(candidate) ?? demandIndex;
      return !visitedIndexes.has(ownerIndex) && assignCandidate(ownerIndex, visitedIndexes);
    };
    const assigned =
      candidates.find(candidate => !ownerIndexes.has(candidate)) ??
      candidates.find(releaseCandidate);
    if (assigned !== undefined) ownerIndexes.set(assigned, demandIndex);
    return assigned !== undefined;
  }

  // A failed search has visited a set of demands that violates Hall's condition.
  const conflictingSets: Set<number>[] = [];
  demands.forEach(({ count }, demandIndex) => {
    for (let assignedCount = 0; assignedCount < count; assignedCount++) {
      const visitedIndexes = new Set<number>();
      if (assignCandidate(demandIndex, visitedIndexes)) continue;
      conflictingSets.push(visitedIndexes);
      break;
    }
  });

  const shortages = mergeOverlappingSets(conflictingSets).map((set): Shortage => {
    const indexes = [...set].sort((first, second) => first - second);
    return {
      indexes,
      requestedCount: sumBy(indexes, index => demands[index].count),
      availableCount: new Set(indexes.flatMap(index => demands[index].candidates)).size,
    };
  });
  return { matched: [...ownerIndexes.keys()], shortages };
}
