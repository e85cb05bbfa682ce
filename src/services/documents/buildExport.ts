import type { FileContent } from '../../platform/types/files';
import { createYielder } from '../createYielder';
import type { DocumentContext } from './documentContext';

const MIME_TYPES = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  txt: 'text/plain',
  xls: 'application/vnd.ms-excel',
  xml: 'application/xml',
  zip: 'application/zip',
  marksheaf: 'application/octet-stream',
};
const MAX_TITLE_LENGTH = 100;

export interface ExportRequest {
  /** The file's name without its extension. May contain users' text. */
  title: string;
  extension: keyof typeof MIME_TYPES;
  buildBytes(context: DocumentContext): Uint8Array | Promise<Uint8Array>;
}

interface ExportControls {
  signal: AbortSignal;
  onProgress(progress: number): void;
}

export function getExportFileName({
  title,
  extension,
}: {
  title: string;
  extension: string;
}): string {
  const safeTitle = title.replace(/[\s\\/:*?"<>|#%]+/g, ' ').replace(/^[. ]+/, '');
  return `${safeTitle.slice(0, MAX_TITLE_LENGTH).trim() || 'Marksheaf'}.${extension}`;
}

export async function buildExport(
  request: ExportRequest,
  environment: Omit<DocumentContext, 'reportProgress' | 'reportMissingCharacters'>,
  { signal, onProgress }: ExportControls,
): Promise<{ file: FileContent; missingCharacters: string[] }> {
  const missingCharacters = new Set<string>();
  const yieldIfDue = createYielder();

  const bytes = await request.buildBytes({
    ...environment,
    async reportProgress(completedCount, totalCount) {
      if (await yieldIfDue()) onProgress(completedCount / totalCount);
      if (signal.aborted) throw new Error(`Export aborted at completedCount=${completedCount}`);
    },
    reportMissingCharacters(characters) {
      for (const character of characters) missingCharacters.add(character);
    },
  });
  return {
    file: { name: getExportFileName(request), mimeType: MIME_TYPES[request.extension], bytes },
    missingCharacters: [...missingCharacters],
  };
}
