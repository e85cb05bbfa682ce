import { DetailPage } from '../../../components/DetailPage';
import { QueryView } from '../../../components/QueryView';
import { RankedResults } from '../../../components/RankedResults';
import type { ExamRanking } from '../../../domain/analysis/rankExam';
import { useExamReport } from '../../../hooks/queries/analysis';
import { useLocale } from '../../../hooks/useLocale';
import type { ScreenProps } from '../../../navigation/params';
import { ExamExportMenu } from './ExamExportMenu';
import { NoResultsState } from './NoResultsState';
import { UncountedNotice } from './UncountedNotice';
import { useRankedEntries } from './useRankedEntries';

function RankingList({ ranking }: { ranking: ExamRanking }) {
  const { entries, openStudentReport } = useRankedEntries(ranking);
  const { summary, maxPoints } = ranking;
  const { gradedResults, roster } = ranking.gradedExam;
  if (!summary) return <NoResultsState ranking={ranking} />;
  return (
    <RankedResults
      entries={entries}
      participantCount={gradedResults.length}
      rosterCount={roster.length > 0 ? Math.max(roster.length, gradedResults.length) : 0}
      averagePoints={summary.mean}
      maxPoints={maxPoints}
      header={<UncountedNotice ranking={ranking} />}
      onPressEntry={openStudentReport}
    />
  );
}

export function ExamRankingScreen({ route }: ScreenProps<'ExamRanking'>) {
  const { t } = useLocale();
  const reportQuery = useExamReport(route.params.examId);
  const name = reportQuery.data?.gradedExam.exam.name;
  return (
    <DetailPage
      title={name ? t('analysis.ranking.title', { name }) : t('analysis.ranking.open')}
      actions={reportQuery.data && <ExamExportMenu report={reportQuery.data} />}
    >
      <QueryView query={reportQuery}>{report => <RankingList ranking={report} />}</QueryView>
    </DetailPage>
  );
}
