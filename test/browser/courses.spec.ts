import { expect, test } from '@playwright/test';
import { clickButton, fillField, getVisibleText, openTab } from './support/controls';
import { createCourse, openCourse } from './support/courses';
import { signIn } from './support/signIn';

test.beforeEach(({ page }) => signIn(page));

test('a course page survives a reload, and Back returns to Courses', async ({ page }) => {
  await createCourse(page);
  await openCourse(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'MAT101' })).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByRole('group', { name: 'MAT101' })).toBeVisible();
});

test('leaving a half-filled course form asks first', async ({ page }) => {
  await clickButton(page, 'New course');
  await fillField(page, 'Code', 'PHY112');
  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Code' })).toHaveValue('PHY112');
});

test('a course is deleted only after its code is typed', async ({ page }) => {
  await createCourse(page);
  await openCourse(page);
  await clickButton(page, 'More actions');
  await clickButton(page, 'Delete course');
  const dialog = page.getByRole('dialog', { name: 'Delete MAT101?' });
  await expect(dialog.getByRole('button', { name: 'Delete course' })).toBeDisabled();
  await fillField(dialog, 'Type MAT101 to confirm', 'MAT101');
  await clickButton(dialog, 'Delete course');
  await expect(getVisibleText(page, 'No courses yet')).toBeVisible();
});

test('a learning outcome is mapped to a program outcome with a weight', async ({ page }) => {
  await createCourse(page);
  await openCourse(page);
  await openTab(page, 'Outcomes');
  await clickButton(page, 'Add a learning outcome');
  await fillField(page, 'What students can do', 'Evaluate limits');
  await clickButton(page, 'Add a program outcome');
  await fillField(page, 'What graduates can do', 'Apply mathematics');
  await clickButton(page.getByRole('dialog', { name: 'Program outcome' }), 'Save');
  await page.getByRole('radio', { name: '3' }).click();
  await clickButton(page.getByRole('dialog', { name: 'Learning outcome' }), 'Save');
  await expect(page.getByRole('button', { name: /LO1/ })).toContainText('PO1 · weight 3');
});
