/** Points in integer hundredths (250 is 2.5 points), so that sums and comparisons are exact. */
export type Points = number;

export const POINT_SCALE = 100;
export const MAX_QUESTION_POINTS: Points = 1000 * POINT_SCALE;

export function toPoints(decimal: number): Points {
  return Math.round(decimal * POINT_SCALE);
}

export function toDecimal(points: Points): number {
  return points / POINT_SCALE;
}

/** Parses "2.5" or "2,5". Returns null unless `text` is a number with at most two decimals. */
export function parsePoints(text: string): Points | null {
  const normalized = text.trim().replace(',', '.');
  return /^(\d+\.?\d{0,2}|\.\d{1,2})$/.test(normalized) ? toPoints(Number(normalized)) : null;
}
