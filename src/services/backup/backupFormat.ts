import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { MEGABYTE } from '../../domain/common/fileLimits';
import type { AppPlatform } from '../../platform/types';
import type { Cipher } from '../../platform/types/cipher';
import type { InputFile, OutputFile } from '../../platform/types/largeFiles';
import { deriveKey } from '../sync/keys';
import { UserFacingError } from '../userFacingError';

// A backup is a header (MAGIC, a version byte and a salt) and a sequence of frames. A frame is a
// 32-bit big-endian length and a sealed message, which is authenticated with its index. The first
// frame is the manifest; pages of records and the content of each file follow.

const MAGIC = utf8ToBytes('MARKSHEAF');
const BACKUP_FORMAT_VERSION = 1;
const SALT_BYTE_COUNT = 16;
const HEADER_BYTE_COUNT = MAGIC.length + 1 + SALT_BYTE_COUNT;
const LENGTH_BYTE_COUNT = 4;
/** Keeps a damaged length from exhausting memory. */
const MAX_FRAME_BYTES = 128 * MEGABYTE;
const READ_AHEAD_BYTES = 2 * MEGABYTE;

export interface BackupManifest {
  createdAt: number;
  recordPageCount: number;
  fileIds: string[];
}

function importBackupKey(cipher: Cipher, recoveryCode: string, header: Uint8Array) {
  return cipher.importEncryptionKey(deriveKey(utf8ToBytes(recoveryCode), 'backup', header));
}

const encodeFrameIndex = (frameIndex: number) => utf8ToBytes(String(frameIndex));

/** Writes the header, and returns a function that appends one frame. */
export async function createFrameWriter(
  platform: Pick<AppPlatform, 'cipher' | 'getRandomBytes'>,
  output: Pick<OutputFile, 'appendBytes'>,
  recoveryCode: string,
) {
  const salt = platform.getRandomBytes(SALT_BYTE_COUNT);
  const header = concatBytes(MAGIC, Uint8Array.of(BACKUP_FORMAT_VERSION), salt);
  const key = await importBackupKey(platform.cipher, recoveryCode, header);
  await output.appendBytes(header);

  let frameIndex = 0;
  return async (plaintext: Uint8Array): Promise<void> => {
    const sealed = await key.encryptBytes(plaintext, encodeFrameIndex(frameIndex++));
    const length = new Uint8Array(LENGTH_BYTE_COUNT);
    new DataView(length.buffer).setUint32(0, sealed.length);
    await output.appendBytes(concatBytes(length, sealed));
  };
}

/** Rejects unless `input` is a backup in a format that this version reads. */
export async function readBackupHeader(input: InputFile): Promise<Uint8Array> {
  if (input.byteLength < HEADER_BYTE_COUNT) throw new UserFacingError('sync.errors.notABackup');
  const header = await input.readRange(0, HEADER_BYTE_COUNT);
  if (MAGIC.some((byte, index) => header[index] !== byte)) {
    throw new UserFacingError('sync.errors.notABackup');
  }
  if (header[MAGIC.length] > BACKUP_FORMAT_VERSION) {
    throw new UserFacingError('sync.errors.newerBackup');
  }
  return header;
}

export async function createFrameReader(cipher: Cipher, input: InputFile, recoveryCode: string) {
  const key = await importBackupKey(cipher, recoveryCode, await readBackupHeader(input));
  let offset = HEADER_BYTE_COUNT;
  let frameIndex = 0;
  let unreadBytes: Uint8Array = new Uint8Array();

  async function readNextBytes(byteCount: number): Promise<Uint8Array> {
    offset += byteCount;
    if (byteCount === 0 || byteCount > MAX_FRAME_BYTES || offset > input.byteLength) {
      throw new UserFacingError('sync.errors.damagedBackup');
    }
    if (unreadBytes.length < byteCount) {
      const end = Math.min(offset + READ_AHEAD_BYTES, input.byteLength);
      unreadBytes = await input.readRange(offset - byteCount, end);
    }
    const bytes = unreadBytes.subarray(0, byteCount);
    unreadBytes = unreadBytes.subarray(byteCount);
    return bytes;
  }

  return {
    getProgress: () => offset / input.byteLength,
    /** Resolves null when the frame fails authentication. */
    async readFrame(): Promise<Uint8Array | null> {
      const length = await readNextBytes(LENGTH_BYTE_COUNT);
      const sealed = await readNextBytes(new DataView(length.buffer).getUint32(length.byteOffset));
      return key.decryptBytes(sealed, encodeFrameIndex(frameIndex++));
    },
  };
}
