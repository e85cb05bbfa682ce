import type { CourseAccreditation } from '../../../domain/accreditation/courseAccreditation';
import { getEvidenceExtension } from '../../../domain/accreditation/evidenceFiles';
import { listOutcomeCodes } from '../../../domain/outcomes/listOutcomeCodes';
import { formatDay } from '../../../i18n/formatDates';
import { NO_VALUE } from '../../../i18n/formatNumbers';
import type { DocumentContext } from '../documentContext';
import type { ReportBlock } from '../report/types';
import { createBoldCell, createNote } from './attainmentBlocks';

/** The reference that ties a row of the index to its file in the archive. */
export function getEvidenceReference({ t }: DocumentContext, index: number): string {
  return t('accreditation.pdf.evidenceReference', { number: String(index + 1).padStart(2, '0') });
}

export function buildEvidenceIndex(
  context: DocumentContext,
  { evidence, outcomes }: CourseAccreditation,
): ReportBlock[] {
  if (evidence.length === 0) return [];
  const { t, language } = context;
  const table: ReportBlock = {
    kind: 'table',
    columns: [
      { header: t('accreditation.columns.reference'), weight: 0.8 },
      { header: t('accreditation.evidence.titleLabel'), weight: 4.2 },
      { header: t('accreditation.learningOutcomes'), weight: 2.4 },
      { header: t('accreditation.columns.type'), weight: 0.7 },
      { header: t('accreditation.columns.added'), weight: 1.35, align: 'right' },
    ],
    rows: evidence.map((file, index) => [
      createBoldCell(getEvidenceReference(context, index)),
      file.title,
      listOutcomeCodes(file.outcomeIds, outcomes).join(', ') || NO_VALUE,
      getEvidenceExtension(file).toUpperCase(),
      formatDay(file.addedAt, language),
    ]),
  };
  return [table, createNote(t('accreditation.pdf.evidenceNote'))];
}
