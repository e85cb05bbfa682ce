import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RichText } from '../../components/RichText';
import type { ItemTally } from '../../domain/accreditation/tallyOutcomePoints';
import { useLocale } from '../../hooks/useLocale';
import { describeItemSource } from '../../i18n/describeAttainment';

export function getTallyKey({ item, generationNumber }: ItemTally): string {
  return `${item.id}:${generationNumber}`;
}

/** Where a graded question was asked, and the beginning of its stem. */
export function GradedQuestionText({ tally }: { tally: ItemTally }) {
  const locale = useLocale();
  const question = locale.t('accreditation.questions.number', { number: tally.questionNumber });
  return (
    <View className="flex-1 gap-1">
      <AppText variant="smallStrong">{`${describeItemSource(tally, locale)} · ${question}`}</AppText>
      {tally.item.stem !== '' && <RichText markup={tally.item.stem} isExcerpt fontSize={14} />}
    </View>
  );
}
