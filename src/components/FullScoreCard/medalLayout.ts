export type ResultsSize = 'regular' | 'projector';

export interface MedalLayout {
  diameter: number;
  fontSize: number;
  /** The width of a medal with its name, when the row has room for it. */
  cellWidth: number;
  /** Cells narrow so that a row holds at least this many. */
  minColumnCount: number;
  isNameBeside?: boolean;
}

/** Each layout applies up to its `maxCount` of full scorers. */
const LAYOUTS: Record<ResultsSize, (MedalLayout & { maxCount: number })[]> = {
  regular: [
    { maxCount: 1, diameter: 116, fontSize: 20, cellWidth: 400, minColumnCount: 1 },
    { maxCount: 2, diameter: 92, fontSize: 16, cellWidth: 190, minColumnCount: 2 },
    { maxCount: 3, diameter: 76, fontSize: 14, cellWidth: 170, minColumnCount: 3 },
    { maxCount: 4, diameter: 72, fontSize: 14, cellWidth: 148, minColumnCount: 2 },
    { maxCount: 9, diameter: 64, fontSize: 14, cellWidth: 120, minColumnCount: 3 },
    { maxCount: Infinity, diameter: 48, fontSize: 12, cellWidth: 77, minColumnCount: 4 },
  ],
  projector: [
    { maxCount: 1, diameter: 220, fontSize: 48, cellWidth: 900, minColumnCount: 1 },
    { maxCount: 3, diameter: 150, fontSize: 32, cellWidth: 320, minColumnCount: 3 },
    { maxCount: 8, diameter: 104, fontSize: 28, cellWidth: 220, minColumnCount: 3 },
    {
      maxCount: Infinity,
      diameter: 52,
      fontSize: 28,
      cellWidth: 350,
      minColumnCount: 2,
      isNameBeside: true,
    },
  ],
};

/** Replaces three medals abreast when a name would not fit under its medal. */
const STACKED_LAYOUT: MedalLayout = {
  diameter: 68,
  fontSize: 18,
  cellWidth: 340,
  minColumnCount: 1,
  isNameBeside: true,
};

export const MAX_NAME_LINES = 3;
/** The longest words that fit a third and a quarter of a phone's width. */
const MAX_WORD_LENGTHS = { third: 11, quarter: 9 };

function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

function isLongName(name: string, maxWordLength: number): boolean {
  const words = splitWords(name);
  return words.length > MAX_NAME_LINES || words.some(word => word.length > maxWordLength);
}

/** A name that could break inside a word, or lose its last word, is set as two truncated lines. */
export function splitLongName(name: string): string[] {
  const words = splitWords(name);
  if (words.length === 1 || !isLongName(name, MAX_WORD_LENGTHS.quarter)) return [name];
  return [words.slice(0, -1).join(' '), words[words.length - 1]];
}

export function getMedalLayout(size: ResultsSize, names: readonly string[]): MedalLayout {
  const hasLongName = names.some(name => isLongName(name, MAX_WORD_LENGTHS.third));
  if (size === 'regular' && names.length === 3 && hasLongName) return STACKED_LAYOUT;
  return LAYOUTS[size].filter(layout => names.length <= layout.maxCount)[0];
}
