import Check from 'lucide-react-native/icons/check';
import { DetailPage } from '../../../components/DetailPage';
import { EmptyState } from '../../../components/EmptyState';
import { GroupedRow } from '../../../components/GroupedRow';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { PageList } from '../../../components/PageList';
import { QueryView } from '../../../components/QueryView';
import type { ExamRanking } from '../../../domain/analysis/rankExam';
import { useExamReport } from '../../../hooks/queries/analysis';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';
import { describeStatus, getStudentName } from '../../../i18n/describeStudentProgress';
import type { ScreenProps } from '../../../navigation/params';
import { PendingWorkRows } from '../../grading/PendingWorkRows';

function UncountedList({ ranking: { unranked, gradedExam } }: { ranking: ExamRanking }) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useAppNavigation();
  const examId = gradedExam.exam.id;
  return (
    <PageList
      items={unranked}
      getKey={standing => standing.id}
      gap={0}
      header={
        <>
          {unranked.length > 0 && <Notice tone="surface" message={t('analysis.leftOut.message')} />}
          <PendingWorkRows gradedExam={gradedExam} />
        </>
      }
      renderItem={(standing, index) => (
        <GroupedRow index={index} rowCount={unranked.length}>
          <ListRow
            variant="flat"
            title={getStudentName(standing, locale)}
            subtitle={[standing.student?.number, describeStatus(standing, locale)]
              .filter(Boolean)
              .join(' · ')}
            onPress={
              standing.status === 'incomplete'
                ? () => navigation.navigate('SheetResult', { examId, resultId: standing.id })
                : undefined
            }
          />
        </GroupedRow>
      )}
      emptyState={<EmptyState icon={Check} title={t('analysis.leftOut.nobody')} />}
    />
  );
}

export function UncountedStudentsScreen({ route }: ScreenProps<'UncountedStudents'>) {
  const { t } = useLocale();
  const reportQuery = useExamReport(route.params.examId);
  return (
    <DetailPage title={t('analysis.leftOut.title')}>
      <QueryView query={reportQuery}>{report => <UncountedList ranking={report} />}</QueryView>
    </DetailPage>
  );
}
