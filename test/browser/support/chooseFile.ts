import type { Page } from '@playwright/test';
import { clickButton } from './controls';

/** Presses `buttonName`, and answers the file chooser that it opens with one file. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  fileName: string,
  content: string | Uint8Array,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, buttonName),
  ]);
  await chooser.setFiles({ name: fileName, mimeType: '', buffer: Buffer.from(content) });
}
