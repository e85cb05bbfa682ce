import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { EMPTY_FILTER, filterQuestions, type QuestionBank } from '../../domain/bank/questionBank';
import { indexBy, toggleItem } from '../../domain/common/collections';
import { useSearchIndexing } from '../../hooks/useSearchIndexing';

/** The filter and the selection of a list of questions. */
export function useQuestionList(bank: QuestionBank, initialSelectedIds: readonly string[] = []) {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [selectedIds, setSelectedIds] = useState(initialSelectedIds);
  useSearchIndexing(bank.questions);
  const deferredFilter = useDeferredValue(filter);
  const matches = useMemo(() => filterQuestions(bank, deferredFilter), [bank, deferredFilter]);
  const questionsById = useMemo(() => indexBy(bank.questions, ({ id }) => id), [bank.questions]);
  const toggleSelected = useCallback(
    (id: string) => setSelectedIds(ids => toggleItem(ids, id)),
    [],
  );

  return {
    bank,
    filter,
    setFilter,
    matches,
    /** In the order in which they were selected. */
    selectedQuestions: selectedIds.flatMap(id => questionsById.get(id) ?? []),
    setSelectedIds,
    toggleSelected,
  };
}

export type QuestionListState = ReturnType<typeof useQuestionList>;
