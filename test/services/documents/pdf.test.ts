import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createPdfDocument } from '../../../src/services/documents/pdf/createPdfDocument';
import type { FontFace } from '../../../src/services/documents/pdf/types';
import { createDocumentContext } from '../../support/createDocumentContext';
import { countDarkPixels, extractPdfText, renderPdfPages } from '../../support/renderPdf';

const BLACK = '#000000';
const STYLE = { size: 10 };

async function createTestDocument(faces: FontFace[] = []) {
  const missingCharacters: string[] = [];
  const context = createDocumentContext({
    reportMissingCharacters: characters => missingCharacters.push(...characters),
  });
  const pdf = await createPdfDocument(context, { title: 'Test', faces });
  const renderPage = async () => (await renderPdfPages(await pdf.save(), { dpi: 72 }))[0];
  return { pdf, page: pdf.addPage(), missingCharacters, renderPage };
}

describe('text', () => {
  test('Turkish, Greek and Cyrillic text can be extracted', async () => {
    const { pdf, page } = await createTestDocument();
    page.drawText('Işığı ölç Ωμέγα Предел ≤ ∞', { x: 20, y: 40, size: 12 });
    expect(await extractPdfText(await pdf.save())).toEqual(['Işığı ölç Ωμέγα Предел ≤ ∞']);
  });

  test.each(['regular', 'bold', 'italic', 'boldItalic', 'mono'] as const)(
    'every glyph of the %s face survives subsetting',
    async face => {
      const { page, renderPage } = await createTestDocument([face]);
      const characters = [...'AgİşğΩέЖй∮⊗7'];
      characters.forEach((character, index) => {
        page.drawText(character, { x: 5 + index * 45, y: 40, size: 30, face });
      });
      const rendered = await renderPage();
      const blankCharacters = characters.filter(
        (_, index) => !countDarkPixels(rendered, { x: index * 45, y: 0, width: 45, height: 60 }),
      );
      expect(blankCharacters).toEqual([]);
    },
  );

  test('characters outside the font and right-to-left letters are reported', async () => {
    const { page, missingCharacters } = await createTestDocument();
    page.drawText('a\u200b\t漢 ש', { x: 20, y: 40, size: 12 });
    expect(missingCharacters).toEqual(['漢', 'ש']);
  });

  test('wrapping breaks at spaces and newlines', async () => {
    const { pdf } = await createTestDocument();
    const maxWidth = pdf.measureText('one two ', STYLE);
    expect(pdf.wrapText('one two three\nsix', STYLE, maxWidth)).toEqual([
      'one two',
      'three',
      'six',
    ]);
  });

  test('wrapping splits a word that is wider than the line', async () => {
    const { pdf } = await createTestDocument();
    const maxWidth = pdf.measureText('0000', STYLE);
    expect(pdf.wrapText('0123456789', STYLE, maxWidth)).toEqual(['0123', '4567', '89']);
  });

  test('truncation ends in an ellipsis within the width', async () => {
    const { pdf } = await createTestDocument();
    expect(pdf.truncateText('0123456789', STYLE, pdf.measureText('012…', STYLE))).toBe('012…');
  });
});

describe('drawing', () => {
  test('Letter landscape is 792 by 612 points', async () => {
    const context = createDocumentContext({ paperSize: 'letter' });
    const pdf = await createPdfDocument(context, { title: 'Test', orientation: 'landscape' });
    pdf.addPage();
    const pages = await renderPdfPages(await pdf.save(), { dpi: 72 });
    expect(pages).toMatchObject([{ width: 792, height: 612 }]);
  });

  test('a form is drawn scaled, from the top left corner', async () => {
    const { pdf, page, renderPage } = await createTestDocument();
    const form = pdf.createForm({ width: 10, height: 10 }, canvas =>
      canvas.drawPath('M0 0h10v5H0z', { fill: BLACK }),
    );
    page.drawForm(form, { x: 100, y: 50, scale: 2 });
    const rendered = await renderPage();
    expect(countDarkPixels(rendered, { x: 100, y: 50, width: 20, height: 10 })).toBe(200);
    expect(countDarkPixels(rendered)).toBe(200);
  });

  test('a circle covers the area that its radius gives', async () => {
    const { page, renderPage } = await createTestDocument();
    page.drawCircle({ x: 200, y: 200, radius: 100 }, { fill: BLACK });
    expect(countDarkPixels(await renderPage()) / 100 ** 2).toBeCloseTo(Math.PI, 1);
  });

  test.each(['png', 'jpeg'] as const)('a %s picture is drawn upright', async format => {
    const { pdf, page, renderPage } = await createTestDocument();
    const darkTopHalf = Buffer.alloc(256, 255).fill(0, 0, 128);
    const image = sharp(darkTopHalf, { raw: { width: 16, height: 16, channels: 1 } });
    const picture = await pdf.embedPicture(await image.toFormat(format).toBuffer());
    page.drawPicture(picture, { x: 0, y: 0, width: 32, height: 32 });
    expect(countDarkPixels(await renderPage(), { x: 2, y: 2, width: 10, height: 10 })).toBe(100);
  });
});
