import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import { MINUTE_MS } from '../../domain/common/time';
import type { FileAccess, FileContent, FilePickerOptions, PickedFile } from '../types/files';
import { deleteIfPresent, readFileBytes, toFilePath, writeTemporaryFile } from './fileSystem';

/** On Android the share sheet returns before the receiving app has read the file. */
const SHARED_FILE_LIFETIME_MS = Platform.OS === 'android' ? 10 * MINUTE_MS : 0;
const FALLBACK_FILE_NAME = 'file';

/** iOS takes uniform type identifiers instead of MIME types. */
const PICKER_TYPES: Partial<Record<string, string>> = {
  'application/pdf': types.pdf,
  'image/*': types.images,
};

async function toPickedFile(
  uri: string,
  name?: string | null,
  mimeType?: string | null,
): Promise<PickedFile> {
  const filePath = toFilePath(uri);
  const { size } = await BlobUtil.fs.stat(filePath);
  return {
    uri,
    name: name ?? FALLBACK_FILE_NAME,
    mimeType: mimeType ?? '',
    byteLength: Number(size),
    readBytes: () => readFileBytes(filePath),
    release: () => deleteIfPresent(filePath),
  };
}

async function copyToCache({ uri, name, type }: DocumentPickerResponse): Promise<PickedFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: name ?? FALLBACK_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  return toPickedFile(copy.localUri, name, type);
}

async function pickFiles({ mimeTypes, allowsMultiple }: FilePickerOptions = {}) {
  try {
    const documents = await pick({
      type: mimeTypes?.map(mimeType => PICKER_TYPES[mimeType] ?? types.allFiles) ?? [
        types.allFiles,
      ],
      allowMultiSelection: allowsMultiple ?? false,
    });
    return await Promise.all(documents.map(copyToCache));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  }
}

async function pickPhotos({ allowsMultiple }: FilePickerOptions = {}) {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: allowsMultiple ? 0 : 1,
    // Converts HEIC to JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
  return Promise.all(
    assets.flatMap(({ uri, fileName, type }) => (uri ? toPickedFile(uri, fileName, type) : [])),
  );
}

/** Opens the share sheet and then deletes the file. Resolves false when the user cancels. */
export async function shareTemporaryFile(filePath: string, mimeType: string): Promise<boolean> {
  try {
    const url = `file://${encodeURI(filePath)}`;
    return (await Share.open({ url, type: mimeType, failOnCancel: false })).success;
  } finally {
    setTimeout(() => deleteIfPresent(filePath), SHARED_FILE_LIFETIME_MS);
  }
}

async function shareFile({ name, mimeType, bytes }: FileContent): Promise<void> {
  await shareTemporaryFile(await writeTemporaryFile(name, bytes), mimeType);
}

export const nativeFileAccess: FileAccess = { pickFiles, pickPhotos, shareFile };
