import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { en } from '../../../src/locales/en';

const UNTRANSLATED_TEXT = new RegExp(
  `\\b(${Object.keys(en).join('|')})\\.[a-z]\\w+|{{|\\bundefined\\b|\\bNaN\\b`,
  'g',
);

async function findAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode stays in the page, which is much faster, and the app has no frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.map(({ id, nodes }) => `axe ${id}: ${nodes[0].html}`);
}

/** Finds text and controls that cross the window's edge outside a horizontal scroll view. */
function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const isInHorizontalScroller = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        isInHorizontalScroller(element.parentElement));
    return [...document.querySelectorAll('[dir=auto], [role], input')]
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        const isOutside = left < -1 || right > innerWidth + 1;
        return (
          isOutside &&
          element.checkVisibility({ visibilityProperty: true }) &&
          !isInHorizontalScroller(element)
        );
      })
      .map(element => `overflow: ${element.textContent || element.ariaLabel}`);
  });
}

async function findUntranslatedText(page: Page): Promise<string[]> {
  const text = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label]')].map(element => element.ariaLabel);
    return [document.body.innerText, ...labels].join('\n');
  });
  return [...text.matchAll(UNTRANSLATED_TEXT)].map(([match]) => `untranslated: ${match}`);
}

/** Lists the accessibility violations, overflow and untranslated keys of the current screen. */
export async function auditScreen(page: Page): Promise<string[]> {
  return [
    ...(await findAxeViolations(page)),
    ...(await findHorizontalOverflow(page)),
    ...(await findUntranslatedText(page)),
  ];
}

/** Returns a list that grows with every console error and uncaught exception of `page`. */
export function collectPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(`${page.url()}: ${error.message}`));
  page.on('console', message => {
    if (message.type() === 'error') errors.push(`${page.url()}: ${message.text()}`);
  });
  return errors;
}
