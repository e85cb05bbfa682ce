import { View } from 'react-native';
import type { QuestionStatistics } from '../../domain/analysis/questionStatistics';
import { useLocale } from '../../hooks/useLocale';
import { formatItemFigures } from '../../i18n/describeItemAnalysis';
import { formatDay } from '../../i18n/formatDates';
import { formatPercent } from '../../i18n/formatNumbers';
import { AppText } from '../AppText';
import { ItemVerdictTag } from '../ItemVerdictTag';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

interface QuestionHistoryProps {
  statistics: QuestionStatistics | undefined;
  onOpenExam?(examId: string): void;
}

/** A bank question's record across exams. */
export function QuestionHistory({ statistics, onOpenExam }: QuestionHistoryProps) {
  const locale = useLocale();
  const { t, language } = locale;
  const summary =
    !statistics || statistics.difficulty === null
      ? t('analysis.history.empty')
      : t('analysis.history.summary', {
          count: statistics.answeredCount,
          percent: formatPercent(statistics.difficulty, language),
        });
  return (
    <RowGroup>
      <View className="gap-0.5 p-4">
        <AppText variant="label" headingLevel={2}>
          {t('analysis.history.title')}
        </AppText>
        <AppText variant="small" color="muted">
          {summary}
        </AppText>
      </View>
      {statistics?.uses.map(use => (
        <ListRow
          key={`${use.exam.id}:${use.entry.item.id}`}
          variant="flat"
          title={use.exam.name}
          subtitle={formatDay(use.exam.date, language)}
          trailing={<ItemVerdictTag item={use} />}
          onPress={onOpenExam && (() => onOpenExam(use.exam.id))}
        >
          {use.statistics && (
            <AppText variant="small">{formatItemFigures(use.statistics, locale)}</AppText>
          )}
        </ListRow>
      ))}
    </RowGroup>
  );
}
