import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { Result } from '../common/result';

/** Decodes UTF-8, or the UTF-16 that a byte-order mark names. Invalid text is refused. */
export function decodeText(bytes: Uint8Array): Result<string, { cause: 'encoding' }> {
  try {
    const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true });
    return { ok: true, value: decoder.decode(bytes) };
  } catch {
    return { ok: false, cause: 'encoding' };
  }
}
