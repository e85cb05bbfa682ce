import { timingSafeEqual } from 'node:crypto';
import type { TokenSigner } from '../../tokenSigner';

/** 96 bits in base64url: short enough to keep a QR code readable at a distance. */
const SIGNATURE_LENGTH = 16;

/** Returns "value~signature". A dot would make a URL that ends with it look like a file name. */
export function signValue(tokenSigner: TokenSigner, purpose: string, value: string): string {
  const signature = tokenSigner.computeMac(purpose, value).toString('base64url');
  return `${value}~${signature.slice(0, SIGNATURE_LENGTH)}`;
}

/** Returns the value that signValue was given, or null when the signature is wrong. */
export function readSignedValue(
  tokenSigner: TokenSigner,
  purpose: string,
  signedValue: string,
): string | null {
  const value = signedValue.slice(0, -SIGNATURE_LENGTH - 1);
  const expected = Buffer.from(signValue(tokenSigner, purpose, value));
  const actual = Buffer.from(signedValue);
  return expected.length === actual.length && timingSafeEqual(expected, actual) ? value : null;
}
