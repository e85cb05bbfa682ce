import type { Page } from '@playwright/test';
import type { SheetMarks } from '../../../dev/sheets/renderFilledSheet';
import { createCourse, openCourse } from './courses';
import { createKeyOnlyExam } from './exams';
import { pasteRoster } from './roster';
import { printAnswerSheet, toBubbleIndexes } from './scanning';
import { signIn } from './signIn';

export const KEYS = { A: 'ABCDEABCDE', B: 'CDEABCDEAB' };
export const STUDENTS = [
  'Mira Tolland',
  'Jonas Okafor',
  'Nell Varrow',
  'Abel Quist',
  'Sana Irwell',
  'Ida Brenn',
].map((name, index) => ({ name, studentNumber: String(20240101 + index) }));

/** Creates MAT101 with STUDENTS from the Courses tab, and stays on the course's screen. */
export async function createClass(page: Page): Promise<void> {
  await createCourse(page);
  await openCourse(page);
  await pasteRoster(
    page,
    STUDENTS.map(({ name, studentNumber }) => `${studentNumber},${name}`),
  );
}

/**
 * From the Courses tab, prints a ten-question exam with KEYS. The returned function fills in a
 * student's sheet, by default as a perfect booklet A.
 */
export async function printClassExam(page: Page) {
  await createClass(page);
  await createKeyOnlyExam(page, Object.values(KEYS));
  const fillSheet = await printAnswerSheet(page, {
    optionCounts: [...KEYS.A].map(() => 5),
    studentNumbers: STUDENTS.map(student => student.studentNumber),
  });
  return (studentIndex: number, overrides: Partial<SheetMarks> = {}) =>
    fillSheet({
      ...STUDENTS[studentIndex],
      booklet: 'A',
      answers: toBubbleIndexes([...KEYS.A]),
      ...overrides,
    });
}

export async function setUpPrintedExam(page: Page) {
  await signIn(page);
  return printClassExam(page);
}

export function getResultRow(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name} `) });
}
