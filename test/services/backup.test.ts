import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FREE_PLAN } from '../../src/domain/plan/plan';
import { exportBackup } from '../../src/services/backup/exportBackup';
import { findBackupCode } from '../../src/services/backup/restoreBackup';
import { restoreConflict } from '../../src/services/sync/conflictLog';
import { listConflictGroups } from '../../src/services/sync/loadConflictLog';
import { setCurrentRecoveryCode } from '../../src/services/sync/recoveryCodes';
import { COURSE_ID } from '../support/buildRecords';
import { createTestWorkspace } from '../support/createTestWorkspace';
import { createBackupBytes, restoreBackupBytes, toInputFile } from '../support/sync/backupBytes';
import { cryptoPlatform, RECOVERY_CODE, syncAll } from '../support/sync/createSyncDevice';
import {
  createSyncedPair,
  editStem,
  fillWorkspace,
  PICTURE,
  putQuestions,
  readStem,
  STUDENT,
} from '../support/sync/createSyncedPair';

const OTHER_CODE = 'Z'.repeat(32);

async function createBackedUpDevice() {
  const device = await createTestWorkspace();
  await fillWorkspace(device);
  return { device, backup: await createBackupBytes(device) };
}

test('a backup restores records and pictures on a new device', async () => {
  const { device, backup } = await createBackedUpDevice();
  const target = await createTestWorkspace();
  await restoreBackupBytes(target, backup);
  const sql = 'SELECT * FROM records ORDER BY kind, id';
  expect(await target.database.queryRows(sql)).toEqual(await device.database.queryRows(sql));
  expect(await target.workspace.readFile('picture')).toEqual(PICTURE);
});

test('a backup holds no readable name or student number', async () => {
  const { backup } = await createBackedUpDevice();
  expect([backup.includes(STUDENT.name), backup.includes(STUDENT.number)]).toEqual([false, false]);
});

test('a restore ignores the free limits', async () => {
  const { device } = await createBackedUpDevice();
  await putQuestions(device, 300);
  const target = await createTestWorkspace({ plan: FREE_PLAN });
  await restoreBackupBytes(target, await createBackupBytes(device));
  expect(await target.workspace.countRecords('question')).toBe(301);
});

test('a restore keeps an edit that is newer than the backup', async () => {
  const { device, backup } = await createBackedUpDevice();
  await editStem(device, 'Newer');
  await restoreBackupBytes(device, backup);
  expect(await readStem(device)).toBe('Newer');
});

test('a restore brings a deleted course back on every synced device', async () => {
  const { phone, laptop } = await createSyncedPair();
  const backup = await createBackupBytes(phone);
  await phone.workspace.runTransaction(transaction => transaction.deleteCourse(COURSE_ID));
  await syncAll([phone, laptop]);
  await restoreBackupBytes(phone, backup);
  await syncAll([phone, laptop]);
  expect(await readStem(laptop)).toBe('Original');
  expect(await laptop.workspace.readFile('picture')).toEqual(PICTURE);
});

test('a restored course has the generation that was replaced before its deletion', async () => {
  const { device, backup } = await createBackedUpDevice();
  await device.workspace.runTransaction(transaction => {
    transaction.deleteRecord('examGeneration', 'generation-1');
    transaction.deleteCourse(COURSE_ID);
  });
  await restoreBackupBytes(device, backup);
  expect(await device.workspace.countRecords('examGeneration')).toBe(1);
});

test('a question deleted since the backup comes back only through the log', async () => {
  const { device, backup } = await createBackedUpDevice();
  await device.workspace.runTransaction(transaction => transaction.deleteRecord('question', 'q1'));
  await restoreBackupBytes(device, backup);
  expect(await readStem(device)).toBeUndefined();
  await restoreConflict(device.replica, (await listConflictGroups(device.workspace))[0]);
  expect(await readStem(device)).toBe('Original');
});

test('a backup opens with its own code after the device has taken another', async () => {
  const { device, backup } = await createBackedUpDevice();
  await setCurrentRecoveryCode(device.replica, RECOVERY_CODE);
  await setCurrentRecoveryCode(device.replica, OTHER_CODE);
  const input = toInputFile(backup);
  expect(await findBackupCode(device.replica, cryptoPlatform.cipher, input)).toBe(RECOVERY_CODE);
});

test.each([
  ['sync.errors.wrongBackupCode', backup => backup, OTHER_CODE],
  ['sync.errors.notABackup', () => Buffer.from('number,name\n'.repeat(5)), RECOVERY_CODE],
  ['sync.errors.newerBackup', backup => backup.fill(2, 9, 10), RECOVERY_CODE],
  ['sync.errors.damagedBackup', backup => backup.subarray(0, -1), RECOVERY_CODE],
])('a restore is refused with %s', async (messageKey, changeFile, code) => {
  const { backup } = await createBackedUpDevice();
  const restoration = restoreBackupBytes(await createTestWorkspace(), changeFile(backup), code);
  await expect(restoration).rejects.toMatchObject({ messageKey });
});

test('a file that is cut or changed at any byte is refused, and changes nothing', async () => {
  const { backup } = await createBackedUpDevice();
  const target = await createTestWorkspace();
  const property = fc.asyncProperty(
    fc.nat(backup.length - 1),
    fc.boolean(),
    async (offset, isCut) => {
      const damaged = isCut
        ? backup.subarray(0, offset)
        : backup.map((byte, index) => (index === offset ? byte ^ 1 : byte));
      await expect(restoreBackupBytes(target, damaged)).rejects.toHaveProperty('messageKey');
      const sql = 'SELECT id FROM records UNION SELECT id FROM file_contents';
      expect(await target.database.queryRows(sql)).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 150 });
});

test('a backup whose share sheet is closed does not count as made', async () => {
  const { replica } = await createTestWorkspace();
  const output = { appendBytes: async () => undefined, shareFile: async () => false };
  await exportBackup(replica, {
    platform: { ...cryptoPlatform, largeFiles: { createOutputFile: async () => output } },
    recoveryCode: RECOVERY_CODE,
    fileName: 'backup.marksheaf',
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
  expect(await replica.readState('lastBackupAt')).toBeNull();
});
