import CircleAlert from 'lucide-react-native/icons/circle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import { ListRow } from '../../../components/ListRow';
import type { ExamRanking } from '../../../domain/analysis/rankExam';
import { groupBy } from '../../../domain/common/collections';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';

/** Counts incomplete results, or else students without one, and leads to the list of both. */
export function UncountedNotice({ ranking }: { ranking: ExamRanking }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { unranked, gradedExam } = ranking;
  if (unranked.length === 0) return null;

  const incomplete = unranked.filter(standing => standing.status === 'incomplete');
  const hasIncomplete = incomplete.length > 0;
  const summarized = hasIncomplete ? incomplete : unranked;
  const standingsByReason = groupBy(summarized, standing =>
    standing.status === 'incomplete' ? standing.score.incompleteReasons[0] : standing.status,
  );
  const reasons = [...standingsByReason].map(([reason, standings]) =>
    t(`analysis.leftOut.${reason}`, { count: standings.length }),
  );
  return (
    <ListRow
      icon={hasIncomplete ? CircleAlert : UserX}
      title={t(`analysis.leftOut.${hasIncomplete ? 'sheetCount' : 'studentCount'}`, {
        count: summarized.length,
      })}
      subtitle={reasons.join(' · ')}
      onPress={() => navigation.navigate('UncountedStudents', { examId: gradedExam.exam.id })}
    />
  );
}
