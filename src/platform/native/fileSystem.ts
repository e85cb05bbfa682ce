import BlobUtil from 'react-native-blob-util';
import { fromByteArray as toBase64, toByteArray as fromBase64 } from 'react-native-quick-base64';
import { v4 as createUuid } from 'uuid';

const TEMPORARY_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/temporary`;

export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export async function readFileBytes(filePath: string): Promise<Uint8Array> {
  return fromBase64(await BlobUtil.fs.readFile(filePath, 'base64'));
}

export async function appendFileBytes(filePath: string, bytes: Uint8Array): Promise<void> {
  await BlobUtil.fs.appendFile(filePath, toBase64(bytes), 'base64');
}

export async function deleteIfPresent(filePath: string): Promise<void> {
  if (await BlobUtil.fs.exists(filePath)) await BlobUtil.fs.unlink(filePath);
}

/** Writes `bytes` unencrypted for a native API that takes only a path, and returns that path. */
export async function writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string> {
  const filePath = `${TEMPORARY_DIRECTORY}/${createUuid()}/${fileName}`;
  await BlobUtil.fs.writeFile(filePath, toBase64(bytes), 'base64');
  return filePath;
}

export function deleteTemporaryFiles(): Promise<void> {
  return deleteIfPresent(TEMPORARY_DIRECTORY);
}
