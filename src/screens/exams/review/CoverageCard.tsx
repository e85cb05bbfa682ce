import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { rateDifficulty } from '../../../domain/analysis/questionStatistics';
import { listTopics, type QuestionBank } from '../../../domain/bank/questionBank';
import { sumPoints } from '../../../domain/exam/items';
import type { LinkedItem } from '../../../domain/exam/reviewItems';
import { useLocale } from '../../../hooks/useLocale';
import { formatPercent } from '../../../i18n/formatNumbers';
import { listDifficultyOptions } from '../../bank/selectOptions';

type Dimension = 'topic' | 'outcome' | 'difficulty';

interface Category {
  label: string;
  includesItem(linkedItem: LinkedItem): boolean;
}

interface CoverageCardProps {
  bank: QuestionBank;
  linkedItems: LinkedItem[];
}

/** Shows how an exam's points are shared between topics, outcomes or levels of difficulty. */
export function CoverageCard({ bank, linkedItems }: CoverageCardProps) {
  const { t, language } = useLocale();
  const [dimension, setDimension] = useState<Dimension>('topic');
  const items = linkedItems.map(({ item }) => item);
  const getLevel = ({ question }: LinkedItem) =>
    question ? rateDifficulty(question, bank.statistics.get(question.id)).level : 'untested';

  const categories: Record<Dimension, Category[]> = {
    topic: listTopics(items).map(topic => ({
      label: topic || t('questions.noTopic'),
      includesItem: ({ item }) => item.topic === topic,
    })),
    outcome: bank.outcomes.map(({ id, code, text }) => ({
      label: `${code} ${text}`,
      includesItem: ({ item }) => item.outcomeIds.includes(id),
    })),
    difficulty: listDifficultyOptions(t).map(({ value, label }) => ({
      label,
      includesItem: linkedItem => getLevel(linkedItem) === value,
    })),
  };
  const hasNoOutcome = ({ item }: LinkedItem) =>
    !bank.outcomes.some(({ id }) => item.outcomeIds.includes(id));
  if (linkedItems.some(hasNoOutcome)) {
    categories.outcome.push({ label: t('exams.review.noOutcome'), includesItem: hasNoOutcome });
  }
  const dimensions: Dimension[] = ['topic', 'outcome'];
  if (linkedItems.some(({ question }) => question)) dimensions.push('difficulty');

  return (
    <Card className="gap-3">
      <AppText variant="heading" headingLevel={2}>
        {t('exams.review.coverage')}
      </AppText>
      <SegmentedControl<Dimension>
        purpose="tabs"
        label={t('exams.review.coverage')}
        options={dimensions.map(value => ({ value, label: t(`questions.fields.${value}`) }))}
        value={dimension}
        onChange={setDimension}
      />
      {categories[dimension].map(({ label, includesItem }, index) => {
        const members = linkedItems.filter(includesItem).map(({ item }) => item);
        const ratio = sumPoints(members) / sumPoints(items);
        return (
          <View key={index} className="gap-1">
            <View className="flex-row items-baseline gap-3">
              <AppText variant="smallStrong" numberOfLines={1} className="flex-1">
                {label}
              </AppText>
              <AppText variant="small" color={members.length > 0 ? 'muted' : 'caution'}>
                {members.length > 0
                  ? `${t('questions.count', { count: members.length })} · ${formatPercent(ratio, language)}`
                  : t('exams.review.notCovered')}
              </AppText>
            </View>
            <ProgressBar label={label} ratio={ratio} />
          </View>
        );
      })}
    </Card>
  );
}
