import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { WrappedSyncKey } from '../../contract/sync';
import type { Cipher } from '../../platform/types/cipher';
import { UserFacingError } from '../userFacingError';
import type { SyncLink } from '../workspace/localState';

export const SYNC_FORMAT_VERSION = 1;
export const KEY_BYTE_COUNT = 32;

type KeyPurpose = 'key-wrap' | 'blob-content' | 'blob-id' | 'backup';

/** `secret` is uniformly random, so it needs no slow password hash. */
export function deriveKey(secret: Uint8Array, purpose: KeyPurpose, salt?: Uint8Array): Uint8Array {
  return hkdf(sha256, secret, salt, utf8ToBytes(`marksheaf/${purpose}`), KEY_BYTE_COUNT);
}

/** Binds a ciphertext to its format, workspace and id, so that the server cannot move it. */
export function buildAssociatedData(workspaceId: string, id: string): Uint8Array {
  return utf8ToBytes(`${SYNC_FORMAT_VERSION}/${workspaceId}/${id}`);
}

function importWrappingKey(cipher: Cipher, recoveryCode: string) {
  return cipher.importEncryptionKey(deriveKey(utf8ToBytes(recoveryCode), 'key-wrap'));
}

export async function wrapSyncKey(
  cipher: Cipher,
  { workspaceId, syncKeyHex }: SyncLink,
  recoveryCode: string,
): Promise<WrappedSyncKey> {
  const wrappingKey = await importWrappingKey(cipher, recoveryCode);
  const sealed = await wrappingKey.encryptBytes(
    hexToBytes(syncKeyHex),
    buildAssociatedData(workspaceId, 'key'),
  );
  return { workspaceId, formatVersion: SYNC_FORMAT_VERSION, wrappedKey: toBase64(sealed) };
}

/** Resolves null when `recoveryCode` is not the code that the key was wrapped under. */
export async function unwrapSyncKey(
  cipher: Cipher,
  { workspaceId, formatVersion, wrappedKey }: WrappedSyncKey,
  recoveryCode: string,
): Promise<SyncLink | null> {
  if (formatVersion > SYNC_FORMAT_VERSION) throw new UserFacingError('sync.errors.newerFormat');
  const wrappingKey = await importWrappingKey(cipher, recoveryCode);
  const syncKey = await wrappingKey.decryptBytes(
    fromBase64(wrappedKey),
    buildAssociatedData(workspaceId, 'key'),
  );
  return syncKey && { workspaceId, syncKeyHex: bytesToHex(syncKey) };
}
