import type { TFunction } from 'i18next';

/** "41 of 60 submitted", or "41 submitted" when `rosterSize` is 0. */
export function describeSubmittedCount(
  submitted: number,
  rosterSize: number,
  t: TFunction,
): string {
  return rosterSize > 0
    ? t('classroom.submittedOf', { submitted, total: rosterSize })
    : t('classroom.submittedCount', { submitted });
}
