import clsx from 'clsx';
import { View } from 'react-native';
import type { ColorName } from '../../theme';
import { AppText } from '../AppText';

export const TONES = {
  neutral: { className: 'bg-raised', textColor: 'muted' },
  surface: { className: 'bg-surface', textColor: 'muted' },
  good: { className: 'bg-good-tint', textColor: 'good' },
  bad: { className: 'bg-bad-tint', textColor: 'bad' },
  caution: { className: 'bg-caution-tint', textColor: 'caution' },
  gold: { className: 'bg-gold', textColor: 'on-gold' },
} satisfies Record<string, { className: string; textColor: ColorName }>;

export type Tone = keyof typeof TONES;

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { className, textColor } = TONES[tone];
  return (
    <View className={clsx('max-w-full rounded-full px-2.5 py-1', className)}>
      <AppText variant="captionStrong" color={textColor} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}
