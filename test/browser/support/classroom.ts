import { type Page, test as baseTest } from '@playwright/test';
import { clickButton, fillField, getVisibleText } from './controls';

/** Adds `openDevice`, which opens a URL in a browser context of its own. */
export const test = baseTest.extend<{ openDevice(url: string): Promise<Page> }>({
  async openDevice({ browser }, use) {
    const pages: Page[] = [];
    await use(async url => {
      const page = await (await browser.newContext()).newPage();
      pages.push(page);
      await page.goto(url);
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
  },
});

export async function readJoinCode(page: Page): Promise<string> {
  return (await page.getByRole('group', { name: /^Join code/ }).innerText()).replace(' ', '');
}

/** Returns the path of a new projector link. */
export async function createProjectorLink(page: Page): Promise<string> {
  await clickButton(page, 'Show on another screen');
  const address = await getVisibleText(page, /\/show\//).innerText();
  await clickButton(page, 'Done');
  return address.slice(address.indexOf('/'));
}

export async function enterIdentity(student: Page, number: string, name: string): Promise<void> {
  await fillField(student, 'Student number', number);
  await fillField(student, 'Full name', name);
}
