import type { BubbleGroup, Marker, SheetLayout } from '../../src/domain/sheet/layout';

interface FileGroup extends Pick<BubbleGroup, 'id' | 'kind'> {
  bubbles: { value: string; x: number; y: number; r: number }[];
}

/** The layout.json of `inspect`: one page in a form that any maker's sheet can be described in. */
export interface LayoutFile {
  page: { width: number; height: number };
  markers: Marker[];
  groups: FileGroup[];
  /** Absent for another maker's sheet. */
  layout?: SheetLayout;
}

export function createLayoutFile(layout: SheetLayout): LayoutFile {
  return {
    page: { width: layout.width, height: layout.height },
    markers: layout.markers,
    groups: layout.pages[0].groups.map(({ id, kind, bubbles }) => ({
      id,
      kind,
      bubbles: bubbles.map(({ radius, ...bubble }) => ({ ...bubble, r: radius })),
    })),
    layout,
  };
}

export function listFileGroups({ page, groups }: LayoutFile): BubbleGroup[] {
  return groups.map(({ id, kind, bubbles }, index) => ({
    id,
    kind,
    index,
    bubbles: bubbles.map(({ r, ...bubble }) => ({ ...bubble, radius: r })),
    area: { x: 0, y: 0, ...page },
  }));
}
