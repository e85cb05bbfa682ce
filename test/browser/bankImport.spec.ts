import { expect, test } from '@playwright/test';
import {
  createMoodleCategory,
  createMoodleQuestion,
  createMoodleQuiz,
  createTestPicture,
} from '../support/banks';
import { extractPdfText, renderPdfPages } from '../support/renderPdf';
import { chooseFile } from './support/chooseFile';
import { captureDownload, clickButton, getVisibleText, openTab } from './support/controls';
import { createCourse, openCourse } from './support/courses';
import { exportPaper, generateExam, readAnswerKey } from './support/exams';
import { signIn } from './support/signIn';

async function createBankFile(): Promise<string> {
  const files = `<file name="plot.png">${(await createTestPicture('black')).toString('base64')}</file>`;
  return createMoodleQuiz(
    createMoodleCategory('$course$/top/Integrals'),
    createMoodleQuestion('<p>Evaluate \\(\\int_0^1 \\frac{x}{2}\\,dx\\).</p>'),
    createMoodleQuestion(
      '<p>Eğrinin altındaki alan?</p><img src="@@PLUGINFILE@@/plot.png" width="192">',
      { files },
    ),
    createMoodleQuestion(
      '<p>Найдите \\[\\det\\begin{pmatrix}1 &amp; 2 \\\\ 3 &amp; 4\\end{pmatrix}\\]</p>',
    ),
    '<question type="essay"><name><text>Discuss Riemann sums</text></name></question>',
  );
}

test('flow: imported bank to paper', async ({ page }) => {
  await signIn(page);
  await createCourse(page);
  await openTab(page, 'Bank');

  await test.step('the preview accounts for every question', async () => {
    await clickButton(page, 'Import questions');
    await chooseFile(page, 'Choose a file', 'bank.xml', await createBankFile());
    await expect(getVisibleText(page, '3 of 4 selected')).toBeVisible();
    await openTab(page, 'Skipped');
    await expect(getVisibleText(page, 'Discuss Riemann sums')).toBeVisible();
    await expect(getVisibleText(page, 'It is not multiple choice')).toBeVisible();
    await clickButton(page, 'Import');
    await expect(page.getByRole('img', { name: '∫₀¹ x/2 dx' })).toBeVisible();
  });

  await test.step('its export is recognised as already in the bank', async () => {
    await clickButton(page, 'Export');
    const exported = await captureDownload(page, () => clickButton(page, /^Moodle XML/));
    await clickButton(page, 'Import questions');
    await chooseFile(page, 'Choose a file', 'export.xml', exported);
    await expect(getVisibleText(page, '0 of 3 selected')).toBeVisible();
    await clickButton(page, 'Back');
    await clickButton(page, 'Discard');
  });

  await test.step('the paper has its text, picture and keys', async () => {
    await openTab(page, 'Courses');
    await openCourse(page);
    await generateExam(page, { bookletCount: 1 });
    const key = await readAnswerKey(page);
    const paper = await exportPaper(page);

    const text = (await extractPdfText(paper)).join(' ').replace(/\s+/g, ' ');
    expect(text).toContain('Eğrinin altındaki alan?');
    expect(text).toContain('Найдите');
    expect(text).not.toContain('\\');
    expect([...text.matchAll(/([AB])\W* Right/g)].map(match => match[1])).toEqual(key);

    // The picture is the only solid black area, and covers two square inches.
    const [{ pixels }] = await renderPdfPages(paper, { dpi: 50 });
    expect(pixels.filter(grey => grey === 0).length).toBeGreaterThan(1.9 * 50 * 50);
  });
});
