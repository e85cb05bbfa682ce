import { expect, it, vi } from 'vitest';
import { listIdentityAreas } from '../../../src/domain/sheet/layout';
import { buildMarkedCopy } from '../../../src/services/grading/markedCopy/buildMarkedCopy';
import { editResult } from '../../../src/services/grading/results';
import { createDocumentContext } from '../../support/createDocumentContext';
import { createScanningFixture } from '../../support/createScanningFixture';
import { nodeImageCodec } from '../../support/nodeImageCodec';
import { countDarkPixels, extractPdfText, renderPdfPages } from '../../support/renderPdf';

/** A perfect sheet whose number was corrected from 9001 and whose first answer was erased. */
async function buildCopy(anonymousLabel?: string) {
  const { workspace, layout, saveSheet, loadExam } = await createScanningFixture();
  const scanned = await saveSheet({ studentNumber: '9001' });
  const { id: resultId } = await editResult(workspace, {
    resultId: scanned.id,
    edit: { kind: 'number', studentNumber: '1001' },
  });
  await editResult(workspace, {
    resultId,
    edit: { kind: 'bubbles', answerIndex: 0, markedIndexes: [] },
  });
  const { exam, gradedResults } = await loadExam();
  const images = { ...nodeImageCodec, encodeJpeg: vi.fn(nodeImageCodec.encodeJpeg) };
  const input = { workspace, images, exam, gradedResult: gradedResults[0], anonymousLabel };
  const bytes = await buildMarkedCopy(createDocumentContext(), input);
  const storedPicture = (await workspace.readFile(scanned.pages[0].fileId))!;
  return { bytes, text: (await extractPdfText(bytes)).join(' '), images, layout, storedPicture };
}

it('names the student, the score and each correction', async () => {
  const { text } = await buildCopy();
  expect(text).toContain('Mira Tolland');
  expect(text).toContain('19/20');
  expect(text).toContain('Student number changed from 9001 to 1001');
  expect(text).toMatch(/Question 1 changed from [A-D] to Blank/);
});

it('shows the scanned page', async () => {
  const [page] = await renderPdfPages((await buildCopy()).bytes, { pageNumbers: [1] });
  expect(countDarkPixels(page, { x: 0, y: 200, width: page.width, height: 800 })).toBeGreaterThan(
    5000,
  );
});

it('leaves name and numbers out of the text of an anonymous copy', async () => {
  const { text } = await buildCopy('Highest score');
  expect(text).toContain('Highest score');
  expect(text).not.toMatch(/Mira|1001|9001/);
});

it('embeds only a masked picture in an anonymous copy', async () => {
  const { bytes, images, layout, storedPicture } = await buildCopy('Highest score');
  expect(Buffer.from(bytes).includes(Buffer.from(storedPicture.bytes))).toBe(false);
  const [[embedded]] = images.encodeJpeg.mock.calls;
  const toPixels = (lengthMm: number) => Math.round((lengthMm * embedded.width) / layout.width);
  for (const { x, y, width, height } of listIdentityAreas(layout.pages[0])) {
    const region = {
      x: toPixels(x),
      y: toPixels(y),
      width: toPixels(width),
      height: toPixels(height),
    };
    expect(countDarkPixels({ ...embedded, encodePng: vi.fn() }, region)).toBe(0);
  }
});
