import type { ClassReport } from '../../../domain/analysis/classReport';
import { getMeanRatio } from '../../../domain/analysis/rankExam';
import type { StudentExam, StudentProgress } from '../../../domain/analysis/studentProgress';
import { memoize } from '../../../domain/common/memoize';
import { toPlainText } from '../../../domain/richText/toPlainText';
import { createAnswerDescriber } from '../../../i18n/createAnswerDescriber';
import {
  describeStatus,
  formatStanding,
  getStudentName,
  listStudentFigures,
  listStudentOutcomeBars,
} from '../../../i18n/describeStudentProgress';
import { formatDay } from '../../../i18n/formatDates';
import {
  formatPercent,
  formatPoints,
  formatRatio,
  formatScore,
  NO_VALUE,
} from '../../../i18n/formatNumbers';
import type { Locale } from '../../../i18n/types';
import type { DocumentContext } from '../documentContext';
import { createReportWriter } from '../report/buildReportPdf';
import type { ReportBlock, ReportCell } from '../report/types';
import { buildColumns, buildTableSection, formatCourseLine } from './sharedBlocks';

export interface StudentPdfOptions {
  students: readonly StudentProgress[];
  /** Off for a report that must not disclose the questions and their keys. */
  includesAnswers: boolean;
}

function buildExamRow({ exam, share, ranking, standing }: StudentExam, locale: Locale) {
  const { language } = locale;
  const resultCells: ReportCell[] =
    standing.status === 'graded'
      ? [
          formatScore(standing.score, language),
          { text: formatStanding(standing, locale), isBold: true },
          `${standing.rank}/${ranking.ranked.length}`,
        ]
      : [{ text: describeStatus(standing, locale), tone: 'muted' }, NO_VALUE, NO_VALUE];
  return [
    exam.name,
    formatDay(exam.date, language),
    formatPercent(share, language),
    ...resultCells,
    formatRatio(getMeanRatio(ranking), language),
  ];
}

function buildSummaryBlocks(report: ClassReport, progress: StudentProgress, locale: Locale) {
  const { t } = locale;
  const examColumns = buildColumns(
    locale,
    ['exam', 2.8],
    ['date', 1.5],
    ['weight', 1, 'right'],
    ['score', 1.6, 'right'],
    ['percent', 1.1, 'right'],
    ['rank', 1.3, 'right'],
    ['classAverage', 1.8, 'right'],
  );
  const examRows = progress.exams.map(exam => buildExamRow(exam, locale));
  const blocks: ReportBlock[] = [
    { kind: 'figures', figures: listStudentFigures(report, progress, locale) },
    ...buildTableSection(t('analysis.class.exams'), examColumns, examRows),
  ];
  const bars = listStudentOutcomeBars(report.attainments, progress.studentNumber, locale);
  if (bars.length === 0) return blocks;
  return blocks.concat(
    { kind: 'heading', text: t('analysis.outcomes.title') },
    { kind: 'bars', bars },
    { kind: 'paragraph', text: t('analysis.student.outcomeCaption'), tone: 'muted' },
  );
}

/** Returns a builder of answer tables. It converts each stem once, however many students had it. */
function createAnswerSectionBuilder(locale: Locale) {
  const { t, language } = locale;
  const describeAnswers = createAnswerDescriber(locale);
  const getPlainStem = memoize(toPlainText);
  const columns = buildColumns(
    locale,
    ['questionNumber', 0.6, 'center'],
    ['question', 5.6],
    ['answer', 1, 'center'],
    ['key', 1.3, 'center'],
    ['result', 1.4],
    ['points', 1.2, 'right'],
  );

  return ({ exam, standing }: StudentExam): ReportBlock[] => {
    if (standing.status !== 'graded') return [];
    const { result, score } = standing;
    const rows = describeAnswers(standing).map((answer): ReportCell[] => [
      String(answer.questionNumber),
      getPlainStem(answer.stem) || NO_VALUE,
      answer.markedText,
      answer.keyText,
      { text: answer.statusText, tone: answer.tone ?? 'muted' },
      answer.pointsText,
    ]);
    const booklet = t('analysis.booklets', { count: 1, letters: result.booklet });
    const blocks = buildTableSection(`${exam.name} · ${booklet}`, columns, rows);
    if (score.penaltyPoints === 0) return blocks;
    const points = formatPoints(score.penaltyPoints, language);
    return blocks.concat({ kind: 'paragraph', text: t('grading.penaltyNote', { points }) });
  };
}

/** One report for each student. Each starts on a new page and has its own page numbers. */
export async function buildStudentPdf(
  context: DocumentContext,
  report: ClassReport,
  { students, includesAnswers }: StudentPdfOptions,
): Promise<Uint8Array> {
  const writer = await createReportWriter(context, {
    title: context.t('analysis.student.title'),
    reportCount: students.length,
  });
  const buildAnswerSection = createAnswerSectionBuilder(context);
  for (const progress of students) {
    const answerBlocks = includesAnswers ? progress.exams.flatMap(buildAnswerSection) : [];
    await writer.appendReport({
      title: getStudentName(progress, context),
      subtitle: `${progress.studentNumber} · ${formatCourseLine(report.course)}`,
      blocks: [...buildSummaryBlocks(report, progress, context), ...answerBlocks],
    });
  }
  return writer.save();
}
