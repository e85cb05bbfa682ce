import FileUp from 'lucide-react-native/icons/file-up';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Scale from 'lucide-react-native/icons/scale';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { PageList } from '../../components/PageList';
import { SearchField } from '../../components/SearchField';
import { SectionHeading } from '../../components/SectionHeading';
import { SelectChip } from '../../components/SelectChip';
import { ShortcutTile } from '../../components/ShortcutTile';
import type { GradedExam } from '../../domain/grading/gradeExam';
import {
  RESULT_ORDERS,
  type ResultOrder,
  searchResults,
  sortResults,
} from '../../domain/grading/resultList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { PendingWorkRows } from './PendingWorkRows';
import { ResultRow } from './ResultRow';

function GradingShortcuts({ examId }: { examId: string }) {
  const { t } = useLocale();
  const { navigate } = useAppNavigation();
  return (
    <View className="flex-row gap-3">
      <ShortcutTile
        icon={FileUp}
        label={t('scanning.import.title')}
        onPress={() => navigate('ImportScans', { examId })}
      />
      <ShortcutTile
        icon={Keyboard}
        label={t('grading.typing.title')}
        onPress={() => navigate('TypeAnswers', { examId })}
      />
      <ShortcutTile
        icon={Scale}
        label={t('grading.regrade.title')}
        onPress={() => navigate('Regrade', { examId })}
      />
    </View>
  );
}

/** The PageList of an exam's results, under `header`. */
export function ExamResultsList({
  gradedExam,
  header,
}: {
  gradedExam: GradedExam;
  header: ReactNode;
}) {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  const [order, setOrder] = useState<ResultOrder>('provisionalFirst');
  const { exam, gradedResults } = gradedExam;
  const sortedResults = useMemo(() => sortResults(gradedResults, order), [gradedResults, order]);
  const hasResults = gradedResults.length > 0;

  return (
    <PageList
      items={searchResults(sortedResults, searchText)}
      getKey={({ result }) => result.id}
      renderItem={gradedResult => <ResultRow gradedResult={gradedResult} />}
      header={
        <>
          {header}
          <PendingWorkRows gradedExam={gradedExam} />
          <GradingShortcuts examId={exam.id} />
          {hasResults && (
            <>
              <SectionHeading
                title={t('grading.list.count', { count: gradedResults.length })}
                trailing={
                  <SelectChip
                    label={t('grading.list.order')}
                    options={RESULT_ORDERS.map(value => ({
                      value,
                      label: t(`grading.list.orders.${value}`),
                    }))}
                    value={order}
                    onChange={value => setOrder(value)}
                  />
                }
              />
              <SearchField
                label={t('grading.student.search')}
                value={searchText}
                onChangeText={setSearchText}
              />
            </>
          )}
        </>
      }
      emptyState={
        hasResults ? (
          <AppText color="muted" className="py-6 text-center">
            {t('common.noMatches')}
          </AppText>
        ) : (
          <EmptyState
            icon={ScanLine}
            title={t('grading.list.emptyTitle')}
            message={t('grading.list.emptyMessage')}
          />
        )
      }
    />
  );
}
