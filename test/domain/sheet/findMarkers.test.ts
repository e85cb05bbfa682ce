import { describe, expect, it } from 'vitest';
import { photographSheet } from '../../../dev/sheets/photographSheet';
import { renderFilledSheet } from '../../../dev/sheets/renderFilledSheet';
import { createRange } from '../../../src/domain/common/collections';
import { findMarkers } from '../../../src/domain/sheet/findMarkers';
import { answers, identity, layout, page, pixelsPerMm } from './sampleSheet';

describe('findMarkers', () => {
  it('returns the marker centres clockwise', () => {
    const centres = findMarkers(page)?.map(({ x, y }) =>
      [x, y].map(value => Math.round(value / pixelsPerMm)),
    );
    expect(centres).toEqual(layout.markers.map(({ x, y }) => [x, y]));
  });

  it.each([0, 0.6])(
    'finds a marker wherever a feeder streak of reflectance %f crosses it',
    reflectance => {
      const scan = renderFilledSheet(layout, { ...identity, answers }, { pixelsPerMm: 6 });
      const missedColumns = createRange(14 * 6, 7 * 6).filter(column => {
        const pixels = scan.pixels.slice();
        for (let offset = column; offset < pixels.length; offset += scan.width)
          pixels[offset] *= reflectance;
        return findMarkers({ ...scan, pixels }) === null;
      });
      expect(missedColumns).toEqual([]);
    },
  );

  it('finds a tilted sheet in a 480 x 640 preview', () => {
    expect(findMarkers(photographSheet(page, { width: 480, height: 640 }))).toHaveLength(4);
  });
});
