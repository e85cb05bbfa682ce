import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';
import {
  confirmIdentity,
  expectRecorded,
  getQrCode,
  readQrLink,
  scanScreen,
  startAttendance,
} from './support/attendance';
import { createProjectorLink, readJoinCode, test } from './support/classroom';
import {
  captureDownload,
  clickButton,
  fillField,
  getVisibleText,
  openTab,
} from './support/controls';
import { FAKE_CAMERA_OPTIONS } from './support/scanning';

test.use(FAKE_CAMERA_OPTIONS);

test('acceptance 8: an expired QR code is rejected, and a fresh one is recorded once', async ({
  page,
  openDevice,
}) => {
  test.slow();
  await startAttendance(page);
  const slowStudent = await openDevice('about:blank');
  const capturedLink = await readQrLink(page);
  const expiry = sleep(25_000);

  await test.step('a phone that opens the link at once is recorded, although its bundle takes 25 s', async () => {
    await slowStudent.route(/mountStudentApp/, route => expiry.then(() => route.continue()));
    await Promise.all([
      slowStudent.waitForRequest(/mountStudentApp/),
      slowStudent.goto(capturedLink, { waitUntil: 'commit' }),
      expiry,
    ]);
    await confirmIdentity(slowStudent, '102', 'Jonas Okafor');
    await expectRecorded(slowStudent);
  });

  const student = await openDevice(capturedLink);
  await expect(getVisibleText(student, 'This code has expired')).toBeVisible();

  await scanScreen(student, page);
  await confirmIdentity(student, '101', 'Mira Tolland');
  await expectRecorded(student);

  await clickButton(student, 'Enter another code');
  await scanScreen(student, page);
  await confirmIdentity(student, '103', 'Nell Varrow');
  await expect(getVisibleText(student, 'already marked from this device')).toBeVisible();
  await clickButton(page, 'Show who');
  await expect(
    getVisibleText(page, 'Mira Tolland (101) also tried Nell Varrow (103)'),
  ).toBeVisible();
  await expect(getVisibleText(page, '2 of 3 present')).toBeVisible();
});

test('flow: attendance', async ({ page, openDevice }) => {
  await startAttendance(page);
  const projector = await openDevice(await createProjectorLink(page));
  const student = await openDevice('/join');
  await scanScreen(student, page);
  await confirmIdentity(student, '999', 'Mira');
  await expect(getVisibleText(student, 'Not on this course list')).toBeVisible();
  await confirmIdentity(student, '101', 'Mira');
  await expectRecorded(student);
  await expect(getVisibleText(projector, '1 recorded')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Mira Tolland' })).toContainText('Present');

  const lateStudent = await openDevice(await readQrLink(projector));
  await expect(getVisibleText(page, '1 still typing')).toBeVisible();
  await clickButton(page, 'End');
  await expect(getVisibleText(page, '1 student is still typing')).toBeVisible();
  await clickButton(page, 'End now');
  await expect(getVisibleText(projector, 'Attendance has ended')).toBeVisible();
  await confirmIdentity(lateStudent, '102', 'Jonas Okafor');
  await expect(getVisibleText(lateStudent, 'Attendance has ended')).toBeVisible();

  await expect(page.getByRole('tab', { name: 'Absent (2)', selected: true })).toBeVisible();
  await clickButton(page, /Mark Jonas Okafor present/);
  await expect(page.getByRole('heading', { name: '2 of 3 present' })).toBeVisible();

  await clickButton(page, 'Open the register');
  await clickButton(page, 'Minimum 70%');
  await fillField(page, 'Share of sessions (%)', '80');
  await clickButton(page, 'Save');
  await openTab(page, 'Under 80%');
  await clickButton(page, /^Nell Varrow.*too low/);
  await page.getByRole('radio', { name: 'Excused' }).click();
  await clickButton(page, 'Done');
  await expect(getVisibleText(page, 'Nobody is under the minimum')).toBeVisible();

  await clickButton(page, 'Export');
  const csv = await captureDownload(page, () => clickButton(page, 'Register (CSV)'));
  expect(csv.toString()).toMatch(/Tolland,Present.*Okafor,Present.*Varrow,Excused/s);
});

test('codes keep working when the instructor’s clock is two minutes off', async ({
  page,
  openDevice,
}) => {
  await startAttendance(page);
  for (const offsetMs of [120_000, -120_000]) {
    await page.clock.setSystemTime(Date.now() + offsetMs);
    await page.reload();
    const student = await openDevice(`/join/${await readJoinCode(page)}`);
    await expect(student.getByRole('button', { name: 'Mark me present' })).toBeVisible();
  }
});

test('offline, the attendance code is hidden and manual marks still work', async ({
  page,
  context,
}) => {
  await startAttendance(page);
  await context.setOffline(true);
  await expect(getVisibleText(page, 'Connection needed')).toBeVisible();
  await expect(getQrCode(page)).toBeHidden();
  await openTab(page, 'Absent (3)');
  await clickButton(page, /Mark Nell Varrow present/);
  await expect(getVisibleText(page, '1 of 3 present')).toBeVisible();
  await context.setOffline(false);
  await expect(getQrCode(page)).toBeVisible();
});
