import { expect, type Page, test } from '@playwright/test';
import { clickButton, fillField, openTab } from './support/controls';
import { createCourse, openCourse } from './support/courses';
import { createKeyOnlyExam } from './support/exams';
import { signIn } from './support/signIn';

/** `page.goBack` would wait for a navigation, which an open modal cancels. */
async function pressBrowserBack(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await createCourse(page);
  await openCourse(page);
});

test("the browser's Back closes a preview and stays on the screen under it", async ({ page }) => {
  await createKeyOnlyExam(page, ['ABCD']);
  await clickButton(page, /^Print the keys/);
  await page.getByRole('dialog', { name: 'Preview' }).waitFor();
  await pressBrowserBack(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Answer key' })).toBeVisible();
});

test("the browser's Back asks before discarding a dialog's text", async ({ page }) => {
  await openTab(page, 'Outcomes');
  await clickButton(page, 'Add a learning outcome');
  await fillField(page, 'What students can do', 'Evaluate limits');
  await pressBrowserBack(page);
  await clickButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'What students can do' })).toHaveValue(
    'Evaluate limits',
  );
});

test('Back returns to the exam after one of its screens is reloaded', async ({ page }) => {
  await createKeyOnlyExam(page, ['ABCD']);
  await clickButton(page, /^Points and outcomes/);
  await page.waitForURL(/\/questions$/);
  await page.reload();
  await clickButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Answer key' })).toBeVisible();
});
