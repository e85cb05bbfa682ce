import { expect, test } from '@playwright/test';
import { clickButton } from './support/controls';
import { createCourse } from './support/courses';
import { signIn } from './support/signIn';

const COURSE_CODE = /^[A-Z]{3}\d{3}/;

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await createCourse(page);
  await createCourse(page, 'PHY112', 'Mechanics');
  await clickButton(page, 'New course');
});

test('acceptance 10: a third course on the free tier shows the upgrade prompt and is not created', async ({
  page,
}) => {
  const prompt = page.getByRole('dialog', { name: 'Upgrade to Pro' });
  await expect(prompt).toContainText('The free plan holds 2 courses.');
  await clickButton(prompt, 'Not now');
  await expect(page.getByRole('group', { name: COURSE_CODE })).toHaveCount(2);
});

test('upgrading removes the limit', async ({ page }) => {
  await clickButton(page, 'See Pro');
  await clickButton(page, 'Upgrade to Pro');
  await page.getByRole('heading', { name: 'You are on Pro' }).waitFor();
  await clickButton(page, 'Back');
  await createCourse(page, 'CHE103', 'Chemistry');
  await expect(page.getByRole('group', { name: COURSE_CODE })).toHaveCount(3);
});
