import { indexBy } from '../common/collections';
import { normalizeStudentNumber } from '../course/studentNumber';
import type { NumberCorrection } from './records';

/** Moves each of the server's `entries` to its corrected number, unless that has an entry too. */
export function applyNumberCorrections<Entry extends { number: string }>(
  entries: readonly Entry[],
  corrections: readonly NumberCorrection[],
): (Entry & { enteredNumber?: string })[] {
  const correctionsByNumber = indexBy(corrections, ({ fromNumber }) =>
    normalizeStudentNumber(fromNumber),
  );
  const usedNumbers = new Set(entries.map(({ number }) => normalizeStudentNumber(number)));
  return entries.map(entry => {
    const toNumber = correctionsByNumber.get(normalizeStudentNumber(entry.number))?.toNumber;
    if (!toNumber || usedNumbers.has(normalizeStudentNumber(toNumber))) return entry;
    usedNumbers.add(normalizeStudentNumber(toNumber));
    return { ...entry, number: toNumber, enteredNumber: entry.number };
  });
}
