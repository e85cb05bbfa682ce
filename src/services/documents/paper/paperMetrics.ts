import type { PaperSettings } from '../../../domain/exam/records';
import type { Size } from '../pdf/types';

export const PAGE_MARGIN = 42;
export const COLUMN_GAP = 22;
const LARGE_PRINT_FONT_SIZE = 18;
const FONT_SIZES_BY_COLUMN_COUNT = { 1: 10, 2: 9.6 };

export type PaperMetrics = ReturnType<typeof getPaperMetrics>;

export function getPaperMetrics(pageSize: Size, settings: PaperSettings, isLargePrint: boolean) {
  const columnCount = isLargePrint ? 1 : settings.columnCount;
  /** Of headers, footers, points and hints. */
  const smallFontSize = isLargePrint ? 14 : 8;
  const contentWidth = pageSize.width - 2 * PAGE_MARGIN;
  const runningHeaderHeight = smallFontSize * 3;
  const firstPageHeight = pageSize.height - 2 * PAGE_MARGIN - smallFontSize * 1.5;
  return {
    fontSize: isLargePrint ? LARGE_PRINT_FONT_SIZE : FONT_SIZES_BY_COLUMN_COUNT[columnCount],
    smallFontSize,
    columnCount,
    contentWidth,
    columnWidth: (contentWidth - COLUMN_GAP * (columnCount - 1)) / columnCount,
    runningHeaderHeight,
    firstPageHeight,
    pageHeight: firstPageHeight - runningHeaderHeight,
  };
}
