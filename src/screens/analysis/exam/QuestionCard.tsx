import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ItemVerdictTag } from '../../../components/ItemVerdictTag';
import { RichText } from '../../../components/RichText';
import { useLocale } from '../../../hooks/useLocale';
import { formatItemFigures } from '../../../i18n/describeItemAnalysis';
import { Disclosure, type DisclosureProps } from './Disclosure';
import { QuestionDetails, type QuestionDetailsProps } from './QuestionDetails';

export function QuestionCard({
  isExpanded,
  onToggle,
  ...detailsProps
}: QuestionDetailsProps & DisclosureProps) {
  const locale = useLocale();
  const { t } = locale;
  const { item } = detailsProps;
  const { stem } = item.entry.item;
  const title = t('grading.question', { number: item.questionNumber });
  return (
    <Card isPadded={false} role="group" aria-label={title}>
      <Disclosure isExpanded={isExpanded} onToggle={onToggle} className="py-3 pl-4 pr-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="label">{title}</AppText>
          <ItemVerdictTag item={item} />
        </View>
        <AppText variant="small" color="muted">
          {item.statistics
            ? formatItemFigures(item.statistics, locale)
            : t('analysis.item.notMeasured')}
        </AppText>
        {stem !== '' && <RichText markup={stem} isExcerpt={!isExpanded} fontSize={14} />}
      </Disclosure>
      {isExpanded && (
        <View className="mx-4 border-t border-divider pb-4 pt-3">
          <QuestionDetails {...detailsProps} />
        </View>
      )}
    </Card>
  );
}
