import BlobUtil from 'react-native-blob-util';
import type { LargeFileAccess } from '../types/largeFiles';
import { nativeFileAccess, shareTemporaryFile } from './files';
import {
  appendFileBytes,
  deleteIfPresent,
  readFileBytes,
  toFilePath,
  writeTemporaryFile,
} from './fileSystem';

/** BlobUtil reads only whole files, so the range is copied to a file of its own first. */
async function readFileRange(filePath: string, start: number, end: number): Promise<Uint8Array> {
  const rangePath = `${filePath}.range`;
  try {
    await BlobUtil.fs.slice(filePath, rangePath, start, end);
    return await readFileBytes(rangePath);
  } finally {
    await deleteIfPresent(rangePath);
  }
}

export const nativeLargeFileAccess: LargeFileAccess = {
  async pickInputFile() {
    const [file] = await nativeFileAccess.pickFiles();
    if (!file) return null;
    return { ...file, readRange: (start, end) => readFileRange(toFilePath(file.uri), start, end) };
  },

  async createOutputFile(name) {
    const filePath = await writeTemporaryFile(name, new Uint8Array());
    return {
      appendBytes: bytes => appendFileBytes(filePath, bytes),
      shareFile: () => shareTemporaryFile(filePath, 'application/octet-stream'),
      discardFile: () => deleteIfPresent(filePath),
    };
  },
};
