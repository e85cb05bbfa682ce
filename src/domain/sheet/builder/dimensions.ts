import type { PaperSize } from '../../settings/records';
import type { Box, Bubble } from '../layout';

export const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 210, height: 297 },
  letter: { width: 215.9, height: 279.4 },
};

const BUBBLE_RADIUS = 2;
/** The reader measures the light on the paper between bubbles, so they need this much room. */
export const MIN_BUBBLE_PITCH = 5.6;
/** The height of the cell above a number column, in which the student writes the character. */
export const NUMBER_CELL_HEIGHT = 7;

function roundLength(length: number): number {
  return Math.round(length * 100) / 100;
}

export function createBubble(value: string, x: number, y: number): Bubble {
  return { value, x: roundLength(x), y: roundLength(y), radius: BUBBLE_RADIUS };
}

export function createBox(x: number, y: number, width: number, height: number): Box {
  return {
    x: roundLength(x),
    y: roundLength(y),
    width: roundLength(width),
    height: roundLength(height),
  };
}
