export const OPTION_LETTERS = ['A', 'B', 'C', 'D', 'E'] as const;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = OPTION_LETTERS.length;

/** A true/false question has two implicit options, which are never shuffled. */
export const TRUE_OPTION_INDEX = 0;
export const FALSE_OPTION_INDEX = 1;
export const TRUE_FALSE_OPTION_COUNT = 2;
