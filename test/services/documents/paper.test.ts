import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createRange } from '../../../src/domain/common/collections';
import { DEFAULT_PAPER_SETTINGS } from '../../../src/domain/exam/records';
import { buildAnswerKey } from '../../../src/domain/grading/answerKey';
import { buildPaperPdf } from '../../../src/services/documents/paper/buildPaperPdf';
import type { PaperInput } from '../../../src/services/documents/paper/paperContext';
import { buildPaperInput } from '../../support/buildPaperInput';
import { buildItem } from '../../support/buildRecords';
import { createDocumentContext } from '../../support/createDocumentContext';
import { countDarkPixels, extractPdfText, renderPdfPages } from '../../support/renderPdf';

const context = createDocumentContext({ institution: 'Boğaziçi Üniversitesi' });

function buildItems(count: number) {
  return createRange(count).map(index =>
    buildItem(`q${index}`, {
      stem: `Start${index}. ${'Some words of a stem. '.repeat(index % 7)}`,
      options: ['right', 'x', 'y', 'z'].map(name => `${name}${index}.`),
    }),
  );
}

async function extractPages(input: PaperInput): Promise<string[]> {
  return extractPdfText(await buildPaperPdf(context, input));
}

async function renderStem(stem: string, overrides: Partial<PaperInput> = {}) {
  const input = buildPaperInput([buildItem('q', { stem })], overrides);
  return (await renderPdfPages(await buildPaperPdf(context, input), { dpi: 144 }))[0];
}

test('the heading names the institution, course, date, duration and instructions', async () => {
  const settings = {
    columnCount: 1 as const,
    durationMinutes: 90,
    instructions: 'No calculators.',
  };
  const [page] = await extractPages(buildPaperInput(buildItems(2), { settings }));
  expect(page).toMatch(
    /^Boğaziçi Üniversitesi MAT101 Calculus I · Spring 2027 Midterm 12 Apr 2027 · 90 minutes · 2 questions · 2 points .* No calculators\./,
  );
});

test('negative marking is announced', async () => {
  const [page] = await extractPages(buildPaperInput(buildItems(1), { penaltyDivisor: 4 }));
  expect(page).toContain('A wrong answer costs 1/4');
});

test('a one-page booklet is followed by a blank page, so that the next starts on a new leaf', async () => {
  const pages = await extractPages(buildPaperInput(buildItems(3), { bookletCount: 2 }));
  expect(pages.map(page => page.includes('Page 1 of 1'))).toEqual([true, false, true, false]);
});

test('every page has its booklet letter and its number within the booklet', async () => {
  const pages = await extractPages(buildPaperInput(buildItems(24), { bookletCount: 2 }));
  expect(pages.map(page => /Booklet (\w).*Page (\d of \d)/.exec(page)?.slice(1).join(' '))).toEqual(
    ['A 1 of 2', 'A 2 of 2', 'B 1 of 2', 'B 2 of 2'],
  );
});

describe.each([
  ['two columns', {}],
  ['one column', { settings: { ...DEFAULT_PAPER_SETTINGS, columnCount: 1 as const } }],
  ['large print', { isLargePrint: true }],
])('in %s', (_, layout) => {
  test("each question is whole on one page, with its right option at the key's letter", async () => {
    const input = buildPaperInput(buildItems(40), { ...layout, bookletCount: 2 });
    const printedKeys = (await extractPages(input)).flatMap(page =>
      [...page.matchAll(/(\d+)\. \(1 point\) Start(\d+)\.[^)]*?((?: [A-D]\) [a-z]+\2\.){4})/g)].map(
        ([, number, index, options]) => `${number} q${index} ${/(\w)\) right/.exec(options)?.[1]}`,
      ),
    );
    const expectedKeys = [...buildAnswerKey(input.generation).entriesByBooklet.values()].flatMap(
      entries =>
        entries.map(
          ({ item, optionOrder }, index) =>
            `${index + 1} ${item.id} ${'ABCD'[optionOrder.indexOf(0)]}`,
        ),
    );
    expect(printedKeys).toEqual(expectedKeys);
  });

  test('a question taller than a page prints every line', async () => {
    const lines = createRange(150).map(index => `line${index}`);
    const pages = await extractPages(
      buildPaperInput([buildItem('q', { stem: lines.join('\n') })], layout),
    );
    expect(pages.join(' ').match(/line\d+/g)).toEqual(lines);
  });

  test.each([
    ['sum', createRange(60).join('+')],
    ['fraction', `\\frac{${createRange(60).join('+')}}{2}`],
  ])('a %s wider than the page stays inside the right margin', async (_name, tex) => {
    const page = await renderStem(`$$${tex}$$`, layout);
    expect(
      countDarkPixels(page, { x: page.width - 78, y: 0, width: 78, height: page.height }),
    ).toBe(0);
  });
});

test('a formula that is broken across lines keeps all its ink, fraction bars included', async () => {
  async function measureInk(termCount: number): Promise<number> {
    const tex = `${'\\frac{\\qquad}{}+'.repeat(termCount)}x`;
    const { pixels } = await renderStem(`$$${tex}$$`, { isLargePrint: true });
    return pixels.reduce((ink, pixel) => ink + 255 - pixel, 0);
  }
  const baseInk = await measureInk(0);
  const unbrokenInk = (await measureInk(5)) - baseInk;
  const brokenInk = (await measureInk(20)) - baseInk;
  expect(brokenInk / (4 * unbrokenInk)).toBeCloseTo(1, 1);
});

test('narrow options that are each taller than a page print every line', async () => {
  const lines = createRange(320).map(index => `n${index}`);
  const options = createRange(4).map(index => lines.slice(index * 80, (index + 1) * 80).join('\n'));
  const pages = await extractPages(
    buildPaperInput([buildItem('q', { options, keepOptionOrder: true })]),
  );
  expect(pages.join(' ').match(/\bn\d+/g)).toEqual(lines);
});

test('a picture is drawn at its stated size', async () => {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'black' } });
  const picture = {
    name: 'square.png',
    mimeType: 'image/png',
    bytes: await image.png().toBuffer(),
  };
  const layout = {
    settings: { ...DEFAULT_PAPER_SETTINGS, columnCount: 1 as const },
    readFile: async () => picture,
  };
  const addedInk =
    countDarkPixels(await renderStem('See\n![](picture:square 96x96)', layout)) -
    countDarkPixels(await renderStem('See', layout));
  expect(Math.sqrt(addedInk) / 144).toBeCloseTo(1, 1);
});

test('a picture that is not on the device stops the export', async () => {
  await expect(renderStem('![](picture:absent 96x96)')).rejects.toMatchObject({
    messageKey: 'exams.errors.pictureMissing',
  });
});
