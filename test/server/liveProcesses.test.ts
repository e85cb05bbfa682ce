import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { liveEndpoints } from '../../src/contract/live';
import { createRange } from '../../src/domain/common/collections';
import { joinTestStudent, startTestActivity } from '../support/liveActivity';
import { listenForNotices } from '../support/listenForNotices';
import { createDeployment, startServerProcess } from '../support/startServerProcess';

const STUDENT_COUNT = 60;
const WAIT_OPTIONS = { timeout: 20_000 };

let deployment, first, second;

beforeAll(async () => {
  deployment = await createDeployment();
  [first, second] = await Promise.all([1, 2].map(() => startServerProcess(deployment)));
});

afterAll(async () => {
  await Promise.all([first.killProcess(), second.killProcess()]);
  await deployment.destroyDeployment();
});

async function startJoinedQuiz(studentCount = STUDENT_COUNT) {
  const quiz = await startTestActivity(first.session);
  const students = await Promise.all(
    createRange(studentCount, 100).map(number =>
      joinTestStudent(first.backend, quiz.qrToken, String(number)),
    ),
  );
  return { quiz, students };
}

function submitThrough(server, { token }) {
  const input = { attemptId: randomUUID(), answers: [0, 1] };
  return server.backend.callEndpoint(liveEndpoints.submitResponse, input, token);
}

/** Submits on eight lanes, and calls `interrupt` once, when five submissions are acknowledged. */
async function submitAndInterrupt(server, students, interrupt) {
  const queue = [...students];
  const acknowledgedNumbers = [];
  const errors = [];
  let interruption;
  async function drainQueue() {
    for (let student = queue.shift(); student; student = queue.shift()) {
      try {
        await submitThrough(server, student);
        if (acknowledgedNumbers.push(student.number) === 5) interruption = interrupt();
      } catch (error) {
        errors.push(error);
      }
    }
  }
  await Promise.all(createRange(8).map(drainQueue));
  return { acknowledgedNumbers: acknowledgedNumbers.sort(), errors, result: await interruption };
}

function listRecordedNumbers({ participants }) {
  return participants.filter(({ submittedAt }) => submittedAt).map(({ number }) => number);
}

function cutDatabaseConnections() {
  return deployment.db.execute(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND pid <> pg_backend_pid()
       AND backend_type = 'client backend'`,
  );
}

test('two processes serve one quiz, and relay its notices to each other', async () => {
  const { quiz, students } = await startJoinedQuiz(2);
  const studentListener = await listenForNotices(second.serverUrl, students[0].noticeChannel);
  await submitThrough(first, students[0]);
  await submitThrough(second, students[1]);
  expect(listRecordedNumbers(await quiz.endActivity())).toEqual(['100', '101']);
  await vi.waitFor(() => expect(studentListener).toHaveBeenCalled(), WAIT_OPTIONS);
});

test('each submission that races the end is either counted or refused', async () => {
  for (let round = 0; round < 5; round++) {
    const { quiz, students } = await startJoinedQuiz(30);
    const race = await submitAndInterrupt(second, students, quiz.endActivity);
    expect(listRecordedNumbers(race.result)).toEqual(race.acknowledgedNumbers);
    expect(race.errors.filter(({ code }) => code !== 'session-closed')).toEqual([]);
    const { standing } = await students[Number(race.acknowledgedNumbers[0]) - 100].getStatus();
    expect(standing.responseCount).toBe(race.acknowledgedNumbers.length);
  }
});

test('killing a process loses no acknowledged answer', async () => {
  const killedServer = await startServerProcess(deployment);
  onTestFinished(killedServer.killProcess);
  const { quiz, students } = await startJoinedQuiz();
  const { acknowledgedNumbers, errors } = await submitAndInterrupt(
    killedServer,
    students,
    killedServer.killProcess,
  );
  expect(errors.length).toBeGreaterThan(0);
  expect(listRecordedNumbers(await quiz.endActivity())).toEqual(
    expect.arrayContaining(acknowledgedNumbers),
  );
});

test('cutting the database connections loses no acknowledged answer', async () => {
  const { quiz, students } = await startJoinedQuiz();
  const { acknowledgedNumbers, result: cutCount } = await submitAndInterrupt(
    second,
    students,
    cutDatabaseConnections,
  );
  expect(cutCount).toBeGreaterThan(2);
  expect(listRecordedNumbers(await vi.waitFor(quiz.endActivity, WAIT_OPTIONS))).toEqual(
    expect.arrayContaining(acknowledgedNumbers),
  );
});

test('notices resume after the database connections are cut', async () => {
  const { quiz, students } = await startJoinedQuiz(1);
  const listener = await listenForNotices(second.serverUrl, students[0].noticeChannel);
  await cutDatabaseConnections();
  // The first notice is the one that every socket gets when the relay reconnects.
  await vi.waitFor(() => expect(listener).toHaveBeenCalled(), WAIT_OPTIONS);
  listener.mockClear();
  await vi.waitFor(quiz.endActivity, WAIT_OPTIONS);
  await vi.waitFor(() => expect(listener).toHaveBeenCalled(), WAIT_OPTIONS);
});
