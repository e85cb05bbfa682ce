import { groupBy } from '../common/collections';
import { areAnswersEqual } from './editResult';
import { getNormalizedNumber } from './gradeExam';
import { hasClearNumber, seemsUnused } from './joinResults';
import type { SheetAnswer, SheetResult } from './records';

/** With fewer marks than this, two students' sheets agree by chance too often. */
const MIN_COMPARED_MARK_COUNT = 5;

/** A doubtful mark may be read differently each time, and a written answer cannot be compared. */
function couldBeSameAnswer(scanned: SheetAnswer, earlier: SheetAnswer): boolean {
  if (scanned.kind === 'missing') return true;
  if (scanned.kind !== 'bubbles' || earlier.kind !== 'bubbles')
    return scanned.kind === earlier.kind;
  return scanned.needsReview || earlier.needsReview || areAnswersEqual(scanned, earlier);
}

/** True when `scan` has the number of `earlier`, and the same marks on the pages that it covers. */
export function isRepeatOf(scan: SheetResult, earlier: SheetResult): boolean {
  return (
    scan.generationId === earlier.generationId &&
    scan.studentNumber === earlier.studentNumber &&
    scan.answers.every((answer, index) => couldBeSameAnswer(answer, earlier.answers[index]))
  );
}

const isNamedSheet = (result: SheetResult) => result.pages.every(page => !page.isHandFilled);

/**
 * Returns a function that is true for a page that is certainly saved already: the same pixels, or
 * a named sheet with the same marks. It remembers each page that it is asked about.
 */
export function createDuplicateDetector(scannedResults: readonly SheetResult[]) {
  const checksums = new Set(
    scannedResults.flatMap(result => result.pages.map(page => page.checksum)),
  );
  const namedResults = scannedResults.filter(isNamedSheet);
  return (scan: SheetResult): boolean => {
    const [{ checksum }] = scan.pages;
    if (checksums.has(checksum)) return true;
    checksums.add(checksum);
    // A sheet that was scanned unused may since have been written on, at a later sitting.
    const isSameSheet = (earlier: SheetResult) =>
      isRepeatOf(scan, earlier) && (!seemsUnused(earlier) || seemsUnused(scan));
    return isNamedSheet(scan) && namedResults.some(isSameSheet);
  };
}

function isUntouchedScan({ pages, history, answers }: SheetResult): boolean {
  const markCount = answers.filter(
    answer => answer.kind === 'bubbles' && answer.markedIndexes.length > 0,
  ).length;
  const hasWrittenMarks = answers.some(
    answer => answer.kind === 'written' && answer.awardedPoints !== null,
  );
  return (
    pages.length > 0 &&
    history.length === 0 &&
    !hasWrittenMarks &&
    markCount >= MIN_COMPARED_MARK_COUNT
  );
}

/** Lists the scans that probably repeat an earlier one, as when a batch goes through a copier twice. */
export function listRepeatedScans(results: readonly SheetResult[]): SheetResult[] {
  return [...groupBy(results.filter(hasClearNumber), getNormalizedNumber).values()].flatMap(
    group => {
      const [earliest, ...later] = group.sort(
        (first, second) => first.createdAt - second.createdAt,
      );
      return earliest.pages.length > 0
        ? later.filter(scan => isUntouchedScan(scan) && isRepeatOf(scan, earliest))
        : [];
    },
  );
}
