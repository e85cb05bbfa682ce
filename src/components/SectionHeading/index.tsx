import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';

export function SectionHeading({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View className="mt-1 flex-row items-center justify-between gap-3">
      <AppText variant="heading" headingLevel={2} className="shrink">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}
