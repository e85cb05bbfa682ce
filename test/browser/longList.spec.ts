import { expect, test } from '@playwright/test';
import { clickButton, openTab } from './support/controls';
import { signInToDemo } from './support/signIn';

const MAX_RENDERED_ROW_COUNT = 40;

test('a long list keeps its position and its few rows while another screen covers it', async ({
  page,
}) => {
  await page.addInitScript('globalThis.demoSize = { studentCount: 60, minQuestionCount: 300 }');
  await signInToDemo(page);
  await openTab(page, 'Bank');
  const rowCaptions = page.getByText(/^Week \d+ · LO/);
  await rowCaptions.first().hover();
  await page.mouse.wheel(0, 9000);
  await expect(page.getByRole('searchbox')).not.toBeInViewport();
  const getCentreRowText = () =>
    page.evaluate(() => {
      const rows = [400, 420].map(y => document.elementFromPoint(200, y)?.closest('button'));
      return rows.find(Boolean)?.innerText.match(/Week \d+ · LO\d/)?.[0];
    });
  await expect.poll(getCentreRowText).toBeDefined();
  const expectedText = await getCentreRowText();

  await clickButton(page, 'New question');
  await clickButton(page, 'Back');

  await expect.poll(getCentreRowText).toBe(expectedText);
  expect(await rowCaptions.count()).toBeLessThan(MAX_RENDERED_ROW_COUNT);
});
