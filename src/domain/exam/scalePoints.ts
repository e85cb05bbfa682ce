import { type Points, toPoints } from '../common/points';
import { apportionTotal } from './apportionTotal';
import { listItemSets } from './items';
import type { ExamItem, GenerationContent } from './records';

export const STANDARD_TOTAL_POINTS = toPoints(100);

/** Scales the items' points in proportion, so that every booklet totals exactly `totalPoints`. */
export function scalePoints(content: GenerationContent, totalPoints: Points): ExamItem[] {
  return listItemSets(content).flatMap(items => {
    const shares = apportionTotal(
      items.map(item => item.points),
      totalPoints,
    );
    return items.map((item, index) => ({ ...item, points: shares[index] }));
  });
}
