import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';

interface ChartCardProps {
  title: string;
  caption?: string;
}

/** A titled card that grows to the height of its neighbour in a ResponsiveGrid. */
export function ChartCard({ title, caption, children }: PropsWithChildren<ChartCardProps>) {
  return (
    <Card className="grow gap-3">
      <AppText variant="label" headingLevel={2}>
        {title}
      </AppText>
      <View className="grow gap-3">{children}</View>
      {caption ? (
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      ) : null}
    </Card>
  );
}
