import { gzipSync } from 'node:zlib';
import { expect } from '@playwright/test';
import { test } from './support/classroom';
import { clickButton, getVisibleText, openTab } from './support/controls';
import { createCourse } from './support/courses';
import { chooseAnswers, joinActivity, startQuiz } from './support/live';
import { signIn } from './support/signIn';

const MAX_SCRIPT_BYTES = 300_000;

test('the join page loads at most 300 KB of script, and nothing from another host', async ({
  page,
  openDevice,
  baseURL,
}) => {
  await signIn(page);
  await createCourse(page);
  await openTab(page, 'Live');
  const code = await startQuiz(page, 'On results page', ['$\\sqrt{x^2} = |x|$']);

  const student = await openDevice('about:blank');
  const origins = new Set<string>();
  const scripts: Promise<Buffer>[] = [];
  student.on('request', request => origins.add(new URL(request.url()).origin));
  student.on('response', response => {
    if (/\.m?js$/.test(response.url())) scripts.push(response.body());
  });
  // A page served over plain http on a local network has neither of these.
  await student.addInitScript('delete Crypto.prototype.subtle; delete Crypto.prototype.randomUUID');
  await student.goto(`/join/${code}`);
  await joinActivity(student, '101', 'Mira Tolland');
  await chooseAnswers(student, ['True']);
  await clickButton(student, 'Submit');
  await expect(getVisibleText(student, 'Submitted')).toBeVisible();

  const scriptBytes = Buffer.concat(
    (await Promise.all(scripts)).map(body => gzipSync(body)),
  ).length;
  expect(scriptBytes).toBeGreaterThan(0);
  expect(scriptBytes).toBeLessThanOrEqual(MAX_SCRIPT_BYTES);
  expect([...origins]).toEqual([baseURL]);
});

test('a student who denies the camera is told how to allow it, and can type the code', async ({
  page,
}) => {
  await page.addInitScript(
    "navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError'))",
  );
  await page.goto('/join');
  await clickButton(page, 'Scan the QR code');
  await expect(getVisibleText(page, 'Allow the camera in the site settings')).toBeVisible();
  await clickButton(page, 'Type the code instead');
  await expect(page.getByRole('textbox', { name: 'Join code' })).toBeFocused();
});
