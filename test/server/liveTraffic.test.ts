import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { classroomEndpoints } from '../../src/contract/classroom';
import { liveEndpoints } from '../../src/contract/live';
import { createBackend } from '../../src/services/backend/createBackend';
import { buildQuiz } from '../support/buildActivities';
import { listenForNotices } from '../support/listenForNotices';
import { joinTestStudent, startTestActivity } from '../support/liveActivity';
import { signInInstructor } from '../support/signInInstructor';
import { startTestServer } from '../support/startTestServer';

const WAIT_OPTIONS = { timeout: 20_000 };

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

/** Returns the raw replies to everyone in one quiz, after right answers and after wrong ones. */
async function recordTraffic(scoreVisibility) {
  let replies = [];
  async function fetchAndRecord(request) {
    const response = await fetch(request);
    const headers = [...response.headers].filter(([name]) => name !== 'date');
    replies.push({ status: response.status, headers, body: await response.clone().text() });
    return response;
  }
  const backend = createBackend({
    serverUrl: server.serverUrl,
    getLanguage: () => 'en',
    transport: { adapter: 'fetch', env: { fetch: fetchAndRecord } },
  });
  const session = await signInInstructor({ ...server, backend });
  const { sessionId, joinCode, getMonitor } = await startTestActivity(
    session,
    buildQuiz({ scoreVisibility }),
  );
  const link = await session.callEndpoint(classroomEndpoints.createProjectorLink, { sessionId });
  const projector = await backend.callEndpoint(classroomEndpoints.admitProjector, {
    ...link,
    deviceId: randomUUID(),
  });

  async function recordSubmission(answers) {
    await session.callEndpoint(liveEndpoints.releaseNumber, { sessionId, number: '1' });
    const student = await joinTestStudent(backend, joinCode, '1');
    replies = [];
    await student.submitAnswers(answers);
    await student.getStatus();
    await backend.callEndpoint(liveEndpoints.getPrompts, {}, student.token);
    await backend.callEndpoint(liveEndpoints.getProjectorView, {}, projector.token);
    await getMonitor();
    return [...replies];
  }
  return { right: await recordSubmission([0, 0]), wrong: await recordSubmission([1, 2]) };
}

test('in "onResults" mode, right and wrong answers produce identical replies', async () => {
  const { right, wrong } = await recordTraffic('onResults');
  expect(right).toHaveLength(5);
  expect(wrong).toEqual(right);
});

test('in "onSubmit" mode, the same recording tells them apart', async () => {
  const { right, wrong } = await recordTraffic('onSubmit');
  expect(wrong).not.toEqual(right);
});

test('a submission sends the instructor a notice without data, and students none', async () => {
  const quiz = await startTestActivity(await signInInstructor(server));
  const student = await joinTestStudent(server.backend, quiz.joinCode, '1');
  const studentListener = await listenForNotices(server.serverUrl, student.noticeChannel);
  const staffListener = await listenForNotices(server.serverUrl, quiz.noticeChannel);
  await student.submitAnswers([0, 0]);
  await vi.waitFor(() => expect(staffListener).toHaveBeenLastCalledWith('changed'), WAIT_OPTIONS);
  expect(studentListener).not.toHaveBeenCalled();
});

test("a student cannot turn their channel into the instructor's", async () => {
  const quiz = await startTestActivity(await signInInstructor(server));
  const { noticeChannel } = await joinTestStudent(server.backend, quiz.joinCode, '1');
  await expect(
    listenForNotices(server.serverUrl, noticeChannel.replace('students', 'staff')),
  ).rejects.toThrow('auth.channel');
});
