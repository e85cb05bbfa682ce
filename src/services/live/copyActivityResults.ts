import { classroomEndpoints } from '../../contract/classroom';
import { liveEndpoints } from '../../contract/live';
import type { ActivityMonitor } from '../../contract/liveSchemas';
import { applyNumberCorrections } from '../../domain/classroom/applyNumberCorrections';
import { buildResult } from '../../domain/live/buildResult';
import type { ClassroomServices } from '../classroom/classroomServices';
import { listNumberCorrections } from '../classroom/numberCorrections';
import { loadRoster } from '../roster/roster';
import type { Workspace } from '../workspace/createWorkspace';

/** Marks the activity as ended and stores its responses. An earlier copy is kept. */
export function saveActivityResults(
  workspace: Workspace,
  activityId: string,
  { startedAt, participants }: Pick<ActivityMonitor, 'startedAt' | 'participants'>,
): Promise<void> {
  return workspace.runTransaction(async transaction => {
    const activity = await workspace.getRecord('liveActivity', activityId);
    if (!activity) return;
    if (activity.state !== 'ended') {
      transaction.putRecord('liveActivity', { ...activity, state: 'ended' });
    }
    if (await workspace.getRecord('liveResult', activityId)) return;

    const { courseId } = activity;
    const responses = participants.flatMap(({ number, name, submittedAt, answers }) =>
      submittedAt !== null && answers ? { number, name, submittedAt, answers } : [],
    );
    const corrections = await listNumberCorrections(workspace, courseId);
    const result = buildResult(
      applyNumberCorrections(responses, corrections),
      await loadRoster(workspace, courseId),
    );
    transaction.putRecord('liveResult', { ...result, id: activityId, courseId, startedAt });
  });
}

/** The activity must have ended on the server. */
export async function copyActivityResults(
  { workspace, session }: ClassroomServices,
  sessionId: string,
): Promise<void> {
  const monitor = await session.callEndpoint(liveEndpoints.monitorActivity, { sessionId });
  const activity = await workspace.getRecord('liveActivity', sessionId);
  // A start whose reply was lost leaves an empty session behind, which must not end the draft.
  if (activity?.state === 'draft' && monitor.participants.length === 0) {
    await session.callEndpoint(classroomEndpoints.deleteSession, { sessionId });
  } else {
    await saveActivityResults(workspace, sessionId, monitor);
  }
}
