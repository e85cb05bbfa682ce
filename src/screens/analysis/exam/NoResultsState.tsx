import ChartColumn from 'lucide-react-native/icons/chart-column';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PageScroll } from '../../../components/PageScroll';
import type { ExamRanking } from '../../../domain/analysis/rankExam';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';
import { UncountedNotice } from './UncountedNotice';

/** The page of an exam that has no complete result. */
export function NoResultsState({ ranking }: { ranking: ExamRanking }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { exam, gradedResults } = ranking.gradedExam;
  const hasSheets = gradedResults.length > 0;
  return (
    <PageScroll>
      <EmptyState
        icon={ChartColumn}
        title={t('analysis.empty.title')}
        message={t(hasSheets ? 'analysis.empty.incompleteMessage' : 'analysis.empty.message')}
      >
        {!hasSheets && exam.currentGenerationId !== null && (
          <Button
            label={t('courses.shortcuts.scanSheets')}
            onPress={() => navigation.navigate('Scanner', { examId: exam.id })}
          />
        )}
      </EmptyState>
      {hasSheets && <UncountedNotice ranking={ranking} />}
    </PageScroll>
  );
}
