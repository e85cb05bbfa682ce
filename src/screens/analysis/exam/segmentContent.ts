import type { ReactElement, ReactNode } from 'react';

/** The segments share one list, so that switching between them keeps the scroll position. */
export interface SegmentContent {
  header: ReactNode;
  rowKeys: string[];
  renderRow(index: number): ReactElement;
  emptyState?: ReactNode;
}
