import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RatioBar } from '../../../components/BarChart/RatioBar';
import { RichText } from '../../../components/RichText';
import type { ItemStatistics } from '../../../domain/analysis/itemStatistics';
import type { AnswerKeyEntry } from '../../../domain/grading/answerKey';
import { useLocale } from '../../../hooks/useLocale';
import { listDistributionRows } from '../../../i18n/describeItemDistribution';

interface OptionDistributionProps {
  entry: AnswerKeyEntry;
  statistics: ItemStatistics;
}

export function OptionDistribution({ entry, statistics }: OptionDistributionProps) {
  const locale = useLocale();
  return (
    <View role="list" aria-label={locale.t('analysis.item.distribution')} className="gap-2.5">
      {listDistributionRows(entry, statistics, locale).map(row => (
        <View key={row.label} accessible role="listitem">
          <View className="flex-row items-center gap-2">
            <AppText variant="smallStrong" color={row.isKey ? 'good' : 'ink'}>
              {row.label}
            </AppText>
            <View className="flex-1">
              {row.markup !== '' && <RichText markup={row.markup} fontSize={14} />}
            </View>
            <AppText variant="smallStrong">{row.valueText}</AppText>
          </View>
          <RatioBar ratio={row.ratio} color={row.isKey ? 'good' : 'outline'} />
          {row.groupText !== null && (
            <AppText variant="caption" color="muted">
              {row.groupText}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}
