import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { useBaseServices } from '../../hooks/useBaseServices';
import { OfflineStrip } from '../OfflineStrip';
import { Page } from '../Page';
import { PageLayoutContext, type PageWidth } from '../Page/pageLayout';
import { TitleBar } from '../TitleBar';

interface DetailPageProps {
  title: string;
  /** At most two IconButtons. */
  actions?: ReactNode;
  width?: PageWidth;
}

/** A screen above the tabs. `children` are a PageScroll or PageList, and then optionally a Dock. */
export function DetailPage({
  title,
  actions,
  width = 'form',
  children,
}: PropsWithChildren<DetailPageProps>) {
  const navigation = useNavigation();
  const { KeyboardInsetView } = useBaseServices().platform;
  const pageLayout = useMemo(() => ({ width }), [width]);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <Page>
      <KeyboardInsetView>
        <TitleBar title={title} actions={actions} onBack={navigation.goBack} />
        <OfflineStrip />
        <PageLayoutContext value={pageLayout}>{children}</PageLayoutContext>
      </KeyboardInsetView>
    </Page>
  );
}
