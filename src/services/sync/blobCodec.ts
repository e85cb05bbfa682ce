import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { PushedBlob, SyncBlob } from '../../contract/sync';
import { countFileChunks } from '../../domain/sync/limits';
import {
  formatRecordKey,
  omitDeletedBody,
  type RecordKey,
  type RecordVersion,
  type SyncConflict,
} from '../../domain/sync/records';
import type { StoredFile } from '../../domain/workspace/record';
import type { Cipher } from '../../platform/types/cipher';
import type { SyncLink } from '../workspace/localState';
import { decodeJson, encodeJson } from './jsonBytes';
import { buildAssociatedData, deriveKey, SYNC_FORMAT_VERSION } from './keys';

const HASHED_ID_BYTE_COUNT = 16;

export type BlobCodec = Awaited<ReturnType<typeof createBlobCodec>>;

/** Returns the file whose content the server must keep for as long as it holds `record`. */
function findRetainedFile({ kind, state, body }: RecordVersion): StoredFile | null {
  if (state !== 'live' || body === null) return null;
  if (kind === 'file') return JSON.parse(body);
  if (kind !== 'syncConflict') return null;
  const { discarded }: SyncConflict = JSON.parse(body);
  return findRetainedFile({ ...discarded, state: 'live' });
}

/** Converts between this device's data and the opaque form in which the server holds it. */
export async function createBlobCodec(cipher: Cipher, { workspaceId, syncKeyHex }: SyncLink) {
  const syncKey = hexToBytes(syncKeyHex);
  const contentKey = await cipher.importEncryptionKey(deriveKey(syncKey, 'blob-content'));
  const idKey = await cipher.importMacKey(deriveKey(syncKey, 'blob-id'));

  const encrypt = async (id: string, plaintext: Uint8Array) =>
    toBase64(await contentKey.encryptBytes(plaintext, buildAssociatedData(workspaceId, id)));
  const decrypt = (id: string, ciphertext: string) =>
    contentKey.decryptBytes(fromBase64(ciphertext), buildAssociatedData(workspaceId, id));

  /** Record ids can contain student numbers, so the server gets a keyed hash. */
  async function hashRecordKey(key: RecordKey): Promise<string> {
    const mac = await idKey.computeMac(utf8ToBytes(formatRecordKey(key)));
    return bytesToHex(mac.subarray(0, HASHED_ID_BYTE_COUNT));
  }
  const hashFileId = (id: string) => hashRecordKey({ kind: 'file', id });

  return {
    hashRecordKey,
    hashFileId,

    async encryptRecord(record: RecordVersion): Promise<PushedBlob> {
      const id = await hashRecordKey(record);
      const file = findRetainedFile(record);
      return {
        id,
        updatedAt: record.updatedAt,
        formatVersion: SYNC_FORMAT_VERSION,
        ciphertext: await encrypt(id, encodeJson(omitDeletedBody(record))),
        file: file
          ? { id: await hashFileId(file.id), chunkCount: countFileChunks(file.byteLength) }
          : undefined,
      };
    },

    /** Resolves null when the blob fails authentication. */
    async decryptRecord({ id, ciphertext }: SyncBlob): Promise<RecordVersion | null> {
      const plaintext = await decrypt(id, ciphertext);
      return plaintext && decodeJson<RecordVersion>(plaintext);
    },

    encryptChunk: (hashedFileId: string, chunkIndex: number, bytes: Uint8Array) =>
      encrypt(`${hashedFileId}/${chunkIndex}`, bytes),
    decryptChunk: (hashedFileId: string, chunkIndex: number, ciphertext: string) =>
      decrypt(`${hashedFileId}/${chunkIndex}`, ciphertext),
  };
}
