import { useMemo } from 'react';
import type { RankedEntry } from '../../../components/RankedResults/RankedRow';
import type { ExamRanking } from '../../../domain/analysis/rankExam';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';
import { getStudentName } from '../../../i18n/describeStudentProgress';
import { formatPoints } from '../../../i18n/formatNumbers';

/** The rows of an exam's ranking, and a function that opens a row's student report. */
export function useRankedEntries({ ranked, maxPoints, gradedExam: { exam } }: ExamRanking) {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  const entries = useMemo(
    () =>
      ranked.map((standing): RankedEntry => {
        const { id, rank, student, score } = standing;
        const ownTotal =
          score.maxPoints !== maxPoints &&
          t('analysis.ranking.ownTotal', { total: formatPoints(score.maxPoints, language) });
        return {
          id,
          rank,
          name: getStudentName(standing, { t, language }),
          detail: [student?.number, ownTotal].filter(Boolean).join(' · '),
          points: score.points,
          maxPoints: score.maxPoints,
        };
      }),
    [ranked, maxPoints, t, language],
  );

  function openStudentReport(entry: RankedEntry): void {
    const studentNumber = ranked.find(standing => standing.id === entry.id)?.studentNumber ?? '';
    navigation.navigate('StudentReport', {
      courseId: exam.courseId,
      studentNumber,
      examId: exam.id,
    });
  }

  return { entries, openStudentReport };
}
