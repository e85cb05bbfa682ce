import { indexByStudentNumber, type RosterEntry } from '../course/roster';
import { normalizeStudentNumber } from '../course/studentNumber';
import type { LiveResponse, LiveResult } from './records';

/** Replaces each typed number and name with the roster's, where the roster has that student. */
export function applyRosterNames<Entry extends RosterEntry>(
  entries: readonly Entry[],
  roster: readonly RosterEntry[],
): Entry[] {
  const studentsByNumber = indexByStudentNumber(roster);
  return entries.map(entry => {
    const { number, name } = studentsByNumber.get(normalizeStudentNumber(entry.number)) ?? entry;
    return { ...entry, number, name };
  });
}

export function buildResult(
  responses: readonly LiveResponse[],
  roster: readonly RosterEntry[],
): Pick<LiveResult, 'responses' | 'absentees' | 'rosterCount'> {
  const responsesByNumber = indexByStudentNumber(responses);
  const absentees = roster
    .filter(student => !responsesByNumber.has(normalizeStudentNumber(student.number)))
    .map(({ number, name }) => ({ number, name }));
  return {
    responses: applyRosterNames(responses, roster),
    absentees,
    // Includes anyone who answered and has since left the roster.
    rosterCount: roster.length > 0 ? responses.length + absentees.length : 0,
  };
}
