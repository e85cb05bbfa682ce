import { Notice } from '../../components/Notice';
import type { GradedExam } from '../../domain/grading/gradeExam';
import { useRemainingSheetCount } from '../../hooks/queries/scanning';
import { useLocale } from '../../hooks/useLocale';

/** Assumed for a course with no roster. */
const DEFAULT_BATCH_SIZE = 30;

/** Warns before the work starts, when the free tier has no room for the rest of the class. */
export function AllowanceNotice({ gradedExam: { roster, results } }: { gradedExam: GradedExam }) {
  const { t } = useLocale();
  const remainingCount = useRemainingSheetCount();
  const expectedCount = roster.length > 0 ? roster.length - results.length : DEFAULT_BATCH_SIZE;
  if (remainingCount === null || remainingCount >= Math.max(1, expectedCount)) return null;
  return <Notice tone="caution" message={t('scanning.allowance', { count: remainingCount })} />;
}
