/** AES-256-GCM. A sealed message is a random 12-byte nonce, the ciphertext and a 16-byte tag. */
interface EncryptionKey {
  encryptBytes(plaintext: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
  /** Resolves null when `sealed` was changed, or was made with another key or `associatedData`. */
  decryptBytes(sealed: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array | null>;
}

/** HMAC-SHA256. */
interface MacKey {
  computeMac(message: Uint8Array): Promise<Uint8Array>;
}

export interface Cipher {
  importEncryptionKey(keyBytes: Uint8Array): Promise<EncryptionKey>;
  importMacKey(keyBytes: Uint8Array): Promise<MacKey>;
}
