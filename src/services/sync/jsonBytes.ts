import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';

export function encodeJson(value: unknown): Uint8Array {
  return utf8fromString(JSON.stringify(value));
}

/** For authenticated plaintext only: the value is not validated. */
export function decodeJson<Value>(bytes: Uint8Array): Value {
  return JSON.parse(utf8toString(bytes));
}
