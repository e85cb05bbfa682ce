import type { LargeFileAccess } from '../types/largeFiles';
import { chooseFiles, downloadBlob } from './files';

export const webLargeFileAccess: LargeFileAccess = {
  async pickInputFile() {
    const [file] = await chooseFiles();
    if (!file) return null;
    return {
      name: file.name,
      byteLength: file.size,
      readRange: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
      release: async () => undefined,
    };
  },

  async createOutputFile(name) {
    // The browser moves blobs to disk when memory is short.
    const parts: Blob[] = [];
    return {
      appendBytes: async bytes => void parts.push(new Blob([bytes as BlobPart])),
      async shareFile() {
        downloadBlob(name, new Blob(parts, { type: 'application/octet-stream' }));
        return true;
      },
      discardFile: async () => void parts.splice(0),
    };
  },
};
