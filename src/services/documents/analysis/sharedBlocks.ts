import type { LearningAttainment } from '../../../domain/accreditation/attainment';
import type { Course } from '../../../domain/course/records';
import { formatRatio } from '../../../i18n/formatNumbers';
import type { Locale } from '../../../i18n/types';
import type { en } from '../../../locales/en';
import type { ReportBlock, ReportCell, ReportColumn } from '../report/types';

type ColumnName = Exclude<keyof typeof en.analysis.columns, 'examPercent'>;
type ColumnSpec = [name: ColumnName, weight: number, align?: ReportColumn['align']];

export function buildColumns({ t }: Locale, ...specs: ColumnSpec[]): ReportColumn[] {
  return specs.map(([name, weight, align]) => ({
    header: t(`analysis.columns.${name}`),
    weight,
    align,
  }));
}

export function formatCourseLine({ code, name, term }: Course): string {
  return [`${code} ${name}`, term].filter(Boolean).join(' · ');
}

/** A table under its heading, or nothing when it has no rows. */
export function buildTableSection(
  heading: string,
  columns: ReportColumn[],
  rows: ReportCell[][],
): ReportBlock[] {
  if (rows.length === 0) return [];
  return [
    { kind: 'heading', text: heading },
    { kind: 'table', columns, rows },
  ];
}

export function buildOutcomeSection(
  attainments: readonly LearningAttainment[],
  { t, language }: Locale,
): ReportBlock[] {
  const bars = attainments.flatMap(({ outcome: { code, text }, ratio }) =>
    ratio === null
      ? []
      : { label: `${code} · ${text}`, ratio, valueText: formatRatio(ratio, language) },
  );
  if (bars.length === 0) return [];
  return [
    { kind: 'heading', text: t('analysis.outcomes.title') },
    { kind: 'bars', bars },
    { kind: 'paragraph', text: t('analysis.outcomes.caption'), tone: 'muted' },
  ];
}
