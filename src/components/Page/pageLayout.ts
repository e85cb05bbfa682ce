import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme';

/** The widest that a page's content gets, gutters included. */
const MAX_WIDTHS = { form: 672, wide: 1112 };

export type PageWidth = keyof typeof MAX_WIDTHS;

interface PageLayout {
  width: PageWidth;
  /** The height of whatever covers the bottom of the page. Defaults to the safe-area inset. */
  bottomInset?: number;
}

export const PageLayoutContext = createContext<PageLayout>({ width: 'form' });

export function usePageLayout() {
  const { width, bottomInset } = useContext(PageLayoutContext);
  const insets = useSafeAreaInsets();
  return {
    maxWidth: MAX_WIDTHS[width],
    paddingBottom: (bottomInset ?? insets.bottom) + layout.gutter,
  };
}
