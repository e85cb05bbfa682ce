import { expect, test } from '@playwright/test';
import { clickButton, openTab } from './support/controls';
import { createCourse } from './support/courses';
import { createNumberedQuestions, pasteQuestions } from './support/questions';
import { signIn } from './support/signIn';

test.beforeEach(({ page }) => signIn(page));

test('Space chooses a radio button', async ({ page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('Escape closes a dialog', async ({ page }) => {
  await openTab(page, 'Settings');
  await clickButton(page, /^Institution/);
  await page.getByRole('dialog').press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the document declares the chosen language', async ({ page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Türkçe' }).press('Enter');
  await expect(page.locator('html')).toHaveAttribute('lang', 'tr');
});

test('Tab follows the order of a long list whose rows are recycled', async ({ page }) => {
  const questionCount = 45;
  await createCourse(page);
  await openTab(page, 'Bank');
  await pasteQuestions(page, createNumberedQuestions(questionCount));
  await page.getByRole('button', { name: /^What is 1 \+/ }).focus();
  for (let number = 2; number <= questionCount; number++) {
    const row = page.getByRole('button', { name: `What is ${number} + 100?` });
    await row.waitFor();
    await page.keyboard.press('Tab');
    await expect(row).toBeFocused();
  }
});
