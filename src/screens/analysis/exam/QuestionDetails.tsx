import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { VERDICT_TONES } from '../../../components/ItemVerdictTag';
import { Notice } from '../../../components/Notice';
import type { ItemAnalysis } from '../../../domain/analysis/analyzeVersions';
import type { VersionBooklet } from '../../../domain/analysis/examVersions';
import { hasSuspectedKey } from '../../../domain/analysis/itemFlags';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useLocale } from '../../../hooks/useLocale';
import { describeFlag } from '../../../i18n/describeItemAnalysis';
import { listItemFigures } from '../../../i18n/describeItemDistribution';
import { FigureList } from '../FigureList';
import { OptionDistribution } from './OptionDistribution';

export interface QuestionDetailsProps {
  examId: string;
  item: ItemAnalysis;
  booklets: readonly VersionBooklet[];
}

/** The item's number in each booklet of the newest generation, as in "A: 7" and "B: 12". */
function listBookletNumbers({ item, booklets }: QuestionDetailsProps): string[] {
  return booklets
    .filter(booklet => booklet.generationNumber === booklets[0].generationNumber)
    .map(({ letter, entries }) => {
      const index = entries.findIndex(entry => entry.item.id === item.entry.item.id);
      return `${letter}: ${index + 1}`;
    });
}

function RegradeButton({ examId, item }: QuestionDetailsProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <Button
      size="compact"
      variant={hasSuspectedKey(item) ? 'primary' : 'outline'}
      label={t('analysis.item.regrade')}
      onPress={() => navigation.navigate('Regrade', { examId, itemId: item.entry.item.id })}
    />
  );
}

function FlagNotices(props: QuestionDetailsProps) {
  const { t } = useLocale();
  return props.item.flags.map(flag => {
    const { finding, advice } = describeFlag(flag, props.item.entry, t);
    return (
      <Notice key={flag.kind} tone={VERDICT_TONES[flag.kind]} title={finding} message={advice}>
        {flag.kind === 'checkKey' && <RegradeButton {...props} />}
      </Notice>
    );
  });
}

function QuestionActions(props: QuestionDetailsProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { questionId } = props.item.entry.item;
  return (
    <View className="flex-row flex-wrap gap-2">
      {!hasSuspectedKey(props.item) && <RegradeButton {...props} />}
      {questionId !== null && (
        <Button
          size="compact"
          variant="outline"
          label={t('analysis.item.editInBank')}
          onPress={() => navigation.navigate('EditQuestion', { questionId })}
        />
      )}
    </View>
  );
}

export function QuestionDetails(props: QuestionDetailsProps) {
  const locale = useLocale();
  const { t } = locale;
  const isWide = useIsWideLayout();
  const { entry, statistics } = props.item;
  const bookletNumbers = listBookletNumbers(props);
  const columnClassName = isWide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <View className={isWide ? 'flex-row gap-8' : 'gap-4'}>
      {!isWide && <FlagNotices {...props} />}
      {statistics && (
        <View className={columnClassName}>
          <OptionDistribution entry={entry} statistics={statistics} />
        </View>
      )}
      <View className={columnClassName}>
        {isWide && <FlagNotices {...props} />}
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
