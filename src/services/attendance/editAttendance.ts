import type { AttendanceSession } from '../../domain/attendance/records';
import type { Workspace } from '../workspace/createWorkspace';
import { listManualMarks } from './loadAttendance';

/** Creates an ended session that the server never sees, and returns its id. */
export function createManualSession(
  workspace: Workspace,
  { courseId, week }: Pick<AttendanceSession, 'courseId' | 'week'>,
): Promise<string> {
  return workspace.runTransaction(transaction => {
    const id = workspace.createId();
    const now = workspace.clock.now();
    const session = { id, courseId, week, startedAt: now, endedAt: now, marks: [] };
    transaction.putRecord('attendanceSession', session);
    return id;
  });
}

export function setSessionWeek(
  workspace: Workspace,
  { id, week }: Pick<AttendanceSession, 'id' | 'week'>,
): Promise<void> {
  return workspace.runTransaction(async transaction => {
    const session = await workspace.getRecord('attendanceSession', id);
    if (session) transaction.putRecord('attendanceSession', { ...session, week });
  });
}

export function deleteSession(workspace: Workspace, session: AttendanceSession): Promise<void> {
  return workspace.runTransaction(async transaction => {
    transaction.deleteRecord('attendanceSession', session.id);
    for (const { id } of await listManualMarks(workspace, session)) {
      transaction.deleteRecord('attendanceManualMark', id);
    }
  });
}

export function setMinimumPercent(
  workspace: Workspace,
  { courseId, percent }: { courseId: string; percent: number },
): Promise<void> {
  return workspace.runTransaction(transaction =>
    transaction.putRecord('attendanceMinimum', { id: courseId, courseId, percent }),
  );
}
