import type { Page } from '@playwright/test';
import { clickButton, fillField, openTab, savePreviewedPdf } from './controls';

interface ExamDetails {
  name?: string;
  bookletCount?: number;
}

function chooseOption(page: Page, groupName: string, name: string): Promise<void> {
  return page
    .getByRole('radiogroup', { name: groupName, exact: true })
    .getByRole('radio', { name, exact: true })
    .click();
}

async function fillDetails(page: Page, { name = 'Exam 1', bookletCount = 2 }: ExamDetails) {
  await fillField(page, 'Name', name);
  await chooseOption(page, 'Booklets', String(bookletCount));
}

function waitForExamScreen(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Answer key' }).waitFor();
}

/** From a course's screen, opens one of its generated exams. */
export async function openExam(page: Page, name: string): Promise<void> {
  await clickButton(page, new RegExp(`^${name} `));
  await waitForExamScreen(page);
}

/** From a course's screen, generates an exam with the suggested rules (up to 20 questions). */
export async function generateExam(page: Page, details: ExamDetails = {}): Promise<void> {
  await clickButton(page, 'New exam');
  await fillDetails(page, details);
  await clickButton(page, 'Generate');
  await waitForExamScreen(page);
}

/** From a course's screen, creates an exam of one-point, five-option questions: a key a booklet. */
export async function createKeyOnlyExam(page: Page, keys: string[], name?: string): Promise<void> {
  await clickButton(page, 'I already have a paper');
  await fillDetails(page, { name, bookletCount: keys.length });
  for (const [index, key] of keys.entries()) {
    await fillField(page, `Key of booklet ${'ABCD'[index]}`, key);
  }
  await clickButton(page, 'Save');
  await waitForExamScreen(page);
}

/** On the Exam screen, returns a booklet's answers in printed order: "B", "T" or a model answer. */
export async function readAnswerKey(page: Page, letter = 'A'): Promise<string[]> {
  await openTab(page, 'Answer key');
  await page.getByRole('list', { name: /^Booklet/ }).waitFor();
  const list = page.getByRole('list', { name: `Booklet ${letter}` });
  if (!(await list.isVisible())) await chooseOption(page, 'Booklet', letter);
  await list.waitFor();
  return list
    .getByRole('listitem')
    .evaluateAll(cells => cells.map(cell => String(cell.ariaLabel).replace(/^Question \d+: /, '')));
}

/** On the Exam screen, returns the question paper's PDF. */
export async function exportPaper(page: Page): Promise<Buffer> {
  await openTab(page, 'Print');
  await clickButton(page, 'Print the paper');
  return savePreviewedPdf(page);
}

export async function openAnswerSheetDialog(page: Page): Promise<void> {
  await openTab(page, 'Print');
  await clickButton(page, 'Print answer sheets');
}
