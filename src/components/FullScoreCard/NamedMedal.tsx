import clsx from 'clsx';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../AppText';
import { Medal } from '../Medal';
import { MAX_NAME_LINES, type MedalLayout, splitLongName } from './medalLayout';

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
            numberOfLines={nameParts.length > 1 ? 1 : MAX_NAME_LINES}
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
