import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PageList } from '../../components/PageList';
import { EMPTY_FILTER } from '../../domain/bank/questionBank';
import { useLocale } from '../../hooks/useLocale';
import { QuestionFilterBar } from './QuestionFilterBar';
import { QuestionRow } from './QuestionRow';
import type { QuestionListState } from './useQuestionList';

interface QuestionListProps {
  list: QuestionListState;
  /** Omitted while the list is selecting: a press then toggles the row. */
  browsing?: {
    actions: ReactNode;
    onPress(questionId: string): void;
    onLongPress(questionId: string): void;
  };
}

export function QuestionList({ list, browsing }: QuestionListProps) {
  const { t } = useLocale();
  const { bank, matches } = list;
  const selectedIds = new Set(list.selectedQuestions.map(question => question.id));
  const areAllSelected = matches.length > 0 && matches.every(({ id }) => selectedIds.has(id));

  function toggleAll() {
    const matchIds = new Set(matches.map(question => question.id));
    const otherIds = [...selectedIds].filter(id => !matchIds.has(id));
    list.setSelectedIds(areAllSelected ? otherIds : [...otherIds, ...matchIds]);
  }

  return (
    <PageList
      items={matches}
      getKey={question => question.id}
      renderItem={question => (
        <QuestionRow
          question={question}
          bank={bank}
          isSelected={browsing ? undefined : selectedIds.has(question.id)}
          onPress={browsing?.onPress ?? list.toggleSelected}
          onLongPress={browsing?.onLongPress}
        />
      )}
      header={
        <View className="-mb-2">
          <QuestionFilterBar bank={bank} filter={list.filter} onChange={list.setFilter} />
          <View className="-mr-2 flex-row items-center">
            <AppText aria-live="polite" variant="smallStrong" color="muted" className="flex-1">
              {t('questions.count', { count: matches.length })}
            </AppText>
            {browsing?.actions ?? (
              <Button
                variant="plain"
                size="compact"
                label={t(areAllSelected ? 'bank.selection.none' : 'bank.selection.all')}
                onPress={toggleAll}
              />
            )}
          </View>
        </View>
      }
      emptyState={
        <EmptyState icon={SearchX} title={t('bank.noMatches')}>
          <Button
            variant="outline"
            label={t('bank.clearFilters')}
            onPress={() => list.setFilter(EMPTY_FILTER)}
          />
        </EmptyState>
      }
    />
  );
}
