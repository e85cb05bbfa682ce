import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { attendanceEndpoints } from '../../src/contract/attendance';
import { classroomEndpoints } from '../../src/contract/classroom';
import { ConnectionError } from '../../src/contract/errors';
import { MINUTE_MS } from '../../src/domain/common/time';
import { deleteSession } from '../../src/services/attendance/editAttendance';
import { loadCourseAttendance } from '../../src/services/attendance/loadAttendance';
import { loadAttendanceRates } from '../../src/services/attendance/loadAttendanceRates';
import { setManualMarks } from '../../src/services/attendance/manualMarks';
import { endSession, refreshSession, startSession } from '../../src/services/attendance/runSession';
import { startAttendanceReminders } from '../../src/services/attendance/startAttendanceReminders';
import { reconcileSessions } from '../../src/services/classroom/reconcileSessions';
import { createCourse } from '../../src/services/courses/courses';
import { buildRegisterReport } from '../../src/services/documents/attendance/buildRegisterReport';
import { buildRegisterTable } from '../../src/services/documents/attendance/buildRegisterTable';
import { buildReportPdf } from '../../src/services/documents/report/buildReportPdf';
import { correctStudent } from '../../src/services/roster/correctStudent';
import { addStudent, loadRoster } from '../../src/services/roster/roster';
import { presentCode } from '../support/attendanceSession';
import { buildCourse } from '../support/buildRecords';
import { createDocumentContext } from '../support/createDocumentContext';
import { createMemoryBackend } from '../support/createMemoryBackend';
import { createTestWorkspace } from '../support/createTestWorkspace';
import { extractPdfText } from '../support/renderPdf';
import { signInInstructor } from '../support/signInInstructor';

const MIRA = { number: '001', name: 'Mira Tolland' };
const ISIL = { number: '002', name: 'Işıl Öztürk' };
const context = createDocumentContext();

async function createOpenSession() {
  const server = createMemoryBackend();
  const { workspace } = await createTestWorkspace();
  const services = { workspace, session: await signInInstructor(server) };
  const courseId = await createCourse(workspace, buildCourse(), [MIRA, ISIL]);
  const sessionId = randomUUID();
  const startInput = { sessionId, courseId, week: 3, title: 'Attendance' };
  await startSession(services, startInput);
  const record = await workspace.getRecord('attendanceSession', sessionId);
  return {
    ...services,
    ...startInput,
    server,
    record,
    scanCode: async () =>
      presentCode(server.backend, (await refreshSession(services, sessionId)).codes[0].qrToken),
    markByHand: (student, status) =>
      setManualMarks(workspace, { session: record, students: [student], status }),
    async loadRatios() {
      const rates = await loadAttendanceRates(workspace, courseId);
      return Object.fromEntries([...rates].map(([number, rate]) => [number, rate.ratio]));
    },
  };
}

/** Only MIRA scans. */
async function createEndedSession() {
  const fixture = await createOpenSession();
  await (await fixture.scanCode()).markAs(MIRA.number);
  await endSession(fixture, fixture.sessionId);
  return { ...fixture, ...(await loadCourseAttendance(fixture.workspace, fixture.courseId)) };
}

test('ending copies the marks, from which rates are read', async () => {
  expect(await (await createEndedSession()).loadRatios()).toEqual({ '001': 1, '002': 0 });
});

test('a start that cannot reach the server records nothing', async () => {
  const fixture = await createOpenSession();
  const input = { sessionId: randomUUID(), courseId: fixture.courseId, week: 4, title: '' };
  fixture.server.setFaults(() => ({ kind: 'fail' }));
  await expect(startSession(fixture, input)).rejects.toThrow(ConnectionError);
  expect(await fixture.workspace.getRecord('attendanceSession', input.sessionId)).toBeNull();
});

test('a retry after a lost reply gets the receipt', async () => {
  const { server, scanCode } = await createOpenSession();
  const student = await scanCode();
  const attemptId = randomUUID();
  server.setFaults(() => ({ kind: 'loseResponse' }));
  await expect(student.markAs('001', attemptId)).rejects.toThrow(ConnectionError);
  server.setFaults(() => null);
  expect(await student.markAs('001', attemptId)).toMatchObject({ number: '001' });
});

test('manual marks made offline win over scans that arrive later', async () => {
  const fixture = await createOpenSession();
  fixture.server.setFaults(() => ({ kind: 'fail' }));
  await fixture.markByHand(MIRA, 'absent');
  await fixture.markByHand(ISIL, 'present');
  fixture.server.setFaults(() => null);
  await (await fixture.scanCode()).markAs(MIRA.number);
  await endSession(fixture, fixture.sessionId);
  expect(await fixture.loadRatios()).toEqual({ '001': 0, '002': 1 });
});

test('clearing a manual mark restores the scan', async () => {
  const fixture = await createEndedSession();
  await fixture.markByHand(MIRA, 'absent');
  await fixture.markByHand(MIRA, null);
  expect((await fixture.loadRatios())['001']).toBe(1);
});

test('a student added during the session can mark at once', async () => {
  const fixture = await createOpenSession();
  await addStudent(fixture.workspace, fixture.courseId, { number: '003', name: 'Abel Quist' });
  await reconcileSessions(fixture);
  expect(await (await fixture.scanCode()).markAs('003')).toMatchObject({ number: '003' });
});

test('a session that ended while the app was closed is copied at the next launch', async () => {
  const fixture = await createOpenSession();
  const { session, sessionId } = fixture;
  await (await fixture.scanCode()).markAs(ISIL.number);
  await session.callEndpoint(attendanceEndpoints.endSession, { sessionId });
  await reconcileSessions(fixture);
  expect(await fixture.loadRatios()).toEqual({ '001': 0, '002': 1 });
});

test('a session that the server no longer has can be ended, with its manual marks', async () => {
  const fixture = await createOpenSession();
  await fixture.markByHand(MIRA, 'present');
  await fixture.session.callEndpoint(classroomEndpoints.deleteAllSessions, {});
  await endSession(fixture, fixture.sessionId);
  expect(await fixture.loadRatios()).toEqual({ '001': 1, '002': 0 });
});

test('corrected numbers keep their QR and manual marks', async () => {
  const { workspace, courseId, markByHand, loadRatios } = await createEndedSession();
  await markByHand(ISIL, 'present');
  for (const student of await loadRoster(workspace, courseId)) {
    await correctStudent(workspace, student, { ...student, number: `9${student.number}` });
  }
  expect(await loadRatios()).toEqual({ 9001: 1, 9002: 1 });
});

/** MIRA scans, her number is changed to each of `numbers` in turn, and the session ends. */
async function loadRatiosAfterCorrections(numbers: string[]) {
  const fixture = await createOpenSession();
  const { workspace, courseId } = fixture;
  await (await fixture.scanCode()).markAs(MIRA.number);
  for (const number of numbers) {
    const student = (await loadRoster(workspace, courseId)).find(({ name }) => name === MIRA.name);
    await correctStudent(workspace, student, { ...MIRA, number });
  }
  await endSession(fixture, fixture.sessionId);
  return fixture.loadRatios();
}

test('a number corrected during the session keeps its scan', async () => {
  expect(await loadRatiosAfterCorrections(['901'])).toEqual({ 901: 1, '002': 0 });
});

test('a number corrected twice during the session keeps its scan', async () => {
  expect(await loadRatiosAfterCorrections(['901', '902'])).toEqual({ 902: 1, '002': 0 });
});

test('a correction that is reverted during the session moves no scan', async () => {
  expect(await loadRatiosAfterCorrections(['901', '001'])).toEqual({ '001': 1, '002': 0 });
});

test('deleting a session deletes its manual marks', async () => {
  const { workspace, record, markByHand } = await createEndedSession();
  await markByHand(ISIL, 'excused');
  await deleteSession(workspace, record);
  expect(await workspace.countRecords('attendanceManualMark')).toBe(0);
});

test('a reminder is scheduled for as long as the session is open', async () => {
  const fixture = await createOpenSession();
  const showTimesById = new Map();
  const notifier = {
    listScheduledIds: async () => [...showTimesById.keys()],
    scheduleNotification: async ({ id, showAt }) => showTimesById.set(id, showAt),
    cancelNotification: async id => showTimesById.delete(id),
  };
  onTestFinished(
    startAttendanceReminders({ ...fixture, notifier, i18n: context, onError: console.error }),
  );
  const expectedTime = fixture.record.startedAt + 105 * MINUTE_MS;
  await vi.waitFor(() => expect([...showTimesById.values()]).toEqual([expectedTime]));
  await endSession(fixture, fixture.sessionId);
  await vi.waitFor(() => expect(showTimesById.size).toBe(0));
});

test('the CSV has each student’s statuses and rate, and flags those under the minimum', async () => {
  const { register } = await createEndedSession();
  expect(buildRegisterTable(register, context).slice(1)).toEqual([
    ['001', 'Mira Tolland', 'Present', 1, 1, 100, null],
    ['002', 'Işıl Öztürk', 'Absent', 0, 1, 0, 'Yes'],
  ]);
});

test('the PDF lists those under the minimum before the whole class', async () => {
  const { course, register } = await createEndedSession();
  const [text] = await extractPdfText(
    await buildReportPdf(context, buildRegisterReport(course, register, context)),
  );
  expect(text).toMatch(/Under 70%.*Işıl Öztürk.*All students.*Mira Tolland.*100%/s);
});

test.each([14, 28])(
  'a PDF of %i sessions keeps the longest student number on one line',
  async sessionCount => {
    const { course, register } = await createEndedSession();
    const sessions = Array(sessionCount).fill({ ...register.sessions[0], week: 14 });
    const statuses = Array(sessionCount).fill('present');
    const rows = [{ ...register.rows[0], number: '202400001001', statuses }];
    const report = buildRegisterReport(course, { ...register, sessions, rows }, context);
    const [text] = await extractPdfText(await buildReportPdf(context, report));
    expect(text).toContain('202400001001');
  },
);
