import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RatioBar } from '../../components/BarChart/RatioBar';
import { Card } from '../../components/Card';
import type { Attainment } from '../../domain/accreditation/attainment';
import type { AttainmentTarget } from '../../domain/accreditation/attainmentTarget';
import { useLocale } from '../../hooks/useLocale';
import { describeReach, formatTarget } from '../../i18n/describeAttainment';
import { formatRatio } from '../../i18n/formatNumbers';
import { AttainmentTag } from './AttainmentRow';

interface AttainmentCardProps {
  attainment: Attainment;
  target: AttainmentTarget;
  /** Says how the figure comes about. */
  explanation: string;
}

/** The head of an outcome's own page. */
export function AttainmentCard({ attainment, target, explanation }: AttainmentCardProps) {
  const locale = useLocale();
  const { outcome, ratio, reachedRatio, status } = attainment;
  return (
    <Card className="gap-3">
      <AppText variant="heading">{outcome.text}</AppText>
      <View className="flex-row items-center justify-between gap-3">
        {ratio !== null && (
          <View className="flex-1">
            <AppText variant="display">{formatRatio(ratio, locale.language)}</AppText>
            <AppText variant="small" color="muted">
              {explanation}
            </AppText>
          </View>
        )}
        <AttainmentTag status={status} />
      </View>
      {reachedRatio !== null && (
        <View className="gap-1.5 border-t border-divider pt-3">
          <AppText variant="smallStrong">{describeReach(attainment, locale)}</AppText>
          <RatioBar
            ratio={reachedRatio}
            color={status === 'met' ? 'good' : 'bad'}
            markerRatio={target.studentPercent / 100}
          />
          <AppText variant="small" color="muted">
            {locale.t('accreditation.target.summary', formatTarget(target, locale))}
          </AppText>
        </View>
      )}
    </Card>
  );
}
