import type { Attainment } from '../../../domain/accreditation/attainment';
import type {
  AttainmentStatus,
  AttainmentTarget,
} from '../../../domain/accreditation/attainmentTarget';
import { formatTarget } from '../../../i18n/describeAttainment';
import { formatRatio } from '../../../i18n/formatNumbers';
import type { DocumentContext } from '../documentContext';
import type { ReportBar, ReportBlock, ReportCell, ReportTone } from '../report/types';

export interface ReportSection {
  title: string;
  blocks: ReportBlock[];
}

const STATUS_TONES: Record<AttainmentStatus, ReportTone> = {
  met: 'good',
  notMet: 'bad',
  notAssessed: 'muted',
};

export function createNote(text: string): ReportBlock {
  return { kind: 'paragraph', tone: 'muted', text };
}

export function createBoldCell(text: string): ReportCell {
  return { text, isBold: true };
}

function createStatusCell({ t }: DocumentContext, { status }: Attainment): ReportCell {
  return { text: t(`accreditation.status.${status}`), isBold: true, tone: STATUS_TONES[status] };
}

/** Numbers the sections. One without blocks says so, since an accreditor looks for each. */
export function joinSections({ t }: DocumentContext, sections: ReportSection[]): ReportBlock[] {
  return sections.flatMap(({ title, blocks }, index): ReportBlock[] => [
    { kind: 'heading', text: `${index + 1}. ${title}` },
    ...(blocks.length > 0 ? blocks : [createNote(t('accreditation.pdf.nothingRecorded'))]),
  ]);
}

export function buildMethodSection(
  context: DocumentContext,
  target: AttainmentTarget,
): ReportSection {
  const { t } = context;
  return {
    title: t('accreditation.pdf.method'),
    blocks: (['learning', 'program', 'target', 'exclusions'] as const).map(topic => ({
      kind: 'paragraph',
      text: t(`accreditation.method.${topic}`, formatTarget(target, context)),
    })),
  };
}

function buildAttainmentTable(
  context: DocumentContext,
  attainments: readonly Attainment[],
  target: AttainmentTarget,
): ReportBlock {
  const { t } = context;
  const reachingHeader = t('accreditation.columns.reaching', formatTarget(target, context));
  return {
    kind: 'table',
    columns: [
      { header: t('outcomes.form.code'), weight: 0.8 },
      { header: t('accreditation.columns.outcome'), weight: 3.6 },
      { header: t('accreditation.columns.attainment'), weight: 1.15, align: 'right' },
      { header: t('accreditation.columns.students'), align: 'right' },
      { header: reachingHeader, weight: 1.5, align: 'right' },
      { header: t('accreditation.columns.status'), weight: 1.4, align: 'right' },
    ],
    rows: attainments.map(attainment => {
      const { outcome, ratio, studentCount, reachedCount, reachedRatio } = attainment;
      const share = formatRatio(reachedRatio, context.language);
      return [
        createBoldCell(outcome.code),
        outcome.text,
        formatRatio(ratio, context.language),
        String(studentCount),
        reachedRatio === null ? share : `${reachedCount} (${share})`,
        createStatusCell(context, attainment),
      ];
    }),
  };
}

/** A table of `attainments`, then charts of the points earned and of the students on target. */
export function buildAttainmentBlocks(
  context: DocumentContext,
  attainments: readonly Attainment[],
  target: AttainmentTarget,
): ReportBlock[] {
  if (attainments.length === 0) return [];
  const table = buildAttainmentTable(context, attainments, target);
  const assessed = attainments.filter(({ status }) => status !== 'notAssessed');
  if (assessed.length === 0) return [table];

  const { t } = context;
  const createBar = (label: string, ratio: number | null): ReportBar => ({
    label,
    ratio: ratio ?? 0,
    valueText: formatRatio(ratio, context.language),
  });
  const reachBars = assessed.map(({ outcome, reachedRatio, status }) => ({
    ...createBar(outcome.code, reachedRatio),
    tone: STATUS_TONES[status],
    markerRatio: target.studentPercent / 100,
  }));
  const reachTitle = t('accreditation.pdf.reachChart', formatTarget(target, context));
  return [
    table,
    { kind: 'heading', level: 2, text: t('accreditation.pdf.attainmentChart') },
    { kind: 'bars', bars: assessed.map(({ outcome, ratio }) => createBar(outcome.code, ratio)) },
    { kind: 'heading', level: 2, text: reachTitle },
    { kind: 'bars', bars: reachBars },
  ];
}

/** Lists every note, and every outcome that missed its target and has none. */
export function buildActionsSection(
  context: DocumentContext,
  attainments: readonly Attainment[],
  notesByOutcomeId: ReadonlyMap<string, string>,
): ReportSection {
  const { t } = context;
  const missingNote: ReportCell = { text: t('accreditation.pdf.noAction'), tone: 'muted' };
  const rows = attainments
    .filter(({ outcome, status }) => status === 'notMet' || notesByOutcomeId.has(outcome.id))
    .map(attainment => [
      createBoldCell(attainment.outcome.code),
      createStatusCell(context, attainment),
      notesByOutcomeId.get(attainment.outcome.id) ?? missingNote,
    ]);
  const title = t('accreditation.actions.title');
  const columns = [
    { header: t('outcomes.form.code'), weight: 0.8 },
    { header: t('accreditation.columns.status'), weight: 1.4 },
    { header: title, weight: 7.25 },
  ];
  return { title, blocks: rows.length > 0 ? [{ kind: 'table', columns, rows }] : [] };
}
