import type { Page } from '@playwright/test';
import { clickButton, fillField } from './controls';

/** Pastes `lines` of "number,name" into the open course, and returns to the course's page. */
export async function pasteRoster(page: Page, lines: readonly string[]): Promise<void> {
  await clickButton(page, /^\d+ students?$/);
  await clickButton(page, 'Import a list');
  await fillField(page, 'Paste a class list', lines.join('\n'));
  await clickButton(page, 'Save list');
  await page.getByRole('searchbox', { name: 'Search by name or number' }).waitFor();
  await clickButton(page, 'Back');
  await page.getByRole('button', { name: new RegExp(`^${lines.length} students?$`) }).waitFor();
}
