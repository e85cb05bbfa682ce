import sharp from 'sharp';
import { expect, test } from 'vitest';
import { listBrokenFormulas, typesetTextSchema } from '../../../src/domain/richText/typesetText';
import { typesetMarkup } from '../../../src/services/richText/typesetMarkup';
import { createDocumentContext } from '../../support/createDocumentContext';

const { loadFont } = createDocumentContext();
const PIXELS_PER_EM = 50;

test.each([
  '\\frac{\\sqrt{x^2 + 1}}{2}',
  '\\begin{pmatrix} 1 & 2 \\\\ 3 & 4 \\\\ 5 & 6 \\\\ 7 & 8 \\end{pmatrix}',
  '\\text{eğer если}',
  '\\mathbb{R^3}',
])('the drawn path of %s fills its stated box', async tex => {
  const [block] = typesetTextSchema.parse(await typesetMarkup(`$$${tex}$$`, loadFont));
  if (block.kind !== 'display')
    throw new Error(`Formula was not typeset: ${JSON.stringify(block)}`);
  const { path, width, height, depth } = block.formula;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="500" height="500" viewBox="-1000 -5000 10000 10000"><path d="${path}"/></svg>`;
  const { info } = await sharp(Buffer.from(svg)).trim().toBuffer({ resolveWithObject: true });
  expect(info.width / PIXELS_PER_EM / width).toBeCloseTo(0.92, 0.7);
  expect(info.height / PIXELS_PER_EM / (height + depth)).toBeCloseTo(0.95, 0.7);
});

test.each([
  '\\frac{1}{',
  '\\unknown',
  '\\href{javascript:alert(1)}{x}',
  '\\require{html}',
  '\\rule{9999em}{1em}',
])('%s is reported as broken and keeps its source', async tex => {
  expect(listBrokenFormulas(await typesetMarkup(`$${tex}$`, loadFont))).toMatchObject([
    { text: tex },
  ]);
});
