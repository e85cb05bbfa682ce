import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/common/time';
import { dismissConflicts, restoreConflict } from '../../../src/services/sync/conflictLog';
import {
  buildCourse,
  buildGeneration,
  buildItem,
  buildStudent,
  COURSE_ID,
  EXAM_ID,
} from '../../support/buildRecords';
import { syncAll } from '../../support/sync/createSyncDevice';
import {
  createSyncedPair,
  editStem,
  EXAM_SCOPE,
  PICTURE,
  putPicture,
  putRecord,
  readStem,
} from '../../support/sync/createSyncedPair';

const deleteRecord = (device, kind, id) =>
  device.workspace.runTransaction(transaction => transaction.deleteRecord(kind, id));
const deleteCourse = device =>
  device.workspace.runTransaction(transaction => transaction.deleteCourse(COURSE_ID));
const restoreFirstConflict = async device =>
  restoreConflict(device.replica, (await device.listConflicts())[0]);

async function scanSheet(device, fileId) {
  await putPicture(device, fileId);
  await putRecord(device, 'sheetResult', { ...EXAM_SCOPE, id: 'result', pages: [{ fileId }] });
}

describe.each(['phone', 'laptop'])('when the %s syncs first', firstName => {
  /** The laptop's clock is ahead, so its edits are the newer ones. */
  async function createDevices() {
    const { phone, laptop } = await createSyncedPair();
    laptop.clock.advanceBy(MINUTE_MS);
    const syncBoth = () => syncAll(firstName === 'phone' ? [phone, laptop] : [laptop, phone]);
    return { phone, laptop, syncBoth };
  }

  async function createEditConflict() {
    const devices = await createDevices();
    await editStem(devices.phone, 'Older');
    await editStem(devices.laptop, 'Newer');
    await devices.syncBoth();
    return devices;
  }

  async function createDeletionConflict() {
    const devices = await createDevices();
    await deleteCourse(devices.phone);
    await editStem(devices.laptop, 'Edited elsewhere');
    await scanSheet(devices.laptop, 'scan');
    await devices.syncBoth();
    return devices;
  }

  test('the newer of two concurrent edits wins', async () => {
    const { phone, laptop } = await createEditConflict();
    expect([await readStem(phone), await readStem(laptop)]).toEqual(['Newer', 'Newer']);
  });

  test('the losing edit can be restored from the log', async () => {
    const { phone, laptop, syncBoth } = await createEditConflict();
    await restoreFirstConflict(phone);
    await syncBoth();
    expect(await readStem(laptop)).toBe('Older');
    expect(await laptop.listConflicts()).toEqual([]);
  });

  test('an edit that builds on another wins although its clock is behind', async () => {
    const { phone, laptop, syncBoth } = await createDevices();
    await editStem(laptop, 'First');
    await syncBoth();
    phone.clock.advanceBy(-DAY_MS);
    await editStem(phone, 'Second');
    await syncBoth();
    expect(await readStem(laptop)).toBe('Second');
    expect(await laptop.listConflicts()).toEqual([]);
  });

  test('adding the same student on both devices logs nothing', async () => {
    const { phone, laptop, syncBoth } = await createDevices();
    await putRecord(phone, 'student', buildStudent('7', { addedAt: 1 }));
    await putRecord(laptop, 'student', buildStudent('7', { addedAt: 2 }));
    await syncBoth();
    expect(await phone.listConflicts()).toEqual([]);
  });

  test("a course's deletion wins over newer edits in it", async () => {
    const { laptop } = await createDeletionConflict();
    expect(await laptop.workspace.countRecords('question')).toBe(0);
    expect(await laptop.workspace.countRecords('sheetResult')).toBe(0);
    expect(await laptop.listConflicts()).toMatchObject([{ deletedParent: { id: COURSE_ID } }]);
  });

  test("a course's deletion wins over a newer edit of the course itself", async () => {
    const { phone, laptop, syncBoth } = await createDevices();
    await deleteCourse(phone);
    await putRecord(laptop, 'course', buildCourse({ name: 'Renamed' }));
    await syncBoth();
    expect(await laptop.workspace.countRecords('course')).toBe(0);
    expect(await laptop.listConflicts()).toHaveLength(1);
  });

  test('restoring a deleted course brings back the edits and all that they depend on', async () => {
    const { phone, syncBoth } = await createDeletionConflict();
    await restoreFirstConflict(phone);
    await syncBoth();
    expect(await readStem(phone)).toBe('Edited elsewhere');
    expect(await phone.workspace.countRecords('examGeneration')).toBe(1);
    expect(await phone.workspace.readFile('scan')).toEqual(PICTURE);
    expect(await phone.workspace.readFile('picture')).toEqual(PICTURE);
  });

  test('dismissing a deleted course erases its files', async () => {
    const { phone, laptop, syncBoth } = await createDeletionConflict();
    await dismissConflicts(phone.replica, await phone.listConflicts());
    await syncBoth();
    expect(await laptop.database.queryRows('SELECT id FROM file_contents')).toEqual([]);
  });

  test('a sheet scanned for a deleted exam is logged under that exam', async () => {
    const { phone, laptop, syncBoth } = await createDevices();
    await laptop.workspace.runTransaction(transaction => transaction.deleteExam(EXAM_ID));
    await scanSheet(phone, 'scan');
    await syncBoth();
    expect(await phone.listConflicts()).toMatchObject([{ deletedParent: { id: EXAM_ID } }]);
  });

  test('an edit cannot be restored into a course that was deleted later', async () => {
    const { phone } = await createEditConflict();
    await deleteCourse(phone);
    await expect(restoreFirstConflict(phone)).rejects.toMatchObject({
      messageKey: 'sync.conflicts.errors.parentDeleted',
    });
  });

  test('a picture that a rescan replaced is kept when the earlier result wins', async () => {
    const { phone, laptop, syncBoth } = await createDevices();
    await scanSheet(phone, 'first-scan');
    await syncBoth();
    await scanSheet(phone, 'second-scan');
    await deleteRecord(phone, 'file', 'first-scan');
    const result = await laptop.workspace.getRecord('sheetResult', 'result');
    await putRecord(laptop, 'sheetResult', { ...result, booklet: 'B' });
    await syncBoth();
    expect(await phone.workspace.readFile('first-scan')).toEqual(PICTURE);
  });

  test.each([
    ['deletion', device => deleteRecord(device, 'examGeneration', 'generation-1')],
    ['unexported version', device => putRecord(device, 'examGeneration', buildGeneration([]))],
  ])('an exported generation wins over a newer %s', async (_name, changeGeneration) => {
    const { phone, laptop, syncBoth } = await createDevices();
    await putRecord(phone, 'examGeneration', buildGeneration([buildItem('q1')], { exportedAt: 5 }));
    await changeGeneration(laptop);
    await syncBoth();
    expect(await laptop.workspace.listRecords('examGeneration')).toMatchObject([{ exportedAt: 5 }]);
  });

  test('a renamed exam keeps the generation that the other device replaced', async () => {
    const { phone, laptop, syncBoth } = await createDevices();
    const exam = await phone.workspace.getRecord('exam', EXAM_ID);
    await deleteRecord(phone, 'examGeneration', exam.currentGenerationId);
    await putRecord(phone, 'exam', { ...exam, currentGenerationId: null });
    await putRecord(laptop, 'exam', { ...exam, name: 'Renamed' });
    await syncBoth();
    expect(await phone.workspace.countRecords('examGeneration')).toBe(1);
  });

  test('a sheet layout wins over a newer deletion', async () => {
    const { phone, laptop, syncBoth } = await createDevices();
    await putRecord(phone, 'sheetLayout', { ...EXAM_SCOPE, id: 'layout' });
    await putRecord(laptop, 'sheetLayout', { ...EXAM_SCOPE, id: 'layout' });
    await deleteRecord(laptop, 'sheetLayout', 'layout');
    await syncBoth();
    expect(await laptop.workspace.countRecords('sheetLayout')).toBe(1);
  });
});
