import { useEffect } from 'react';
import { getSearchText } from '../domain/bank/questionBank';
import type { Question } from '../domain/bank/records';
import { mapWithoutBlocking } from '../services/mapWithoutBlocking';

/** Fills the cache of search texts in the background, so that the first search is as quick as any. */
export function useSearchIndexing(questions: readonly Question[]): void {
  useEffect(() => void mapWithoutBlocking(questions, getSearchText), [questions]);
}
