import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import clsx from 'clsx';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { GradientFill } from '../components/GradientFill';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { useLocale } from '../hooks/useLocale';
import { layout, shadows } from '../theme';
import { TABS } from './tabs';

/** Fades the page out under the floating bar, so that no text shows in the gap below it. */
function BottomFade({ height }: { height: number }) {
  return (
    <View className="absolute inset-x-0 bottom-0" style={{ height, pointerEvents: 'none' }}>
      <GradientFill
        direction="vertical"
        stops={[
          { offset: 0, color: 'page', opacity: 0 },
          { offset: 0.5, color: 'page' },
        ]}
      />
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLocale();
  const isRail = useIsWideLayout();
  const { gutter, tabBarHeight, tabRailWidth } = layout;
  const anchor = { left: insets.left + gutter, bottom: Math.max(insets.bottom, gutter) };
  const extent = isRail
    ? { top: insets.top + gutter, width: tabRailWidth }
    : { right: insets.right + gutter, height: tabBarHeight };

  return (
    <>
      {!isRail && <BottomFade height={anchor.bottom + tabBarHeight + gutter} />}
      <View
        role="navigation"
        className="absolute rounded-[20px] bg-surface"
        style={[anchor, extent, shadows.floating]}
      >
        <View
          role="tablist"
          className={clsx(
            'flex-1 items-center',
            isRail ? 'gap-2 py-3' : 'flex-row justify-around px-1',
          )}
        >
          {TABS.map(({ name, icon }, index) => {
            const isSelected = state.index === index;
            const contentColor = isSelected ? 'on-action' : 'ink';
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                className={clsx(
                  'h-16 w-16 shrink items-center justify-center gap-0.5 rounded-full pb-1',
                  isSelected ? 'bg-action' : 'bg-surface',
                )}
              >
                <Icon icon={icon} color={contentColor} />
                <AppText variant="captionStrong" color={contentColor} maxFontSizeMultiplier={1.1}>
                  {t(`common.tabs.${name}`)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </>
  );
}
