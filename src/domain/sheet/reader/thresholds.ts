/** Ink is the fraction of an empty bubble's light that a mark takes away. */
export interface InkThresholds {
  /** Without this floor, the scale of a blank sheet would turn its noise into marks. */
  minTypicalInk: number;
  /** A mark with less ink could be an erasure, however it compares with the others. */
  minCertainInk: number;
  /** The bounds of the threshold for a trace, which otherwise follows the image's noise. */
  minTraceInk: number;
  maxTraceInk: number;
  /** True when the capture can lose a light mark without leaving a trace. */
  canDropMarks: boolean;
}

export const GREY_THRESHOLDS: InkThresholds = {
  minTypicalInk: 0.25,
  minCertainInk: 0.15,
  minTraceInk: 0.034,
  maxTraceInk: 0.05,
  canDropMarks: false,
};

/** In a 1-bit scan every fill is solid, and printed letters and stray lines are black too. */
export const BLACK_AND_WHITE_THRESHOLDS: InkThresholds = {
  minTypicalInk: 0.95,
  // A dark scanner setting turns an erasure into speckles that can cover three quarters of a bubble.
  minCertainInk: 0.8,
  minTraceInk: 0.08,
  maxTraceInk: 0.11,
  canDropMarks: true,
};
