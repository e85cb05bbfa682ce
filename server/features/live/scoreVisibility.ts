import type { ActivityRules } from './store';

/** The one rule for whether a score may leave the server, to a student or to the instructor. */
export function areScoresVisible({ kind, scoreVisibility }: ActivityRules, hasEnded: boolean) {
  return kind === 'quiz' && (hasEnded || scoreVisibility === 'onSubmit');
}
