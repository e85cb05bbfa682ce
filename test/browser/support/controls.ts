import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';

// Role queries skip the screens under the current one, which stay in the document.

export function clickButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function fillField(scope: Page | Locator, name: string, text: string): Promise<void> {
  return scope.getByRole('textbox', { name, exact: true }).fill(text);
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function getVisibleText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

/** Returns the bytes of the file that `startDownload` makes the page download. */
export async function captureDownload(
  page: Page,
  startDownload: () => Promise<void>,
): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return readFile(await download.path());
}

/** Downloads the PDF in the open preview, and closes the preview. */
export async function savePreviewedPdf(page: Page): Promise<Buffer> {
  const preview = page.getByRole('dialog', { name: 'Preview' });
  const bytes = await captureDownload(page, () => clickButton(preview, 'Save or share'));
  await clickButton(preview, 'Back');
  return bytes;
}
