import CircleAlert from 'lucide-react-native/icons/circle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import { ListRow } from '../../../components/ListRow';
import type { ExamRanking } from '../../../domain/analysis/rankExam';
import { groupBy } from '../../../domain/common/collections';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';

/** Says how many students the figures leave out and why, and leads to their list. */
export function UncountedNotice({ ranking }: { ranking: ExamRanking }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { unranked, gradedExam } = ranking;
  if (unranked.length === 0) return null;

  const standingsByReason = groupBy(unranked, standing =>
    standing.status === 'incomplete' ? standing.score.incompleteReasons[0] : standing.status,
  );
  const reasons = [...standingsByReason].map(([reason, standings]) =>
    t(`analysis.leftOut.${reason}`, { count: standings.length }),
  );
  return (
    <ListRow
      icon={unranked[0].status === 'incomplete' ? CircleAlert : UserX}
      title={t('analysis.leftOut.count', { count: unranked.length })}
      subtitle={reasons.join(' · ')}
      onPress={() => navigation.navigate('UncountedStudents', { examId: gradedExam.exam.id })}
    />
  );
}
