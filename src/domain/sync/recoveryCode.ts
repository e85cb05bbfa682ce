import { toBase32crockford } from '@exodus/bytes/base32.js';

export const RECOVERY_CODE_BYTE_COUNT = 20;
export const RECOVERY_CODE_LENGTH = 32;

const GROUP_LENGTH = 4;
const CODE_PATTERN = new RegExp(`^[0-9A-HJKMNP-TV-Z]{${RECOVERY_CODE_LENGTH}}$`);

/** Encodes RECOVERY_CODE_BYTE_COUNT `randomBytes` in Crockford's base 32. */
export function encodeRecoveryCode(randomBytes: Uint8Array): string {
  return toBase32crockford(randomBytes);
}

/** Drops separators and case, and reads the letters O, I and L as the digits that they resemble. */
function normalizeRecoveryCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IİL]/g, '1');
}

/** Returns null unless `text` is a whole recovery code. */
export function parseRecoveryCode(text: string): string | null {
  const code = normalizeRecoveryCode(text);
  return CODE_PATTERN.test(code) ? code : null;
}

/** Returns true when `typedText` is the end of `code`, and at least its last group. */
export function isCodeConfirmed(code: string, typedText: string): boolean {
  const suffix = normalizeRecoveryCode(typedText);
  return suffix.length >= GROUP_LENGTH && code.endsWith(suffix);
}

/** Returns two lines of four groups. */
export function formatRecoveryCode(code: string): string {
  const groups = code.match(new RegExp(`.{${GROUP_LENGTH}}`, 'g')) ?? [];
  const lines = [groups.slice(0, groups.length / 2), groups.slice(groups.length / 2)];
  return lines.map(line => line.join('-')).join('\n');
}
