import { describe, expect, it } from 'vitest';
import { photographSheet } from '../../../dev/sheets/photographSheet';
import type { Point } from '../../../src/domain/sheet/layout';
import { samplePoint } from '../../../src/domain/sheet/reader/sampling';
import { rectifyPage } from '../../../src/domain/sheet/rectifyPage';
import { applyShadow, mapPageLevels, readPage } from '../../support/sheetImages';
import { answerGroups, answers, layout, page } from './sampleSheet';

describe('rectifyPage', () => {
  const photo = photographSheet(mapPageLevels(page, layout, applyShadow), { rotationDegrees: 175 });
  const rectified = rectifyPage(photo, readPage(photo, layout));
  const scale = rectified.width / layout.width;
  const getLevel = ({ x, y }: Point) => samplePoint(rectified, { x: x * scale, y: y * scale });

  it('puts each mark at its page position', () => {
    const darkestIndexes = answerGroups.map(({ bubbles }) => {
      const levels = bubbles.map(({ x, y }) => getLevel({ x: x + 1.2, y }));
      return [levels.indexOf(Math.min(...levels))];
    });
    expect(darkestIndexes).toEqual(answers);
  });

  it('makes shadowed paper white', () => {
    expect(getLevel({ x: 150, y: 240 })).toBe(255);
  });
});
