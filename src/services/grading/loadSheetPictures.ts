import type { ScannedPage } from '../../domain/grading/records';
import type { SheetLayout } from '../../domain/sheet/layout';
import type { RecordReader } from '../workspace/recordReader';

export interface SheetPicture {
  layout: SheetLayout;
  pageIndex: number;
  /** Covers exactly the layout's page, upright. */
  jpegBytes: Uint8Array;
}

/** Omits a page whose picture or layout has not been synced to this device yet. */
export async function loadSheetPictures(
  workspace: RecordReader,
  pages: readonly ScannedPage[],
): Promise<SheetPicture[]> {
  const pictures: SheetPicture[] = [];
  for (const { layoutId, pageIndex, fileId } of pages) {
    const layout = await workspace.getRecord('sheetLayout', layoutId);
    const file = await workspace.readFile(fileId);
    if (layout && file) pictures.push({ layout, pageIndex, jpegBytes: file.bytes });
  }
  return pictures;
}
