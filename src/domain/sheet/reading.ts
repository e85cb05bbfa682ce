import type { BubbleGroup, Point, SheetLayout } from './layout';

export type GroupDoubt =
  /** Several bubbles are filled. */
  | 'double'
  /** A tick, a faint or partial mark, or a heavy erasure. */
  | 'faint'
  /** A bubble is hidden, as by glare or a finger. */
  | 'obscured';

export interface GroupReading {
  group: BubbleGroup;
  /** Indexes of the filled bubbles: none is a blank, several are a double. */
  markedIndexes: number[];
  /** Null for one clean mark and for an untouched blank. */
  doubt: GroupDoubt | null;
  /** For each bubble, from 0 (empty) to 1 (this sheet's typical mark). */
  darkness: number[];
}

/** Row-major 3 x 3 projective transform. */
export type Homography = number[];

/** How far the content printed at a page point lies from where flat paper would put it. */
export interface Displacement extends Point {
  offsetX: number;
  offsetY: number;
}

/** Maps page points to the image that was read. */
export interface PageGeometry {
  homography: Homography;
  displacements: Displacement[];
}

export interface SheetReading {
  layout: SheetLayout;
  pageIndex: number;
  /** True for a named sheet, whose number and booklet were printed, not marked by hand. */
  isNamed: boolean;
  groups: GroupReading[];
  geometry: PageGeometry;
}

export type SheetRefusal =
  /** Poor light, or fewer than four markers in view. */
  | { cause: 'markers-not-found' }
  /** The markers are in view, but the page is blurred, covered, torn or badly bent. */
  | { cause: 'unreadable' }
  /** `examId` is null when none of the given layouts is the sheet's. */
  | { cause: 'other-exam'; examId: string | null }
  /** This exam's sheet, exported on a device whose records have not arrived. */
  | { cause: 'unknown-layout' }
  | { cause: 'newer-format' };
