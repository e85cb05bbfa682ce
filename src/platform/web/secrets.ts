import { createStore, del, get, set, update } from 'idb-keyval';
import type { KeyValueStore } from '../types/base';

const WRAPPING_KEY_ID = 'wrappingKey';

interface WrappedSecret {
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

/** Keeps secrets in IndexedDB, encrypted with a WebCrypto key that scripts cannot export. */
export function createWebSecretStore(): KeyValueStore {
  const store = createStore('marksheaf-secrets', 'secrets');

  async function getWrappingKey(): Promise<CryptoKey> {
    const wrappingKey = await get<CryptoKey>(WRAPPING_KEY_ID, store);
    if (!wrappingKey) throw new Error(`IndexedDB has no ${WRAPPING_KEY_ID} entry`);
    return wrappingKey;
  }

  async function ensureWrappingKey(): Promise<CryptoKey> {
    const newKey = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    // `update` is one transaction, so two tabs cannot each install their own key.
    await update<CryptoKey>(WRAPPING_KEY_ID, existingKey => existingKey ?? newKey, store);
    return getWrappingKey();
  }

  return {
    async getItem(key) {
      const secret = await get<WrappedSecret>(key, store);
      if (!secret) return null;
      const plaintext = await crypto.subtle.decrypt(
        { name: 'AES-GCM', iv: secret.iv },
        await getWrappingKey(),
        secret.ciphertext,
      );
      return new TextDecoder().decode(plaintext);
    },
    async setItem(key, value) {
      const iv = crypto.getRandomValues(new Uint8Array(12));
      const ciphertext = await crypto.subtle.encrypt(
        { name: 'AES-GCM', iv },
        await ensureWrappingKey(),
        new TextEncoder().encode(value),
      );
      await set(key, { iv, ciphertext } satisfies WrappedSecret, store);
    },
    removeItem: key => del(key, store),
  };
}
