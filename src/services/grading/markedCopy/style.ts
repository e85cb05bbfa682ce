import type { AnswerStatus } from '../../../domain/grading/scoreResult';
import palettes from '../../../theme/palettes.json';

export const COLORS = palettes.light;
export const PAGE_MARGIN = 40;
/** The y coordinate under the header. */
export const CONTENT_TOP = 96;

export const STATUS_COLORS: Record<AnswerStatus, string> = {
  right: COLORS.good,
  partial: COLORS.caution,
  wrong: COLORS.bad,
  double: COLORS.bad,
  blank: COLORS.muted,
  pending: COLORS.caution,
  voided: COLORS.muted,
};

/** The copy must also be readable when printed in black and white. */
export const STATUS_SYMBOLS: Record<AnswerStatus, string> = {
  right: '✓',
  partial: '◐',
  wrong: '✗',
  double: '✗',
  blank: '–',
  pending: '?',
  voided: '∅',
};
