import { View } from 'react-native';
import { Tag, type Tone } from '../../../components/Tag';
import type { AnswerStatus, Score } from '../../../domain/grading/scoreResult';
import { useLocale } from '../../../hooks/useLocale';

export const STATUS_TONES: Record<AnswerStatus, Tone> = {
  right: 'good',
  partial: 'good',
  wrong: 'bad',
  blank: 'neutral',
  double: 'neutral',
  pending: 'neutral',
  voided: 'neutral',
};

export function StatusCounts({ score }: { score: Score }) {
  const { t } = useLocale();
  return (
    <View className="shrink grow flex-row flex-wrap gap-1.5">
      {(Object.keys(STATUS_TONES) as AnswerStatus[]).map(status => {
        const total = score.answers.filter(answer => answer.status === status).length;
        return (
          total > 0 && (
            <Tag
              key={status}
              tone={STATUS_TONES[status]}
              label={t(`grading.counts.${status}`, { total })}
            />
          )
        );
      })}
    </View>
  );
}
