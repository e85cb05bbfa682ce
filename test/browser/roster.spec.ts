import { expect, test } from '@playwright/test';
import { buildWorkbook } from '../support/buildWorkbook';
import { chooseFile } from './support/chooseFile';
import { clickButton, fillField, getVisibleText } from './support/controls';
import { createCourse, openCourse } from './support/courses';
import { pasteRoster } from './support/roster';
import { signIn } from './support/signIn';

test.beforeEach(({ page }) => signIn(page));

test('a new course takes pasted and typed students, with unique numbers', async ({ page }) => {
  await clickButton(page, 'New course');
  await fillField(page, 'Code', 'MAT101');
  await fillField(page, 'Course name', 'Calculus I');
  await fillField(page, 'Paste a class list', '001,Ada Brenn\n001,Emre Şahin');
  await expect(page.getByRole('alert')).toContainText('001 appears twice, on lines 1 and 2');

  await fillField(page, 'Paste a class list', '001,Ada Brenn\n002,Emre Şahin');
  await clickButton(page, 'Type in a student');
  await fillField(page, 'Student number, row 1', '002');
  await fillField(page, 'Name, row 1', 'Yuki Mori');
  await clickButton(page, 'Create course');
  await expect(page.getByRole('alert')).toContainText('has that number');

  await fillField(page, 'Student number, row 1', '003');
  await clickButton(page, 'Create course');
  await expect(page.getByRole('group', { name: 'MAT101' })).toContainText('3 students');
});

test('flow: class list', async ({ page }) => {
  await createCourse(page);
  await openCourse(page);
  await pasteRoster(page, ['00001,Ada Brenn', '00002,Emre Şahin']);

  const rowsXml = [2, 3]
    .map((number, index) => `<row><c s="1"><v>${number}</v></c><c t="s"><v>${index}</v></c></row>`)
    .join('');
  const sharedStrings = ['<t>Emre Şahin</t>', '<t>Yuki Mori</t>'];
  const bytes = buildWorkbook({ sheets: [{ name: 'List', rowsXml }], sharedStrings });
  await clickButton(page, '2 students');
  await clickButton(page, 'Import a list');
  await chooseFile(page, 'Choose an Excel or CSV file', 'list.xlsx', bytes);
  await expect(page.getByRole('group', { name: '1 joining' })).toBeVisible();
  await expect(page.getByRole('group', { name: '1 leaving' })).toBeVisible();
  await clickButton(page, 'Save list');

  await clickButton(page, 'Edit Emre Şahin');
  await fillField(page, 'Student number', '00020');
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Emre Şahin 00020' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Yuki Mori 00003' })).toBeVisible();
  await expect(getVisibleText(page, 'Ada Brenn')).toHaveCount(0);

  await page.getByRole('searchbox').fill('sahin');
  await expect(getVisibleText(page, 'Yuki Mori')).toHaveCount(0);
  await clickButton(page, 'Emre Şahin 00020');
  await expect(page).toHaveURL(/00020/);
});
