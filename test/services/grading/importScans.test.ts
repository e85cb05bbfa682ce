import { expect, it, vi } from 'vitest';
import { createRange } from '../../../src/domain/common/collections';
import { FREE_PLAN, PlanLimitError } from '../../../src/domain/plan/plan';
import type { PickedFile } from '../../../src/platform/types/files';
import { importScans } from '../../../src/services/scanning/importScans';
import { buildScannedPdf, tearPage } from '../../support/buildScannedPdf';
import { createScanningFixture } from '../../support/createScanningFixture';
import { buildPickedFile, nodeImageCodec } from '../../support/nodeImageCodec';

const CORRUPT_BYTES = new Uint8Array([1, 2, 3]);

async function createImportFixture(options?: Parameters<typeof createScanningFixture>[0]) {
  const fixture = await createScanningFixture(options);
  const { workspace, examId, drawSheet } = fixture;

  function importFiles(files: PickedFile[], abortAfterPageCount = Infinity) {
    const controller = new AbortController();
    return importScans(workspace, {
      images: nodeImageCodec,
      examId,
      files,
      signal: controller.signal,
      onProgress: progress =>
        progress.completedPageCount >= abortAfterPageCount && controller.abort(),
    });
  }
  const buildBatch = async () =>
    buildPickedFile(
      'batch.pdf',
      await buildScannedPdf(
        ['1001', '1002', '1003'].map(studentNumber => drawSheet({ studentNumber })),
      ),
    );
  async function buildDuplexScan() {
    const front = drawSheet();
    const back = { ...front, pixels: front.pixels.map(() => 250) };
    return buildPickedFile('duplex.pdf', await buildScannedPdf([front, back]));
  }
  return { ...fixture, importFiles, buildBatch, buildDuplexScan };
}

it('names the page of a torn sheet, and saves the others', async () => {
  const { importFiles, drawSheet } = await createImportFixture();
  const pages = [
    drawSheet(),
    tearPage(drawSheet({ studentNumber: '1002' })),
    drawSheet({ studentNumber: '1003' }),
  ];
  expect(
    await importFiles([buildPickedFile('batch.pdf', await buildScannedPdf(pages))]),
  ).toMatchObject({
    pageCounts: { saved: 2 },
    rejects: [{ fileName: 'batch.pdf', pageNumber: 2, refusal: { cause: 'markers-not-found' } }],
  });
});

it('skips the blank back of a sheet', async () => {
  const { importFiles, buildDuplexScan } = await createImportFixture();
  expect(await importFiles([await buildDuplexScan()])).toMatchObject({
    pageCounts: { saved: 1, blank: 1 },
    rejects: [],
  });
});

it.each(['broken.pdf', 'broken.jpg'])(
  'refuses the corrupt file %s by name, and goes on',
  async fileName => {
    const { importFiles, buildBatch } = await createImportFixture();
    expect(
      await importFiles([buildPickedFile(fileName, CORRUPT_BYTES), await buildBatch()]),
    ).toMatchObject({
      pageCounts: { saved: 3 },
      rejects: [{ fileName, pageNumber: null, refusal: { cause: 'unreadable-file' } }],
    });
  },
);

it('refuses another exam’s sheet with that exam’s name', async () => {
  const { importFiles, drawSheet, printExam } = await createImportFixture();
  const photo = await nodeImageCodec.encodeJpeg(drawSheet({}, 0, await printExam('Final')), 80);
  expect(await importFiles([buildPickedFile('other-exam.jpg', photo)])).toMatchObject({
    pageCounts: { saved: 0 },
    rejects: [
      {
        fileName: 'other-exam.jpg',
        refusal: { cause: 'other-exam', otherExamName: 'MAT101 Final' },
      },
    ],
  });
});

it('keeps the sheets that were saved before it was cancelled', async () => {
  const { importFiles, buildBatch, loadExam } = await createImportFixture();
  await importFiles([await buildBatch()], 2);
  expect((await loadExam()).results).toHaveLength(2);
});

it('adds nothing twice when a file is imported again', async () => {
  const { importFiles, buildBatch } = await createImportFixture();
  const batch = await buildBatch();
  await importFiles([batch], 2);
  expect((await importFiles([batch])).pageCounts).toEqual({ saved: 1, duplicate: 2, blank: 0 });
});

it('reports the free limit before it saves anything', async () => {
  const { workspace, importFiles, buildBatch } = await createImportFixture({ plan: FREE_PLAN });
  await workspace.runTransaction(transaction => transaction.countScannedSheets(98));
  await expect(importFiles([await buildBatch()])).rejects.toBeInstanceOf(PlanLimitError);
  expect(await workspace.countRecords('sheetResult')).toBe(0);
});

it('does not count blank backs against the free limit', async () => {
  const { workspace, importFiles, buildDuplexScan } = await createImportFixture({
    plan: FREE_PLAN,
  });
  await workspace.runTransaction(transaction => transaction.countScannedSheets(99));
  expect((await importFiles([await buildDuplexScan()])).pageCounts.saved).toBe(1);
});

it('refuses more than 1,000 pages, and releases every file', async () => {
  const { importFiles } = await createImportFixture();
  const release = vi.fn();
  const files = createRange(1001).map(index => ({
    ...buildPickedFile(`${index}.jpg`, CORRUPT_BYTES),
    release,
  }));
  await expect(importFiles(files)).rejects.toMatchObject({
    messageKey: 'scanning.import.tooManyPages',
  });
  expect(release).toHaveBeenCalledTimes(1001);
});
