import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

const DEMO_SEED_TIMEOUT_MS = 90_000;

async function readDevMailboxCode(page: Page, address: string): Promise<string> {
  const [{ code }] = await (await page.request.get('/mailbox', { params: { to: address } })).json();
  return code;
}

/** Signs in through the screens, by default to a new account on the free tier. */
export async function signIn(
  page: Page,
  address = `${randomUUID()}@example.edu`,
  readCode = readDevMailboxCode,
): Promise<string> {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Email address' }).fill(address);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.waitFor();
  await codeField.fill(await readCode(page, address));
  await page.getByRole('heading', { name: 'Courses', exact: true }).waitFor();
  return address;
}

/** Signs in to a new Pro account that holds the demo term. */
export async function signInToDemo(page: Page): Promise<string> {
  const address = await signIn(page, `demo+${randomUUID().slice(0, 8)}@marksheaf.test`);
  await expect(page.getByText('Preparing the demo term')).toBeHidden({
    timeout: DEMO_SEED_TIMEOUT_MS,
  });
  return address;
}
