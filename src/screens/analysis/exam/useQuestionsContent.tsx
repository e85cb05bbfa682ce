import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SelectChip } from '../../../components/SelectChip';
import type { VersionAnalysis } from '../../../domain/analysis/analyzeVersions';
import { hasSuspectedKey, isWeakItem, sortByUrgency } from '../../../domain/analysis/itemFlags';
import { useLocale } from '../../../hooks/useLocale';
import { QuestionCard } from './QuestionCard';
import type { SegmentContent } from './segmentContent';

const QUESTION_ORDERS = ['flagged', 'paper'] as const;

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
