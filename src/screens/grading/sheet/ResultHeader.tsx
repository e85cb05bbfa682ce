import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Tag } from '../../../components/Tag';
import type { GradedResult } from '../../../domain/grading/gradeExam';
import { hasClearNumber } from '../../../domain/grading/joinResults';
import { isScoreComplete } from '../../../domain/grading/scoreResult';
import { useLocale } from '../../../hooks/useLocale';
import { formatPoints, NO_VALUE } from '../../../i18n/formatNumbers';
import { describeResult } from './describeResult';

interface ResultProps {
  gradedResult: GradedResult;
}

export function ScoreText({
  gradedResult: { result, score },
  variant,
}: ResultProps & { variant: 'display' | 'heading' }) {
  const { t, language } = useLocale();
  return (
    <View className="items-end">
      <AppText variant={variant}>
        {result.booklet ? formatPoints(score.points, language) : NO_VALUE}
        <AppText variant="smallStrong" color="muted">
          {`/${formatPoints(score.maxPoints, language)}`}
        </AppText>
      </AppText>
      {!isScoreComplete(score) && (
        <AppText variant="captionStrong" color="caution">
          {t('grading.provisional')}
        </AppText>
      )}
    </View>
  );
}

/** Says why a result is provisional, and flags a number that is not on the roster. */
export function ResultTags({ gradedResult: { result, student, score } }: ResultProps) {
  const { t } = useLocale();
  const labels: string[] = score.incompleteReasons.map(reason => t(`grading.reasons.${reason}`));
  if (!student && hasClearNumber(result)) labels.push(t('grading.notOnRoster'));
  if (labels.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {labels.map(label => (
        <Tag key={label} label={label} tone="caution" />
      ))}
    </View>
  );
}

export function ResultHeader({ gradedResult }: ResultProps) {
  const { t } = useLocale();
  const { title, subtitle } = describeResult(gradedResult, t);
  const isUnknown = !gradedResult.student && hasClearNumber(gradedResult.result);
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <AppText variant="heading" headingLevel={2} numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="small" color={isUnknown ? 'caution' : 'muted'}>
          {isUnknown ? `${t('grading.notOnRoster')} · ${subtitle}` : subtitle}
        </AppText>
      </View>
      <ScoreText gradedResult={gradedResult} variant="display" />
    </View>
  );
}
