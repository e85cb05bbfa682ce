import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ItemVerdictTag, VERDICT_TONES } from '../../../components/ItemVerdictTag';
import { Notice } from '../../../components/Notice';
import { RichText } from '../../../components/RichText';
import type { ItemAnalysis } from '../../../domain/analysis/analyzeVersions';
import type { VersionBooklet } from '../../../domain/analysis/examVersions';
import { hasSuspectedKey } from '../../../domain/analysis/itemFlags';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useLocale } from '../../../hooks/useLocale';
import { describeFlag, formatItemFigures } from '../../../i18n/describeItemAnalysis';
import { listItemFigures } from '../../../i18n/describeItemDistribution';
import { FigureList } from '../FigureList';
import { Disclosure, type DisclosureProps } from './Disclosure';
import { OptionDistribution } from './OptionDistribution';

interface QuestionDetailsProps {
  examId: string;
  item: ItemAnalysis;
  booklets: readonly VersionBooklet[];
}

/** The item's number in each booklet of the newest generation, as in "A 7" and "B 12". */
function listBookletNumbers({ item, booklets }: QuestionDetailsProps): string[] {
  return booklets
    .filter(booklet => booklet.generationNumber === booklets[0].generationNumber)
    .map(({ letter, entries }) => {
      const index = entries.findIndex(entry => entry.item.id === item.entry.item.id);
      return `${letter} ${index + 1}`;
    });
}

function QuestionActions({ examId, item }: QuestionDetailsProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { id: itemId, questionId } = item.entry.item;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        size="compact"
        className="grow"
        variant={hasSuspectedKey(item) ? 'primary' : 'outline'}
        label={t('analysis.item.regrade')}
        onPress={() => navigation.navigate('Regrade', { examId, itemId })}
      />
      {questionId !== null && (
        <Button
          size="compact"
          className="grow"
          variant="outline"
          label={t('analysis.item.editInBank')}
          onPress={() => navigation.navigate('EditQuestion', { questionId })}
        />
      )}
    </View>
  );
}

function QuestionDetails(props: QuestionDetailsProps) {
  const locale = useLocale();
  const { t } = locale;
  const isWide = useIsWideLayout();
  const { entry, statistics, flags } = props.item;
  const bookletNumbers = listBookletNumbers(props);
  const columnClassName = isWide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <View className={isWide ? 'flex-row gap-8' : 'gap-4'}>
      {statistics && (
        <View className={columnClassName}>
          <OptionDistribution entry={entry} statistics={statistics} />
        </View>
      )}
      <View className={columnClassName}>
        {flags.map(flag => {
          const { finding, advice } = describeFlag(flag, entry, t);
          const tone = VERDICT_TONES[flag.kind];
          return <Notice key={flag.kind} tone={tone} title={finding} message={advice} />;
        })}
        {statistics && <FigureList figures={listItemFigures(statistics, locale)} />}
        {bookletNumbers.length > 1 && (
          <FigureList
            figures={[
              { label: t('analysis.item.bookletNumbers'), value: bookletNumbers.join(' · ') },
            ]}
          />
        )}
        <QuestionActions {...props} />
      </View>
    </View>
  );
}

export function QuestionCard({
  isExpanded,
  onToggle,
  ...detailsProps
}: QuestionDetailsProps & DisclosureProps) {
  const locale = useLocale();
  const { t } = locale;
  const { item } = detailsProps;
  const { stem } = item.entry.item;
  const title = t('analysis.question', { number: item.questionNumber });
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
