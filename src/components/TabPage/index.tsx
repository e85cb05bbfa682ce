import { type PropsWithChildren, type ReactNode, useContext, useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { layout } from '../../theme';
import { AppText } from '../AppText';
import { OfflineStrip } from '../OfflineStrip';
import { Page } from '../Page';
import { IsScreenHiddenContext } from '../Page/isScreenHiddenContext';
import { PageLayoutContext, type PageWidth } from '../Page/pageLayout';
import { PageColumn } from '../PageColumn';

interface TabPageProps {
  title: string;
  actions?: ReactNode;
  width?: PageWidth;
}

/** One of the five tabs. `children` are a PageScroll or a PageList. */
export function TabPage({
  title,
  actions,
  width = 'wide',
  children,
}: PropsWithChildren<TabPageProps>) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const bottomInset = insets.bottom + (isWide ? 0 : layout.tabBarHeight + layout.gutter);
  const pageLayout = useMemo(() => ({ width, bottomInset }), [width, bottomInset]);
  // A browser leaves inactive tabs in the document, where the Tab key would reach their controls.
  const isHidden = useContext(IsScreenHiddenContext);

  return (
    <View className={isHidden ? 'invisible flex-1' : 'flex-1'}>
      <Page>
        <PageLayoutContext value={pageLayout}>
          <View
            className="flex-1"
            style={{
              paddingTop: insets.top,
              paddingLeft: isWide ? layout.tabRailWidth + layout.gutter : 0,
            }}
          >
            <PageColumn className="mt-4 min-h-12 flex-row items-center justify-between gap-3">
              <AppText variant="display" headingLevel={1} maxFontSizeMultiplier={1.3}>
                {title}
              </AppText>
              <View className="shrink flex-row items-center gap-2">{actions}</View>
            </PageColumn>
            <OfflineStrip />
            {children}
          </View>
        </PageLayoutContext>
      </Page>
    </View>
  );
}
