import { attendanceEndpoints as endpoints } from '../../../src/contract/attendance';
import type { Feature, ServerContext } from '../../context';
import { createRoute } from '../../http/route';
import { readJoinToken } from '../classroom/admitStudent';
import type { Classroom } from '../classroom/createClassroom';
import { createInstructorActions } from './instructorActions';
import type { AttendanceStore } from './store';
import { createStudentActions } from './studentActions';

export function assembleAttendanceFeature(
  context: ServerContext,
  classroom: Classroom,
  store: AttendanceStore,
): Feature {
  const instructor = createInstructorActions(context, classroom, store);
  const student = createStudentActions(context, classroom, store);
  return {
    routes: [
      createRoute(endpoints.openSession, (input, { claims }) =>
        instructor.openSession(claims.subject, input),
      ),
      createRoute(endpoints.monitorSession, ({ sessionId }, { claims }) =>
        instructor.monitorSession(claims.subject, sessionId),
      ),
      createRoute(endpoints.releaseNumber, async ({ sessionId, number }, { claims }) => {
        await instructor.releaseNumber(claims.subject, sessionId, number);
        return {};
      }),
      createRoute(endpoints.endSession, ({ sessionId }, { claims }) =>
        instructor.endSession(claims.subject, sessionId),
      ),
      createRoute(endpoints.getProjectorView, (_input, { claims }) =>
        instructor.getProjectorView(claims),
      ),
      createRoute(endpoints.openForm, async (_input, { claims }) => {
        await student.openForm(readJoinToken(claims, 'attendance'), claims.expiresAt);
        return {};
      }),
      createRoute(endpoints.submitMark, (input, { claims }) =>
        student.submitMark(readJoinToken(claims, 'attendance'), input),
      ),
    ],
    purgeExpired: instructor.endExpiredSessions,
  };
}
