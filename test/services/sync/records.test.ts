import { expect, test } from 'vitest';
import { ConnectionError } from '../../../src/contract/errors';
import { syncEndpoints } from '../../../src/contract/sync';
import { FREE_PLAN } from '../../../src/domain/plan/plan';
import { MAX_PAGE_RECORDS, MAX_RECORD_BYTES } from '../../../src/domain/sync/limits';
import { readSyncProgress } from '../../../src/services/sync/readSyncProgress';
import { buildCourse, COURSE_ID } from '../../support/buildRecords';
import { createDirectServer } from '../../support/sync/createDirectServer';
import {
  createLinkedDevice,
  openSyncDevice,
  RECOVERY_CODE,
  syncAll,
} from '../../support/sync/createSyncDevice';
import {
  createSyncedPair,
  editStem,
  putQuestions,
  putRecord,
  readStem,
} from '../../support/sync/createSyncedPair';
import { simulateHistories } from '../../support/sync/simulateHistories';

const takePageSizes = server =>
  server.takeInputs(syncEndpoints.pushBlobs).map(({ blobs }) => blobs.length);

test('sync is off in a new workspace', async () => {
  const { replica } = await openSyncDevice(createDirectServer());
  expect(await readSyncProgress(replica)).toMatchObject({ isEnabled: false });
});

test('a device that joins merges what it already held', async () => {
  const { server, phone } = await createSyncedPair();
  const tablet = await openSyncDevice(server);
  await putRecord(tablet, 'course', buildCourse({ id: 'physics' }));
  await tablet.client.linkWithEnteredCode(RECOVERY_CODE);
  await syncAll([tablet, phone]);
  expect(await tablet.workspace.countRecords('course')).toBe(2);
  expect(await phone.workspace.countRecords('course')).toBe(2);
});

test('a wrong recovery code changes nothing', async () => {
  const tablet = await openSyncDevice((await createSyncedPair()).server);
  const readState = () => tablet.database.queryRows('SELECT * FROM local_state');
  const stateBefore = await readState();
  await expect(tablet.client.linkWithEnteredCode('Z'.repeat(32))).rejects.toMatchObject({
    messageKey: 'sync.errors.wrongCode',
  });
  expect(await readState()).toEqual(stateBefore);
});

test('one edit uploads one record', async () => {
  const { server, phone } = await createSyncedPair();
  takePageSizes(server);
  await editStem(phone, 'Edited');
  await phone.client.runRound();
  expect(takePageSizes(server)).toEqual([1]);
});

test('a first sync uploads each record once, in pages', async () => {
  const server = createDirectServer();
  const phone = await createLinkedDevice(server);
  await putQuestions(phone, 2 * MAX_PAGE_RECORDS + 1);
  await phone.client.runRound();
  expect(takePageSizes(server)).toEqual([MAX_PAGE_RECORDS, MAX_PAGE_RECORDS, 1]);
});

test('turning sync off and on uploads nothing that the server has', async () => {
  const { server, phone } = await createSyncedPair();
  takePageSizes(server);
  await phone.client.removeLink();
  await phone.client.linkWithKnownCode();
  await phone.client.runRound();
  expect(takePageSizes(server)).toEqual([]);
});

test('an incoming edit replaces a cached record and notifies subscribers', async () => {
  const { phone, laptop } = await createSyncedPair();
  const notifications = [];
  await readStem(laptop);
  laptop.workspace.subscribeToChanges(change => notifications.push(change.affectsKind('question')));
  await editStem(phone, 'Edited');
  await syncAll([phone, laptop]);
  expect(await readStem(laptop)).toBe('Edited');
  expect(notifications).toEqual([true]);
});

test('the queue survives a restart', async () => {
  const { server, phone, laptop } = await createSyncedPair();
  await editStem(phone, 'Edited');
  await syncAll([await openSyncDevice(server, { database: phone.database }), laptop]);
  expect(await readStem(laptop)).toBe('Edited');
});

test('an edit after a push whose reply was lost is no conflict', async () => {
  const { server, phone, laptop } = await createSyncedPair();
  await editStem(phone, 'First');
  server.setFaults(endpoint =>
    endpoint === syncEndpoints.pushBlobs ? { kind: 'loseResponse' } : null,
  );
  await expect(phone.client.runRound()).rejects.toThrow(ConnectionError);
  server.setFaults(() => null);
  await editStem(phone, 'Second');
  await syncAll([phone, laptop]);
  expect(await readStem(laptop)).toBe('Second');
  expect(await laptop.listConflicts()).toEqual([]);
});

test('an edit made during a push is uploaded too', async () => {
  const { server, phone, laptop } = await createSyncedPair();
  await editStem(phone, 'First');
  let secondEdit;
  server.setFaults(endpoint => {
    if (endpoint === syncEndpoints.pushBlobs) secondEdit ??= editStem(phone, 'Second');
    return null;
  });
  await syncAll([phone, laptop]);
  expect(await readStem(laptop)).toBe('Second');
});

test('incoming records ignore the free limits', async () => {
  const { server, phone } = await createSyncedPair();
  await putQuestions(phone, 300);
  const freeDevice = await createLinkedDevice(server, { plan: FREE_PLAN });
  await syncAll([phone, freeDevice]);
  expect(await freeDevice.workspace.countRecords('question')).toBe(301);
});

test('an oversized record stays queued and does not hold up the others', async () => {
  const { phone, laptop } = await createSyncedPair();
  await editStem(phone, 'x'.repeat(MAX_RECORD_BYTES));
  await putQuestions(phone, 1);
  await syncAll([phone, laptop]);
  expect(await laptop.workspace.countRecords('question')).toBe(2);
  expect(await readSyncProgress(phone.replica)).toMatchObject({ queuedRecordCount: 1 });
});

test('a deletion makes room when storage is full', async () => {
  const { phone, laptop } = await createSyncedPair(createDirectServer({ syncQuotaBytes: 60_000 }));
  await editStem(phone, 'x'.repeat(50_000));
  await phone.client.runRound();
  await putRecord(phone, 'course', buildCourse({ name: 'x'.repeat(20_000) }));
  await expect(phone.client.runRound()).rejects.toMatchObject({ code: 'quota-exceeded' });
  await phone.workspace.runTransaction(transaction => transaction.deleteRecord('question', 'q1'));
  await syncAll([phone, laptop]);
  expect((await laptop.workspace.getRecord('course', COURSE_ID)).name).toHaveLength(20_000);
});

test('a synced deletion leaves no content on either device', async () => {
  const { phone, laptop } = await createSyncedPair();
  await phone.workspace.runTransaction(transaction => transaction.deleteCourse(COURSE_ID));
  await syncAll([phone, laptop]);
  const sql = 'SELECT id FROM records WHERE body IS NOT NULL UNION SELECT id FROM file_contents';
  expect(await phone.database.queryRows(sql)).toEqual([]);
  expect(await laptop.database.queryRows(sql)).toEqual([]);
});

test('a device stops syncing and keeps its copy when the server has lost the workspace', async () => {
  const { server, laptop } = await createSyncedPair();
  await server.callEndpoint(syncEndpoints.deleteWorkspace, {});
  await expect(laptop.client.runRound()).rejects.toMatchObject({ code: 'workspace-gone' });
  expect(await readSyncProgress(laptop.replica)).toMatchObject({
    isEnabled: false,
    isRemovedFromServer: true,
  });
  expect(await readStem(laptop)).toBe('Original');
});

test('random histories on three devices converge and lose no edit', async () => {
  const totals = await simulateHistories(25, 2027);
  expect(totals).toMatchObject({ lostEdits: 0, diverged: 0 });
  expect(totals.conflicts).toBeGreaterThan(25);
});
