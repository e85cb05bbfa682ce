import { concatBytes } from '@noble/hashes/utils.js';
import { Zip, ZipPassThrough } from 'fflate';
import { MEGABYTE } from '../../../domain/common/fileLimits';
import type { ExportRequest } from '../buildExport';
import type { DocumentContext } from '../documentContext';
import { createStepContext } from './createStepContext';

export interface ArchiveEntry extends Pick<ExportRequest, 'buildBytes'> {
  path: string;
}

/** Stores `entries` without compression, since PDFs and pictures are compressed already. */
export async function buildZipArchive(
  context: DocumentContext,
  entries: readonly ArchiveEntry[],
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [index, { path, buildBytes }] of entries.entries()) {
    const entryContext = createStepContext(context, index, entries.length);
    const bytes = await buildBytes(createStepContext(entryContext, 0, 2));
    const stream = new ZipPassThrough(path);
    stream.mtime = context.now;
    archive.add(stream);
    for (let offset = 0; offset < bytes.length; offset += MEGABYTE) {
      await entryContext.reportProgress(bytes.length + offset, 2 * bytes.length);
      stream.push(bytes.subarray(offset, offset + MEGABYTE));
    }
    stream.push(new Uint8Array(0), true);
  }
  archive.end();
  return concatBytes(...chunks);
}
