import { expect, type Page } from '@playwright/test';
import { chooseFile } from './support/chooseFile';
import {
  captureDownload,
  clickButton,
  fillField,
  getVisibleText,
  openTab,
} from './support/controls';
import { createCourse } from './support/courses';
import { writeQuestion } from './support/questions';
import { signIn } from './support/signIn';
import {
  confirmNewCode,
  expectUpToDate,
  openSyncPage,
  restoreFromSync,
  submitSyncCode,
  test,
  turnOnSync,
} from './support/sync';

const QUESTION = { stem: 'What is 2 + 2?', options: ['3', '4', '5', '6'], key: 'B' };

/** Signs in to a new account with one course and one question, and returns its address. */
async function createWorkspace(page: Page): Promise<string> {
  const address = await signIn(page);
  await createCourse(page);
  await openTab(page, 'Bank');
  await writeQuestion(page, QUESTION);
  return address;
}

async function editQuestion(page: Page, stem: string): Promise<void> {
  await openTab(page, 'Bank');
  await clickButton(page, /^What is/);
  await fillField(page, 'Question', stem);
  await clickButton(page, 'Save');
  await page.getByRole('searchbox').waitFor();
}

async function expectQuestion(page: Page, stem: string): Promise<void> {
  await openTab(page, 'Bank');
  await expect(page.getByRole('button', { name: stem })).toBeVisible();
}

test('acceptance 11: a question edited offline is queued, and uploads after reconnecting', async ({
  page,
  signInOnNewDevice,
}) => {
  const address = await createWorkspace(page);
  const code = await turnOnSync(page);
  await page.context().setOffline(true);
  await editQuestion(page, 'What is 3 + 1?');
  await openSyncPage(page);
  await expect(page.getByRole('status').filter({ hasText: '1 change waiting' })).toBeVisible();

  await page.context().setOffline(false);
  await expectUpToDate(page);
  const laptop = await signInOnNewDevice(address);
  await restoreFromSync(laptop, code);
  await expectQuestion(laptop, 'What is 3 + 1?');
});

test('flow: second device', async ({ page, signInOnNewDevice }) => {
  const address = await createWorkspace(page);
  const code = await turnOnSync(page);
  const laptop = await signInOnNewDevice(address);
  await createCourse(laptop, 'PHY112', 'Mechanics');

  await test.step('a wrong code is refused', async () => {
    await clickButton(laptop, 'Set up sync');
    await clickButton(laptop, 'Turn on sync');
    await submitSyncCode(laptop, 'A'.repeat(32));
    await expect(laptop.getByRole('alert')).toContainText('not this workspace’s recovery code');
  });

  await test.step('the right code merges both workspaces', async () => {
    await submitSyncCode(laptop, code.toLowerCase());
    await expectUpToDate(laptop);
    await clickButton(laptop, 'Back');
    await expect(laptop.getByRole('group', { name: /MAT101|PHY112/ })).toHaveCount(2);
  });

  await test.step('concurrent edits are logged with both versions', async () => {
    for (const device of [page, laptop]) {
      await device.context().setOffline(true);
      await clickButton(device.getByRole('group', { name: 'MAT101' }), 'Bank');
    }
    await editQuestion(page, 'What is 1 + 3?');
    await editQuestion(laptop, 'What is 8 / 2?');
    for (const device of [laptop, page]) {
      await openSyncPage(device);
      await device.getByRole('status').filter({ hasText: '1 change waiting' }).waitFor();
      await device.context().setOffline(false);
      await expectUpToDate(device);
    }
    await clickButton(page, /^Conflict log/);
    await expect(page.getByRole('group', { name: 'In use' })).toContainText('What is 8 / 2?');
    await expect(page.getByRole('group', { name: 'Set aside' })).toContainText('What is 1 + 3?');
  });

  await test.step('the restored version reaches the other device', async () => {
    await clickButton(page, 'Restore the other');
    await Promise.all([page.waitForResponse('**/sync/push'), clickButton(page, 'Replace')]);
    await clickButton(laptop, 'Sync now');
    await clickButton(laptop, 'Back');
    await expectQuestion(laptop, 'What is 1 + 3?');
  });
});

test('flow: lost phone, by code', async ({ page, signInOnNewDevice }) => {
  const address = await createWorkspace(page);
  const code = await turnOnSync(page);
  await page.close();

  const newPhone = await signInOnNewDevice(address);
  await restoreFromSync(newPhone, code);
  await expectQuestion(newPhone, QUESTION.stem);
});

test('flow: lost phone, by backup file', async ({ page, signInOnNewDevice }) => {
  const address = await createWorkspace(page);
  await openTab(page, 'Courses');
  await clickButton(page, 'Make a backup');
  await clickButton(page, 'Back up now');
  let code = '';
  const buffer = await captureDownload(page, async () => void (code = await confirmNewCode(page)));
  await page.getByRole('heading', { name: 'Backed up' }).waitFor();
  await clickButton(page, 'Back');
  await page.getByRole('group', { name: 'MAT101' }).waitFor();
  await expect(getVisibleText(page, 'Your work is only on this device')).toBeHidden();
  await page.close();

  const newPhone = await signInOnNewDevice(address);
  await clickButton(newPhone, 'I have a workspace on another device');
  await chooseFile(newPhone, 'Choose a backup file', 'backup.marksheaf', buffer);
  await fillField(newPhone, 'Recovery code', code);
  await clickButton(newPhone, 'Restore');
  await expectQuestion(newPhone, QUESTION.stem);
});
