import type { PropsWithChildren } from 'react';
import { useBaseServices } from '../../hooks/useBaseServices';
import { usePageLayout } from '../Page/pageLayout';
import { PageColumn } from '../PageColumn';

/** The scrolling body of a page. It spaces its children and keeps fields above the keyboard. */
export function PageScroll({
  isScrollEnabled = true,
  children,
}: PropsWithChildren<{ isScrollEnabled?: boolean }>) {
  const { FormScrollView } = useBaseServices().platform;
  const { paddingBottom } = usePageLayout();
  return (
    <FormScrollView
      tabIndex={0}
      scrollEnabled={isScrollEnabled}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <PageColumn className="grow gap-3 pt-3" style={{ paddingBottom }}>
        {children}
      </PageColumn>
    </FormScrollView>
  );
}
