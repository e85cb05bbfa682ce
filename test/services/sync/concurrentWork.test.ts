import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../../src/domain/common/time';
import { loadGradedExam } from '../../../src/services/grading/loadGradedExam';
import { deleteResult, editResult, saveDraft } from '../../../src/services/grading/results';
import { restoreConflict } from '../../../src/services/sync/conflictLog';
import { buildMarkedResult } from '../../support/buildGradingInput';
import { buildGeneration, buildItem, COURSE_ID, EXAM_ID } from '../../support/buildRecords';
import { createBackupBytes, restoreBackupBytes } from '../../support/sync/backupBytes';
import { syncAll, type SyncDevice } from '../../support/sync/createSyncDevice';
import { createSyncedPair, PICTURE, putRecord } from '../../support/sync/createSyncedPair';

const PAGE = {
  layoutId: 'layout',
  pageIndex: 0,
  answerIndexes: [0],
  fileId: 'scan',
  checksum: '',
  isHandFilled: true,
};

const getResultId = (studentNumber: string) => `${EXAM_ID}:${studentNumber}`;

function setNumber({ workspace }: SyncDevice, fromNumber: string, studentNumber: string) {
  const resultId = getResultId(fromNumber);
  return editResult(workspace, { resultId, edit: { kind: 'number', studentNumber } });
}

async function loadDoubtsByNumber({ workspace }: SyncDevice) {
  const { gradedResults } = (await loadGradedExam(workspace, EXAM_ID))!;
  return Object.fromEntries(
    gradedResults.map(({ result, doubts }) => [result.studentNumber, doubts]),
  );
}

describe('a sheet that the phone moves from student 1 to student 2', () => {
  async function createMovedSheet() {
    const { phone, laptop } = await createSyncedPair();
    const generation = buildGeneration([buildItem('q1')]);
    const result = buildMarkedResult(generation, '1', ['A'], { pages: [PAGE] });
    await saveDraft(phone.workspace, { result, jpegBytes: PICTURE.bytes });
    await syncAll([phone, laptop]);
    await setNumber(phone, '1', '2');
    return { phone, laptop };
  }

  async function createSharedSheet() {
    const { phone, laptop } = await createMovedSheet();
    await setNumber(laptop, '1', '3');
    await syncAll([phone, laptop]);
    return phone;
  }

  test('counts for nobody when the laptop moved it to student 3', async () => {
    const phone = await createSharedSheet();
    expect(await loadDoubtsByNumber(phone)).toEqual({ 2: ['sharedSheet'], 3: ['sharedSheet'] });
  });

  test('leaves the other student once its number is confirmed', async () => {
    const phone = await createSharedSheet();
    await setNumber(phone, '3', '3');
    expect(await loadDoubtsByNumber(phone)).toEqual({ 3: [] });
  });

  test('keeps its picture when the other student’s copy is deleted', async () => {
    const { workspace } = await createSharedSheet();
    await deleteResult(workspace, getResultId('3'));
    expect(await workspace.readFile('scan')).toEqual(PICTURE);
  });

  test('is moved on a laptop that restores the phone’s backup', async () => {
    const { phone, laptop } = await createMovedSheet();
    await restoreBackupBytes(laptop, await createBackupBytes(phone));
    expect(await loadDoubtsByNumber(laptop)).toEqual({ 2: [] });
  });
});

describe.each([
  ['attendanceSession', { endedAt: null, marks: [] }, { endedAt: 9, marks: [{ name: 'Ida' }] }],
  ['liveActivity', { state: 'draft' }, { state: 'running' }],
  ['liveActivity', { state: 'running' }, { state: 'ended' }],
])('a %s that the phone takes from %j to %j', (kind, earlierFields, laterFields) => {
  async function createConflict() {
    const { phone, laptop } = await createSyncedPair();
    const scope = { id: 'session', courseId: COURSE_ID };
    await putRecord(phone, kind, { ...scope, ...laterFields });
    laptop.clock.advanceBy(MINUTE_MS);
    await putRecord(laptop, kind, { ...scope, ...earlierFields });
    await syncAll([phone, laptop]);
    return laptop;
  }

  test('is not taken back by a newer edit on the laptop', async () => {
    const { workspace } = await createConflict();
    expect(await workspace.getRecord(kind, 'session')).toMatchObject(laterFields);
  });

  test('cannot be taken back from the conflict log', async () => {
    const laptop = await createConflict();
    const [group] = await laptop.listConflicts();
    await expect(restoreConflict(laptop.replica, group)).rejects.toMatchObject({
      messageKey: 'sync.conflicts.errors.earlierStage',
    });
  });
});
