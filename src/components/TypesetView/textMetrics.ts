export const LINE_HEIGHT_EM = 1.5;
/** How far the middle of a line is above the baseline: (ascent - descent) / 2 of DejaVu Sans. */
export const LINE_CENTER_EM = 0.346;

export interface TextAppearance {
  /** Already multiplied by the system's font scale. */
  fontSize: number;
  color: string;
}
