import clsx from 'clsx';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RichText } from '../../components/RichText';
import type { QuestionContent } from '../../domain/bank/records';
import { OPTION_LETTERS } from '../../domain/common/optionLetters';
import { useLocale } from '../../hooks/useLocale';
import { listOptionMarkups } from '../../i18n/listOptionMarkups';

export function OptionLetter({ index, isKey }: { index: number; isKey: boolean }) {
  const { t } = useLocale();
  const letter = OPTION_LETTERS[index];
  return (
    <View
      accessible
      role="img"
      aria-label={isKey ? t('bank.keyLetter', { letter }) : letter}
      className={clsx(
        'h-8 w-8 items-center justify-center rounded-full border',
        isKey ? 'border-action bg-action' : 'border-outline bg-surface',
      )}
    >
      <AppText
        variant="smallStrong"
        color={isKey ? 'on-action' : 'ink'}
        maxFontSizeMultiplier={1.3}
      >
        {letter}
      </AppText>
    </View>
  );
}

/** A whole question as students will see it, with its key marked. */
export function QuestionContentView({ content }: { content: Omit<QuestionContent, 'points'> }) {
  const { t } = useLocale();
  const options = listOptionMarkups(content, t);
  return (
    <View className="gap-2.5">
      <RichText markup={content.stem} />
      {options.map((option, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <OptionLetter index={index} isKey={index === content.correctOptionIndex} />
          <RichText markup={option} className="flex-1" />
        </View>
      ))}
      {content.type === 'short' && (
        <View className="min-h-12 justify-center rounded-lg border border-dashed border-outline px-3 py-2">
          <AppText variant="question" color="good">
            {content.acceptedAnswers.join(' · ')}
          </AppText>
        </View>
      )}
    </View>
  );
}
