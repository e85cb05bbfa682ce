import { classroomEndpoints, type SessionSummary } from '../../contract/classroom';
import type { ClassroomServices } from './classroomServices';
import { loadRosterHashes } from './loadRosterHashes';
import { SESSION_HANDLERS } from './sessionHandlers';

async function reconcileSession(services: ClassroomServices, summary: SessionSummary) {
  const { workspace, session } = services;
  const { id: sessionId, courseId } = summary;
  const handler = SESSION_HANDLERS[summary.kind];

  // A record that is merely absent belongs to another of the account's devices.
  if (!(await workspace.getRecord(handler.recordKind, sessionId))) {
    const isDeleted =
      (await workspace.isRecordDeleted(handler.recordKind, sessionId)) ||
      (await workspace.isRecordDeleted('course', courseId));
    if (isDeleted) await session.callEndpoint(classroomEndpoints.deleteSession, { sessionId });
  } else if (summary.endedAt === null) {
    const rosterHashes = await loadRosterHashes(workspace, courseId, sessionId);
    await session.callEndpoint(classroomEndpoints.replaceRoster, { sessionId, rosterHashes });
  } else if (summary.copyConfirmedAt === null) {
    await handler.copyResults(services, sessionId);
    await session.callEndpoint(classroomEndpoints.confirmCopy, { sessionId });
  }
}

/**
 * Deletes the server's sessions whose course or record was deleted, sends open ones the current
 * roster, and copies and confirms ended ones. Resolves false when any of that failed.
 */
export async function reconcileSessions(services: ClassroomServices): Promise<boolean> {
  const { sessions } = await services.session.callEndpoint(classroomEndpoints.listSessions, {});
  const outcomes = await Promise.allSettled(
    sessions.map(summary => reconcileSession(services, summary)),
  );
  return outcomes.every(outcome => outcome.status === 'fulfilled');
}
