import { expect, type Page, test } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { extractPdfText } from '../support/renderPdf';
import { chooseFile } from './support/chooseFile';
import {
  captureDownload,
  clickButton,
  fillField,
  getVisibleText,
  openTab,
  savePreviewedPdf,
} from './support/controls';
import { signInToDemo } from './support/signIn';

const NOTE = 'Add a tutorial on the chain rule';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

test.beforeEach(async ({ page }) => {
  await signInToDemo(page);
  await openTab(page, 'Reports');
});

test('flow: accreditation', async ({ page }) => {
  await test.step('paste a program outcome and map it', async () => {
    await clickButton(page, 'Program outcomes');
    await clickButton(page, 'Paste a list');
    await fillField(page, 'Program outcomes', 'PO4: Work in teams\nPO5: Act ethically');
    await clickButton(page, 'Save 2 outcomes');
    await clickButton(page, 'Back');
    await clickButton(page, 'Mapping');
    await clickButton(page, 'LO2 to PO4: Not mapped');
    await expect(getButton(page, 'LO2 to PO4: 1')).toBeVisible();
    await clickButton(page, 'Back');
    await openTab(page, 'Across courses');
    await expect(getButton(page, /^PO5/)).toContainText('Not assessed');
    await expect(getButton(page, /^PO4/)).toContainText('students on target');
    await openTab(page, 'This course');
  });

  await test.step('change the target', async () => {
    await expect(getButton(page, /^LO3/)).toContainText('Not met');
    await clickButton(page, 'Target: 70% of students reach 60%');
    await fillField(page, 'Share of students (%)', '10');
    await clickButton(page, 'Save');
    await expect(page.getByRole('group', { name: '4 of 4 outcomes met' })).toBeVisible();
  });

  await test.step('open an outcome, and add a note and evidence', async () => {
    await clickButton(page, /^LO2/);
    await expect(getButton(page, /Question \d+/).first()).toContainText('points');
    await openTab(page, 'Improvement');
    await clickButton(page, 'Write a note');
    await fillField(page, 'What will you change?', NOTE);
    await clickButton(page, 'Save');
    await openTab(page, 'Evidence');
    await chooseFile(page, 'Add a file', 'notes.pdf', 'Plain text');
    await expect(page.getByRole('alert')).toContainText('notes.pdf is not a PDF or a picture');
    const picture = sharp({ create: { width: 80, height: 60, channels: 3, background: 'gold' } });
    await chooseFile(page, 'Add a file', 'Poster.png', await picture.png().toBuffer());
    await clickButton(page, 'Save');
    await clickButton(page, /^Poster/);
    await expect(page.getByRole('img', { name: 'Poster' }).first()).toBeVisible();
    await clickButton(page, 'Back');
    await expect(page.getByRole('heading', { name: 'LO2' })).toBeVisible();
    await clickButton(page, 'Back');
  });

  await test.step('file an exam, and delete one of its files', async () => {
    await clickButton(page, 'Evidence');
    await clickButton(page, 'File as evidence: Quiz 1');
    await clickButton(page, /^Quiz 1: Answer key/);
    await clickButton(page, 'Delete');
    await clickButton(page.getByRole('dialog', { name: 'Delete this file?' }), 'Delete');
    await expect(getButton(page, /^Quiz 1:/)).toHaveCount(4);
  });

  await test.step('export after a reload', async () => {
    await page.goto('/reports');
    await clickButton(page, 'Export');
    await clickButton(page, /^Export PDF/);
    expect((await extractPdfText(await savePreviewedPdf(page))).join()).toContain(NOTE);

    await clickButton(page, 'Export');
    const files = unzipSync(await captureDownload(page, () => clickButton(page, /^ZIP/)));
    const paths = Object.keys(files);
    expect(paths.join()).toMatch(/Poster\.png.*Quiz 1 Question paper\.pdf.*Weakest sheet\.pdf/);
    const csvPath = paths.find(path => path.endsWith('.csv'))!;
    expect(strFromU8(files[csvPath])).toContain('PO4,Work in teams');
  });
});

test('a gradebook comes back with the exam’s column filled', async ({ page }) => {
  await clickButton(page, /^Midterm analysis/);
  await page.waitForURL(/\/exams\//);
  await page.goto(page.url().replace(/(\/exams\/[^/]+).*/, '$1/gradebook'));
  const header = 'Student,ID,SIS User ID,Midterm (81)\nPoints Possible,,,20.00\n';
  const buildFile = (grade: string) =>
    `${header}"Tolland, Mira",7,20240101,${grade}\n"Guest, Ada",8,555,\n`;
  await chooseFile(page, 'Choose the gradebook', 'grades.csv', buildFile(''));
  await expect(getVisibleText(page, '1 grade filled')).toBeVisible();
  await expect(getVisibleText(page, 'is not in this gradebook').first()).toBeVisible();
  const bytes = await captureDownload(page, () => clickButton(page, 'Save file'));
  expect(bytes.toString()).toBe(buildFile('20.00'));
});
