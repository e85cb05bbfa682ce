import type { Result } from '../common/result';
import type { GreyImage } from '../image/greyImage';
import { COARSE_GRID_LINE_COUNT, listMarkerQuads } from './findMarkers';
import type { SheetLayout } from './layout';
import { readGroups } from './reader/readGroups';
import { readSheetCode } from './reader/readSheetCode';
import type { SheetReading, SheetRefusal } from './reading';
import { computeTag, SHEET_FORMAT_VERSION, type SheetCode } from './sheetCode';

const FINE_GRID_LINE_COUNT = 2 * COARSE_GRID_LINE_COUNT;
const MAX_QUAD_COUNT = 24;

interface ExpectedSheets {
  examId: string;
  /** May include other exams' layouts, so that a refusal can name the exam. */
  layouts: readonly SheetLayout[];
}

function findLayout(
  code: SheetCode,
  { examId, layouts }: ExpectedSheets,
): Result<SheetLayout, SheetRefusal> {
  if (code.formatVersion > SHEET_FORMAT_VERSION) return { ok: false, cause: 'newer-format' };
  const layout = layouts.find(
    ({ examTag, generationTag, layoutTag, pages }) =>
      examTag === code.examTag &&
      generationTag === code.generationTag &&
      layoutTag === code.layoutTag &&
      code.pageIndex < pages.length,
  );
  if (layout?.examId === examId) return { ok: true, value: layout };
  if (layout) return { ok: false, cause: 'other-exam', examId: layout.examId };
  return code.examTag === computeTag('examTag', examId)
    ? { ok: false, cause: 'unknown-layout' }
    : { ok: false, cause: 'other-exam', examId: null };
}

function searchAndRead(
  image: GreyImage,
  expected: ExpectedSheets,
  gridLineCount: number,
): Result<SheetReading, SheetRefusal> {
  const quads = listMarkerQuads(image, gridLineCount).slice(0, MAX_QUAD_COUNT);
  for (const quad of quads) {
    const located = readSheetCode(image, quad);
    if (!located) continue;
    const match = findLayout(located.code, expected);
    if (!match.ok) return match;

    const layout = match.value;
    const { pageIndex, namedFlag } = located.code;
    const page = { markers: layout.markers, groups: layout.pages[pageIndex].groups };
    const { groups, geometry, isAlignmentConfirmed } = readGroups(image, page, located.corners);
    if (!isAlignmentConfirmed) continue;
    return { ok: true, value: { layout, pageIndex, isNamed: namedFlag === 1, groups, geometry } };
  }
  return { ok: false, cause: quads.length > 0 ? 'unreadable' : 'markers-not-found' };
}

/** Reads the page in `image`, which may be rotated, tilted or mirrored. */
export function readSheet(
  image: GreyImage,
  expected: ExpectedSheets,
): Result<SheetReading, SheetRefusal> {
  const result = searchAndRead(image, expected, COARSE_GRID_LINE_COUNT);
  const mayHaveMissedMarker =
    !result.ok && (result.cause === 'markers-not-found' || result.cause === 'unreadable');
  return mayHaveMissedMarker ? searchAndRead(image, expected, FINE_GRID_LINE_COUNT) : result;
}
