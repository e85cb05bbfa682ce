import type { TFunction } from 'i18next';
import type {
  Accreditation,
  CourseAccreditation,
} from '../../../domain/accreditation/courseAccreditation';
import { getEvidenceExtension } from '../../../domain/accreditation/evidenceFiles';
import { UserFacingError } from '../../userFacingError';
import type { RecordReader } from '../../workspace/recordReader';
import { type ExportRequest, getExportFileName } from '../buildExport';
import type { DocumentContext } from '../documentContext';
import { buildAttainmentCsv } from './buildAttainmentCsv';
import { buildCoursePdf } from './buildCoursePdf';
import { buildProgramPdf } from './buildProgramPdf';
import { type ArchiveEntry, buildZipArchive } from './buildZipArchive';
import { getEvidenceReference } from './evidenceIndex';

export type AccreditationFormat = 'pdf' | 'csv' | 'zip';

function getExportTitle(t: TFunction, scope: Accreditation): string {
  return 'course' in scope
    ? `${scope.course.code} ${scope.course.term} ${t('accreditation.pdf.courseTitle')}`
    : `${scope.term ?? ''} ${t('accreditation.pdf.programTitle')}`;
}

function buildPdf(context: DocumentContext, scope: Accreditation): Promise<Uint8Array> {
  return 'course' in scope ? buildCoursePdf(context, scope) : buildProgramPdf(context, scope);
}

function listEvidenceEntries(
  context: DocumentContext,
  workspace: RecordReader,
  accreditation: CourseAccreditation,
): ArchiveEntry[] {
  return accreditation.evidence.map((evidence, index) => {
    const { title } = evidence;
    const fileName = getExportFileName({
      title: `${getEvidenceReference(context, index)} ${title}`,
      extension: getEvidenceExtension(evidence),
    });
    return {
      path: `${context.t('courses.segments.evidence')}/${fileName}`,
      async buildBytes() {
        const file = await workspace.readFile(evidence.fileId);
        if (!file) throw new UserFacingError('accreditation.evidence.notSynced', { title });
        return file.bytes;
      },
    };
  });
}

/** Across courses, each course's own archive becomes a numbered directory. */
function listArchiveEntries(
  context: DocumentContext,
  workspace: RecordReader,
  scope: Accreditation,
): ArchiveEntry[] {
  const reportEntries = (['pdf', 'csv'] as const).map(format => {
    const request = createAccreditationExport(context.t, workspace, scope, format);
    return { path: getExportFileName(request), buildBytes: request.buildBytes };
  });
  if ('course' in scope) {
    return [...reportEntries, ...listEvidenceEntries(context, workspace, scope)];
  }
  const courseEntries = scope.courses.flatMap((accreditation, index) => {
    const { code, term } = accreditation.course;
    const archiveName = getExportFileName({
      title: `${index + 1} ${code} ${term}`,
      extension: 'zip',
    });
    const directory = archiveName.replace(/\.+zip$/, '');
    return listArchiveEntries(context, workspace, accreditation).map(entry => ({
      ...entry,
      path: `${directory}/${entry.path}`,
    }));
  });
  return [...reportEntries, ...courseEntries];
}

export function createAccreditationExport(
  t: TFunction,
  workspace: RecordReader,
  scope: Accreditation,
  format: AccreditationFormat,
): ExportRequest {
  const builders: Record<AccreditationFormat, ExportRequest['buildBytes']> = {
    pdf: context => buildPdf(context, scope),
    csv: context => buildAttainmentCsv(context, scope),
    zip: context => buildZipArchive(context, listArchiveEntries(context, workspace, scope)),
  };
  return { title: getExportTitle(t, scope), extension: format, buildBytes: builders[format] };
}
