import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StatRow, StatTile } from '../../components/StatTile';
import type { Figure } from '../../i18n/describeItemAnalysis';

export function FigureList({ figures }: { figures: readonly Figure[] }) {
  return (
    <View role="list" className="gap-2.5">
      {figures.map(({ label, value, note }) => (
        <View key={label} accessible role="listitem">
          <View className="flex-row justify-between gap-3">
            <AppText variant="small" className="shrink">
              {label}
            </AppText>
            <AppText variant="smallStrong">{value}</AppText>
          </View>
          {note ? (
            <AppText variant="caption" color="muted">
              {note}
            </AppText>
          ) : null}
        </View>
      ))}
    </View>
  );
}

export function FigureTiles({
  figures,
  children,
}: PropsWithChildren<{ figures: readonly Figure[] }>) {
  return (
    <StatRow>
      {figures.map(figure => (
        <StatTile key={figure.label} {...figure} />
      ))}
      {children}
    </StatRow>
  );
}
