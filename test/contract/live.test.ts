import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { classroomEndpoints } from '../../src/contract/classroom';
import { liveEndpoints } from '../../src/contract/live';
import { createRange } from '../../src/domain/common/collections';
import { buildQuiz, buildQuizItem, buildUnscoredActivity } from '../support/buildActivities';
import { describeContract } from '../support/describeContract';
import { admitTestStudent, joinTestStudent, startTestActivity } from '../support/liveActivity';
import { signInInstructor } from '../support/signInInstructor';

const ALL_RIGHT = [0, 0];
const HALF_RIGHT = [0, 1];
const ALL_WRONG = [1, 1];

describeContract('live activities', target => {
  async function startActivity(definition = buildQuiz()) {
    const activity = await startTestActivity(await signInInstructor(target), definition);
    const { session, sessionId } = activity;
    const joinStudent = number => joinTestStudent(target.backend, activity.joinCode, number);
    return {
      ...activity,
      joinStudent,
      async addResponse(number, answers) {
        const student = await joinStudent(number);
        target.clock.advanceBy(1000);
        await student.submitAnswers(answers);
        return student;
      },
      async getProjectorView() {
        const link = await session.callEndpoint(classroomEndpoints.createProjectorLink, {
          sessionId,
        });
        const { token } = await target.backend.callEndpoint(classroomEndpoints.admitProjector, {
          ...link,
          deviceId: randomUUID(),
        });
        return target.backend.callEndpoint(liveEndpoints.getProjectorView, {}, token);
      },
    };
  }

  test('repeating a start keeps the join code', async () => {
    const { session, startInput, joinCode } = await startActivity();
    const repeated = await session.callEndpoint(liveEndpoints.startActivity, startInput);
    expect(repeated.joinCode).toBe(joinCode);
  });

  test('score visibility cannot change while the quiz runs', async () => {
    const { session, startInput } = await startActivity();
    const activity = { ...startInput.activity, scoreVisibility: 'onSubmit' };
    await expect(
      session.callEndpoint(liveEndpoints.startActivity, { ...startInput, activity }),
    ).rejects.toMatchObject({ code: 'activity-locked', status: 409 });
  });

  test('prompts hold no key', async () => {
    const item = buildQuizItem({ type: 'short', options: [], acceptedAnswers: ['Sandwich'] });
    const { token } = await (await startActivity(buildQuiz({ items: [item] }))).joinStudent('1');
    const { prompts } = await target.backend.callEndpoint(liveEndpoints.getPrompts, {}, token);
    expect(Object.keys(prompts[0])).toEqual(['type', 'stem', 'options']);
    expect(JSON.stringify(prompts)).not.toContain('Sandwich');
  });

  test('prompts are refused until the student has joined', async () => {
    const { token } = await admitTestStudent(target.backend, (await startActivity()).joinCode);
    await expect(
      target.backend.callEndpoint(liveEndpoints.getPrompts, {}, token),
    ).rejects.toMatchObject({ code: 'not-joined' });
  });

  test('a join token reaches only its own activity', async () => {
    const [own, other] = [await startActivity(), await startActivity()];
    const { token } = await own.joinStudent('1');
    const input = { sessionId: other.sessionId, attemptId: randomUUID(), answers: ALL_RIGHT };
    await target.backend.callEndpoint(liveEndpoints.submitResponse, input, token);
    expect((await other.getMonitor()).participants).toEqual([]);
  });

  test('a join token cannot read the participation list', async () => {
    const { sessionId, joinStudent } = await startActivity();
    const { token } = await joinStudent('1');
    await expect(
      target.backend.callEndpoint(liveEndpoints.monitorActivity, { sessionId }, token),
    ).rejects.toMatchObject({ status: 403 });
  });

  test('"onSubmit" shows the score to the student and the instructor at once', async () => {
    const quiz = await startActivity(buildQuiz({ scoreVisibility: 'onSubmit' }));
    const receipt = await (await quiz.joinStudent('1')).submitAnswers(HALF_RIGHT);
    expect(receipt).toMatchObject({ score: { points: 100, maxPoints: 200 }, standing: null });
    expect((await quiz.getMonitor()).participants).toMatchObject([{ points: 100 }]);
  });

  test('"onResults" gives no one a score or an answer before the end', async () => {
    const quiz = await startActivity();
    const student = await quiz.addResponse('1', ALL_RIGHT);
    expect(await student.getStatus()).toMatchObject({ hasSubmitted: true, score: null });
    expect((await quiz.getMonitor()).participants).toMatchObject([{ points: null, answers: null }]);
    expect(await quiz.getProjectorView()).toMatchObject({ responseCount: 1, leaderboard: null });
  });

  test('after the end a student gets a rank, with ties ordered by earlier submission', async () => {
    const quiz = await startActivity();
    await quiz.addResponse('9', HALF_RIGHT);
    const later = await quiz.addResponse('1', HALF_RIGHT);
    await quiz.addResponse('5', ALL_RIGHT);
    await quiz.addResponse('6', ALL_RIGHT);
    await quiz.endActivity();
    expect((await later.getStatus()).standing).toEqual({
      rank: 4,
      responseCount: 4,
      averagePoints: 150,
    });
  });

  test('parallel copies of one attempt all get the same receipt', async () => {
    const student = await (await startActivity()).joinStudent('1');
    const attemptId = randomUUID();
    const receipts = await Promise.all(
      createRange(8).map(() => student.submitAnswers(ALL_RIGHT, attemptId)),
    );
    expect(receipts).toEqual(Array(8).fill(await student.getStatus()));
  });

  test('a retry after the end is acknowledged, and changes no answer', async () => {
    const quiz = await startActivity();
    const student = await quiz.joinStudent('1');
    const attemptId = randomUUID();
    await student.submitAnswers(ALL_WRONG, attemptId);
    await quiz.endActivity();
    expect((await student.submitAnswers(ALL_RIGHT, attemptId)).score.points).toBe(0);
  });

  test('a device submits once, under whichever number', async () => {
    const student = await (await startActivity()).addResponse('1', ALL_WRONG);
    await expect(student.submitAnswers(ALL_RIGHT)).rejects.toMatchObject({ code: 'device-used' });
    await expect(student.joinAs('2')).rejects.toMatchObject({ code: 'device-used' });
  });

  test('a number submits once, from however many devices', async () => {
    const quiz = await startActivity();
    const devices = await Promise.all(createRange(8).map(() => quiz.joinStudent('a1')));
    const outcomes = await Promise.allSettled(
      devices.map(device => device.submitAnswers(ALL_RIGHT)),
    );
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
      Array(7).fill('number-used'),
    );
    await expect(quiz.joinStudent('A1')).rejects.toMatchObject({ code: 'number-used' });
  });

  test('a released number can submit again', async () => {
    const { session, sessionId, addResponse, endActivity } = await startActivity();
    await addResponse('1', ALL_WRONG);
    await session.callEndpoint(liveEndpoints.releaseNumber, { sessionId, number: '1' });
    await addResponse('1', ALL_RIGHT);
    expect((await endActivity()).participants).toMatchObject([{ answers: ALL_RIGHT }]);
  });

  test('a submission after the end is refused', async () => {
    const quiz = await startActivity();
    const student = await quiz.joinStudent('1');
    await quiz.endActivity();
    await expect(student.submitAnswers(ALL_RIGHT)).rejects.toMatchObject({
      code: 'session-closed',
    });
  });

  test.each([
    ['poll', [3]],
    ['poll', [0, 0]],
    ['cloud', [['x'.repeat(31)]]],
    ['ranking', [[0, 0, 1]]],
  ])('a %s refuses the answers %j', async (kind, answers) => {
    const student = await (await startActivity(buildUnscoredActivity(kind))).joinStudent('1');
    await expect(student.submitAnswers(answers)).rejects.toMatchObject({ status: 400 });
  });

  test.each([
    [2, 10],
    [12, 12],
  ])('with %i full scorers of 13, the projector names %i', async (fullCount, expectedCount) => {
    const quiz = await startActivity();
    for (const index of createRange(13)) {
      await quiz.addResponse(`S2024${index}`, index < fullCount ? ALL_RIGHT : HALF_RIGHT);
    }
    await quiz.endActivity();
    const view = await quiz.getProjectorView();
    expect(view.leaderboard.leaders).toHaveLength(expectedCount);
    expect(JSON.stringify(view)).not.toContain('S2024');
  });

  test('the projector leaves hidden entries out of a cloud', async () => {
    const cloud = await startActivity(buildUnscoredActivity('cloud'));
    const { session, sessionId } = cloud;
    await cloud.addResponse('1', [['Slope', 'RUDE']]);
    await session.callEndpoint(liveEndpoints.hideWords, { sessionId, hiddenWords: ['rude'] });
    await cloud.endActivity();
    const [{ aggregate }] = (await cloud.getProjectorView()).itemResults;
    expect(aggregate.words).toEqual([{ text: 'slope', count: 1 }]);
  });
});
