import type { TFunction } from 'i18next';
import { MAX_ROSTER_SIZE } from '../domain/course/roster';
import type { RosterFailure } from '../domain/rosterFormats/rosterFailure';

const MAX_QUOTED_LENGTH = 40;

/** Says why a class list or gradebook was refused, and what to do about it. */
export function describeRosterFailure(failure: RosterFailure, t: TFunction): string {
  return t(`roster.failures.${failure.cause}`, {
    line: failure.lineNumber,
    earlierLine: failure.earlierLineNumber,
    text: failure.text?.slice(0, MAX_QUOTED_LENGTH),
    limit: MAX_ROSTER_SIZE,
  });
}
