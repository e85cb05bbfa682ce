import { attendanceEndpoints } from '../../src/contract/attendance';
import { classroomEndpoints } from '../../src/contract/classroom';
import type { AttendanceSession } from '../../src/domain/attendance/records';
import type { AppServices } from '../../src/services/createAppServices';
import { loadRoster } from '../../src/services/roster/roster';
import type { Workspace } from '../../src/services/workspace/createWorkspace';
import { runSimulatedStudents, waitRandomDelay } from './simulatedStudents';

/** Has most of the course's students scan and mark, through the students' own API. */
export async function simulateAttendance(
  { backend, session, createId }: AppServices,
  workspace: Workspace,
  { id: sessionId, courseId }: AttendanceSession,
): Promise<void> {
  const monitor = await session.callEndpoint(attendanceEndpoints.monitorSession, { sessionId });
  const roster = await loadRoster(workspace, courseId);
  await runSimulatedStudents(roster, monitor.marks, async ({ number, name }) => {
    await waitRandomDelay();
    const { token } = await backend.callEndpoint(classroomEndpoints.admitStudent, {
      code: monitor.codes[0].qrToken,
      deviceId: createId(),
    });
    await backend.callEndpoint(attendanceEndpoints.openForm, {}, token);
    await waitRandomDelay();
    const attempt = { number, name, attemptId: createId() };
    await backend.callEndpoint(attendanceEndpoints.submitMark, attempt, token);
  });
}
