import { expect, test, vi } from 'vitest';
import {
  deleteWorkspaceDatabase,
  openWorkspaceDatabase,
} from '../../src/services/workspace/workspaceDatabase';
import { createMemoryStore } from '../support/createMemoryStore';
import { cryptoPlatform } from '../support/sync/createSyncDevice';

const ADDRESS = 'first@example.edu';
const KEY_UNAVAILABLE = { messageKey: 'workspace.keyUnavailable' };

/** Opening a database resolves the name and key that it was opened with. */
function createPlatform() {
  const databaseNames = new Set<string>();
  return {
    ...cryptoPlatform,
    secrets: createMemoryStore(),
    databases: {
      hasDatabase: async name => databaseNames.has(name),
      deleteDatabase: async name => void databaseNames.delete(name),
      async openDatabase(name, keyHex) {
        databaseNames.add(name);
        return { name, keyHex };
      },
    },
  };
}

test('a workspace is opened with the same 256-bit key each time', async () => {
  const platform = createPlatform();
  const first = await openWorkspaceDatabase(platform, ADDRESS);
  expect(first.keyHex).toMatch(/^[0-9a-f]{64}$/);
  expect(await openWorkspaceDatabase(platform, ADDRESS)).toEqual(first);
});

test('each account has its own database and key', async () => {
  const platform = createPlatform();
  const first = await openWorkspaceDatabase(platform, ADDRESS);
  const second = await openWorkspaceDatabase(platform, 'second@example.edu');
  expect(second.name).not.toBe(first.name);
  expect(second.keyHex).not.toBe(first.keyHex);
});

test.each([
  ['fails', () => Promise.reject(new Error('Injected failure'))],
  ['finds nothing', () => Promise.resolve(null)],
])('a key read that %s never makes a new key', async (_name, readKey) => {
  const platform = createPlatform();
  const original = await openWorkspaceDatabase(platform, ADDRESS);
  vi.spyOn(platform.secrets, 'getItem').mockImplementationOnce(readKey);
  await expect(openWorkspaceDatabase(platform, ADDRESS)).rejects.toMatchObject(KEY_UNAVAILABLE);
  expect(await openWorkspaceDatabase(platform, ADDRESS)).toEqual(original);
});

test('deleting a workspace deletes its key', async () => {
  const platform = createPlatform();
  const original = await openWorkspaceDatabase(platform, ADDRESS);
  await deleteWorkspaceDatabase(platform, ADDRESS);
  expect((await openWorkspaceDatabase(platform, ADDRESS)).keyHex).not.toBe(original.keyHex);
});
