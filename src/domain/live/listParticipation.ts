import { groupBy } from '../common/collections';
import type { RosterEntry } from '../course/roster';
import { applyRosterNames } from './buildResult';

interface JoinedStudent extends RosterEntry {
  submittedAt: number | null;
}

/**
 * Returns one entry for each student, however many devices they joined on: those who have
 * submitted in the order in which they did, and then those who are still answering.
 */
export function listParticipation<Entry extends JoinedStudent>(
  participants: readonly Entry[],
  roster: readonly RosterEntry[],
): Entry[] {
  const getSortKey = (entry: Entry) => entry.submittedAt ?? Number.MAX_SAFE_INTEGER;
  const sorted = [...participants].sort((first, second) => getSortKey(first) - getSortKey(second));
  const entries = [...groupBy(sorted, entry => entry.number).values()].map(([entry]) => entry);
  return applyRosterNames(entries, roster);
}
