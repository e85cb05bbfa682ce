import { areBubblesUntouched, withReadingDoubts } from './doubts';
import { getNormalizedNumber } from './gradeExam';
import type { ReadingDoubt, ScannedPage, SheetResult } from './records';
import { MISSING_ANSWER } from './scoreResult';

/** The id is derived, so that two devices that grade one student write the same record. */
export function getExamStudentId(record: { examId: string; studentNumber: string }): string {
  return `${record.examId}:${getNormalizedNumber(record)}`;
}

export function hasClearNumber(result: SheetResult): boolean {
  return !result.readingDoubts.includes('unclearNumber');
}

export function seemsUnused(result: SheetResult): boolean {
  return result.readingDoubts.includes('noAnswers');
}

/** True when the two hold different pages of one generation's sheet. */
function canJoinResults(first: SheetResult, second: SheetResult): boolean {
  return (
    first.generationId === second.generationId &&
    first.answers.every(
      (answer, index) => answer.kind === 'missing' || second.answers[index].kind === 'missing',
    )
  );
}

function overlayPages(base: SheetResult, added: SheetResult): SheetResult {
  const keptPages = base.pages.filter(
    page => !added.pages.some(({ pageIndex }) => pageIndex === page.pageIndex),
  );
  const answers = added.answers.map((answer, index) =>
    answer.kind === 'missing' ? base.answers[index] : answer,
  );
  const bookletSources = [base, added].filter(result => result.booklet !== null);
  const doubts: ReadingDoubt[] = bookletSources
    .flatMap(result => result.readingDoubts)
    .filter(doubt => doubt !== 'noAnswers');
  if ([base, added].some(seemsUnused) && areBubblesUntouched(answers)) doubts.push('noAnswers');
  if (bookletSources.length === 0) doubts.push('unclearBooklet');
  if (bookletSources.length === 2 && base.booklet !== added.booklet) doubts.push('mixedBooklets');
  return withReadingDoubts(
    {
      ...base,
      booklet: base.booklet ?? added.booklet,
      isNumberUnconfirmed: base.isNumberUnconfirmed && added.isNumberUnconfirmed,
      answers,
      pages: [...keptPages, ...added.pages].sort(
        (first, second) => first.pageIndex - second.pageIndex,
      ),
      history: [...base.history, ...added.history],
    },
    doubts,
  );
}

/**
 * Takes all of an exam's results that have one student number. Those whose number is clear become
 * one result with the derived id, unless two of them cover the same question: that clash is left
 * for the instructor.
 */
export function mergeStudentResults(results: readonly SheetResult[]): SheetResult[] {
  const clearResults = results.filter(hasClearNumber);
  const hasClash = clearResults.some((result, index) =>
    clearResults.slice(index + 1).some(other => !canJoinResults(result, other)),
  );
  if (hasClash || clearResults.length === 0) return [...results];
  const joined = clearResults.reduce(overlayPages);
  const id = getExamStudentId(joined);
  return [
    joined.id === id ? joined : { ...joined, id },
    ...results.filter(result => !hasClearNumber(result)),
  ];
}

/** Returns the saved results that `draft` would clash with. */
export function findClashingResults(
  results: readonly SheetResult[],
  draft: SheetResult,
): SheetResult[] {
  if (!hasClearNumber(draft)) return [];
  const number = getNormalizedNumber(draft);
  return results.filter(
    result =>
      result.id !== draft.id &&
      getNormalizedNumber(result) === number &&
      !canJoinResults(result, draft),
  );
}

/** Replaces what `rescan` covers. Other pages of the `earlier` result are kept. */
export function replaceResult(earlier: SheetResult, rescan: SheetResult, now: number): SheetResult {
  const isSameGeneration = earlier.generationId === rescan.generationId;
  // Another generation's question numbers would be misleading.
  const earlierHistory = earlier.history.filter(
    entry => isSameGeneration || entry.kind !== 'answer',
  );
  const hasOtherPages =
    isSameGeneration &&
    rescan.answers.some(
      (answer, index) => answer.kind === 'missing' && earlier.answers[index].kind !== 'missing',
    );
  return {
    ...(hasOtherPages ? overlayPages(earlier, rescan) : rescan),
    history: [...earlierHistory, { kind: 'rescan', changedAt: now }, ...rescan.history],
  };
}

/** Returns `result` with only the pages that `isKept` accepts, and their answers. */
export function filterPages(
  result: SheetResult,
  isKept: (page: ScannedPage) => boolean,
): SheetResult {
  const pages = result.pages.filter(isKept);
  const keptIndexes = new Set(pages.flatMap(page => page.answerIndexes));
  const answers = result.answers.map((answer, index) =>
    keptIndexes.has(index) ? answer : MISSING_ANSWER,
  );
  return { ...result, pages, answers };
}

/** Moves a page that belongs to another student into a result of its own, which has no number. */
export function detachPage(
  result: SheetResult,
  pageIndex: number,
  detachedId: string,
): { remaining: SheetResult; detached: SheetResult } {
  const detached = filterPages(result, page => page.pageIndex === pageIndex);
  return {
    remaining: filterPages(result, page => page.pageIndex !== pageIndex),
    detached: withReadingDoubts({ ...detached, id: detachedId, studentNumber: '', history: [] }, [
      ...result.readingDoubts,
      'unclearNumber',
    ]),
  };
}
