import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { GroupedRow } from '../../../components/GroupedRow';
import { RankedRow } from '../../../components/RankedResults/RankedRow';
import { SelectChip } from '../../../components/SelectChip';
import type { VersionAnalysis } from '../../../domain/analysis/analyzeVersions';
import { hasSuspectedKey, isWeakItem, sortByUrgency } from '../../../domain/analysis/itemFlags';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';
import { useOpenCourseTab } from '../../../hooks/useOpenCourseTab';
import type { ExamReport } from '../../../services/analysis/examReport';
import { AttainmentRow } from '../../accreditation/AttainmentRow';
import { QuestionCard } from './QuestionCard';
import { useRankedEntries } from './useRankedEntries';

const QUESTION_ORDERS = ['flagged', 'paper'] as const;

/** The segments share one list, so that switching between them keeps the scroll position. */
interface SegmentContent {
  header: ReactNode;
  rowKeys: string[];
  renderRow(index: number): ReactElement;
  emptyState?: ReactNode;
}

export function useQuestionsContent(examId: string, version: VersionAnalysis): SegmentContent {
  const { t } = useLocale();
  const [order, setOrder] = useState<(typeof QUESTION_ORDERS)[number]>('flagged');
  const [expansionsByItemId, setExpansionsByItemId] = useState<Record<string, boolean>>({});
  const items = order === 'paper' ? version.items : sortByUrgency(version.items);
  const weakCount = items.filter(isWeakItem).length;
  const { booklets } = version;

  return {
    header: (
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="smallStrong">
            {weakCount > 0
              ? t('analysis.weakCount', { count: weakCount })
              : t('analysis.noWeakItems')}
          </AppText>
          {booklets.length > 1 && (
            <AppText variant="caption" color="muted">
              {t('analysis.numberedAs', { letter: booklets[0].letter })}
            </AppText>
          )}
        </View>
        {weakCount > 0 && (
          <SelectChip
            label={t('analysis.order.label')}
            options={QUESTION_ORDERS.map(value => ({ value, label: t(`analysis.order.${value}`) }))}
            value={order}
            onChange={value => setOrder(value)}
          />
        )}
      </View>
    ),
    rowKeys: items.map(item => item.entry.item.id),
    renderRow(index) {
      const item = items[index];
      const itemId = item.entry.item.id;
      const isExpanded = expansionsByItemId[itemId] ?? hasSuspectedKey(item);
      return (
        <QuestionCard
          examId={examId}
          item={item}
          booklets={booklets}
          isExpanded={isExpanded}
          onToggle={() => setExpansionsByItemId({ ...expansionsByItemId, [itemId]: !isExpanded })}
        />
      );
    },
  };
}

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
