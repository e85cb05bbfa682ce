import { expect, type Page, test } from '@playwright/test';
import { extractPdfText } from '../support/renderPdf';
import {
  captureDownload,
  clickButton,
  fillField,
  getVisibleText,
  openTab,
  savePreviewedPdf,
} from './support/controls';
import { createCourse, openCourse } from './support/courses';
import { createKeyOnlyExam, openExam } from './support/exams';
import { pasteRoster } from './support/roster';
import { signIn, signInToDemo } from './support/signIn';

/** Creates an exam with the key ABC and types `answersByName`. Ends on the exam's results. */
async function gradeTypedExam(page: Page, answersByName: Record<string, string>): Promise<void> {
  await signIn(page);
  await createCourse(page);
  await openCourse(page);
  await pasteRoster(
    page,
    Object.keys(answersByName).map((name, index) => `${101 + index},${name}`),
  );
  await createKeyOnlyExam(page, ['ABC']);
  await openTab(page, 'Results');
  await clickButton(page, 'Type answers');
  for (const [name, letters] of Object.entries(answersByName)) {
    await clickButton(page, 'Student: Choose');
    await page.getByRole('dialog').getByRole('button', { name }).click();
    await fillField(page, 'Answers in order', letters);
    await clickButton(page, 'Save and next');
    await page.getByRole('button', { name: 'Student: Choose' }).waitFor();
  }
  await clickButton(page, 'Back');
}

async function chooseExport(page: Page, name: string): Promise<void> {
  await clickButton(page, 'Export');
  await page.getByRole('button', { name }).click();
}

test('acceptance 6: a question that 7 of 10 got right has p = 0.70', async ({ page }) => {
  const answers = ['ABC', 'ABC', 'ABD', 'ABE', 'ACC', 'ADA', 'AEB', 'BBC', 'CAA', 'DAB'];
  await gradeTypedExam(
    page,
    Object.fromEntries(
      answers.map((letters, index) => [`Student ${'KLMNOPQRST'[index]}`, letters]),
    ),
  );
  await clickButton(page, 'Analysis');

  await expect(page.getByRole('group', { name: '10 students' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Question 1' })).toContainText('p 0.70');
});

test('acceptance 7: KR-20 is not computable when all scores are equal', async ({ page }) => {
  await gradeTypedExam(page, {
    'Mira Tolland': 'ABD',
    'Jonas Okafor': 'ABD',
    'Nell Varrow': 'EBC',
  });
  await clickButton(page, 'Analysis');

  await expect(page.getByRole('group', { name: 'not computable KR-20' })).toBeVisible();
  await expect(getVisibleText(page, 'every student has the same score')).toBeVisible();
});

test("flow: an exam's ranking celebrates the full scorer and exports grades", async ({
  page,
  baseURL,
}) => {
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await gradeTypedExam(page, { 'Işıl Şahin': 'ABD', 'Mira Tolland': 'ABC', '=SUM(A1)': 'EBC' });
  const playerResponse = page.waitForResponse(/dotlottie-player.*\.wasm$/);
  await clickButton(page, 'Ranking');
  const card = page.getByRole('group', { name: 'Full marks!' });

  await test.step('equal scores share a rank', async () => {
    await expect(page.getByRole('button', { name: /^Rank 2:/ })).toHaveCount(2);
    await expect(page.getByRole('group', { name: '2.3 of 3 average' })).toBeVisible();
  });
  await test.step("the animation is served from the app's own origin", async () => {
    await expect(card.getByRole('listitem')).toHaveText([/Mira Tolland/]);
    await expect(card.locator('canvas')).toBeVisible();
    await playerResponse;
    expect([...origins]).toEqual([baseURL]);
  });
  await test.step('reduced motion keeps the badge and omits the animation', async () => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await clickButton(page, 'Back');
    await clickButton(page, 'Ranking');
    await expect(card.getByRole('img', { name: 'Full score' })).toBeVisible();
    await expect(card.locator('canvas')).toHaveCount(0);
  });
  await test.step('the grades export offline, with names as text', async () => {
    await page.context().setOffline(true);
    const csv = await captureDownload(page, () => chooseExport(page, 'Grades (CSV)'));
    expect(csv.toString()).toContain('101,Işıl Şahin,Graded,A,2,3,66.67,2,0,1,1,0');
    expect(csv.toString()).toContain(`103,"'=SUM(A1)",Graded`);
  });
});

test('flow: a suspected key leads to regrading, and the reports follow the weights', async ({
  page,
}) => {
  await signInToDemo(page);
  await openCourse(page);
  await openExam(page, 'Midterm');
  await clickButton(page, 'Analysis');

  await test.step('voiding the flagged question updates the analysis', async () => {
    await expect(page.getByRole('button', { name: /not counted.*\d+ unreviewed/ })).toBeVisible();
    await expect(getVisibleText(page, /Strong students chose [A-E]: check the key/)).toBeVisible();
    await clickButton(page, 'Regrade');
    await page.getByRole('radio', { name: 'Void' }).click();
    await clickButton(page, 'Apply');
    await expect(getVisibleText(page, 'Scores updated')).toBeVisible();
    await clickButton(page, 'Back');
    await expect(page.getByRole('group', { name: /\/96 average/ })).toBeVisible();
    await expect(getVisibleText(page, /Strong students chose/)).toBeHidden();
  });
  await test.step('an exam of weight 0 leaves the overall score', async () => {
    await openTab(page, 'Students');
    await clickButton(page, 'Class report');
    await clickButton(page, 'Edit weights');
    await fillField(page, 'Weight of Quiz 1', '0');
    await clickButton(page, 'Save');
    await expect(page.getByRole('button', { name: /^Midterm Weight 100%/ })).toBeVisible();
  });
  await test.step("a student's report survives a reload and exports as a PDF", async () => {
    await page.getByRole('searchbox').fill('mira tolland');
    await clickButton(page, /^Mira Tolland/);
    await page.waitForURL(/student-report/);
    await page.reload();
    await chooseExport(page, 'Full report (PDF)');
    const [firstPage] = await extractPdfText(await savePreviewedPdf(page));
    expect(firstPage).toMatch(/Mira Tolland[^]*96\/96/);
  });
});
