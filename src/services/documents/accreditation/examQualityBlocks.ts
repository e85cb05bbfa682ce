import { analyzeExam } from '../../../domain/analysis/analyzeExam';
import { isWeakItem } from '../../../domain/analysis/itemFlags';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import {
  describeReliability,
  getHistogramCaption,
  getVersionLabel,
  listHeadlineFigures,
  listSpreadFigures,
} from '../../../i18n/describeExamAnalysis';
import { formatDay } from '../../../i18n/formatDates';
import type { DocumentContext } from '../documentContext';
import type { ReportBlock } from '../report/types';
import { createNote } from './attainmentBlocks';

/** One exam's scores, reliability and weak questions. Empty while no result is complete. */
export function buildExamQualityBlocks(
  context: DocumentContext,
  gradedExam: GradedExam,
): ReportBlock[] {
  const { t, language } = context;
  const analysis = analyzeExam(gradedExam);
  if (!analysis.summary) return [];
  const { name, date } = gradedExam.exam;
  const figures = [
    ...listHeadlineFigures(analysis, context).map(figure => ({
      ...figure,
      label: figure.label[0].toUpperCase() + figure.label.slice(1),
    })),
    ...listSpreadFigures(analysis, context),
  ];
  const headers = [
    t('accreditation.columns.students'),
    t('accreditation.columns.questions'),
    t('accreditation.columns.flagged'),
    t('accreditation.columns.voided'),
    t('analysis.kr20'),
  ];
  const rows = analysis.versions.map(version => [
    getVersionLabel(version, analysis.versions, context),
    String(version.studentCount),
    String(version.items.length),
    String(version.items.filter(isWeakItem).length),
    String(version.items.filter(({ entry }) => entry.isVoided).length),
    describeReliability(version, context).value,
  ]);
  const columns = [
    { header: t('accreditation.columns.paper'), weight: 2 },
    ...headers.map(header => ({ header, align: 'right' as const })),
  ];
  return [
    { kind: 'heading', level: 2, text: `${name} · ${formatDay(date, language)}` },
    { kind: 'figures', figures },
    { kind: 'table', columns, rows },
    { kind: 'heading', level: 2, text: t('accreditation.pdf.scores', { name }) },
    { kind: 'histogram', bins: analysis.histogram },
    createNote(getHistogramCaption(analysis, context)),
  ];
}
