import { classroomEndpoints } from '../../src/contract/classroom';
import { liveEndpoints } from '../../src/contract/live';
import type { RosterEntry } from '../../src/domain/course/roster';
import type { LiveActivity } from '../../src/domain/live/records';
import type { AppServices } from '../../src/services/createAppServices';
import { loadRoster } from '../../src/services/roster/roster';
import type { Workspace } from '../../src/services/workspace/createWorkspace';
import { runSimulatedStudents, waitRandomDelay } from './simulatedStudents';
import { simulateAnswers } from './simulateAnswers';

/** Has most of the course's students join `activity` and submit, through the students' own API. */
export async function simulateParticipation(
  { backend, session, createId }: AppServices,
  workspace: Workspace,
  activity: LiveActivity,
): Promise<void> {
  const monitor = await session.callEndpoint(liveEndpoints.monitorActivity, {
    sessionId: activity.id,
  });

  async function simulateStudent({ number, name }: RosterEntry, index: number): Promise<void> {
    await waitRandomDelay();
    const { token } = await backend.callEndpoint(classroomEndpoints.admitStudent, {
      code: monitor.qrToken,
      deviceId: createId(),
    });
    await backend.callEndpoint(liveEndpoints.joinActivity, { number, name }, token);
    await waitRandomDelay();
    const ability = index === 0 ? 1 : 0.8 * Math.random();
    const answers = simulateAnswers(activity.items, ability, Math.random);
    await backend.callEndpoint(
      liveEndpoints.submitResponse,
      { attemptId: createId(), answers },
      token,
    );
  }

  const roster = await loadRoster(workspace, activity.courseId);
  await runSimulatedStudents(roster, monitor.participants, simulateStudent);
}
