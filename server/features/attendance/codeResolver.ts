import { attendanceRefusals } from '../../../src/contract/attendance';
import { CODE_WINDOW_MS, getWindowIndex } from '../../../src/domain/attendance/timing';
import { createRange } from '../../../src/domain/common/collections';
import { MINUTE_MS } from '../../../src/domain/common/time';
import type { ServerContext } from '../../context';
import { RefusalError } from '../../http/route';
import type { CodeResolver } from '../classroom/admitStudent';
import type { Classroom } from '../classroom/createClassroom';
import type { ClassroomSession } from '../classroom/store';
import { computeTypedCode, readQrToken } from './rotatingCodes';
import type { AttendanceStore } from './store';

/** A code is good in its own window, at age 0, and in the next. */
const MAX_WINDOW_AGE = 1;
/** For this long a typed code is refused as expired, and so is not counted as a guess. */
const TYPED_CODE_HISTORY_MS = 3 * MINUTE_MS;

/** An ended session passes, so that the student is told that it has ended. */
function assertNotExpired(session: ClassroomSession | null, windowAge: number): void {
  if (session?.endedAt === null && windowAge > MAX_WINDOW_AGE) {
    throw new RefusalError(attendanceRefusals.codeExpired);
  }
}

export function createAttendanceCodeResolver(
  { clock, tokenSigner }: ServerContext,
  classroom: Classroom,
  store: AttendanceStore,
): CodeResolver {
  return {
    joinTokenLifetimeMs: 3 * MINUTE_MS,

    async resolveTypedCode(code) {
      const now = clock.now();
      const sessionIds = await store.listSessionIdsOpenSince(now - TYPED_CODE_HISTORY_MS);
      for (const windowAge of createRange(TYPED_CODE_HISTORY_MS / CODE_WINDOW_MS)) {
        const windowIndex = getWindowIndex(now) - windowAge;
        const sessionId = sessionIds.find(
          id => computeTypedCode(tokenSigner, id, windowIndex) === code,
        );
        if (!sessionId) continue;
        const session = await classroom.store.findSession(sessionId);
        assertNotExpired(session, windowAge);
        return session;
      }
      return null;
    },

    async resolveQrToken(qrToken) {
      const currentIndex = getWindowIndex(clock.now());
      const token = await readQrToken(tokenSigner, classroom.store, qrToken);
      if (!token || token.windowIndex > currentIndex) return null;
      assertNotExpired(token.session, currentIndex - token.windowIndex);
      return token.session;
    },
  };
}
