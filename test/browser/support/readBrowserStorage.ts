import type { Page } from '@playwright/test';

/** Returns all that the origin has stored, with binary data decoded as Latin-1. */
export function readBrowserStorage(page: Page) {
  return page.evaluate(async () => {
    const decodeBytes = bytes => new TextDecoder('latin1').decode(bytes);
    const waitForResult = request =>
      new Promise(resolve => request.addEventListener('success', () => resolve(request.result)));

    async function readEntry(entry): Promise<string> {
      if (entry.kind === 'file') return decodeBytes(await (await entry.getFile()).arrayBuffer());
      return (await Array.fromAsync(entry.values(), readEntry)).join('');
    }

    async function readDatabase({ name }) {
      const database = await waitForResult(indexedDB.open(name));
      const readStore = storeName =>
        waitForResult(database.transaction(storeName).objectStore(storeName).getAll());
      return Promise.all([...database.objectStoreNames].map(readStore));
    }

    const databases = await Promise.all((await indexedDB.databases()).map(readDatabase));
    return {
      fileSystem: await readEntry(await navigator.storage.getDirectory()),
      indexedDb: JSON.stringify(databases, (_key, value) =>
        value instanceof ArrayBuffer || ArrayBuffer.isView(value) ? decodeBytes(value) : value,
      ),
      localStorage: JSON.stringify([localStorage, sessionStorage]),
    };
  });
}
