import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { attendanceEndpoints as endpoints } from '../../src/contract/attendance';
import { classroomEndpoints } from '../../src/contract/classroom';
import { CODE_WINDOW_MS } from '../../src/domain/attendance/timing';
import { createRange } from '../../src/domain/common/collections';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/common/time';
import { openTestSession, presentCode } from '../support/attendanceSession';
import { describeContract } from '../support/describeContract';
import { signInInstructor } from '../support/signInInstructor';

const ROSTER = ['A7001', 'A7002', 'A7003'];
const [FIRST, SECOND] = ROSTER;

const expectRefusal = (call: Promise<unknown>, code: string) =>
  expect(call).rejects.toMatchObject({ code });

describeContract('attendance', target => {
  const advanceSeconds = (seconds: number) => target.clock.advanceBy(seconds * SECOND_MS);

  /** Opens a session at second 0 of a window. */
  async function openSession(roster = ROSTER) {
    target.clock.advanceBy(CODE_WINDOW_MS - (target.clock.now() % CODE_WINDOW_MS));
    const session = await openTestSession(await signInInstructor(target), roster);
    const scanCode = async (deviceId?) =>
      presentCode(target.backend, (await session.getCurrentCode()).qrToken, deviceId);
    return { ...session, scanCode };
  }

  async function getProjectorView({ session, sessionId }) {
    const link = await session.callEndpoint(classroomEndpoints.createProjectorLink, { sessionId });
    const input = { ...link, deviceId: randomUUID() };
    const { token } = await target.backend.callEndpoint(classroomEndpoints.admitProjector, input);
    return target.backend.callEndpoint(endpoints.getProjectorView, {}, token);
  }

  describe.each(['qrToken', 'joinCode'])('a %s', codeField => {
    async function presentAfter(seconds: number) {
      const code = await (await openSession()).getCurrentCode();
      advanceSeconds(seconds);
      return presentCode(target.backend, code[codeField]);
    }

    test('is accepted until the end of the next window', async () => {
      expect((await presentAfter(19.5)).admission.kind).toBe('attendance');
    });

    test.each([20, 25])('first presented %i s late is refused as expired', seconds =>
      expectRefusal(presentAfter(seconds), 'attendance-code-expired'),
    );

    test('scanned at second 9 and confirmed 45 s later is recorded', async () => {
      const student = await presentAfter(9);
      advanceSeconds(45);
      expect(await student.markAs(FIRST)).toMatchObject({ number: FIRST });
    });

    test('is refused before its window', async () => {
      const { codes } = await (await openSession()).getMonitor();
      await expectRefusal(presentCode(target.backend, codes[1][codeField]), 'unknown-code');
    });

    test('of a closed session is refused as closed', async () => {
      const session = await openSession();
      const code = await session.getCurrentCode();
      await session.endSession();
      await expectRefusal(presentCode(target.backend, code[codeField]), 'session-closed');
    });
  });

  test('an old signature on the current window is refused', async () => {
    const session = await openSession();
    const [, signature] = (await session.getCurrentCode()).qrToken.split('~');
    advanceSeconds(30);
    const [value] = (await session.getCurrentCode()).qrToken.split('~');
    await expectRefusal(presentCode(target.backend, `${value}~${signature}`), 'unknown-code');
  });

  test('the static code inside a QR token admits nobody', async () => {
    const { qrToken } = await (await openSession()).getCurrentCode();
    await expectRefusal(presentCode(target.backend, qrToken.slice(0, 6)), 'unknown-code');
  });

  test('a recently expired typed code is not counted as a guess', async () => {
    const { joinCode } = await (await openSession()).getCurrentCode();
    const deviceId = randomUUID();
    advanceSeconds(60);
    for (let attempt = 0; attempt < 20; attempt++) {
      await expectRefusal(
        presentCode(target.backend, joinCode, deviceId),
        'attendance-code-expired',
      );
    }
  });

  test('a join token expires after three minutes', async () => {
    const student = await (await openSession()).scanCode();
    advanceSeconds(180);
    await expectRefusal(student.markAs(FIRST), 'unauthenticated');
  });

  test('five reloads and a second display all show the same working code', async () => {
    const session = await openSession([]);
    for (const index of createRange(5)) {
      advanceSeconds(7);
      const code = await session.getCurrentCode();
      expect((await getProjectorView(session)).codes[0]).toEqual(code);
      await (await presentCode(target.backend, code.qrToken)).markAs(String(index));
    }
    expect(await session.listMarkedNumbers()).toEqual(['0', '1', '2', '3', '4']);
  });

  test('a number that is not on the roster is refused', async () => {
    const student = await (await openSession()).scanCode();
    await expect(student.markAs('999')).rejects.toThrow('Not on this course list');
  });

  test('a number marks once, in any letter case', async () => {
    const { scanCode } = await openSession();
    await (await scanCode()).markAs(FIRST);
    await expectRefusal((await scanCode()).markAs(FIRST.toLowerCase()), 'number-marked');
  });

  test('a second scan from the same device is refused', async () => {
    const { scanCode } = await openSession();
    const student = await scanCode();
    await student.markAs(FIRST);
    await expectRefusal((await scanCode(student.deviceId)).markAs(FIRST), 'device-marked');
  });

  test('a retry gets the first receipt, even after the end', async () => {
    const session = await openSession();
    const student = await session.scanCode();
    const attemptId = randomUUID();
    const receipt = await student.markAs(FIRST, attemptId);
    advanceSeconds(11);
    await session.endSession();
    expect(await student.markAs(FIRST, attemptId)).toEqual(receipt);
  });

  test('the instructor sees each other number that a device tried, once', async () => {
    const session = await openSession();
    const student = await session.scanCode();
    await student.markAs(FIRST);
    for (const number of [FIRST, SECOND, SECOND]) {
      await expectRefusal(student.markAs(number), 'device-marked');
    }
    expect((await session.getMonitor()).marks).toMatchObject([{ refusedNumbers: [SECOND] }]);
  });

  test('a release frees both the number and its device', async () => {
    const { session, sessionId, scanCode, listMarkedNumbers } = await openSession();
    const student = await scanCode();
    await student.markAs(SECOND);
    await session.callEndpoint(endpoints.releaseNumber, { sessionId, number: SECOND });
    await (await scanCode(student.deviceId)).markAs(FIRST);
    await (await scanCode()).markAs(SECOND);
    expect(await listMarkedNumbers()).toEqual([FIRST, SECOND]);
  });

  test('a device counts as typing until it marks or its join token expires', async () => {
    const session = await openSession();
    const students = [await session.scanCode(), await session.scanCode()];
    for (const student of students) await student.openForm();
    await students[0].markAs(FIRST);
    expect((await session.getMonitor()).typingCount).toBe(1);
    advanceSeconds(180);
    expect((await session.getMonitor()).typingCount).toBe(0);
  });

  test('a closed session refuses a join token that is still valid, and issues no codes', async () => {
    const session = await openSession();
    const student = await session.scanCode();
    expect((await session.endSession()).codes).toEqual([]);
    await expectRefusal(student.openForm(), 'session-closed');
    await expectRefusal(student.markAs(FIRST), 'session-closed');
  });

  test('no reply to a student or the projector reveals the roster', async () => {
    const session = await openSession();
    await (await session.scanCode()).markAs(SECOND);
    const { admission, openForm, markAs } = await session.scanCode();
    const replies = [
      admission,
      await openForm(),
      await markAs(FIRST),
      await getProjectorView(session),
    ];
    expect(replies.map(Object.keys)).toEqual([
      ['kind', 'sessionId', 'title', 'token'],
      [],
      ['number', 'name', 'markedAt'],
      ['serverTime', 'codes', 'endedAt', 'noticeChannel', 'markCount'],
    ]);
  });

  test.each(['openSession', 'monitorSession', 'releaseNumber', 'endSession'])(
    'another instructor cannot call %s on the session',
    async name => {
      const session = await openSession();
      await (await session.scanCode()).markAs(FIRST);
      const otherInstructor = await signInInstructor(target);
      const input = { ...session.openInput, rosterHashes: [], number: FIRST };
      await expectRefusal(otherInstructor.callEndpoint(endpoints[name], input), 'not-found');
      expect(await session.getMonitor()).toMatchObject({
        endedAt: null,
        marks: [{ number: FIRST }],
      });
    },
  );

  test.each([
    [119, true],
    [120, false],
  ])('a session left open for %i minutes is open: %s', async (minutes, isOpen) => {
    const session = await openSession();
    target.clock.advanceBy(minutes * MINUTE_MS);
    await target.purgeExpired();
    expect((await session.getMonitor()).endedAt === null).toBe(isOpen);
  });
});
