import { expect, type Page } from '@playwright/test';
import { test as baseTest } from './classroom';
import { clickButton, fillField, openTab } from './controls';
import { signIn } from './signIn';

/** Adds `signInOnNewDevice`, which signs in to `address` in a browser context of its own. */
export const test = baseTest.extend<{ signInOnNewDevice(address: string): Promise<Page> }>({
  signInOnNewDevice: ({ openDevice }, use) =>
    use(async address => {
      const page = await openDevice('about:blank');
      await signIn(page, address);
      return page;
    }),
});

/** Completes the dialog that shows a new recovery code, and returns the code. */
export async function confirmNewCode(page: Page): Promise<string> {
  const code = await page
    .getByRole('dialog')
    .getByText(/^\w{4}-\w{4}-/)
    .innerText();
  await clickButton(page, 'I have saved it');
  await fillField(page, 'Last four characters', code.slice(-4));
  await clickButton(page, 'Confirm');
  return code;
}

export async function openSyncPage(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await clickButton(page, /^Sync/);
}

export function expectUpToDate(page: Page): Promise<void> {
  return expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
}

/** Returns the recovery code. Starts on any tab, and ends on Courses. */
export async function turnOnSync(page: Page): Promise<string> {
  await openSyncPage(page);
  await clickButton(page, 'Turn on sync');
  const code = await confirmNewCode(page);
  await expectUpToDate(page);
  await clickButton(page, 'Back');
  await openTab(page, 'Courses');
  return code;
}

export async function submitSyncCode(page: Page, code: string): Promise<void> {
  await fillField(page, 'Recovery code', code);
  await clickButton(page, 'Sync this device');
}

/** Starts and ends on the Courses tab of an empty workspace. */
export async function restoreFromSync(page: Page, code: string): Promise<void> {
  await clickButton(page, 'I have a workspace on another device');
  await clickButton(page, 'Enter recovery code');
  await submitSyncCode(page, code);
  await expectUpToDate(page);
  await clickButton(page, 'Open my courses');
}
