import type { TFunction } from 'i18next';
import type { GradedResult } from '../../../domain/grading/gradeExam';

/** Returns the student's name, or else the number, and a line with the number and booklet. */
export function describeResult({ result, student }: GradedResult, t: TFunction) {
  const booklet = result.booklet
    ? t('grading.booklet', { letter: result.booklet })
    : t('grading.noBooklet');
  return {
    title: student?.name ?? (result.studentNumber || t('grading.noNumber')),
    subtitle: student ? `${student.number} · ${booklet}` : booklet,
  };
}
