import { attendanceEndpoints, type AttendanceMonitor } from '../../contract/attendance';
import { isRefusedWith } from '../../contract/errors';
import { commonRefusals } from '../../contract/refusal';
import { toQrMarks } from '../../domain/attendance/toQrMarks';
import type { ClassroomServices } from '../classroom/classroomServices';
import { loadRosterHashes } from '../classroom/loadRosterHashes';
import { listNumberCorrections } from '../classroom/numberCorrections';
import type { Workspace } from '../workspace/createWorkspace';

interface StartInput {
  /** Kept for a retry, so that a lost reply leaves no second session open. */
  sessionId: string;
  courseId: string;
  week: number;
  /** Shown to students and on the projector. */
  title: string;
}

/** Nothing is written to the workspace unless the server has opened the session. */
export async function startSession(
  { workspace, session }: ClassroomServices,
  { week, ...input }: StartInput,
): Promise<void> {
  const { sessionId: id, courseId } = input;
  const rosterHashes = await loadRosterHashes(workspace, courseId, id);
  await session.callEndpoint(attendanceEndpoints.openSession, { ...input, rosterHashes });
  // The device's clock is used because startedAt is compared with each student's addedAt.
  const record = { id, courseId, week, startedAt: workspace.clock.now(), endedAt: null, marks: [] };
  await workspace.runTransaction(transaction => transaction.putRecord('attendanceSession', record));
}

/** Ends the workspace's session and stores its QR marks. An earlier copy is kept. */
function saveEndedSession(
  workspace: Workspace,
  sessionId: string,
  { endedAt, marks }: Pick<AttendanceMonitor, 'endedAt' | 'marks'>,
): Promise<void> {
  return workspace.runTransaction(async transaction => {
    const session = await workspace.getRecord('attendanceSession', sessionId);
    if (session?.endedAt !== null) return;
    const qrMarks = toQrMarks(marks, await listNumberCorrections(workspace, session.courseId));
    transaction.putRecord('attendanceSession', { ...session, endedAt, marks: qrMarks });
  });
}

/** Reads the session from the server, and copies it into the workspace if it has ended. */
export async function refreshSession(
  { workspace, session }: ClassroomServices,
  sessionId: string,
): Promise<AttendanceMonitor> {
  const monitor = await session.callEndpoint(attendanceEndpoints.monitorSession, { sessionId });
  if (monitor.endedAt !== null) await saveEndedSession(workspace, sessionId, monitor);
  return monitor;
}

export async function endSession(
  { workspace, session }: ClassroomServices,
  sessionId: string,
): Promise<void> {
  const monitor = await session
    .callEndpoint(attendanceEndpoints.endSession, { sessionId })
    .catch((error: unknown) => {
      // A session that was deleted from the server still ends here, with its manual marks.
      if (!isRefusedWith(error, commonRefusals.notFound)) throw error;
      return { endedAt: workspace.clock.now(), marks: [] };
    });
  await saveEndedSession(workspace, sessionId, monitor);
}
