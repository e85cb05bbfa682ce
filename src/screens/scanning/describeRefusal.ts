import type { TFunction } from 'i18next';
import { MAX_SCAN_FILE_MEGABYTES } from '../../domain/grading/scanLimits';
import type { ImportRefusal } from '../../services/scanning/importScans';

export function describeRefusal(refusal: ImportRefusal, t: TFunction): string {
  if (refusal.cause === 'other-exam' && refusal.otherExamName) {
    return t('scanning.refusals.namedExam', { exam: refusal.otherExamName });
  }
  return t(`scanning.refusals.${refusal.cause}`, { limit: MAX_SCAN_FILE_MEGABYTES });
}
