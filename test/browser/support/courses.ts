import type { Page } from '@playwright/test';
import { clickButton, fillField } from './controls';

/** Creates a course from the Courses tab, and returns to that tab. */
export async function createCourse(
  page: Page,
  code = 'MAT101',
  name = 'Calculus I',
): Promise<void> {
  await clickButton(page, 'New course');
  await fillField(page, 'Code', code);
  await fillField(page, 'Course name', name);
  await fillField(page, 'Weeks', '14');
  await clickButton(page, 'Create course');
  await page.getByRole('group', { name: code }).waitFor();
}

export function openCourse(page: Page, code = 'MAT101'): Promise<void> {
  return clickButton(page.getByRole('group', { name: code }), 'Open course');
}
