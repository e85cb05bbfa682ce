import { randomUUID } from 'node:crypto';
import { attendanceEndpoints as endpoints } from '../../src/contract/attendance';
import { classroomEndpoints } from '../../src/contract/classroom';
import { hashStudentNumber } from '../../src/domain/classroom/hashStudentNumber';
import type { Backend } from '../../src/services/backend/createBackend';
import type { ClassroomServices } from '../../src/services/classroom/classroomServices';
import { COURSE_ID } from './buildRecords';

/** Opens an attendance session as the instructor of `session`. */
export async function openTestSession(
  session: ClassroomServices['session'],
  rosterNumbers: string[] = [],
) {
  const sessionId = randomUUID();
  const rosterHashes = rosterNumbers.map(number => hashStudentNumber(sessionId, number));
  const openInput = { sessionId, courseId: COURSE_ID, title: 'MAT101 attendance', rosterHashes };
  const { noticeChannel } = await session.callEndpoint(endpoints.openSession, openInput);
  const getMonitor = () => session.callEndpoint(endpoints.monitorSession, { sessionId });
  return {
    session,
    sessionId,
    openInput,
    noticeChannel,
    getMonitor,
    getCurrentCode: async () => (await getMonitor()).codes[0],
    listMarkedNumbers: async () => (await getMonitor()).marks.map(mark => mark.number),
    endSession: () => session.callEndpoint(endpoints.endSession, { sessionId }),
  };
}

/** Presents a QR token or typed code, from a new device unless `deviceId` is given. */
export async function presentCode(backend: Backend, code: string, deviceId = randomUUID()) {
  const admission = await backend.callEndpoint(classroomEndpoints.admitStudent, { code, deviceId });
  const { token } = admission;
  return {
    admission,
    deviceId,
    openForm: () => backend.callEndpoint(endpoints.openForm, {}, token),
    markAs: (number: string, attemptId = randomUUID()) =>
      backend.callEndpoint(endpoints.submitMark, { number, name: 'Typed Name', attemptId }, token),
  };
}
