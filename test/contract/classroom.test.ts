import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { classroomEndpoints } from '../../src/contract/classroom';
import { liveEndpoints } from '../../src/contract/live';
import { hashStudentNumber } from '../../src/domain/classroom/hashStudentNumber';
import { createRange } from '../../src/domain/common/collections';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/common/time';
import { buildQuiz } from '../support/buildActivities';
import { describeContract } from '../support/describeContract';
import { admitTestStudent, startTestActivity } from '../support/liveActivity';
import { signInInstructor } from '../support/signInInstructor';

const NOT_FOUND = { code: 'not-found' };
const LINK_UNUSABLE = { code: 'projector-link-unusable' };

async function startQuiz(target, rosterNumbers = []) {
  return startTestActivity(await signInInstructor(target), buildQuiz(), rosterNumbers);
}

describeContract('joining', target => {
  const admit = (code, deviceId?) => admitTestStudent(target.backend, code, deviceId);
  const presentRepeatedly = (code, deviceId) =>
    Promise.allSettled(createRange(15).map(() => admit(code, deviceId)));

  test('a join code has six unambiguous characters', async () => {
    expect((await startQuiz(target)).joinCode).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  });

  test('a code is accepted in lower case and with a space', async () => {
    const { joinCode } = await startQuiz(target);
    const student = await admit(`${joinCode.slice(0, 3)} ${joinCode.slice(3)}`.toLowerCase());
    expect(await student.getStatus()).toMatchObject({ kind: 'quiz', identity: null });
  });

  test('a QR token with another signature is refused', async () => {
    const { joinCode } = await startQuiz(target);
    await expect(admit(`${joinCode}~${'A'.repeat(16)}`)).rejects.toMatchObject({
      code: 'unknown-code',
    });
  });

  test('a device that keeps guessing is blocked, but can still scan', async () => {
    const { joinCode, qrToken } = await startQuiz(target);
    const deviceId = randomUUID();
    await presentRepeatedly('000000', deviceId);
    await expect(admit(joinCode, deviceId)).rejects.toMatchObject({ code: 'too-many-guesses' });
    await expect(admit(qrToken, deviceId)).resolves.toHaveProperty('token');
  });

  test('one guessing device does not block others at its address', async () => {
    const { joinCode } = await startQuiz(target);
    await presentRepeatedly('000000', randomUUID());
    await expect(admit(joinCode)).resolves.toHaveProperty('token');
  });

  test('the code of an ended session is refused without counting as a guess', async () => {
    const quiz = await startQuiz(target);
    await quiz.endActivity();
    const deviceId = randomUUID();
    await presentRepeatedly(quiz.joinCode, deviceId);
    await expect(admit(quiz.joinCode, deviceId)).rejects.toMatchObject({ code: 'session-closed' });
  });

  test('a join token expires', async () => {
    const student = await admit((await startQuiz(target)).joinCode);
    target.clock.advanceBy(5 * HOUR_MS);
    await expect(student.getStatus()).rejects.toMatchObject({ status: 401 });
  });

  test('a roster admits its numbers, trimmed and in any case, and no others', async () => {
    const student = await admit((await startQuiz(target, ['B007'])).joinCode);
    await expect(student.joinAs('B7')).rejects.toThrow('Not on this course list');
    expect((await student.joinAs(' b007 ')).identity.number).toBe('B007');
  });

  test('a device cannot try number after number against the roster', async () => {
    const student = await admit((await startQuiz(target, ['11'])).joinCode);
    await Promise.allSettled(createRange(10).map(number => student.joinAs(String(number))));
    await expect(student.joinAs('11')).rejects.toMatchObject({ code: 'rate-limited' });
  });

  test('a student added to the roster of an open session can join', async () => {
    const { session, sessionId, joinCode } = await startQuiz(target, ['1']);
    const rosterHashes = ['1', '2'].map(number => hashStudentNumber(sessionId, number));
    await session.callEndpoint(classroomEndpoints.replaceRoster, { sessionId, rosterHashes });
    expect((await (await admit(joinCode)).joinAs('2')).identity.number).toBe('2');
  });

  test('a number with a NUL character is refused as invalid', async () => {
    const student = await admit((await startQuiz(target)).joinCode);
    await expect(student.joinAs('1\u00002')).rejects.toMatchObject({ status: 400 });
  });
});

describeContract('projector links', target => {
  async function createLink() {
    const quiz = await startQuiz(target);
    const callWithSession = endpoint =>
      quiz.session.callEndpoint(endpoint, { sessionId: quiz.sessionId });
    const { code } = await callWithSession(classroomEndpoints.createProjectorLink);
    const openLink = (deviceId = randomUUID()) =>
      target.backend.callEndpoint(classroomEndpoints.admitProjector, { code, deviceId });
    return { quiz, callWithSession, openLink };
  }

  test('only one of many browsers that open a link gets it', async () => {
    const { openLink } = await createLink();
    const outcomes = await Promise.allSettled(createRange(10).map(() => openLink()));
    expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('the first browser can reload its link', async () => {
    const { quiz, openLink } = await createLink();
    const deviceId = randomUUID();
    await openLink(deviceId);
    target.clock.advanceBy(HOUR_MS);
    expect(await openLink(deviceId)).toMatchObject({ sessionId: quiz.sessionId });
  });

  test('an unused link expires', async () => {
    const { openLink } = await createLink();
    target.clock.advanceBy(16 * MINUTE_MS);
    await expect(openLink()).rejects.toMatchObject(LINK_UNUSABLE);
  });

  test('revoking a link ends the access of its browser', async () => {
    const { callWithSession, openLink } = await createLink();
    const { token } = await openLink();
    await callWithSession(classroomEndpoints.revokeProjectorLinks);
    await expect(
      target.backend.callEndpoint(liveEndpoints.getProjectorView, {}, token),
    ).rejects.toMatchObject(LINK_UNUSABLE);
  });

  test.each(['endActivity', 'monitorActivity'])('a projector cannot call %s', async name => {
    const { sessionId, token } = await (await createLink()).openLink();
    await expect(
      target.backend.callEndpoint(liveEndpoints[name], { sessionId }, token),
    ).rejects.toMatchObject({ status: 403 });
  });
});

describeContract('ownership and retention', target => {
  const sessionEndpoints = Object.entries({ ...classroomEndpoints, ...liveEndpoints }).filter(
    ([, endpoint]) => endpoint.path.includes(':sessionId'),
  );

  async function purgeAfter(durationMs) {
    target.clock.advanceBy(durationMs);
    await target.purgeExpired();
  }

  test.each(sessionEndpoints)('another instructor cannot call %s', async (_name, endpoint) => {
    const quiz = await startQuiz(target, ['1']);
    const before = await quiz.getMonitor();
    const otherInstructor = await signInInstructor(target);
    const body = { ...quiz.startInput, rosterHashes: [], number: '1', hiddenWords: [] };
    const input = {
      ...(endpoint.method === 'GET' ? { sessionId: quiz.sessionId } : body),
      fileId: 'picture',
      dataUri: 'data:image/png;base64,',
    };
    await expect(otherInstructor.callEndpoint(endpoint, input)).rejects.toMatchObject(NOT_FOUND);
    expect(await quiz.getMonitor()).toEqual(before);
  });

  test('deleting all sessions leaves those of other accounts', async () => {
    const [own, other] = [await startQuiz(target), await startQuiz(target)];
    await own.session.callEndpoint(classroomEndpoints.deleteAllSessions, {});
    await expect(own.getMonitor()).rejects.toMatchObject(NOT_FOUND);
    expect((await other.getMonitor()).endedAt).toBeNull();
  });

  test('results are purged a week after the copy is confirmed', async () => {
    const quiz = await startQuiz(target);
    await quiz.endActivity();
    await quiz.session.callEndpoint(classroomEndpoints.confirmCopy, { sessionId: quiz.sessionId });
    await purgeAfter(6 * DAY_MS);
    await expect(quiz.getMonitor()).resolves.toHaveProperty('participants');
    await purgeAfter(DAY_MS);
    await expect(quiz.getMonitor()).rejects.toMatchObject(NOT_FOUND);
  });

  test('an expired activity ends by itself, and is kept until its copy is confirmed', async () => {
    const quiz = await startQuiz(target);
    await purgeAfter(DAY_MS);
    await purgeAfter(20 * DAY_MS);
    expect((await quiz.getMonitor()).endedAt).toBe(quiz.startedAt + DAY_MS);
  });
});
