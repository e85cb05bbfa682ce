import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { normalizeStudentNumber } from '../course/studentNumber';

const HASH_BYTE_COUNT = 12;

/** Keyed by `sessionId`, so that the hashes of two sessions cannot be matched with each other. */
export function hashStudentNumber(sessionId: string, studentNumber: string): string {
  const message = utf8ToBytes(normalizeStudentNumber(studentNumber));
  return bytesToHex(hmac(sha256, utf8ToBytes(sessionId), message).subarray(0, HASH_BYTE_COUNT));
}
