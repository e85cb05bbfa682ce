import { getNormalizedNumber, type GradedResult } from './gradeExam';
import type { SheetResult } from './records';

/** Finds what became of `earlier`. Renumbering, joining and replacing all change a result's id. */
export function findSuccessor(
  gradedResults: readonly GradedResult[],
  earlier: SheetResult,
): GradedResult | undefined {
  const fileIds = earlier.pages.map(page => page.fileId);
  const number = getNormalizedNumber(earlier);
  const hasSamePage = ({ result }: GradedResult) =>
    result.pages.some(page => fileIds.includes(page.fileId));
  const sameNumberResults = gradedResults.filter(
    ({ result }) => number !== '' && getNormalizedNumber(result) === number,
  );
  return (
    sameNumberResults.find(hasSamePage) ??
    gradedResults.find(hasSamePage) ??
    sameNumberResults.find(({ result }) => result.id === earlier.id) ??
    sameNumberResults.at(0)
  );
}
