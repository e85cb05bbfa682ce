import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { syncEndpoints } from '../../src/contract/sync';
import { createMemoryDatabase, createTestWorkspace } from '../support/createTestWorkspace';
import { restoreBackupBytes } from '../support/sync/backupBytes';
import { createDirectServer } from '../support/sync/createDirectServer';
import { createLinkedDevice } from '../support/sync/createSyncDevice';
import { readStem } from '../support/sync/createSyncedPair';

// Every release must open these files as they are. A new format version gets new files.

async function openWorkspaceFixture() {
  const dump = await readFile('test/fixtures/workspace-v1.sql', 'utf8');
  const database = await createMemoryDatabase();
  await database.executeBatch(
    dump
      .trim()
      .split(/;\r?\n/)
      .map(sql => ({ sql })),
  );
  return createTestWorkspace({ database });
}

async function openBlobFixture() {
  const calls = JSON.parse(await readFile('test/fixtures/sync-blobs-v1.json', 'utf8'));
  const server = createDirectServer();
  for (const { endpoint, input } of calls)
    await server.callEndpoint(syncEndpoints[endpoint], input);
  const device = await createLinkedDevice(server);
  await device.client.runRound();
  return device;
}

async function openBackupFixture() {
  const device = await createTestWorkspace();
  await restoreBackupBytes(device, await readFile('test/fixtures/backup-v1.marksheaf'));
  return device;
}

test.each([
  ['workspace', openWorkspaceFixture],
  ['sync blob', openBlobFixture],
  ['backup', openBackupFixture],
])('a %s of format version 1 opens', async (_name, openFixture) => {
  const { workspace } = await openFixture();
  expect(await readStem({ workspace })).toBe('Original');
  expect(await workspace.listRecords('student')).toMatchObject([{ name: 'Çağla Ravensworth' }]);
  expect((await workspace.readFile('picture')).bytes).toEqual(Uint8Array.of(1, 2, 3));
});
