import { RefusedCallError } from '../../src/contract/errors';
import { createRange } from '../../src/domain/common/collections';
import { waitForDelay } from '../../src/domain/common/time';
import { indexByStudentNumber, type RosterEntry } from '../../src/domain/course/roster';
import { normalizeStudentNumber } from '../../src/domain/course/studentNumber';
import { createRosterEntry } from '../demo/seedCourse';

const CLASS_SIZE_WITHOUT_ROSTER = 30;
const PARTICIPATION_RATE = 0.9;
const MAX_STEP_DELAY_MS = 3000;

export function waitRandomDelay(): Promise<void> {
  return waitForDelay(Math.random() * MAX_STEP_DELAY_MS);
}

/** Runs `simulateStudent` in parallel for most of `roster`, except those in `participants`. */
export async function runSimulatedStudents(
  roster: readonly RosterEntry[],
  participants: readonly RosterEntry[],
  simulateStudent: (student: RosterEntry, index: number) => Promise<void>,
): Promise<void> {
  const students =
    roster.length > 0 ? roster : createRange(CLASS_SIZE_WITHOUT_ROSTER).map(createRosterEntry);
  const joinedByNumber = indexByStudentNumber(participants);
  const joiningStudents = students
    .slice(0, Math.ceil(students.length * PARTICIPATION_RATE))
    .filter(({ number }) => !joinedByNumber.has(normalizeStudentNumber(number)));
  await Promise.all(joiningStudents.map(simulateStudent)).catch((error: unknown) => {
    // Students who have not finished when the session ends are refused.
    if (!(error instanceof RefusedCallError)) throw error;
  });
}
