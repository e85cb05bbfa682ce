import { expect, type Page, test } from '@playwright/test';
import { createTestPicture } from '../support/banks';
import { chooseFile } from './support/chooseFile';
import { clickButton, fillField, getVisibleText, openTab } from './support/controls';
import { createCourse } from './support/courses';
import {
  chooseKey,
  createNumberedQuestions,
  fillQuestion,
  pasteQuestions,
} from './support/questions';
import { signIn } from './support/signIn';

const QUESTION = {
  stem: 'What is $\\frac{6}{3}$?',
  options: ['One', 'Two', 'Three', 'Six'],
  key: 'B',
};

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function runOptionAction(page: Page, letter: string, action: string) {
  await clickButton(page, `Move or remove option ${letter}`);
  await clickButton(page, action);
}

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await createCourse(page);
});

test('acceptance 1: a new course is listed, and its bank is empty', async ({ page }) => {
  await expect(page.getByRole('group', { name: 'MAT101' })).toContainText('14 weeks');
  await openTab(page, 'Bank');
  await expect(page.getByRole('heading', { name: 'No questions yet' })).toBeVisible();
});

test('selected questions are tagged and deleted together', async ({ page }) => {
  await openTab(page, 'Bank');
  await pasteQuestions(page, createNumberedQuestions(3));
  await clickButton(page, 'Select');
  await page.getByRole('checkbox', { name: /What is 1 / }).click();
  await page.getByRole('checkbox', { name: /What is 3 / }).click();
  await clickButton(page, 'Tag');
  await fillField(page, 'Topic', 'Odd');
  await clickButton(page, 'Save');
  await expect(getVisibleText(page, '2 questions updated').first()).toBeVisible();

  await page.getByRole('searchbox').fill('odd');
  await expect(page.getByRole('button', { name: /What is/ })).toHaveCount(2);
  await clickButton(page, 'Select');
  await clickButton(page, 'Select all');
  await clickButton(page, 'Delete');
  await clickButton(page.getByRole('dialog', { name: 'Delete 2 questions?' }), 'Delete');
  await clickButton(page, 'Clear search and filters');
  await expect(page.getByRole('button', { name: /What is/ })).toHaveText([/What is 2 /]);
});

test.describe('question editor', () => {
  test.beforeEach(async ({ page }) => {
    await openTab(page, 'Bank');
    await clickButton(page, 'New question');
  });

  test('acceptance 2: key E on four options is refused with an error on the key', async ({
    page,
  }) => {
    await fillQuestion(page, { ...QUESTION, key: 'E' });
    await clickButton(page, 'Save');
    const keyField = page.getByRole('radiogroup', { name: 'Correct answer' }).locator('..');
    await expect(keyField.getByRole('alert')).toHaveText('The key must be one of the options.');

    await chooseKey(page, 'B');
    await clickButton(page, 'Save');
    await expect(page.getByRole('searchbox', { name: 'Search 1 question' })).toBeVisible();
  });

  test('the key follows its text, and is cleared when its option is removed', async ({ page }) => {
    await fillQuestion(page, QUESTION);
    await runOptionAction(page, 'B', 'Move down');
    await expect(getField(page, 'Option C')).toHaveValue('Two');
    await expect(page.getByRole('radio', { name: 'C', exact: true })).toBeChecked();

    await runOptionAction(page, 'C', 'Remove');
    await expect(getField(page, 'Option C')).toHaveValue('Six');
    await clickButton(page, 'Save');
    await expect(getVisibleText(page, 'Choose the correct answer.')).toBeVisible();
  });

  test('"save and add another" from the keyboard keeps the tags', async ({ page }) => {
    await fillField(page, 'Question', QUESTION.stem);
    await page.keyboard.press('Tab');
    await page.keyboard.press('Control+k');
    for (const [index, letter] of [...'ABCD'].entries()) {
      await expect(getField(page, `Option ${letter}`)).toBeFocused();
      await page.keyboard.insertText(QUESTION.options[index]);
      await page.keyboard.press('Enter');
    }
    await expect(getField(page, 'Topic')).toBeFocused();
    await page.keyboard.insertText('Fractions');
    await fillField(page, 'Week', '3');
    await page.keyboard.press('Control+Shift+Enter');
    await expect(getField(page, 'Question')).toHaveValue('');
    await expect(getField(page, 'Question')).toBeFocused();
    await expect(getField(page, 'Topic')).toHaveValue('Fractions');
    await expect(getField(page, 'Week')).toHaveValue('3');
  });

  test('a broken formula is pointed out', async ({ page }) => {
    await fillField(page, 'Question', 'Simplify $\\frac{1}{$');
    await expect(getVisibleText(page, /cannot be typeset: Missing close brace/)).toBeVisible();
  });

  test('a picture is saved with its question', async ({ page }) => {
    await fillQuestion(page, QUESTION);
    await chooseFile(page, 'Add a picture', 'graph.png', await createTestPicture());
    await fillField(page, 'Description for screen readers', 'A graph');
    await clickButton(page, 'Save');
    await clickButton(page, /What is/);
    await page.getByRole('heading', { name: 'Edit question' }).waitFor();
    await page.reload();
    await expect(page.getByRole('img', { name: 'A graph' }).locator('img')).toHaveAttribute(
      'src',
      /^data:image\/png/,
    );
  });
});
