import { FlashList } from '@shopify/flash-list';
import { Activity, type ReactElement, type ReactNode, useContext } from 'react';
import { Platform } from 'react-native';
import { IsScreenHiddenContext } from '../Page/isScreenHiddenContext';
import { usePageLayout } from '../Page/pageLayout';
import { PageColumn } from '../PageColumn';
import { OrderedCell } from './OrderedCell';

interface PageListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem(item: Item, index: number): ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactNode;
  /** The space between rows. */
  gap?: number;
}

/** Replaces PageScroll on a page with a long list. */
export function PageList<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  emptyState,
  gap = 8,
}: PageListProps<Item>) {
  const { paddingBottom } = usePageLayout();
  // On a hidden screen every row measures 0 high, so a running FlashList would render all of them.
  const mode = useContext(IsScreenHiddenContext) ? 'hidden' : 'visible';
  return (
    <Activity mode={mode}>
      <FlashList
        tabIndex={0}
        data={items}
        keyExtractor={getKey}
        CellRendererComponent={Platform.OS === 'web' ? OrderedCell : undefined}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <PageColumn style={{ paddingBottom: gap }}>{renderItem(item, index)}</PageColumn>
        )}
        ListHeaderComponent={
          <PageColumn className={header ? 'gap-3 py-3' : 'pt-3'}>{header}</PageColumn>
        }
        ListEmptyComponent={<PageColumn>{emptyState}</PageColumn>}
        ListFooterComponent={
          <PageColumn className="gap-3 pt-1" style={{ paddingBottom }}>
            {footer}
          </PageColumn>
        }
      />
    </Activity>
  );
}
