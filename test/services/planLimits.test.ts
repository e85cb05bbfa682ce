import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/common/time';
import { FREE_PLAN, PlanLimitError } from '../../src/domain/plan/plan';
import { buildCourse, buildQuestion, COURSE_ID } from '../support/buildRecords';
import { createTestClock } from '../support/createTestClock';
import { createTestWorkspace } from '../support/createTestWorkspace';
import { createDirectServer } from '../support/sync/createDirectServer';
import { createLinkedDevice, syncAll } from '../support/sync/createSyncDevice';
import { putQuestions, putRecord } from '../support/sync/createSyncedPair';

const createFreeDevice = () => createTestWorkspace({ plan: FREE_PLAN });
const scanSheets = ({ workspace }, sheetCount) =>
  workspace.runTransaction(transaction => transaction.countScannedSheets(sheetCount));

async function putCourses(device, ids) {
  for (const id of ids) await putRecord(device, 'course', buildCourse({ id }));
}

async function createExpiredProDevice() {
  const clock = createTestClock();
  const plan = { tier: 'pro', expiresAt: clock.now() + DAY_MS } as const;
  const device = await createTestWorkspace({ clock, plan });
  await putCourses(device, ['a', 'b', 'c']);
  clock.advanceBy(DAY_MS);
  return device;
}

test('a third course is refused, and the error names the limit', async () => {
  const device = await createFreeDevice();
  await expect(putCourses(device, ['a', 'b', 'c'])).rejects.toMatchObject({
    resource: 'courses',
    usedCount: 2,
  });
  expect(await device.workspace.countRecords('course')).toBe(2);
});

test('a write of 301 questions saves none of them', async () => {
  const device = await createFreeDevice();
  await expect(putQuestions(device, 301)).rejects.toMatchObject({ resource: 'questions' });
  expect(await device.workspace.countRecords('question')).toBe(0);
});

test('a question can be edited at the limit', async () => {
  const device = await createFreeDevice();
  await putQuestions(device, 300);
  await putRecord(device, 'question', buildQuestion('bulk-0', { stem: 'Edited' }));
  expect((await device.workspace.getRecord('question', 'bulk-0')).stem).toBe('Edited');
});

test('the 101st sheet of a month is refused', async () => {
  const device = await createFreeDevice();
  await scanSheets(device, 100);
  await expect(scanSheets(device, 1)).rejects.toMatchObject({ resource: 'monthlySheets' });
});

test('the sheet count starts again each month', async () => {
  const device = await createFreeDevice();
  await scanSheets(device, 100);
  device.clock.advanceBy(31 * DAY_MS);
  expect(await device.workspace.getUsedCount('monthlySheets')).toBe(0);
});

test('deleting a course gives no sheets back', async () => {
  const device = await createFreeDevice();
  await putCourses(device, [COURSE_ID]);
  await scanSheets(device, 40);
  await device.workspace.runTransaction(transaction => transaction.deleteCourse(COURSE_ID));
  expect(await device.workspace.getUsedCount('monthlySheets')).toBe(40);
});

test('sheets scanned on synced devices add up', async () => {
  const server = createDirectServer();
  const phone = await createLinkedDevice(server, { deviceId: 'phone' });
  const laptop = await createLinkedDevice(server, { deviceId: 'laptop' });
  await scanSheets(phone, 40);
  await scanSheets(laptop, 30);
  await syncAll([phone, laptop]);
  expect(await phone.workspace.getUsedCount('monthlySheets')).toBe(70);
});

test('after Pro expires, a course over the limit can still be edited', async () => {
  const device = await createExpiredProDevice();
  await putRecord(device, 'course', buildCourse({ id: 'c', name: 'Edited' }));
  expect((await device.workspace.getRecord('course', 'c')).name).toBe('Edited');
});

test('after Pro expires, another course is refused', async () => {
  await expect(putCourses(await createExpiredProDevice(), ['d'])).rejects.toThrow(PlanLimitError);
});
