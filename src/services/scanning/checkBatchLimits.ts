import { createRange } from '../../domain/common/collections';
import { MAX_BATCH_PAGE_COUNT } from '../../domain/grading/scanLimits';
import { isBlankPage } from '../../domain/image/isBlankPage';
import type { PickedFile } from '../../platform/types/files';
import type { ImageCodec } from '../../platform/types/scanning';
import { UserFacingError } from '../userFacingError';
import type { Workspace } from '../workspace/createWorkspace';
import { canBeBackSide, decodePage, openScanFile } from './openScanFile';

export interface ScanBatch {
  images: ImageCodec;
  examId: string;
  files: readonly PickedFile[];
  signal: AbortSignal;
}

/** A file that cannot be opened counts as one page. */
async function countPages({ images, files, signal }: ScanBatch) {
  let pageCount = 0;
  let backSideCount = 0;
  for (const file of files) {
    if (signal.aborted) break;
    const opened = await openScanFile(images, file);
    const filePageCount = opened.ok ? opened.value.pageCount : 1;
    if (opened.ok) await opened.value.close();
    pageCount += filePageCount;
    if (pageCount > MAX_BATCH_PAGE_COUNT) {
      throw new UserFacingError('scanning.import.tooManyPages', { limit: MAX_BATCH_PAGE_COUNT });
    }
    backSideCount += createRange(filePageCount).filter(canBeBackSide).length;
  }
  return { pageCount, backSideCount };
}

async function countBlankBackSides({ images, files, signal }: ScanBatch): Promise<number> {
  let blankCount = 0;
  for (const file of files) {
    const opened = signal.aborted ? null : await openScanFile(images, file);
    if (!opened?.ok) continue;
    for (const pageIndex of createRange(opened.value.pageCount).filter(canBeBackSide)) {
      if (signal.aborted) break;
      const image = await decodePage(opened.value, pageIndex);
      if (image && isBlankPage(image)) blankCount++;
    }
    await opened.value.close();
  }
  return blankCount;
}

/**
 * Returns the number of pages in `batch`, or throws if it exceeds the page limit or the plan.
 * Up to `scannedCount` of its sheets are assumed to be rescans, which the plan does not count.
 */
export async function checkBatchLimits(
  workspace: Workspace,
  batch: ScanBatch,
  scannedCount: number,
): Promise<number> {
  const { pageCount, backSideCount } = await countPages(batch);
  const layouts = await workspace.listRecords('sheetLayout', { examId: batch.examId });
  const pagesPerSheet = Math.max(1, ...layouts.map(layout => layout.pages.length));

  function assertCapacity(blankCount: number): Promise<void> {
    const sheetCount = Math.ceil((pageCount - blankCount) / pagesPerSheet);
    return workspace.assertCapacity('monthlySheets', Math.max(0, sheetCount - scannedCount));
  }
  const hasCapacity = (blankCount: number) =>
    assertCapacity(blankCount).then(
      () => true,
      () => false,
    );

  // Decoding is slow, so the back sides are examined only when they decide whether the batch fits.
  const dependsOnBackSides = !(await hasCapacity(0)) && (await hasCapacity(backSideCount));
  const blankCount = dependsOnBackSides ? await countBlankBackSides(batch) : 0;
  if (!batch.signal.aborted) await assertCapacity(blankCount);
  return pageCount;
}
