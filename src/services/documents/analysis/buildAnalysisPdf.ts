import { getScoreRatio } from '../../../domain/analysis/ranking';
import {
  getHistogramCaption,
  getVersionLabel,
  listBookletFigures,
  listHeadlineFigures,
  listReliabilityFigures,
  listSpreadFigures,
} from '../../../i18n/describeExamAnalysis';
import { describeStatus } from '../../../i18n/describeStudentProgress';
import { formatDay } from '../../../i18n/formatDates';
import { formatRatio, formatScore } from '../../../i18n/formatNumbers';
import type { Locale } from '../../../i18n/types';
import type { ExamReport } from '../../analysis/examReport';
import type { DocumentContext } from '../documentContext';
import { buildReportPdf } from '../report/buildReportPdf';
import type { ReportBlock } from '../report/types';
import { buildQuestionBlocks } from './questionBlocks';
import {
  buildColumns,
  buildOutcomeSection,
  buildTableSection,
  formatCourseLine,
} from './sharedBlocks';

function formatSubtitle({ course, gradedExam }: ExamReport, { language }: Locale): string {
  return `${formatCourseLine(course)} · ${formatDay(gradedExam.exam.date, language)}`;
}

function buildScoreBlocks(report: ExamReport, locale: Locale): ReportBlock[] {
  const { t } = locale;
  const { summary, histogram } = report;
  if (!summary) return [{ kind: 'paragraph', text: t('analysis.empty.title') }];
  const spreadFigures = listSpreadFigures(report, locale).map(figure => ({
    ...figure,
    label: figure.label.toLocaleLowerCase(locale.language),
  }));
  const figures = [...listHeadlineFigures(report, locale), ...spreadFigures];
  return [
    { kind: 'figures', figures },
    { kind: 'heading', text: t('analysis.scores') },
    { kind: 'histogram', bins: histogram },
    { kind: 'paragraph', text: getHistogramCaption(report, locale), tone: 'muted' },
  ];
}

function buildQualitySection(report: ExamReport, locale: Locale): ReportBlock[] {
  const { versions } = report;
  const reliabilityFigures = versions.flatMap(version => {
    const prefix = versions.length > 1 ? `${getVersionLabel(version, versions, locale)}: ` : '';
    const figures = listReliabilityFigures(version, locale);
    return figures.map(figure => ({ ...figure, label: prefix + figure.label }));
  });
  return buildTableSection(
    locale.t('analysis.quality'),
    buildColumns(locale, ['figure', 3], ['value', 1.6], ['note', 5]),
    [...reliabilityFigures, ...listBookletFigures(report, locale)].map(figure => [
      figure.label,
      { text: figure.value, isBold: true },
      { text: figure.note ?? '', tone: 'muted' },
    ]),
  );
}

function buildUnrankedSection({ unranked }: ExamReport, locale: Locale): ReportBlock[] {
  return buildTableSection(
    locale.t('analysis.leftOut.title'),
    buildColumns(locale, ['number', 1], ['name', 2.4], ['status', 2]),
    unranked.map(standing => [
      standing.studentNumber,
      standing.student?.name ?? '',
      describeStatus(standing, locale),
    ]),
  );
}

export function buildAnalysisPdf(context: DocumentContext, report: ExamReport) {
  const { t } = context;
  const { gradedExam, versions, attainments } = report;
  const questionBlocks = versions.flatMap(version => {
    const scope =
      versions.length > 1
        ? getVersionLabel(version, versions, context)
        : t('analysis.pdf.numberedAs', { letter: version.booklets[0].letter });
    const heading = `${t('analysis.segments.questions')} · ${scope}`;
    return buildQuestionBlocks(heading, version.items, context);
  });
  return buildReportPdf(context, {
    title: t('analysis.title', { name: gradedExam.exam.name }),
    subtitle: formatSubtitle(report, context),
    blocks: [
      ...buildScoreBlocks(report, context),
      ...buildQualitySection(report, context),
      ...buildOutcomeSection(attainments, context),
      ...questionBlocks,
      ...buildUnrankedSection(report, context),
    ],
  });
}

export function buildRankingPdf(context: DocumentContext, report: ExamReport) {
  const { t, language } = context;
  const columns = buildColumns(
    context,
    ['rank', 0.9, 'center'],
    ['number', 2],
    ['name', 4.6],
    ['booklet', 1.2, 'center'],
    ['score', 1.7, 'right'],
    ['percent', 1.2, 'right'],
  );
  const rows = report.ranked.map(({ rank, studentNumber, student, result, score }) => [
    { text: String(rank), isBold: true },
    studentNumber,
    student?.name ?? '',
    result.booklet ?? '',
    { text: formatScore(score, language), isBold: true },
    formatRatio(getScoreRatio(score), language),
  ]);
  return buildReportPdf(context, {
    title: t('analysis.ranking.title', { name: report.gradedExam.exam.name }),
    subtitle: formatSubtitle(report, context),
    blocks: [
      ...buildScoreBlocks(report, context),
      ...buildTableSection(t('analysis.ranking.open'), columns, rows),
      ...buildUnrankedSection(report, context),
    ],
  });
}
