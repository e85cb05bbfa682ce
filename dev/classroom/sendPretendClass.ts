import { classroomEndpoints } from '../../src/contract/classroom';
import { RefusedCallError } from '../../src/contract/errors';
import { liveEndpoints } from '../../src/contract/live';
import { createRange } from '../../src/domain/common/collections';
import { indexByStudentNumber, type RosterEntry } from '../../src/domain/course/roster';
import { normalizeStudentNumber } from '../../src/domain/course/studentNumber';
import type { LiveActivity } from '../../src/domain/live/records';
import type { AppServices } from '../../src/services/createAppServices';
import { loadRoster } from '../../src/services/roster/roster';
import type { Workspace } from '../../src/services/workspace/createWorkspace';
import { createRosterEntry } from '../demo/seedCourse';
import { simulateAnswers } from './simulateAnswers';

const CLASS_SIZE_WITHOUT_ROSTER = 30;
const PARTICIPATION_RATE = 0.9;
const MAX_STEP_DELAY_MS = 3000;

function waitRandomDelay(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, Math.random() * MAX_STEP_DELAY_MS));
}

/** Has most of the course's students join `activity` and submit, through the students' own API. */
export async function sendPretendClass(
  { backend, session, createId }: AppServices,
  workspace: Workspace,
  activity: LiveActivity,
): Promise<void> {
  const monitor = await session.callEndpoint(liveEndpoints.monitorActivity, {
    sessionId: activity.id,
  });

  async function takePart({ number, name }: RosterEntry, index: number): Promise<void> {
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
  const students =
    roster.length > 0 ? roster : createRange(CLASS_SIZE_WITHOUT_ROSTER).map(createRosterEntry);
  const joinedByNumber = indexByStudentNumber(monitor.participants);
  const newcomers = students
    .slice(0, Math.ceil(students.length * PARTICIPATION_RATE))
    .filter(({ number }) => !joinedByNumber.has(normalizeStudentNumber(number)));
  await Promise.all(newcomers.map(takePart)).catch((error: unknown) => {
    // Students who are still answering when the activity ends are refused.
    if (!(error instanceof RefusedCallError)) throw error;
  });
}
