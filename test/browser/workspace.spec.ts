import { expect, type Page } from '@playwright/test';
import { clickButton, fillField, getVisibleText, openTab } from './support/controls';
import { createCourse } from './support/courses';
import { readBrowserStorage } from './support/readBrowserStorage';
import { signIn } from './support/signIn';
import { restoreFromSync, test, turnOnSync } from './support/sync';

const PLANTED_NAME = 'Ravensworth';

let address: string;
test.beforeEach(async ({ page }) => {
  address = await signIn(page);
  await createCourse(page, 'MAT101', PLANTED_NAME);
});

const getCourse = (page: Page) => page.getByRole('group', { name: 'MAT101' });
const getEmptyState = (page: Page) =>
  page.getByRole('button', { name: 'I have a workspace on another device' });

async function signOut(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await clickButton(page, 'Sign out');
  await clickButton(page.getByRole('dialog'), 'Sign out');
  await page.getByRole('button', { name: 'Join as student' }).waitFor();
}

async function confirmDeletion(page: Page): Promise<void> {
  await fillField(page, 'Type DELETE to confirm', 'delete');
  await clickButton(page, 'Delete');
}

test('a name in the workspace is nowhere in the stored bytes', async ({ page }) => {
  await page.reload();
  await expect(getCourse(page)).toContainText(PLANTED_NAME);
  const storage = await readBrowserStorage(page);
  expect(storage.fileSystem.includes('/workspace-')).toBe(true);
  expect(storage.indexedDb).toContain('ciphertext');
  const leakingStores = Object.keys(storage).filter(name => storage[name].includes(PLANTED_NAME));
  expect(leakingStores).toEqual([]);
});

test('a second tab takes the workspace over, and the first can take it back', async ({ page }) => {
  const secondTab = await page.context().newPage();
  await secondTab.goto('/courses');
  await clickButton(secondTab, 'Use it here');
  await createCourse(secondTab, 'PHY112', 'Mechanics');

  await clickButton(page, 'Use it here');
  await expect(page.getByRole('group', { name: /MAT101|PHY112/ })).toHaveCount(2);
  await expect(secondTab.getByRole('heading', { name: 'Open in another tab' })).toBeVisible();
});

test('a second account on one device sees nothing of the first, which keeps its data', async ({
  page,
}) => {
  await signOut(page);
  await signIn(page);
  await expect(getEmptyState(page)).toBeVisible();
  await signOut(page);
  await signIn(page, address);
  await expect(getCourse(page)).toBeVisible();
});

test('deleting the workspace everywhere empties this device and tells the other', async ({
  page,
  signInOnNewDevice,
}) => {
  const code = await turnOnSync(page);
  const laptop = await signInOnNewDevice(address);
  await restoreFromSync(laptop, code);

  await openTab(page, 'Settings');
  await clickButton(page, 'Delete workspace');
  await page.getByRole('radio', { name: /^Everywhere/ }).click();
  await clickButton(page, 'Continue');
  await confirmDeletion(page);
  await page.getByRole('button', { name: /^Sync.*Off$/ }).waitFor();
  await openTab(page, 'Courses');
  await expect(getEmptyState(page)).toBeVisible();

  await laptop.reload();
  await expect(getVisibleText(laptop, 'The server no longer has this workspace')).toBeVisible();
});

test('a deleted account starts empty when it signs in again', async ({ page }) => {
  await openTab(page, 'Settings');
  await clickButton(page, 'Delete account');
  await confirmDeletion(page);
  await page.getByRole('button', { name: 'Join as student' }).waitFor();
  await signIn(page, address);
  await expect(getEmptyState(page)).toBeVisible();
});
