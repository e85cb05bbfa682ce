import type { ExamAnalysis } from '../../../domain/analysis/analyzeExam';
import type { ClassReport } from '../../../domain/analysis/classReport';
import type { RankedStanding, StudentIdentity } from '../../../domain/analysis/rankExam';
import { getScoreRatio } from '../../../domain/analysis/ranking';
import {
  isOverallProvisional,
  type StudentProgress,
} from '../../../domain/analysis/studentProgress';
import { toDecimal } from '../../../domain/common/points';
import { sortByText } from '../../../domain/common/text';
import { getVersionLabel } from '../../../i18n/describeExamAnalysis';
import { describeConcerns, describeStatus } from '../../../i18n/describeStudentProgress';
import { formatPercent } from '../../../i18n/formatNumbers';
import type { Locale } from '../../../i18n/types';
import type { CsvCell } from '../encodeCsv';

const GRADE_COLUMNS = [
  ...(['number', 'name', 'status', 'booklet'] as const),
  ...(['score', 'maxPoints', 'percent', 'rank', 'penalty'] as const),
];

function toPercentCell(ratio: number | null): CsvCell {
  return ratio === null ? null : Math.round(ratio * 10_000) / 100;
}

function toIdentityCells({ studentNumber, student }: StudentIdentity): CsvCell[] {
  return [student?.number ?? studentNumber, student?.name ?? null];
}

/** One header for each item, in column order. An item of several versions has one column. */
function getQuestionHeadersByItemId({ versions }: ExamAnalysis, locale: Locale) {
  const headersByItemId = new Map<string, string>();
  for (const version of versions) {
    const prefix = versions.length > 1 ? `${getVersionLabel(version, versions, locale)}: ` : '';
    for (const { entry, questionNumber } of version.items) {
      const header = prefix + locale.t('analysis.questionShort', { number: questionNumber });
      if (!headersByItemId.has(entry.item.id)) headersByItemId.set(entry.item.id, header);
    }
  }
  return headersByItemId;
}

function toScoreCells({ result, score, rank }: RankedStanding, itemIds: string[]): CsvCell[] {
  const pointsByItemId = new Map<string, number>();
  score.answers.forEach(({ entry, earnedPoints }) => {
    if (!entry.isVoided) pointsByItemId.set(entry.item.id, toDecimal(earnedPoints));
  });
  return [
    result.booklet,
    toDecimal(score.points),
    toDecimal(score.maxPoints),
    toPercentCell(getScoreRatio(score)),
    rank,
    toDecimal(score.penaltyPoints),
    ...itemIds.map(itemId => pointsByItemId.get(itemId) ?? null),
  ];
}

/** One exam's grades with the points for each question. Only complete results have figures. */
export function buildGradeTable(analysis: ExamAnalysis, locale: Locale): CsvCell[][] {
  const questionHeaders = getQuestionHeadersByItemId(analysis, locale);
  const itemIds = [...questionHeaders.keys()];
  const header = [
    ...GRADE_COLUMNS.map(column => locale.t(`analysis.columns.${column}`)),
    ...questionHeaders.values(),
  ];
  const standings = [...analysis.ranked, ...analysis.unranked];
  const rows = sortByText(standings, standing => standing.studentNumber).map(standing => {
    const cells = [...toIdentityCells(standing), describeStatus(standing, locale)];
    return cells.concat(
      standing.status === 'graded'
        ? toScoreCells(standing, itemIds)
        : new Array<null>(header.length - cells.length).fill(null),
    );
  });
  return [header, ...rows];
}

function describeUncountedExams({ exams }: StudentProgress, locale: Locale): string {
  return exams
    .filter(({ standing }) => standing.status !== 'graded')
    .map(({ exam, standing }) => `${exam.name}: ${describeStatus(standing, locale)}`)
    .join(' · ');
}

/** Every student's percentages across the course. A provisional overall score is blank. */
export function buildClassTable({ exams, students }: ClassReport, locale: Locale): CsvCell[][] {
  const { t, language } = locale;
  const header = [
    t('analysis.columns.number'),
    t('analysis.columns.name'),
    ...exams.map(({ exam, share }) =>
      t('analysis.columns.examPercent', { name: exam.name, share: formatPercent(share, language) }),
    ),
    `${t('analysis.columns.overall')} %`,
    `${t('analysis.columns.attendance')} %`,
    t('analysis.leftOut.title'),
    t('analysis.class.fallingBehind'),
  ];
  const rows = students.map(progress => [
    ...toIdentityCells(progress),
    ...progress.exams.map(({ standing }) =>
      standing.status === 'graded' ? toPercentCell(getScoreRatio(standing.score)) : null,
    ),
    isOverallProvisional(progress) ? null : toPercentCell(progress.overallRatio),
    toPercentCell(progress.attendance?.ratio ?? null),
    describeUncountedExams(progress, locale),
    describeConcerns(progress, locale),
  ]);
  return [header, ...rows];
}
