import { expect, test } from '@playwright/test';
import { tearPage } from '../support/buildScannedPdf';
import { clickButton, getVisibleText, openTab } from './support/controls';
import { openCourse } from './support/courses';
import { generateExam, readAnswerKey } from './support/exams';
import { createClass, getResultRow, KEYS, setUpPrintedExam, STUDENTS } from './support/printedExam';
import { createNumberedQuestions, pasteQuestions, writeQuestion } from './support/questions';
import {
  FAKE_CAMERA_OPTIONS,
  openScanner,
  printAnswerSheet,
  showToCamera,
  toBubbleIndexes,
} from './support/scanning';
import { signIn } from './support/signIn';

test.use(FAKE_CAMERA_OPTIONS);

test('flow: core job', async ({ page }) => {
  await signIn(page);
  await createClass(page);
  await clickButton(page, 'Back');
  await openTab(page, 'Bank');
  await writeQuestion(page, { stem: 'What is 2 + 2?', options: ['3', '4', '5', '6'], key: 'B' });
  await pasteQuestions(page, createNumberedQuestions(9));
  await openTab(page, 'Courses');
  await openCourse(page);
  await generateExam(page);
  const key = await readAnswerKey(page, 'B');
  const fillSheet = await printAnswerSheet(page, {
    optionCounts: key.map(() => 4),
    studentNumbers: STUDENTS.map(student => student.studentNumber),
  });

  const answers = toBubbleIndexes([key[0] === 'A' ? 'B' : 'A', '', ...key.slice(2)]);
  await showToCamera(fillSheet({ ...STUDENTS[1], booklet: 'B', answers }));
  await openScanner(page);
  await expect(getVisibleText(page, '20240102 · Booklet B')).toBeVisible();
  await expect(getVisibleText(page, '8/10')).toBeVisible();
  await clickButton(page, 'Save and next');
  await expect(page.getByRole('heading', { name: '1 of 6 scanned' })).toBeVisible();
  await clickButton(page, 'Close the scanner');
  await openTab(page, 'Results');

  await page.reload();
  await expect(getResultRow(page, 'Jonas Okafor')).toHaveText(/8\/10$/);
});

test('acceptance 5: a double-marked question is null and flagged, and the score excludes it', async ({
  page,
}) => {
  const fillSheet = await setUpPrintedExam(page);
  const answers = toBubbleIndexes(
    [...KEYS.A].map((letter, index) => (index === 3 ? `B${letter}` : letter)),
  );
  await showToCamera(fillSheet(2, { answers }));
  await openScanner(page);

  await expect(page.getByRole('heading', { name: 'Nell Varrow' })).toBeVisible();
  const doubt = page.getByRole('group', { name: 'Question 4 has two marks' });
  await expect(doubt.getByRole('radio', { checked: false })).toHaveCount(5);
  await expect(getVisibleText(page, '9/10')).toBeVisible();
  await clickButton(page, 'Save and next');
  await expect(getResultRow(page, 'Nell Varrow')).toHaveText(/Needs review9\/10Provisional/);
});

test('a sheet that stays in view is taken once, and a rescan asks before replacing', async ({
  page,
}) => {
  const fillSheet = await setUpPrintedExam(page);
  await showToCamera(fillSheet(2));
  await openScanner(page);
  await clickButton(page, 'All answers');
  await clickButton(page, 'Question 1, A, Right');
  await page.getByRole('radio', { name: 'B', exact: true }).click();
  await clickButton(page.getByRole('dialog', { name: 'Question 1' }), 'Done');
  await clickButton(page.getByRole('dialog', { name: 'All answers' }), 'Done');
  await clickButton(page, 'Save and next');

  // Long enough for the scanner to have read the sheet in view again.
  await page.waitForTimeout(2000);
  await expect(getVisibleText(page, 'Saved. Show the next sheet')).toBeVisible();
  await expect(getResultRow(page, 'Nell Varrow')).toHaveText(/9\/10$/);

  await clickButton(page, 'Capture');
  await clickButton(page, 'Save and next');
  const prompt = page.getByRole('dialog', { name: 'Replace the earlier result?' });
  await expect(prompt.getByRole('group', { name: 'Earlier sheet' })).toContainText('9/10');
  await expect(prompt.getByRole('group', { name: 'This sheet' })).toContainText('10/10');
  await clickButton(prompt, 'Replace');
  await expect(getResultRow(page, 'Nell Varrow')).toHaveText(/10\/10$/);
});

test('a sheet with missing corners is not captured', async ({ page }) => {
  const fillSheet = await setUpPrintedExam(page);
  await showToCamera(tearPage(fillSheet(0)));
  await openScanner(page);
  await page.waitForFunction(() => document.querySelector('video')?.videoWidth);
  await clickButton(page, 'Capture');
  await expect(getVisibleText(page, 'Align all four corners')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save and next' })).toBeHidden();
});

test('a denied camera is explained, with import as the alternative', async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await setUpPrintedExam(page);
  await openScanner(page);
  await expect(
    getVisibleText(page, 'Marksheaf reads answer sheets with the camera.'),
  ).toBeVisible();
  await clickButton(page, 'Import scans');
  await expect(page.getByRole('button', { name: 'Choose files' })).toBeVisible();
});
