import { expect, onTestFinished, test, vi } from 'vitest';
import { classroomEndpoints } from '../../src/contract/classroom';
import { ConnectionError } from '../../src/contract/errors';
import { liveEndpoints } from '../../src/contract/live';
import { DAY_MS } from '../../src/domain/common/time';
import { reconcileSessions } from '../../src/services/classroom/reconcileSessions';
import { startSessionReconciliation } from '../../src/services/classroom/startSessionReconciliation';
import { createCourse, deleteCourse } from '../../src/services/courses/courses';
import { buildReportPdf } from '../../src/services/documents/report/buildReportPdf';
import { copyToDraft, loadActivity, saveDraft } from '../../src/services/live/activities';
import { buildResultsCsv } from '../../src/services/live/buildResultsCsv';
import { buildResultsReport } from '../../src/services/live/buildResultsReport';
import { endActivity, startActivity } from '../../src/services/live/runActivity';
import { correctStudent } from '../../src/services/roster/correctStudent';
import { addStudent, loadRoster } from '../../src/services/roster/roster';
import { buildQuiz, buildQuizItem, buildUnscoredActivity } from '../support/buildActivities';
import { buildCourse } from '../support/buildRecords';
import { createDocumentContext } from '../support/createDocumentContext';
import { createMemoryBackend } from '../support/createMemoryBackend';
import { createTestWorkspace } from '../support/createTestWorkspace';
import { joinTestStudent } from '../support/liveActivity';
import { extractPdfText } from '../support/renderPdf';
import { signInInstructor } from '../support/signInInstructor';

const ROSTER = [
  { number: '001', name: 'Mira Tolland' },
  { number: '002', name: 'Işıl Öztürk' },
];
const context = createDocumentContext();

async function createFixture(definition = buildQuiz()) {
  const server = createMemoryBackend();
  const { workspace } = await createTestWorkspace();
  const session = await signInInstructor(server);
  const services = { ...context, workspace, session };
  const courseId = await createCourse(workspace, buildCourse(), ROSTER);
  const draft = { id: workspace.createId(), courseId, definition };
  const sessionId = draft.id;
  const joinStudent = async number => {
    const { joinCode } = await session.callEndpoint(liveEndpoints.monitorActivity, { sessionId });
    return joinTestStudent(server.backend, joinCode, number);
  };
  return {
    ...services,
    server,
    draft,
    joinStudent,
    startDraft: (changes = {}) => startActivity(services, { ...draft, ...changes }),
    loadDetail: () => loadActivity(workspace, sessionId),
    listSessions: async () =>
      (await session.callEndpoint(classroomEndpoints.listSessions, {})).sessions,
  };
}

async function runWithOneResponse(definition, answers) {
  const fixture = await createFixture(definition);
  await fixture.startDraft();
  await (await fixture.joinStudent('002')).submitAnswers(answers);
  await endActivity(fixture, fixture.draft.id);
  return { ...fixture, ended: await fixture.loadDetail() };
}

test('ending stores the responses under roster names, and who did not take part', async () => {
  const { ended } = await runWithOneResponse(buildQuiz(), [0, 1]);
  expect(ended.result).toMatchObject({
    responses: [{ name: 'Işıl Öztürk', answers: [0, 1] }],
    absentees: [ROSTER[0]],
    rosterCount: 2,
  });
});

test('a number corrected during the activity keeps its response', async () => {
  const fixture = await createFixture();
  const { workspace, draft } = fixture;
  await fixture.startDraft();
  await (await fixture.joinStudent('001')).submitAnswers([0, 1]);
  const [student] = await loadRoster(workspace, draft.courseId);
  await correctStudent(workspace, student, { ...student, number: '901' });
  await endActivity(fixture, draft.id);
  expect((await fixture.loadDetail()).result).toMatchObject({
    responses: [{ number: '901' }],
    absentees: [ROSTER[1]],
  });
});

test('running an activity again keeps the first results', async () => {
  const { workspace, ended, loadDetail } = await runWithOneResponse(buildQuiz(), [0, 1]);
  const copy = await loadActivity(workspace, await copyToDraft(workspace, ended.activity));
  expect(copy).toMatchObject({
    activity: { state: 'draft', items: ended.activity.items },
    result: null,
  });
  expect(await loadDetail()).toEqual(ended);
});

test('a start without a connection leaves a saved draft', async () => {
  const { server, startDraft, loadDetail } = await createFixture();
  server.setFaults(() => ({ kind: 'fail' }));
  await expect(startDraft()).rejects.toThrow(ConnectionError);
  expect((await loadDetail()).activity.state).toBe('draft');
});

test('a draft edited after a lost start reply starts as edited', async () => {
  const { server, startDraft, joinStudent } = await createFixture();
  server.setFaults(() => ({ kind: 'loseResponse' }));
  await expect(startDraft()).rejects.toThrow(ConnectionError);
  server.setFaults(() => null);
  await startDraft({ definition: buildQuiz({ scoreVisibility: 'onSubmit' }) });
  expect((await (await joinStudent('001')).submitAnswers([0, 0])).score.points).toBe(200);
});

test('a draft stays a draft when the session of a lost start times out', async () => {
  const fixture = await createFixture();
  const { server } = fixture;
  server.setFaults(() => ({ kind: 'loseResponse' }));
  await expect(fixture.startDraft()).rejects.toThrow(ConnectionError);
  server.setFaults(() => null);
  server.clock.advanceBy(DAY_MS);
  await server.purgeExpired();
  await reconcileSessions(fixture);
  expect((await fixture.loadDetail()).activity.state).toBe('draft');
  expect(await fixture.listSessions()).toEqual([]);
});

test('a running activity cannot be edited', async () => {
  const { workspace, draft, startDraft } = await createFixture();
  await startDraft();
  await expect(saveDraft(workspace, draft)).rejects.toMatchObject({
    messageKey: 'live.editor.locked',
  });
});

test("a question's picture reaches the student", async () => {
  const items = [buildQuizItem({ stem: 'Which?\n![Graph](picture:file-1 40x20)' })];
  const { workspace, server, startDraft, joinStudent } = await createFixture(buildQuiz({ items }));
  const picture = {
    id: 'file-1',
    name: 'a.png',
    mimeType: 'image/png',
    bytes: Uint8Array.of(1, 2, 3),
  };
  await workspace.runTransaction(transaction => transaction.putFile(picture));
  await startDraft();
  const { token } = await joinStudent('001');
  expect(
    await server.backend.callEndpoint(liveEndpoints.getPicture, { fileId: 'file-1' }, token),
  ).toEqual({
    dataUri: 'data:image/png;base64,AQID',
  });
});

test('a student added while an activity runs can join it', async () => {
  const fixture = await createFixture();
  await fixture.startDraft();
  await addStudent(fixture.workspace, fixture.draft.courseId, {
    number: '003',
    name: 'Late Comer',
  });
  await reconcileSessions(fixture);
  await expect(fixture.joinStudent('003')).resolves.toHaveProperty('token');
});

test('an activity that ended elsewhere is copied, and the copy confirmed', async () => {
  const fixture = await createFixture();
  await fixture.startDraft();
  await fixture.session.callEndpoint(liveEndpoints.endActivity, { sessionId: fixture.draft.id });
  await reconcileSessions(fixture);
  expect((await fixture.loadDetail()).result.absentees).toEqual(ROSTER);
  expect(await fixture.listSessions()).toMatchObject([{ copyConfirmedAt: expect.any(Number) }]);
});

test('a device without the course neither confirms nor deletes its sessions', async () => {
  const { session, listSessions } = await runWithOneResponse(buildQuiz(), [0, 1]);
  await reconcileSessions({ session, workspace: (await createTestWorkspace()).workspace });
  expect(await listSessions()).toMatchObject([{ copyConfirmedAt: null }]);
});

test('a course deleted offline loses its sessions on reconnect', async () => {
  const fixture = await runWithOneResponse(buildQuiz(), [0, 1]);
  const subscribeToNetwork = vi.fn(() => () => undefined);
  onTestFinished(startSessionReconciliation({ ...fixture, platform: { subscribeToNetwork } }));
  const [setIsOnline] = subscribeToNetwork.mock.lastCall;
  setIsOnline(false);
  await deleteCourse(fixture.workspace, fixture.draft.courseId);
  expect(await fixture.listSessions()).toHaveLength(1);
  setIsOnline(true);
  await expect.poll(fixture.listSessions, { timeout: 20_000 }).toEqual([]);
});

test("a quiz's CSV has each student's rank, score and answers", async () => {
  const { ended } = await runWithOneResponse(buildQuiz(), [0, null]);
  const [, ...rows] = new TextDecoder()
    .decode(buildResultsCsv(ended, context))
    .trim()
    .split('\r\n');
  expect(rows).toEqual([
    '002,Işıl Öztürk,1,1,2,2027-03-15T12:00:00.000Z,The exponential,',
    '001,Mira Tolland,,,,,,',
  ]);
});

test('a cloud entry that starts like a formula stays text in the CSV', async () => {
  const { ended } = await runWithOneResponse(buildUnscoredActivity('cloud'), [['=1+1']]);
  expect(new TextDecoder().decode(buildResultsCsv(ended, context))).toContain(`"'=1+1"`);
});

test.each([
  ['quiz', buildQuiz(), [0, 1], 'The sine (1 student)'],
  ['ranking', buildUnscoredActivity('ranking'), [[2, 0, 1]], '1. Vectors'],
])('the PDF of a %s shows its outcome', async (_kind, definition, answers, expected) => {
  const { ended } = await runWithOneResponse(definition, answers);
  const [text] = await extractPdfText(
    await buildReportPdf(context, buildResultsReport(ended, context)),
  );
  expect(text).toContain(expected);
});
