import type { PaperSize } from '../../../domain/settings/records';
import type { Size } from './types';

export const POINTS_PER_MM = 72 / 25.4;

export type Orientation = 'portrait' | 'landscape';

const PORTRAIT_SIZES: Record<PaperSize, Size> = {
  a4: { width: 210 * POINTS_PER_MM, height: 297 * POINTS_PER_MM },
  letter: { width: 612, height: 792 },
};

export function getPageSize(paperSize: PaperSize, orientation: Orientation = 'portrait'): Size {
  const { width, height } = PORTRAIT_SIZES[paperSize];
  return orientation === 'portrait' ? { width, height } : { width: height, height: width };
}
