import * as z from 'zod';
import { indexBy } from '../common/collections';
import { foldText, sortByText } from '../common/text';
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

function hasText({ number, name }: RosterEntry): boolean {
  return `${number}${name}`.trim() !== '';
}

/** Validates typed rows, ignoring empty ones, and outputs them after `importedEntries`. */
export function createRosterRowsSchema(importedEntries: readonly RosterEntry[]) {
  return z
    .object({ rows: z.array(z.object({ number: z.string().trim(), name: z.string().trim() })) })
    .superRefine(({ rows }, context) => {
      const usedNumbers = new Set(indexByStudentNumber(importedEntries).keys());
      rows.forEach((row, index) => {
        if (!hasText(row)) return;
        const addIssue = (field: PropertyKey, message: string) =>
          context.addIssue({ code: 'custom', path: ['rows', index, field], message });
        const issues = rosterEntrySchema.safeParse(row).error?.issues ?? [];
        issues.forEach(issue => addIssue(issue.path[0], issue.message));
        const number = normalizeStudentNumber(row.number);
        if (usedNumbers.has(number)) addIssue('number', 'roster.numberInUse');
        usedNumbers.add(number);
      });
    })
    .transform(({ rows }) => [...importedEntries, ...rows.filter(hasText)]);
}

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

/** Returns a function that finds the entries whose number and name hold every word of its text. */
export function createRosterSearch<Entry extends RosterEntry>(entries: readonly Entry[]) {
  const foldedTexts = entries.map(({ number, name }) => foldText(`${number} ${name}`));
  return (searchText: string): Entry[] => {
    const words = foldText(searchText).split(/\s+/);
    return entries.filter((_, index) => words.every(word => foldedTexts[index].includes(word)));
  };
}
