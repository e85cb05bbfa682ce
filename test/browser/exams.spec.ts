import { expect, type Page, test } from '@playwright/test';
import { extractPdfText } from '../support/renderPdf';
import {
  clickButton,
  fillField,
  getVisibleText,
  openTab,
  savePreviewedPdf,
} from './support/controls';
import { createCourse, openCourse } from './support/courses';
import {
  createKeyOnlyExam,
  exportPaper,
  generateExam,
  openAnswerSheetDialog,
  readAnswerKey,
} from './support/exams';
import { createNumberedQuestions, pasteQuestions } from './support/questions';
import { signIn } from './support/signIn';

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await createCourse(page);
});

/** Fills the bank with one-point questions on "Limits", and opens the course. */
async function openCourseWithBank(page: Page, questionCount: number): Promise<void> {
  await openTab(page, 'Bank');
  await pasteQuestions(page, createNumberedQuestions(questionCount), 'Limits');
  await openTab(page, 'Courses');
  await openCourse(page);
}

/** Returns each printed question's number in the bank, and the letter beside its right option. */
async function readPrintedBooklet(paper: Buffer, letter: string) {
  const pages = await extractPdfText(paper);
  const text = pages.filter(page => page.includes(`Booklet ${letter}`)).join(' ');
  const matches = [...text.matchAll(/([A-D])\) Right (\d+)/g)];
  return { key: matches.map(match => match[1]), order: matches.map(match => match[2]) };
}

test('acceptance 3: a rule that asks for 5 of 3 questions fails and names the topic', async ({
  page,
}) => {
  await openCourseWithBank(page, 3);
  await clickButton(page, 'New exam');
  await fillField(page, 'Topic · Limits', '5');
  await clickButton(page, 'Generate');

  const alert = page.getByRole('dialog', { name: 'Not enough questions' }).getByRole('alert');
  await expect(alert).toContainText(/Limits.*2 short/);
  await clickButton(page, 'Keep editing');
  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');
  await expect(page.getByRole('heading', { name: 'No exams yet' })).toBeVisible();
});

test('acceptance 4: 20 questions give two booklets in different orders, each with a complete key', async ({
  page,
}) => {
  await openCourseWithBank(page, 20);
  await generateExam(page, { bookletCount: 2 });
  const paper = await exportPaper(page);
  const bookletA = await readPrintedBooklet(paper, 'A');
  const bookletB = await readPrintedBooklet(paper, 'B');

  expect(new Set(bookletA.order).size).toBe(20);
  expect(new Set(bookletB.order)).toEqual(new Set(bookletA.order));
  expect(bookletB.order).not.toEqual(bookletA.order);
  await page.reload();
  expect(await readAnswerKey(page, 'A')).toEqual(bookletA.key);
  expect(await readAnswerKey(page, 'B')).toEqual(bookletB.key);
});

test('revising a printed exam makes a new version and keeps the printed key', async ({ page }) => {
  await openCourseWithBank(page, 21);
  await generateExam(page, { bookletCount: 1 });
  const printed = await readPrintedBooklet(await exportPaper(page), 'A');

  await clickButton(page, /^Review questions/);
  await clickButton(page, 'Scale to 100');
  const firstQuestion = page.getByRole('group', { name: 'Question 1', exact: true });
  await clickButton(firstQuestion, 'Swap');
  await clickButton(page.getByRole('dialog', { name: 'Swap question 1' }), /^What is/);
  await clickButton(firstQuestion, 'Move down');
  await clickButton(page, 'Save');
  await clickButton(page, 'Make a new version');
  await expect(getVisibleText(page, '20 questions · 100 points')).toBeVisible();

  const revised = await readPrintedBooklet(await exportPaper(page), 'A');
  expect(revised.order[0]).toBe(printed.order[1]);
  expect(printed.order).not.toContain(revised.order[1]);
  await clickButton(page, /^Version: /);
  await page.getByRole('radio', { name: /^Version 1/ }).click();
  expect(await readAnswerKey(page)).toEqual(printed.key);
});

test('a key-only exam checks its booklets against each other and prints answer sheets', async ({
  page,
}) => {
  await openCourse(page);
  await clickButton(page, 'I already have a paper');
  await fillField(page, 'Name', 'Resit');
  await page.getByRole('radio', { name: '2', exact: true }).click();
  await fillField(page, 'Key of booklet A', 'bdac e');
  await fillField(page, 'Question order of booklet B (optional)', '5 4 3 2 1');
  await fillField(page, 'Key of booklet B', 'ECADA');
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Question 5 is question 1 of booklet A');

  await fillField(page, 'Key of booklet B', 'ECADB');
  await clickButton(page, 'Save');
  expect(await readAnswerKey(page, 'B')).toEqual([...'ECADB']);
  await openAnswerSheetDialog(page);
  await clickButton(page, 'Create PDF');
  const [sheetText] = await extractPdfText(await savePreviewedPdf(page));
  expect(sheetText).toContain('Resit');
});

test('deleting an exam returns to its course', async ({ page }) => {
  await openCourse(page);
  await createKeyOnlyExam(page, ['ABC']);
  await clickButton(page, 'More actions');
  await clickButton(page, 'Delete exam');
  await clickButton(page.getByRole('dialog', { name: 'Delete Exam 1?' }), 'Delete exam');
  await expect(page.getByRole('heading', { name: 'No exams yet' })).toBeVisible();
});

test('a course copied to a new term has its bank', async ({ page }) => {
  await openCourseWithBank(page, 3);
  await clickButton(page, 'More actions');
  await clickButton(page, 'Copy to a new term');
  await fillField(page, 'Code', 'MAT101B');
  await clickButton(page, 'Copy course');
  await expect(page.getByRole('group', { name: 'MAT101B' })).toContainText('3 questions');
});
