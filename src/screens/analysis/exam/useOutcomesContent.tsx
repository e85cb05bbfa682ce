import Target from 'lucide-react-native/icons/target';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { GroupedRow } from '../../../components/GroupedRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';
import { useOpenCourseTab } from '../../../hooks/useOpenCourseTab';
import type { ExamReport } from '../../../services/analysis/examReport';
import { AttainmentRow } from '../../accreditation/AttainmentRow';
import type { SegmentContent } from './segmentContent';

export function useOutcomesContent({ attainments, course }: ExamReport): SegmentContent {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const openCourseTab = useOpenCourseTab();
  const rowKeys = attainments.map(attainment => attainment.outcome.id);
  return {
    header: attainments.length > 0 && (
      <AppText variant="small" color="muted">
        {t('analysis.outcomes.examCaption')}
      </AppText>
    ),
    rowKeys,
    renderRow: index => (
      <GroupedRow index={index} rowCount={attainments.length}>
        <AttainmentRow
          attainment={attainments[index]}
          onPress={() =>
            navigation.navigate('LearningOutcome', {
              courseId: course.id,
              outcomeId: rowKeys[index],
            })
          }
        />
      </GroupedRow>
    ),
    emptyState: (
      <EmptyState
        icon={Target}
        title={t('analysis.outcomes.emptyTitle')}
        message={t('analysis.outcomes.emptyMessage')}
      >
        <Button
          label={t('analysis.outcomes.openReports')}
          onPress={() => openCourseTab('Reports', course.id)}
        />
      </EmptyState>
    ),
  };
}
