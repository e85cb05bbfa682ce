import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../src/components/AppText';

interface DevBarProps {
  title: string;
  subtitle: string;
}

/** A strip under the app that holds a development tool. `children` are its buttons. */
export function DevBar({ title, subtitle, children }: PropsWithChildren<DevBarProps>) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="complementary"
      aria-label="Development tools"
      className="flex-row items-center gap-3 border-t border-dashed border-gold bg-dock px-4 pt-2"
      style={{ paddingBottom: insets.bottom + 8 }}
    >
      <View className="flex-1">
        <AppText variant="smallStrong" color="gold" selectable>
          {title}
        </AppText>
        <AppText variant="caption" color="on-dock-muted" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}
