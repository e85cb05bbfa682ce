import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { GroupedRow } from '../../../components/GroupedRow';
import { RankedRow } from '../../../components/RankedResults/RankedRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';
import type { ExamReport } from '../../../services/analysis/examReport';
import { useRankedEntries } from './useRankedEntries';
import type { SegmentContent } from './segmentContent';

export function useStudentsContent(report: ExamReport): SegmentContent {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { entries, openStudentReport } = useRankedEntries(report);
  const { id: examId, courseId } = report.gradedExam.exam;
  return {
    header: (
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="gold"
          size="compact"
          className="grow"
          icon={Trophy}
          label={t('analysis.ranking.open')}
          onPress={() => navigation.navigate('ExamRanking', { examId })}
        />
        <Button
          variant="outline"
          size="compact"
          className="grow"
          label={t('analysis.class.title')}
          onPress={() => navigation.navigate('ClassReport', { courseId })}
        />
      </View>
    ),
    rowKeys: entries.map(entry => entry.id),
    renderRow: index => (
      <GroupedRow index={index} rowCount={entries.length}>
        <RankedRow entry={entries[index]} onPress={() => openStudentReport(entries[index])} />
      </GroupedRow>
    ),
  };
}
