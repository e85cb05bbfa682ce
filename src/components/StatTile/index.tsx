import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Card } from '../Card';

interface StatTileProps {
  value: string;
  /** Follows the value in small type, as in "54 of 60". */
  suffix?: string;
  label: string;
  /** Sets a value that is a phrase, not a figure, in smaller type. */
  isPhrase?: boolean;
}

export function StatTile({ value, suffix, label, isPhrase = false }: StatTileProps) {
  return (
    <Card
      accessible
      role="group"
      aria-label={[value, suffix, label].filter(Boolean).join(' ')}
      isPadded={false}
      className="flex-1 items-center px-2 py-3"
    >
      <View className="min-h-8 flex-row flex-wrap content-center items-baseline justify-center gap-x-1 self-stretch">
        <AppText variant={isPhrase ? 'smallStrong' : 'title'} className="text-center">
          {value}
        </AppText>
        {suffix ? (
          <AppText variant="small" color="muted">
            {suffix}
          </AppText>
        ) : null}
      </View>
      <AppText variant="small" color="muted" className="text-center">
        {label}
      </AppText>
    </Card>
  );
}

export function StatRow({ children }: PropsWithChildren) {
  return <View className="flex-row gap-3">{children}</View>;
}
