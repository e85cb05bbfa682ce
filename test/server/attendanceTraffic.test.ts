import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createRange } from '../../src/domain/common/collections';
import { openTestSession, presentCode } from '../support/attendanceSession';
import { signInInstructor } from '../support/signInInstructor';
import { startTestServer, type TestServer } from '../support/startTestServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function admitDevices(deviceCount: number) {
  const session = await openTestSession(await signInInstructor(server));
  const { qrToken } = await session.getCurrentCode();
  const devices = await Promise.all(
    createRange(deviceCount).map(() => presentCode(server.backend, qrToken)),
  );
  return { session, devices };
}

/** Resolves the refusal code of each of `calls` that was refused. */
async function listRefusals(calls: Promise<unknown>[]): Promise<string[]> {
  const outcomes = await Promise.allSettled(calls);
  return outcomes.flatMap(outcome => (outcome.status === 'rejected' ? outcome.reason.code : []));
}

test('50 parallel marks for one number store one', async () => {
  const { session, devices } = await admitDevices(50);
  const refusals = await listRefusals(devices.map(device => device.markAs('1')));
  expect(refusals).toEqual(Array(49).fill('number-marked'));
  expect(await session.listMarkedNumbers()).toEqual(['1']);
});

test('50 parallel marks from one device store one', async () => {
  const { session, devices } = await admitDevices(1);
  const refusals = await listRefusals(createRange(50).map(index => devices[0].markAs(`${index}`)));
  expect(refusals).toEqual(Array(49).fill('device-marked'));
  expect(await session.listMarkedNumbers()).toHaveLength(1);
});

test('parallel copies of one attempt are all acknowledged', async () => {
  const { devices } = await admitDevices(1);
  const attemptId = randomUUID();
  expect(await listRefusals(createRange(20).map(() => devices[0].markAs('1', attemptId)))).toEqual(
    [],
  );
});

test('End returns exactly the marks that were acknowledged while it raced them', async () => {
  const { session, devices } = await admitDevices(60);
  const markAll = (first: number) =>
    createRange(30, first).map(index =>
      devices[index].markAs(`${index}`).then(
        receipt => [receipt.number],
        () => [],
      ),
    );
  const earlyMarks = markAll(0);
  await Promise.race(earlyMarks);
  const [{ marks }, ...receipts] = await Promise.all([
    session.endSession(),
    ...earlyMarks,
    ...markAll(30),
  ]);
  expect(marks.length).toBeGreaterThan(0);
  expect(marks.map(mark => mark.number).sort()).toEqual(receipts.flat().sort());
});
