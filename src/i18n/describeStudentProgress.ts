import { getStudentRatio, type LearningAttainment } from '../domain/accreditation/attainment';
import type { ClassReport } from '../domain/analysis/classReport';
import type { Standing, StudentIdentity } from '../domain/analysis/rankExam';
import { getScoreRatio } from '../domain/analysis/ranking';
import { isOverallProvisional, type StudentProgress } from '../domain/analysis/studentProgress';
import type { Figure } from './describeItemAnalysis';
import { formatRatio, NO_VALUE } from './formatNumbers';
import type { Locale } from './types';

export function getStudentName({ student, studentNumber }: StudentIdentity, { t }: Locale): string {
  return student?.name ?? (studentNumber || t('grading.noNumber'));
}

/** The score as a percentage, or the word for why there is none. */
export function formatStanding(standing: Standing, { t, language }: Locale): string {
  return standing.status === 'graded'
    ? formatRatio(getScoreRatio(standing.score), language)
    : t(`analysis.standings.${standing.status}`);
}

/** The status, which for an incomplete result is what it still needs. */
export function describeStatus(standing: Standing, { t }: Locale): string {
  if (standing.status !== 'incomplete') return t(`analysis.standings.${standing.status}`);
  const { incompleteReasons } = standing.score;
  return incompleteReasons.map(reason => t(`grading.reasons.${reason}`)).join(', ');
}

export function describeConcerns({ concerns }: StudentProgress, { t }: Locale): string {
  return concerns.map(concern => t(`analysis.concerns.${concern}`)).join(' · ');
}

function describeAttendance({ attendance }: StudentProgress, { t, language }: Locale): Figure {
  const label = t('analysis.student.attendance');
  if (!attendance || attendance.ratio === null) return { label, value: NO_VALUE };
  return {
    label: `${label} ${attendance.presentCount}/${attendance.sessionCount}`,
    value: formatRatio(attendance.ratio, language),
  };
}

export function listStudentFigures(report: ClassReport, progress: StudentProgress, locale: Locale) {
  const { t, language } = locale;
  const overallLabel = isOverallProvisional(progress) ? 'provisionalOverall' : 'overall';
  return [
    {
      label: t(`analysis.student.${overallLabel}`),
      value: formatRatio(progress.overallRatio, locale.language),
    },
    { label: t('analysis.class.average'), value: formatRatio(report.meanRatio, language) },
    describeAttendance(progress, locale),
  ];
}

export function listClassFigures(report: ClassReport, { t, language }: Locale): Figure[] {
  const { students, meanRatio, fallingBehind } = report;
  return [
    { label: t('analysis.students', { count: students.length }), value: String(students.length) },
    { label: t('analysis.class.average'), value: formatRatio(meanRatio, language) },
    { label: t('analysis.class.behindLabel'), value: String(fallingBehind.length) },
  ];
}

/** One bar for each outcome that was assessed for the student, with the class's figure as a tick. */
export function listStudentOutcomeBars(
  attainments: readonly LearningAttainment[],
  studentNumber: string,
  { t, language }: Locale,
) {
  return attainments.flatMap(attainment => {
    const ratio = getStudentRatio(attainment, studentNumber);
    if (ratio === null) return [];
    const { id, code, text } = attainment.outcome;
    return {
      key: id,
      label: `${code} · ${text}`,
      ratio,
      valueText: formatRatio(ratio, language),
      markerRatio: attainment.ratio ?? undefined,
      caption: t('analysis.student.classFigure', {
        value: formatRatio(attainment.ratio, language),
      }),
    };
  });
}
