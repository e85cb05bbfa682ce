import { expect, type Page, test } from '@playwright/test';
import { auditScreen, collectPageErrors } from './support/auditScreen';
import { createCourse, openCourse } from './support/courses';
import { createKeyOnlyExam } from './support/exams';
import { signIn, signInToDemo } from './support/signIn';

// Each language gets both widths and both schemes, and the two together get every pairing of them.
const DISPLAYS_BY_LANGUAGE = {
  en: [
    { width: 360, colorScheme: 'light' },
    { width: 1440, colorScheme: 'dark' },
  ],
  tr: [
    { width: 360, colorScheme: 'dark' },
    { width: 1440, colorScheme: 'light' },
  ],
} as const;
const SIGNED_OUT_TARGETS = [
  { routeName: 'Welcome', url: '/' },
  { routeName: 'SignIn', url: '/sign-in' },
];
const WINDOW_HEIGHT = 800;

test.describe.configure({ timeout: 900_000 });

async function waitUntilLoaded(page: Page): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByText('Preparing the demo term')).toBeHidden();
  await expect(page.getByRole('progressbar', { name: /^(Loading|Yükleniyor)$/ })).toHaveCount(0);
}

function setLanguage(page: Page, language: string): Promise<void> {
  return page.evaluate(
    state => localStorage.setItem('preferences', JSON.stringify({ state, version: 0 })),
    { language },
  );
}

function listScreenTargets(page: Page) {
  return page.evaluate(() => globalThis.listScreenTargets());
}

/** Opens each of `targets` by URL and audits it. Set SCREENSHOT_DIRECTORY to keep pictures. */
async function auditTargets(
  page: Page,
  targets,
  language: 'en' | 'tr',
  dataSetName: string,
): Promise<void> {
  await setLanguage(page, language);
  for (const [index, { routeName, url }] of targets.entries()) {
    await page.goto(url);
    await waitUntilLoaded(page);
    for (const { width, colorScheme } of DISPLAYS_BY_LANGUAGE[language]) {
      await page.setViewportSize({ width, height: WINDOW_HEIGHT });
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      await page.evaluate(
        () =>
          new Promise(resolve =>
            requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 })),
          ),
      );
      expect.soft(await auditScreen(page), `${url} at ${width}, ${colorScheme}`).toEqual([]);
      if (process.env.SCREENSHOT_DIRECTORY) {
        const fileName = `${dataSetName}-${language}-${width}-${String(index).padStart(2, '0')}-${routeName}.png`;
        await page.screenshot({ path: `${process.env.SCREENSHOT_DIRECTORY}/${fileName}` });
      }
    }
  }
}

for (const language of ['en', 'tr'] as const) {
  test(`flow: every screen, empty, ${language}`, async ({ page }) => {
    const errors = collectPageErrors(page);
    await page.goto('/');
    await auditTargets(page, SIGNED_OUT_TARGETS, language, 'signed-out');

    await setLanguage(page, 'en');
    await signIn(page);
    const tabTargets = (await listScreenTargets(page)).filter(
      ({ routeName }) => routeName === 'Tabs',
    );
    await auditTargets(page, tabTargets, language, 'no-course');

    await setLanguage(page, 'en');
    await page.goto('/courses');
    await createCourse(page);
    const courseTargets = (await listScreenTargets(page)).filter(({ params }) => !params.examId);
    await auditTargets(page, courseTargets, language, 'empty-course');

    await setLanguage(page, 'en');
    await page.goto('/courses');
    await openCourse(page);
    await createKeyOnlyExam(page, ['ABCDE']);
    const examTargets = (await listScreenTargets(page)).filter(({ params }) => params.examId);
    await auditTargets(page, examTargets, language, 'ungraded-exam');
    expect(errors).toEqual([]);
  });

  test(`flow: every screen, full, ${language}`, async ({ page }) => {
    const errors = collectPageErrors(page);
    await signInToDemo(page);
    await auditTargets(page, await listScreenTargets(page), language, 'full');
    expect(errors).toEqual([]);
  });
}
