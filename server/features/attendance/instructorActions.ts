import type { AttendanceDisplay, AttendanceMonitor } from '../../../src/contract/attendance';
import { classroomRefusals, type OpenSessionInput } from '../../../src/contract/classroom';
import { getWindowIndex, MAX_SESSION_DURATION_MS } from '../../../src/domain/attendance/timing';
import { createRange } from '../../../src/domain/common/collections';
import { normalizeStudentNumber } from '../../../src/domain/course/studentNumber';
import type { ServerContext } from '../../context';
import { RefusalError } from '../../http/route';
import type { TokenClaims } from '../../tokenSigner';
import type { Classroom } from '../classroom/createClassroom';
import type { ClassroomSession } from '../classroom/store';
import { createRotatingCode } from './rotatingCodes';
import type { AttendanceStore } from './store';

/** Covers a display's poll interval and one slow reply. */
const CODES_PER_REPLY = 5;

export function createInstructorActions(
  { clock, tokenSigner }: ServerContext,
  classroom: Classroom,
  store: AttendanceStore,
) {
  function buildDisplay(session: ClassroomSession): AttendanceDisplay {
    const serverTime = clock.now();
    const codeCount = session.endedAt === null ? CODES_PER_REPLY : 0;
    return {
      serverTime,
      codes: createRange(codeCount, getWindowIndex(serverTime)).map(windowIndex =>
        createRotatingCode(tokenSigner, session, windowIndex),
      ),
      endedAt: session.endedAt,
      noticeChannel: classroom.getNoticeChannel(session.id, 'staff'),
    };
  }

  /** Marks are read after `session` was, so the monitor of an ended session has all of them. */
  async function loadMonitor(session: ClassroomSession): Promise<AttendanceMonitor> {
    const [marks, { typingCount }] = await Promise.all([
      store.listMarks(session.id),
      store.countDevices(session.id, clock.now()),
    ]);
    return { ...buildDisplay(session), marks, typingCount };
  }

  async function closeAndNotify(sessionId: string): Promise<void> {
    await store.endSession(sessionId, clock.now());
    classroom.notifyAudiences(sessionId, 'staff');
  }

  const getOwnedSession = (accountId: string, sessionId: string) =>
    classroom.getOwnedSession(accountId, sessionId, 'attendance');

  return {
    async openSession(accountId: string, input: OpenSessionInput) {
      return loadMonitor(await classroom.openSession(accountId, 'attendance', input));
    },

    async monitorSession(accountId: string, sessionId: string) {
      return loadMonitor(await getOwnedSession(accountId, sessionId));
    },

    async releaseNumber(accountId: string, sessionId: string, number: string): Promise<void> {
      const session = await getOwnedSession(accountId, sessionId);
      if (session.endedAt !== null) throw new RefusalError(classroomRefusals.sessionClosed);
      await store.deleteMark(sessionId, normalizeStudentNumber(number));
      classroom.notifyAudiences(sessionId, 'staff');
    },

    async endSession(accountId: string, sessionId: string) {
      await getOwnedSession(accountId, sessionId);
      await closeAndNotify(sessionId);
      return loadMonitor(await getOwnedSession(accountId, sessionId));
    },

    async getProjectorView(claims: TokenClaims) {
      const session = await classroom.authorizeProjector(claims, 'attendance');
      const { markCount } = await store.countDevices(session.id, clock.now());
      return { ...buildDisplay(session), markCount };
    },

    async endExpiredSessions(): Promise<void> {
      for (const { id, startedAt } of await classroom.store.listOpenSessions('attendance')) {
        if (clock.now() - startedAt >= MAX_SESSION_DURATION_MS) await closeAndNotify(id);
      }
    },
  };
}
