import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  encodeRecoveryCode,
  formatRecoveryCode,
  isCodeConfirmed,
  parseRecoveryCode,
  RECOVERY_CODE_BYTE_COUNT,
} from '../../../src/domain/sync/recoveryCode';

const CODE = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

test('a code as it is shown parses to itself', () => {
  const length = { minLength: RECOVERY_CODE_BYTE_COUNT, maxLength: RECOVERY_CODE_BYTE_COUNT };
  const property = fc.property(fc.uint8Array(length).map(encodeRecoveryCode), code => {
    expect(parseRecoveryCode(formatRecoveryCode(code))).toBe(code);
  });
  fc.assert(property, { seed: 8 });
});

test.each([
  ' 0123 4567 89ab cdef ghjk mnpq rstv wxyz\n',
  'Ol23–4567–89AB–CDEF–GHJK–MNPQ–RSTV–WXYZ',
  'oİ23456789ABCDEFGHJKMNPQRSTVWXYZ',
  'oı23456789abcdefghjkmnpqrstvwxyz',
])('%j is read as the same code', text => {
  expect(parseRecoveryCode(text)).toBe(CODE);
});

test.each(['', CODE.slice(1), `${CODE}0`, 'https://example.edu/join/K7M4QX'])(
  '%j is not a code',
  text => {
    expect(parseRecoveryCode(text)).toBeNull();
  },
);

test.each([
  ['wxyz', true],
  [formatRecoveryCode(CODE), true],
  ['xyz', false],
  ['RSTV', false],
])('typing %j confirms the code: %s', (typedText, expected) => {
  expect(isCodeConfirmed(CODE, typedText)).toBe(expected);
});
