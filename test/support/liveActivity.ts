import { randomUUID } from 'node:crypto';
import { classroomEndpoints } from '../../src/contract/classroom';
import { liveEndpoints } from '../../src/contract/live';
import { hashStudentNumber } from '../../src/domain/classroom/hashStudentNumber';
import type { Answer } from '../../src/domain/live/records';
import type { Backend } from '../../src/services/backend/createBackend';
import type { ClassroomServices } from '../../src/services/classroom/classroomServices';
import { buildQuiz, publishForTest } from './buildActivities';
import { COURSE_ID } from './buildRecords';

/** Starts `definition` as the instructor of `session`. */
export async function startTestActivity(
  session: ClassroomServices['session'],
  definition = buildQuiz(),
  rosterNumbers: string[] = [],
) {
  const sessionId = randomUUID();
  const startInput = {
    sessionId,
    courseId: COURSE_ID,
    title: definition.title,
    rosterHashes: rosterNumbers.map(number => hashStudentNumber(sessionId, number)),
    activity: await publishForTest(definition),
  };
  return {
    ...(await session.callEndpoint(liveEndpoints.startActivity, startInput)),
    session,
    sessionId,
    startInput,
    getMonitor: () => session.callEndpoint(liveEndpoints.monitorActivity, { sessionId }),
    endActivity: () => session.callEndpoint(liveEndpoints.endActivity, { sessionId }),
  };
}

/** Presents `code` from a new device. */
export async function admitTestStudent(backend: Backend, code: string, deviceId = randomUUID()) {
  const { token } = await backend.callEndpoint(classroomEndpoints.admitStudent, { code, deviceId });
  return {
    token,
    getStatus: () => backend.callEndpoint(liveEndpoints.getStudentStatus, {}, token),
    joinAs: (number: string) =>
      backend.callEndpoint(liveEndpoints.joinActivity, { number, name: 'Typed Name' }, token),
    submitAnswers: (answers: Answer[], attemptId = randomUUID()) =>
      backend.callEndpoint(liveEndpoints.submitResponse, { attemptId, answers }, token),
  };
}

export async function joinTestStudent(backend: Backend, code: string, number: string) {
  const student = await admitTestStudent(backend, code);
  const { noticeChannel } = await student.joinAs(number);
  return { ...student, number, noticeChannel };
}
