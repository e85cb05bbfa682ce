import { afterAll, beforeAll, expect, test } from 'vitest';
import { readSyncProgress } from '../../src/services/sync/readSyncProgress';
import { signInInstructor } from '../support/signInInstructor';
import { startTestServer, type TestServer } from '../support/startTestServer';
import { createLinkedDevice, RECOVERY_CODE, syncAll } from '../support/sync/createSyncDevice';
import {
  createSyncedPair,
  editStem,
  putQuestions,
  readStem,
  STUDENT,
} from '../support/sync/createSyncedPair';

const SYNC_TABLES = ['sync_workspaces', 'sync_epochs', 'sync_blobs', 'sync_chunks'];

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function createAccount() {
  const session = await signInInstructor(server);
  const accountId = session.store.getState().account.id;
  return { ...(await createSyncedPair(session)), session, accountId };
}

/** Syncs an edit of question "q1" from the phone, and then applies `assignment` to its row. */
async function createAccountWithChangedBlob(assignment: string) {
  const account = await createAccount();
  await editStem(account.phone, 'Edited');
  await account.phone.client.runRound();
  const { revision } = await account.phone.replica.readState('syncCursor');
  const sql = `UPDATE sync_blobs SET ${assignment} WHERE account_id = $1 AND revision = $2`;
  await server.db.execute(sql, [account.accountId, revision]);
  return account;
}

test('a planted name is nowhere in the sync tables or the logs', async () => {
  const { laptop } = await createAccount();
  expect(await laptop.workspace.listRecords('student')).toMatchObject([{ name: STUDENT.name }]);

  const tables = await Promise.all(
    SYNC_TABLES.map(table => server.db.pool.query(`TABLE ${table}`)),
  );
  const values = tables.flatMap(({ rows }) => rows.flatMap(Object.values));
  const storedText = [...values, ...server.logLines].join('\n');
  for (const secret of ['Ravensworth', STUDENT.number, 'MAT101', 'student', RECOVERY_CODE]) {
    expect(storedText).not.toContain(secret);
  }
});

test('one unreadable blob is reported and does not stop the rest', async () => {
  const { session } = await createAccountWithChangedBlob(`ciphertext = '\\x00'`);
  const tablet = await createLinkedDevice(session);
  await tablet.client.runRound();
  expect(await tablet.workspace.countRecords('student')).toBe(1);
  expect(await readSyncProgress(tablet.replica)).toMatchObject({ unreadableRecordCount: 1 });
});

test('a blob under another id fails authentication', async () => {
  const { laptop } = await createAccountWithChangedBlob(`id = repeat('0', 32)`);
  await laptop.client.runRound();
  expect(await readStem(laptop)).toBe('Original');
});

test('devices that have a damaged record repair it to its latest version', async () => {
  const { phone, laptop } = await createAccountWithChangedBlob(`ciphertext = '\\x00'`);
  await syncAll([laptop, phone]);
  expect(await readStem(laptop)).toBe('Edited');
});

test('a blob of a newer format is reported and never overwritten', async () => {
  const { laptop, accountId } = await createAccountWithChangedBlob('format_version = 2');
  await editStem(laptop, 'From the older app');
  await expect(laptop.client.runRound()).rejects.toMatchObject({
    messageKey: 'sync.errors.newerFormat',
  });
  const sql = 'SELECT FROM sync_blobs WHERE account_id = $1 AND format_version = 2';
  expect(await server.db.execute(sql, [accountId])).toBe(1);
});

test('a restored server loses nothing, although it has reused the lost revisions', async () => {
  const { phone, laptop } = await createAccount();
  for (const table of SYNC_TABLES)
    await server.db.execute(`CREATE TABLE saved_${table} AS TABLE ${table}`);
  await editStem(phone, 'After the snapshot');
  await phone.client.runRound();

  await server.db.execute('DELETE FROM sync_workspaces');
  for (const table of SYNC_TABLES)
    await server.db.execute(`INSERT INTO ${table} TABLE saved_${table}`);
  await putQuestions(laptop, 3);
  await syncAll([laptop, phone]);

  expect(await readStem(laptop)).toBe('After the snapshot');
  expect(await phone.workspace.countRecords('question')).toBe(4);
});
