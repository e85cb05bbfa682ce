import type { Page } from '@playwright/test';
import { enterIdentity, readJoinCode } from './classroom';
import { clickButton, fillField } from './controls';

/** From the Live tab, starts a quiz of true/false questions whose key is True. Returns its code. */
export async function startQuiz(page: Page, visibility: string, stems: string[]): Promise<string> {
  await clickButton(page, 'Quiz');
  await fillField(page, 'Title', 'Week 5 quiz');
  await page.getByRole('radio', { name: visibility }).click();
  for (const stem of stems) {
    await clickButton(page, 'Write a question');
    await page.getByRole('radio', { name: 'True/false' }).click();
    await page.getByRole('radio', { name: 'True', exact: true }).click();
    await fillField(page, 'Question', stem);
    await clickButton(page, 'Done');
  }
  await clickButton(page, 'Start');
  return readJoinCode(page);
}

/** From the Live tab, starts a Poll, a Word cloud or a Ranking. Returns its code. */
export async function startUnscoredActivity(page: Page, kind: string, options: string[] = []) {
  await clickButton(page, kind);
  await fillField(page, 'Title', `${kind} on topics`);
  await fillField(page, 'Question', 'Which topic was hardest?');
  for (const [index, option] of options.entries()) {
    await fillField(page, `Option ${'ABC'[index]}`, option);
  }
  await clickButton(page, 'Start');
  return readJoinCode(page);
}

export async function joinActivity(student: Page, number: string, name: string): Promise<void> {
  await enterIdentity(student, number, name);
  await clickButton(student, 'Join');
}

/** Chooses one option on each page, and stops at the review. */
export async function chooseAnswers(student: Page, choices: string[]): Promise<void> {
  for (const name of choices) {
    await student.getByRole('radio', { name, exact: true }).click();
    await clickButton(student, /^(Next|Review)$/);
  }
}

export async function endActivity(page: Page): Promise<void> {
  await clickButton(page, 'End');
  await clickButton(page, 'End and show results');
  await page.getByRole('tablist', { name: 'Results' }).waitFor();
}
