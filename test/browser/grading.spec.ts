import { expect, type Page, test } from '@playwright/test';
import { buildScannedPdf, tearPage } from '../support/buildScannedPdf';
import { extractPdfText } from '../support/renderPdf';
import { chooseFile } from './support/chooseFile';
import {
  clickButton,
  fillField,
  getVisibleText,
  openTab,
  savePreviewedPdf,
} from './support/controls';
import { createKeyOnlyExam } from './support/exams';
import { createClass, getResultRow, KEYS, setUpPrintedExam } from './support/printedExam';
import { toBubbleIndexes } from './support/scanning';
import { signIn, signInToDemo } from './support/signIn';

function chooseInGroup(page: Page, groupName: string, optionName: RegExp): Promise<void> {
  return page
    .getByRole('group', { name: groupName })
    .getByRole('radio', { name: optionName })
    .click();
}

async function typeAnswers(page: Page, name: string, letters: string): Promise<void> {
  await clickButton(page, 'Student: Choose');
  await getResultRow(page, name).click();
  await fillField(page, 'Answers in order', letters);
  await clickButton(page, 'Save and next');
  await getVisibleText(page, `Saved: ${name}`).waitFor();
}

test('flow: class of sheets', async ({ page }) => {
  const fillSheet = await setUpPrintedExam(page);
  const batch = await buildScannedPdf([
    fillSheet(0, { answers: toBubbleIndexes(['AB', ...KEYS.A.slice(1)]) }),
    fillSheet(1, { booklet: null, answers: toBubbleIndexes([...KEYS.B.slice(0, 9)]) }),
    tearPage(fillSheet(5)),
    fillSheet(2, { studentNumber: '20240193', answers: toBubbleIndexes([...KEYS.A.slice(0, 8)]) }),
    fillSheet(3, { answers: toBubbleIndexes([...KEYS.A.slice(0, 7)]) }),
    fillSheet(4, { studentNumber: '20240104', answers: toBubbleIndexes([...KEYS.A.slice(0, 6)]) }),
  ]);
  await openTab(page, 'Results');
  await clickButton(page, 'Import scans');
  await chooseFile(page, 'Choose files', 'broken.pdf', Buffer.from('%PDF'));
  await expect(getVisibleText(page, 'broken.pdf')).toBeVisible();
  await chooseFile(page, 'Import more', 'batch.pdf', Buffer.from(batch));
  await expect(page.getByRole('group', { name: '5 saved' })).toBeVisible({ timeout: 60_000 });
  await expect(getVisibleText(page, 'batch.pdf, page 3')).toBeVisible();
  await clickButton(page, 'Done');
  await expect(getVisibleText(page, /^Grading$/)).toBeVisible();

  await clickButton(page, '5 sheets to review');
  await chooseInGroup(page, 'Question 1 has two marks', /^A$/);
  await clickButton(page, 'Next sheet');
  await chooseInGroup(
    page,
    'The booklet is missing or unclear',
    /^Booklet B 9 right · most likely/,
  );
  await clickButton(page, 'Next sheet');
  await chooseInGroup(page, '20240193 is not on the class list', /^Nell Varrow/);
  await clickButton(page, 'Next sheet');
  await clickButton(
    page.getByRole('group', { name: 'Sheet 2', exact: true }),
    'This is someone else',
  );
  await getResultRow(page, 'Sana Irwell').click();
  await clickButton(page, 'Done');

  await clickButton(page, '1 student missing');
  await chooseInGroup(page, 'Ida Brenn', /^Excused/);
  await clickButton(page, 'Back');
  await clickButton(page, 'Back to the exam');
  await expect(getVisibleText(page, /^Graded$/)).toBeVisible();
  const expectedPoints = {
    'Mira Tolland': 10,
    'Jonas Okafor': 9,
    'Nell Varrow': 8,
    'Abel Quist': 7,
    'Sana Irwell': 6,
  };
  for (const [name, points] of Object.entries(expectedPoints)) {
    await page.getByRole('searchbox').fill(name);
    await expect(getResultRow(page, name)).toHaveText(new RegExp(`[AB]${points}/10$`));
  }
  await expect(page.getByRole('button', { name: '1 student absent or excused' })).toBeVisible();
});

test('flow: regrade', async ({ page }) => {
  await signIn(page);
  await createClass(page);
  await createKeyOnlyExam(page, [KEYS.A]);
  await openTab(page, 'Results');
  await clickButton(page, 'Type answers');
  await typeAnswers(page, 'Mira Tolland', KEYS.A);
  await typeAnswers(page, 'Jonas Okafor', `B${KEYS.A.slice(1)}`);
  await clickButton(page, 'Back');

  await clickButton(page, 'Regrade');
  await clickButton(page, /^Question 1 /);
  const dialog = page.getByRole('dialog', { name: 'Question 1' });
  await dialog.getByRole('checkbox', { name: /^B/ }).click();
  await expect(dialog).toContainText('Jonas Okafor910');
  await expect(dialog).toContainText('1 score rises');
  await dialog.getByRole('radio', { name: 'Void' }).click();
  await expect(dialog).toContainText('The total becomes 9');
  await clickButton(dialog, 'Apply');
  await clickButton(page, 'Back');
  await expect(getResultRow(page, 'Mira Tolland')).toHaveText(/A9\/9$/);
  await expect(getResultRow(page, 'Jonas Okafor')).toHaveText(/A9\/9$/);

  await clickButton(page, 'Regrade');
  await clickButton(page, 'Undo: Question 1 · Voided');
  await clickButton(page, 'Apply');
  await expect(getVisibleText(page, 'Undone')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(getResultRow(page, 'Jonas Okafor')).toHaveText(/A9\/10$/);

  await getResultRow(page, 'Jonas Okafor').click();
  await clickButton(page, 'Marked copy');
  const [text] = await extractPdfText(await savePreviewedPdf(page));
  expect(text).toContain('1 B A ✗ Wrong 0/1');
});

test('sheets are saved one after another without a tap, and doubts are queued', async ({
  page,
}) => {
  await signIn(page);
  await createClass(page);
  await createKeyOnlyExam(page, [KEYS.A]);
  await clickButton(page, 'Scan sheets');
  // The switch is hidden while a captured sheet waits, and the simulated camera captures by itself.
  await expect(async () => {
    const retake = page.getByRole('button', { name: 'Retake', disabled: false });
    if (await retake.isVisible()) await retake.click({ timeout: 2000 });
    await page.getByRole('switch', { name: /^Save without a tap/ }).check({ timeout: 2000 });
  }).toPass();
  await expect(page.getByRole('heading', { name: /^[3-6] of 6 scanned/ })).toBeVisible({
    timeout: 60_000,
  });
  await expect(page.getByRole('button', { name: /^Review [12]$/ })).toBeVisible();
});

test('written answers are marked from their crops', async ({ page }) => {
  await signInToDemo(page);
  await clickButton(page, /^6 written answers to mark/);
  await expect(page.getByRole('img', { name: /as it is on the sheet/ }).first()).toBeVisible();
  const getMarkButton = (name: string, rowIndex: number) =>
    page.getByRole('radio', { name, exact: true }).nth(rowIndex);
  await getMarkButton('Right', 0).click();
  await getMarkButton('Wrong', 1).click();
  await getMarkButton('Part', 2).click();
  await fillField(page, 'Points, out of 7', '2,5');
  await clickButton(page, 'Save');
  await expect(page.getByRole('radio', { name: '2.5/7' })).toBeChecked();
  await clickButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^3 written answers to mark/ })).toBeVisible();
});
