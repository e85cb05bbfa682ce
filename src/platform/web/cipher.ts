import { createSubtleCipher } from '../createSubtleCipher';

export const webCipher = createSubtleCipher<CryptoKey>(crypto.subtle, byteCount =>
  crypto.getRandomValues(new Uint8Array(byteCount)),
);
