import type { ClassReport } from '../../../domain/analysis/classReport';
import { getMeanRatio } from '../../../domain/analysis/rankExam';
import {
  isOverallProvisional,
  type StudentProgress,
} from '../../../domain/analysis/studentProgress';
import { createRange } from '../../../domain/common/collections';
import {
  describeConcerns,
  formatStanding,
  listClassFigures,
} from '../../../i18n/describeStudentProgress';
import { formatDay } from '../../../i18n/formatDates';
import { formatPercent, formatRatio } from '../../../i18n/formatNumbers';
import type { Locale } from '../../../i18n/types';
import type { DocumentContext } from '../documentContext';
import { buildReportPdf } from '../report/buildReportPdf';
import type { ReportBlock, ReportCell, ReportColumn } from '../report/types';
import {
  buildColumns,
  buildOutcomeSection,
  buildTableSection,
  formatCourseLine,
} from './sharedBlocks';

const MAX_PORTRAIT_EXAM_COUNT = 3;
const MAX_EXAMS_PER_TABLE = 7;

function getOverallCell(progress: StudentProgress, locale: Locale): ReportCell {
  return isOverallProvisional(progress)
    ? { text: locale.t('analysis.standings.incomplete'), tone: 'muted' }
    : { text: formatRatio(progress.overallRatio, locale.language), isBold: true };
}

function buildExamSection({ exams }: ClassReport, locale: Locale): ReportBlock[] {
  const { t, language } = locale;
  return buildTableSection(
    t('analysis.class.exams'),
    buildColumns(
      locale,
      ['exam', 4],
      ['date', 1.6],
      ['weight', 1.2, 'right'],
      ['gradedCount', 1.4, 'right'],
      ['classAverage', 1.8, 'right'],
    ),
    exams.map(({ exam, share, ranking }) => [
      exam.name,
      formatDay(exam.date, language),
      formatPercent(share, language),
      String(ranking.ranked.length),
      { text: formatRatio(getMeanRatio(ranking), language), isBold: true },
    ]),
  );
}

function buildFallingBehindSection({ fallingBehind }: ClassReport, locale: Locale): ReportBlock[] {
  return buildTableSection(
    locale.t('analysis.class.fallingBehind'),
    buildColumns(locale, ['number', 1.6], ['name', 3], ['reasons', 4], ['overall', 1.2, 'right']),
    fallingBehind.map(progress => [
      progress.studentNumber,
      progress.student?.name ?? '',
      { text: describeConcerns(progress, locale), tone: 'caution' },
      getOverallCell(progress, locale),
    ]),
  );
}

/** The table of every student, with the exams from `startIndex` that fit across a page. */
function buildStudentSection(report: ClassReport, startIndex: number, locale: Locale) {
  const selectExams = <Exam>(exams: Exam[]) =>
    exams.slice(startIndex, startIndex + MAX_EXAMS_PER_TABLE);
  const columns: ReportColumn[] = [
    ...buildColumns(locale, ['number', 1.3], ['name', 2.2]),
    ...selectExams(report.exams).map(({ exam }) => ({
      header: exam.name,
      align: 'right' as const,
    })),
    ...buildColumns(locale, ['overall', 1, 'right'], ['attendance', 1.05, 'right']),
  ];
  const rows = report.students.map((progress): ReportCell[] => [
    progress.studentNumber,
    progress.student?.name ?? '',
    ...selectExams(progress.exams).map(({ standing }) => ({
      text: formatStanding(standing, locale),
      tone: standing.status === 'graded' ? undefined : ('muted' as const),
    })),
    getOverallCell(progress, locale),
    formatRatio(progress.attendance?.ratio ?? null, locale.language),
  ]);
  return buildTableSection(locale.t('analysis.class.allStudents'), columns, rows);
}

export function buildClassPdf(context: DocumentContext, report: ClassReport) {
  const { t } = context;
  const tableCount = Math.max(1, Math.ceil(report.exams.length / MAX_EXAMS_PER_TABLE));
  const method = `${t('analysis.class.method')} ${t('analysis.class.fallingBehindRule')}`;
  return buildReportPdf(context, {
    title: t('analysis.class.title'),
    subtitle: formatCourseLine(report.course),
    orientation: report.exams.length > MAX_PORTRAIT_EXAM_COUNT ? 'landscape' : 'portrait',
    blocks: [
      { kind: 'figures', figures: listClassFigures(report, context) },
      { kind: 'paragraph', text: method, tone: 'muted' },
      { kind: 'heading', text: t('analysis.class.overallScores') },
      { kind: 'histogram', bins: report.histogram },
      { kind: 'paragraph', text: t('analysis.histogramCaption'), tone: 'muted' },
      ...buildExamSection(report, context),
      ...buildOutcomeSection(report.attainments, context),
      ...buildFallingBehindSection(report, context),
      ...createRange(tableCount).flatMap(index =>
        buildStudentSection(report, index * MAX_EXAMS_PER_TABLE, context),
      ),
    ],
  });
}
