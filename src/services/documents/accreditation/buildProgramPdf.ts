import {
  findAccreditationGaps,
  listMappedAttainments,
  type ProgramAccreditation,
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
  createBoldCell,
  joinSections,
} from './attainmentBlocks';

function buildCourseListBlocks(
  context: DocumentContext,
  { courses, programAttainments }: ProgramAccreditation,
): ReportBlock[] {
  const { t } = context;
  const gapTexts = courses.flatMap(accreditation =>
    findAccreditationGaps(accreditation).map(
      gap => `${accreditation.course.code}: ${describeGap(gap, context)}`,
    ),
  );
  return [
    { kind: 'figures', figures: listSummaryFigures(programAttainments, context) },
    {
      kind: 'table',
      columns: [
        { header: t('courses.course'), weight: 3 },
        { header: t('courses.form.term'), weight: 1.4 },
        { header: t('accreditation.columns.enrolled'), weight: 1.3, align: 'right' },
        { header: t('accreditation.columns.gradedExams'), weight: 1.3, align: 'right' },
      ],
      rows: courses.map(({ course, rosterCount, gradedExams }) => [
        `${course.code} ${course.name}`,
        course.term,
        String(rosterCount),
        String(gradedExams.length),
      ]),
    },
    ...gapTexts.map((text): ReportBlock => ({ kind: 'paragraph', tone: 'caution', text })),
  ];
}

function buildContributionBlocks(
  context: DocumentContext,
  { courses, programAttainments }: ProgramAccreditation,
): ReportBlock[] {
  const { t } = context;
  const rows = programAttainments.flatMap(({ outcome }) =>
    courses.flatMap(accreditation =>
      listMappedAttainments(accreditation)
        .filter(attainment => attainment.outcome.id === outcome.id)
        .map(({ contributions, ratio, studentCount }) => [
          createBoldCell(outcome.code),
          `${accreditation.course.code} · ${accreditation.course.term}`,
          contributions
            .map(({ attainment, weight }) => `${attainment.outcome.code} (${weight})`)
            .join(', '),
          String(studentCount),
          formatRatio(ratio, context.language),
        ]),
    ),
  );
  const table: ReportBlock = {
    kind: 'table',
    columns: [
      { header: t('outcomes.form.code'), weight: 0.8 },
      { header: t('courses.course'), weight: 2.8 },
      { header: t('accreditation.columns.weightedOutcomes'), weight: 3.7 },
      { header: t('accreditation.columns.students'), align: 'right' },
      { header: t('accreditation.columns.attainment'), weight: 1.15, align: 'right' },
    ],
    rows,
  };
  return rows.length > 0 ? [table] : [];
}

export function buildProgramPdf(
  context: DocumentContext,
  accreditation: ProgramAccreditation,
): Promise<Uint8Array> {
  const { t } = context;
  const { term, target, programAttainments, notesByOutcomeId } = accreditation;
  const blocks = joinSections(context, [
    {
      title: t('accreditation.pdf.courses'),
      blocks: buildCourseListBlocks(context, accreditation),
    },
    buildMethodSection(context, target),
    {
      title: t('accreditation.pdf.programAttainment'),
      blocks: buildAttainmentBlocks(context, programAttainments, target),
    },
    {
      title: t('accreditation.pdf.contributions'),
      blocks: buildContributionBlocks(context, accreditation),
    },
    buildActionsSection(context, programAttainments, notesByOutcomeId),
  ]);
  const subtitle = term ?? t('accreditation.allTerms');
  return buildReportPdf(context, { title: t('accreditation.pdf.programTitle'), subtitle, blocks });
}
