import { indexByStudentNumber, type RosterEntry } from '../course/roster';
import { normalizeStudentNumber } from '../course/studentNumber';

export interface RosterChange extends RosterEntry {
  kind: 'joins' | 'leaves' | 'renamed';
  previousName?: string;
}

type RosterComparison = Record<RosterChange['kind'], RosterChange[]>;

/** Lists what would change if `imported` replaced `current`. */
export function compareRosters(
  current: readonly RosterEntry[],
  imported: readonly RosterEntry[],
): RosterComparison {
  const comparison: RosterComparison = { joins: [], leaves: [], renamed: [] };
  const unmatchedByNumber = indexByStudentNumber(current);
  for (const { number, name } of imported) {
    const normalizedNumber = normalizeStudentNumber(number);
    const previousName = unmatchedByNumber.get(normalizedNumber)?.name;
    unmatchedByNumber.delete(normalizedNumber);
    if (previousName === name) continue;
    const kind = previousName === undefined ? 'joins' : 'renamed';
    comparison[kind].push({ kind, number, name, previousName });
  }
  unmatchedByNumber.forEach(({ number, name }) =>
    comparison.leaves.push({ kind: 'leaves', number, name }),
  );
  return comparison;
}
