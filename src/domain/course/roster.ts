import * as z from 'zod';
import { indexBy } from '../common/collections';
import { sortByText } from '../common/text';
import { createRequiredTextSchema } from '../common/validation';
import type { Student } from './records';
import { normalizeStudentNumber, studentNumberSchema } from './studentNumber';

export const MAX_ROSTER_SIZE = 5000;
export const MAX_STUDENT_NAME_LENGTH = 120;

export const rosterEntrySchema = z.object({
  number: studentNumberSchema,
  name: createRequiredTextSchema(MAX_STUDENT_NAME_LENGTH),
});

export type RosterEntry = z.infer<typeof rosterEntrySchema>;

/** The id is derived, so that two devices that add the same student write the same record. */
export function getStudentId(courseId: string, studentNumber: string): string {
  return `${courseId}:${normalizeStudentNumber(studentNumber)}`;
}

/** Returns the students who have not left, ordered by number. */
export function selectRoster(students: readonly Student[]): Student[] {
  return sortByText(
    students.filter(student => student.leftAt === null),
    student => student.number,
  );
}

/** Indexes `entries` by normalized student number. */
export function indexByStudentNumber<Entry extends { number: string }>(
  entries: readonly Entry[],
): Map<string, Entry> {
  return indexBy(entries, entry => normalizeStudentNumber(entry.number));
}
