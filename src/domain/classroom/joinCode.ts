import { createRange } from '../common/collections';

/** Omits 0, 1, I, L and O, which are confused when read at a distance. */
const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const JOIN_CODE_LENGTH = 6;

/** `getIndex` returns an integer below `alphabetSize` for the character at `position`. */
export function createJoinCode(
  getIndex: (alphabetSize: number, position: number) => number,
): string {
  return createRange(JOIN_CODE_LENGTH)
    .map(position => JOIN_CODE_ALPHABET[getIndex(JOIN_CODE_ALPHABET.length, position)])
    .join('');
}

/** Returns `text` in upper case without separators, or null when it is not six characters long. */
export function parseJoinCode(text: string): string | null {
  const code = text.replace(/[\s-]/g, '').toUpperCase();
  return code.length === JOIN_CODE_LENGTH && /^\w+$/.test(code) ? code : null;
}

/** Formats K7M4QX as "K7M 4QX". */
export function formatJoinCode(code: string): string {
  return `${code.slice(0, JOIN_CODE_LENGTH / 2)} ${code.slice(JOIN_CODE_LENGTH / 2)}`;
}
