import { sortByText } from '../common/text';
import { createRosterSearch } from '../course/roster';
import type { GradedResult } from './gradeExam';
import { isScoreComplete } from './scoreResult';

export const RESULT_ORDERS = ['provisionalFirst', 'number', 'name', 'score', 'newest'] as const;
export type ResultOrder = (typeof RESULT_ORDERS)[number];

const SORT_KEYS: Record<Exclude<ResultOrder, 'name'>, (graded: GradedResult) => number> = {
  provisionalFirst: ({ score }) => Number(isScoreComplete(score)),
  number: () => 0,
  score: ({ score }) => -score.points,
  newest: ({ result }) => -result.createdAt,
};

/** Ties are in order of student number. */
export function sortResults(
  gradedResults: readonly GradedResult[],
  order: ResultOrder,
): GradedResult[] {
  const sorted = sortByText(gradedResults, ({ result }) => result.studentNumber);
  if (order === 'name') return sortByText(sorted, ({ student }) => student?.name ?? '');
  const getSortKey = SORT_KEYS[order];
  return sorted.sort((first, second) => getSortKey(first) - getSortKey(second));
}

export function searchResults(gradedResults: GradedResult[], searchText: string): GradedResult[] {
  if (searchText.trim() === '') return gradedResults;
  const entries = gradedResults.map(graded => ({
    graded,
    number: graded.result.studentNumber,
    name: graded.student?.name ?? '',
  }));
  return createRosterSearch(entries)(searchText).map(({ graded }) => graded);
}
