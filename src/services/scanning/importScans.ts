import { createDuplicateDetector } from '../../domain/grading/repeatedScans';
import type { GreyImage } from '../../domain/image/greyImage';
import { isBlankPage } from '../../domain/image/isBlankPage';
import { saveDraft } from '../grading/results';
import type { Workspace } from '../workspace/createWorkspace';
import { checkBatchLimits, type ScanBatch } from './checkBatchLimits';
import { createPageReader, type ScanRefusal } from './createPageReader';
import {
  canBeBackSide,
  type FileRefusal,
  forEachPage,
  isPdfFile,
  openScanFile,
} from './openScanFile';

export type ImportRefusal = ScanRefusal | FileRefusal;

interface RejectedPage {
  fileName: string;
  /** Counted from 1. Null for a picture, and for a PDF that could not be opened. */
  pageNumber: number | null;
  refusal: ImportRefusal;
}

/** `duplicate` is a page that is certainly saved already. */
type PageOutcome = 'saved' | 'duplicate' | 'blank';

export interface ImportProgress {
  totalPageCount: number;
  completedPageCount: number;
  pageCounts: Record<PageOutcome, number>;
  rejects: RejectedPage[];
}

interface ImportInput extends ScanBatch {
  onProgress(progress: ImportProgress): void;
}

async function importFiles(workspace: Workspace, input: ImportInput): Promise<ImportProgress> {
  const { images, examId, files, signal, onProgress } = input;
  const results = await workspace.listRecords('sheetResult', { examId });
  const scannedResults = results.filter(result => result.pages.length > 0);
  const isDuplicate = createDuplicateDetector(scannedResults);
  const totalPageCount = await checkBatchLimits(workspace, input, scannedResults.length);
  const readPage = await createPageReader(workspace, images, examId);

  let progress: ImportProgress = {
    totalPageCount,
    completedPageCount: 0,
    pageCounts: { saved: 0, duplicate: 0, blank: 0 },
    rejects: [],
  };
  function recordOutcome(
    fileName: string,
    pageNumber: number | null,
    outcome: PageOutcome | ImportRefusal,
  ) {
    const { completedPageCount, pageCounts, rejects } = progress;
    const change =
      typeof outcome === 'string'
        ? { pageCounts: { ...pageCounts, [outcome]: pageCounts[outcome] + 1 } }
        : { rejects: [...rejects, { fileName, pageNumber, refusal: outcome }] };
    progress = { ...progress, ...change, completedPageCount: completedPageCount + 1 };
    onProgress(progress);
  }

  async function importPage(
    image: GreyImage | null,
    pageIndex: number,
  ): Promise<PageOutcome | ImportRefusal> {
    if (!image) return { cause: 'unreadable-file' };
    if (canBeBackSide(pageIndex) && isBlankPage(image)) return 'blank';
    const scan = await readPage(image);
    if (!scan.ok) return scan;
    if (isDuplicate(scan.value.result)) return 'duplicate';
    await saveDraft(workspace, scan.value);
    return 'saved';
  }

  onProgress(progress);
  for (const file of files) {
    if (signal.aborted) break;
    const opened = await openScanFile(images, file);
    if (!opened.ok) {
      recordOutcome(file.name, null, opened);
      continue;
    }
    await forEachPage(opened.value, signal, async (image, pageIndex) => {
      const pageNumber = isPdfFile(file) ? pageIndex + 1 : null;
      recordOutcome(file.name, pageNumber, await importPage(image, pageIndex));
    });
  }
  return progress;
}

/**
 * Reads and saves photos and PDF pages one at a time, each in its own transaction, so that memory
 * does not grow and an interruption loses no saved sheet. Aborting resolves with what was done.
 */
export async function importScans(
  workspace: Workspace,
  input: ImportInput,
): Promise<ImportProgress> {
  try {
    return await importFiles(workspace, input);
  } finally {
    await Promise.all(input.files.map(file => file.release()));
  }
}
