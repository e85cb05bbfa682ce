import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../AppText';
import { PageColumn } from '../PageColumn';

interface DockProps {
  title?: string;
  subtitle?: string;
}

/** The bar pinned under a DetailPage. `children` are `gold` or `outlineOnDock` Buttons. */
export function Dock({ title, subtitle, children }: PropsWithChildren<DockProps>) {
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-dock" style={{ paddingBottom: insets.bottom }}>
      <PageColumn className="flex-row items-center gap-3 py-3.5">
        {title ? (
          <View className="flex-1">
            <AppText variant="heading" color="on-dock" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="small" color="on-dock-muted" numberOfLines={2}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
        ) : null}
        {children}
      </PageColumn>
    </View>
  );
}
