import clsx from 'clsx';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../AppText';
import { Medal } from '../Medal';
import type { MedalLayout } from './medalLayout';

/** No longer word is sure to fit the narrowest cell. */
const MAX_WRAPPED_WORD_LENGTH = 9;
const MAX_WRAPPED_WORD_COUNT = 3;

/** A name that could break inside a word, or lose its last word, is set as two truncated lines. */
function splitLongName(name: string): string[] {
  const words = name.trim().split(/\s+/);
  const isLong =
    words.length > MAX_WRAPPED_WORD_COUNT ||
    words.some(word => word.length > MAX_WRAPPED_WORD_LENGTH);
  if (!isLong || words.length === 1) return [name];
  return [words.slice(0, -1).join(' '), words[words.length - 1]];
}

export function NamedMedal({ name, layout }: { name: string; layout: MedalLayout }) {
  const { t } = useLocale();
  const { diameter, fontSize, cellWidth, minColumnCount, isNameBeside } = layout;
  const nameParts = minColumnCount === 1 ? [name] : splitLongName(name);
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${name}, ${t('results.fullScoreBadge')}`}
      className={clsx('items-center', isNameBeside ? 'flex-row gap-4 px-2' : 'gap-2.5 px-0.5')}
      style={{ width: cellWidth, maxWidth: `${Math.floor(100 / minColumnCount)}%` }}
    >
      <Medal name={name} diameter={diameter} hasTrophy />
      <View className={isNameBeside ? 'flex-1' : 'self-stretch'}>
        {nameParts.map((part, index) => (
          <AppText
            key={index}
            variant="custom"
            color="on-gold"
            numberOfLines={nameParts.length > 1 ? 1 : MAX_WRAPPED_WORD_COUNT}
            className={clsx('font-heading', !isNameBeside && 'text-center')}
            style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
          >
            {part}
          </AppText>
        ))}
      </View>
    </View>
  );
}
