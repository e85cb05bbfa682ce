import type { Page } from '@playwright/test';
import { clickButton, fillField } from './controls';

export interface TypedQuestion {
  stem: string;
  /** Four or five options. */
  options: string[];
  /** A letter. */
  key: string;
  topic?: string;
}

export function chooseKey(page: Page, name: string): Promise<void> {
  return page
    .getByRole('radiogroup', { name: 'Correct answer' })
    .getByRole('radio', { name, exact: true })
    .click();
}

/** Fills the open editor without saving. */
export async function fillQuestion(
  page: Page,
  { stem, options, key, topic }: TypedQuestion,
): Promise<void> {
  await fillField(page, 'Question', stem);
  if (options.length === 5) await clickButton(page, 'Add an option');
  for (const [index, option] of options.entries())
    await fillField(page, `Option ${'ABCDE'[index]}`, option);
  await chooseKey(page, key);
  if (topic) await fillField(page, 'Topic', topic);
}

/** Starts and ends on the Bank tab. */
export async function writeQuestion(page: Page, question: TypedQuestion): Promise<void> {
  await clickButton(page, 'New question');
  await fillQuestion(page, question);
  await clickButton(page, 'Save');
  await page.getByRole('searchbox').waitFor();
}

/** Question N asks for N + 100, and its right option reads "Right N". The keys cycle from A to D. */
export function createNumberedQuestions(count: number, firstNumber = 1): string {
  return Array.from({ length: count }, (_, index) => {
    const number = firstNumber + index;
    const key = 'ABCD'[index % 4];
    const options = [...'ABCD'].map(
      letter => `${letter}) ${letter === key ? `Right ${number}` : `Wrong ${letter}${number}`}`,
    );
    return [`${number}. What is ${number} + 100?`, ...options, `Answer: ${key}`].join('\n');
  }).join('\n\n');
}

/** Imports `text` as one-point questions of week 1. Starts and ends on the Bank tab. */
export async function pasteQuestions(page: Page, text: string, topic?: string): Promise<void> {
  await clickButton(page, 'Import questions');
  await fillField(page, 'Or paste questions', text);
  await clickButton(page, 'Preview');
  if (topic) {
    await clickButton(page, /^Week, outcomes and topic/);
    await fillField(page, 'Topic', topic);
    await clickButton(page, 'Done');
  }
  await clickButton(page, 'Import');
  await page.getByRole('searchbox').waitFor();
}
