import {
  type CourseAccreditation,
  findAccreditationGaps,
  listMappedAttainments,
} from '../../../domain/accreditation/courseAccreditation';
import { describeGap, listSummaryFigures } from '../../../i18n/describeAttainment';
import { formatRatio } from '../../../i18n/formatNumbers';
import type { DocumentContext } from '../documentContext';
import { buildReportPdf } from '../report/buildReportPdf';
import type { ReportBlock } from '../report/types';
import {
  buildActionsSection,
  buildAttainmentBlocks,
  buildMethodSection,
  createNote,
  joinSections,
} from './attainmentBlocks';
import { createStepContext } from './createStepContext';
import { buildEvidenceIndex } from './evidenceIndex';
import { buildExamQualityBlocks } from './examQualityBlocks';
import { buildMatrixBlocks, buildMeasurementBlocks } from './mappingBlocks';

function buildOverviewBlocks(
  context: DocumentContext,
  accreditation: CourseAccreditation,
): ReportBlock[] {
  const { t, language } = context;
  const { course, rosterCount, gradedExams, items, attendanceRatio, evidence } = accreditation;
  const counts = {
    enrolled: rosterCount,
    weeks: course.weekCount,
    gradedExams: gradedExams.length,
    gradedQuestions: items.length,
  };
  const headers = ['enrolled', 'weeks', 'gradedExams', 'gradedQuestions'] as const;
  const attendance =
    attendanceRatio === null
      ? t('accreditation.pdf.noAttendance')
      : formatRatio(attendanceRatio, language);
  const evidenceFigure = {
    value: String(evidence.length),
    label: t('accreditation.figures.evidence', { count: evidence.length }),
  };
  return [
    {
      kind: 'figures',
      figures: [...listSummaryFigures(accreditation.learningAttainments, context), evidenceFigure],
    },
    {
      kind: 'table',
      columns: [...headers, 'attendance' as const].map(name => ({
        header: t(`accreditation.columns.${name}`),
        align: 'center',
      })),
      rows: [[...headers.map(name => String(counts[name])), attendance]],
    },
    ...findAccreditationGaps(accreditation).map((gap): ReportBlock => ({
      kind: 'paragraph',
      tone: 'caution',
      text: describeGap(gap, context),
    })),
  ];
}

async function buildExamsBlocks(context: DocumentContext, { gradedExams }: CourseAccreditation) {
  const blocks: ReportBlock[] = [];
  for (const [index, gradedExam] of gradedExams.entries()) {
    await context.reportProgress(index, gradedExams.length);
    blocks.push(...buildExamQualityBlocks(context, gradedExam));
  }
  return blocks.length > 0 ? [createNote(context.t('accreditation.pdf.examNote')), ...blocks] : [];
}

export async function buildCoursePdf(
  context: DocumentContext,
  accreditation: CourseAccreditation,
): Promise<Uint8Array> {
  const { t } = context;
  const { course, target, learningAttainments, notesByOutcomeId } = accreditation;
  const programAttainments = listMappedAttainments(accreditation);
  const examBlocks = await buildExamsBlocks(createStepContext(context, 0, 2), accreditation);
  const blocks = joinSections(context, [
    { title: t('accreditation.pdf.overview'), blocks: buildOverviewBlocks(context, accreditation) },
    buildMethodSection(context, target),
    {
      title: t('accreditation.pdf.learningAttainment'),
      blocks: buildAttainmentBlocks(context, learningAttainments, target),
    },
    { title: t('accreditation.matrix.title'), blocks: buildMatrixBlocks(context, accreditation) },
    {
      title: t('accreditation.pdf.programAttainment'),
      blocks: buildAttainmentBlocks(context, programAttainments, target),
    },
    {
      title: t('accreditation.pdf.measurement'),
      blocks: buildMeasurementBlocks(context, accreditation),
    },
    { title: t('accreditation.pdf.examQuality'), blocks: examBlocks },
    buildActionsSection(context, [...learningAttainments, ...programAttainments], notesByOutcomeId),
    { title: t('accreditation.pdf.evidence'), blocks: buildEvidenceIndex(context, accreditation) },
  ]);
  return buildReportPdf(createStepContext(context, 1, 2), {
    title: t('accreditation.pdf.courseTitle'),
    subtitle: `${course.code} ${course.name} · ${course.term}`,
    blocks,
  });
}
