import { type CryptoKey, randomBytes, subtle } from 'react-native-quick-crypto';
import { createSubtleCipher } from '../createSubtleCipher';

/** Runs in OpenSSL, since a cipher in JavaScript is too slow on Hermes for pictures. */
export const nativeCipher = createSubtleCipher<CryptoKey>(subtle, byteCount =>
  Uint8Array.from(randomBytes(byteCount)),
);
