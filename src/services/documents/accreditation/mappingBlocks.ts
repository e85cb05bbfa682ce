import type { CourseAccreditation } from '../../../domain/accreditation/courseAccreditation';
import type { ItemTally } from '../../../domain/accreditation/tallyOutcomePoints';
import { createRange, groupBy, sumBy } from '../../../domain/common/collections';
import { describeItemSource } from '../../../i18n/describeAttainment';
import { formatPoints, formatRatio, NO_VALUE } from '../../../i18n/formatNumbers';
import type { DocumentContext } from '../documentContext';
import type { ReportBlock } from '../report/types';
import { createBoldCell, createNote } from './attainmentBlocks';

const MAX_MATRIX_COLUMN_COUNT = 12;

/** A matrix that is wider than the page is split into several tables. */
export function buildMatrixBlocks(
  { t }: DocumentContext,
  { learningAttainments, programAttainments }: CourseAccreditation,
): ReportBlock[] {
  if (learningAttainments.length === 0 || programAttainments.length === 0) return [];
  const tableCount = Math.ceil(programAttainments.length / MAX_MATRIX_COLUMN_COUNT);
  const columnCount = Math.ceil(programAttainments.length / tableCount);
  const tables = createRange(tableCount).map((tableIndex): ReportBlock => {
    const programOutcomes = programAttainments
      .slice(tableIndex * columnCount, (tableIndex + 1) * columnCount)
      .map(({ outcome }) => outcome);
    return {
      kind: 'table',
      columns: [
        { header: t('accreditation.columns.outcome'), weight: 1.3 },
        ...programOutcomes.map(({ code }) => ({ header: code, align: 'center' as const })),
      ],
      rows: learningAttainments.map(({ outcome }) => [
        createBoldCell(outcome.code),
        ...programOutcomes.map(({ id }) => String(outcome.programOutcomeWeights[id] ?? NO_VALUE)),
      ]),
    };
  });
  return [...tables, createNote(t('outcomes.mapping.hint'))];
}

/** Lists the questions that measure each learning outcome, exam by exam. */
export function buildMeasurementBlocks(
  context: DocumentContext,
  { learningAttainments }: CourseAccreditation,
): ReportBlock[] {
  const { t, language } = context;
  const isLinkedLater = ({ item }: ItemTally, outcomeId: string) =>
    !item.outcomeIds.includes(outcomeId);
  const rows = learningAttainments.flatMap(({ outcome, items }) => {
    const groups = groupBy(items, item =>
      [item.exam.id, item.generationNumber, item.booklet].join(),
    );
    return [...groups.values()].map((tallies, groupIndex) => {
      const numbers = tallies.map(
        tally => `${tally.questionNumber}${isLinkedLater(tally, outcome.id) ? '*' : ''}`,
      );
      const points = sumBy(tallies, tally => tally.item.points);
      const earnedPoints = sumBy(tallies, tally => tally.earnedPoints);
      const possiblePoints = sumBy(tallies, tally => tally.possiblePoints);
      return [
        groupIndex === 0 ? createBoldCell(outcome.code) : outcome.code,
        describeItemSource(tallies[0], context),
        numbers.join(', '),
        formatPoints(points, language),
        formatRatio(earnedPoints / possiblePoints, context.language),
      ];
    });
  });
  if (rows.length === 0) return [];

  const table: ReportBlock = {
    kind: 'table',
    columns: [
      { header: t('outcomes.form.code'), weight: 0.8 },
      { header: t('accreditation.columns.exam'), weight: 2.8 },
      { header: t('accreditation.columns.questions'), weight: 3.7 },
      { header: t('accreditation.columns.points'), align: 'right' },
      { header: t('accreditation.columns.attainment'), weight: 1.15, align: 'right' },
    ],
    rows,
  };
  const hasLaterLinks = learningAttainments.some(({ outcome, items }) =>
    items.some(tally => isLinkedLater(tally, outcome.id)),
  );
  return hasLaterLinks ? [table, createNote(t('accreditation.pdf.linkedLater'))] : [table];
}
