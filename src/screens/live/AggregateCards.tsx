import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AggregateView } from '../../components/AggregateView';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { RichText } from '../../components/RichText';
import { computeAggregates } from '../../domain/live/activityOutcome';
import { MAX_CLOUD_WORD_COUNT } from '../../domain/live/layOutCloud';
import type { Answer, LiveActivity } from '../../domain/live/records';
import { useToggleHiddenWord } from '../../hooks/queries/live';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLocale } from '../../hooks/useLocale';
import { listOptionLabels } from '../../i18n/describeActivity';

interface AggregateCardsProps {
  activity: LiveActivity;
  responses: readonly { answers: Answer[] }[];
}

function HiddenWordsDialog({
  activity,
  responses,
  itemIndex,
  onClose,
}: AggregateCardsProps & { itemIndex: number; onClose(): void }) {
  const { t } = useLocale();
  const toggleHiddenWord = useToggleHiddenWord(activity);
  const { hiddenWords } = activity;
  // Computed once, so that entries do not move under the finger while answers arrive.
  const [aggregate] = useState(
    () => computeAggregates({ ...activity, hiddenWords: [] }, responses)[itemIndex],
  );
  const words = aggregate.kind === 'words' ? aggregate.words : [];
  return (
    <Dialog
      title={t('live.cloud.hideEntries')}
      onClose={onClose}
      actions={<Button className="grow" label={t('common.done')} onPress={onClose} />}
    >
      <AppText color="muted">{t('live.cloud.hideHint')}</AppText>
      <View className="flex-row flex-wrap gap-x-2">
        {words.slice(0, MAX_CLOUD_WORD_COUNT + hiddenWords.length).map(({ text, count }) => (
          <Chip
            key={text}
            role="checkbox"
            label={`${text} · ${count}`}
            accessibilityLabel={t('live.cloud.hideEntry', { text })}
            isSelected={hiddenWords.includes(text)}
            trailingIcon={hiddenWords.includes(text) ? EyeOff : Eye}
            onPress={() => toggleHiddenWord(text)}
          />
        ))}
      </View>
    </Dialog>
  );
}

/** One card for each item of a poll, a word cloud or a ranking. */
export function AggregateCards({ activity, responses }: AggregateCardsProps) {
  const { t } = useLocale();
  const cloudHeight = useIsWideLayout() ? 380 : 280;
  const aggregates = useMemo(() => computeAggregates(activity, responses), [activity, responses]);
  const [moderatedIndex, setModeratedIndex] = useState<number | null>(null);
  return (
    <>
      {aggregates.map((aggregate, index) => (
        <Card key={index} className="gap-3">
          <RichText markup={activity.items[index].stem} fontSize={18} />
          <AggregateView
            aggregate={aggregate}
            optionLabels={listOptionLabels(activity.items[index], t)}
            cloudHeight={cloudHeight}
          />
          {aggregate.answeredCount > 0 && (
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <AppText variant="small" color="muted">
                {t('live.results.answerCount', { count: aggregate.answeredCount })}
              </AppText>
              {aggregate.kind === 'words' && (
                <Button
                  variant="outline"
                  size="compact"
                  icon={EyeOff}
                  label={t('live.cloud.hideEntries')}
                  onPress={() => setModeratedIndex(index)}
                />
              )}
            </View>
          )}
        </Card>
      ))}
      {moderatedIndex !== null && (
        <HiddenWordsDialog
          activity={activity}
          responses={responses}
          itemIndex={moderatedIndex}
          onClose={() => setModeratedIndex(null)}
        />
      )}
    </>
  );
}
