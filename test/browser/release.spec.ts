import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, type Page, test } from '@playwright/test';
import { collectPageErrors } from './support/auditScreen';
import { clickButton, getVisibleText } from './support/controls';
import { createCourse } from './support/courses';
import { getResultRow, printClassExam } from './support/printedExam';
import { FAKE_CAMERA_OPTIONS, openScanner, showToCamera } from './support/scanning';
import { signIn } from './support/signIn';
import { startRelease } from './support/startRelease';

const STAND_IN_TEXT =
  /marksheaf\.test|Demo login|Dev mailbox|\/mailbox|development-only|real camera|simulated class|listScreenTargets/i;

let release: Awaited<ReturnType<typeof startRelease>>;

// One worker runs the whole file, so that the release is built once.
test.describe.configure({ mode: 'default' });
test.use({
  ...FAKE_CAMERA_OPTIONS,
  serviceWorkers: 'allow',
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  baseURL: ({}, provide) => provide(release?.url),
});

test.beforeAll(async () => {
  test.setTimeout(300_000);
  release = await startRelease();
});

test.afterAll(async () => {
  expect(await release.stop(), 'exit code after SIGTERM').toBe(0);
});

function signInByMail(page: Page): Promise<string> {
  return signIn(page, `${randomUUID()}@example.edu`, async () => release.readSignInCode());
}

test('flow: production build', async ({ page }) => {
  const errors = collectPageErrors(page);
  const address = await signInByMail(page);
  const fillSheet = await printClassExam(page);
  await showToCamera(fillSheet(0));
  await openScanner(page);
  await clickButton(page, 'Save and next');

  await expect(getResultRow(page, 'Mira Tolland')).toContainText('10/10');
  expect(errors).toEqual([]);
  expect(release.logLines.join('\n')).not.toContain(address);
});

test("the instructor's app reloads offline", async ({ page, context }) => {
  await signInByMail(page);
  await createCourse(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await context.setOffline(true);
  await page.reload();
  await expect(getVisibleText(page, 'Calculus I')).toBeVisible();
});

test('the release holds no stand-in or test login', () => {
  const scriptNames = readdirSync(release.directory, { recursive: true, encoding: 'utf8' }).filter(
    name => /\.m?js$/.test(name),
  );
  const matches = scriptNames.flatMap(
    name => STAND_IN_TEXT.exec(readFileSync(path.join(release.directory, name), 'utf8'))?.[0] ?? [],
  );
  expect(scriptNames).toContain(path.join('server', 'main.mjs'));
  expect(matches).toEqual([]);
});

test('the release refuses to start without its settings', () => {
  const { status, stderr } = spawnSync(process.execPath, ['server/main.mjs'], {
    cwd: release.directory,
    env: {},
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr).toMatch(/SERVER_SECRET[^]*SMTP_URL/);
});

test('a page is served with a content security policy and is revalidated', async ({ request }) => {
  expect((await request.get('/courses')).headers()).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'cache-control': 'no-cache',
  });
});

test('a script is served compressed and immutable', async ({ request }) => {
  const [scriptPath] = /\/assets\/[^"]+\.js/.exec(await (await request.get('/')).text());
  expect((await request.get(scriptPath)).headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
});
