import { concatBytes } from '@noble/hashes/utils.js';
import type { Cipher } from './types/cipher';

const NONCE_BYTE_COUNT = 12;

type Bytes = Uint8Array<ArrayBuffer>;
type AesParameters = { name: 'AES-GCM'; iv: Bytes; additionalData: Bytes };

/** The part of SubtleCrypto that browsers, Node and react-native-quick-crypto all implement. */
interface Subtle<Key> {
  importKey(
    format: 'raw',
    keyBytes: Bytes,
    algorithm: { name: 'AES-GCM' } | { name: 'HMAC'; hash: 'SHA-256' },
    isExtractable: false,
    usages: ('encrypt' | 'decrypt' | 'sign')[],
  ): Promise<Key>;
  encrypt(parameters: AesParameters, key: Key, plaintext: Bytes): Promise<ArrayBuffer>;
  decrypt(parameters: AesParameters, key: Key, ciphertext: Bytes): Promise<ArrayBuffer>;
  sign(algorithm: 'HMAC', key: Key, message: Bytes): Promise<ArrayBuffer>;
}

function buildAesParameters(nonce: Uint8Array, associatedData: Uint8Array): AesParameters {
  return { name: 'AES-GCM', iv: nonce as Bytes, additionalData: associatedData as Bytes };
}

export function createSubtleCipher<Key>(
  subtle: Subtle<Key>,
  getRandomBytes: (byteCount: number) => Uint8Array,
): Cipher {
  return {
    async importEncryptionKey(keyBytes) {
      const key = await subtle.importKey('raw', keyBytes as Bytes, { name: 'AES-GCM' }, false, [
        'encrypt',
        'decrypt',
      ]);
      return {
        async encryptBytes(plaintext, associatedData) {
          const nonce = getRandomBytes(NONCE_BYTE_COUNT);
          const parameters = buildAesParameters(nonce, associatedData);
          const ciphertext = await subtle.encrypt(parameters, key, plaintext as Bytes);
          return concatBytes(nonce, new Uint8Array(ciphertext));
        },
        decryptBytes(sealed, associatedData) {
          const parameters = buildAesParameters(sealed.slice(0, NONCE_BYTE_COUNT), associatedData);
          return subtle.decrypt(parameters, key, sealed.slice(NONCE_BYTE_COUNT)).then(
            plaintext => new Uint8Array(plaintext),
            () => null,
          );
        },
      };
    },

    async importMacKey(keyBytes) {
      const algorithm = { name: 'HMAC', hash: 'SHA-256' } as const;
      const key = await subtle.importKey('raw', keyBytes as Bytes, algorithm, false, ['sign']);
      return {
        computeMac: async message =>
          new Uint8Array(await subtle.sign('HMAC', key, message as Bytes)),
      };
    },
  };
}
