import { hashStudentNumber } from '../../domain/classroom/hashStudentNumber';
import { mapWithoutBlocking } from '../mapWithoutBlocking';
import { loadRoster } from '../roster/roster';
import type { Workspace } from '../workspace/createWorkspace';

/** The form in which the server receives a course's roster. */
export async function loadRosterHashes(
  workspace: Workspace,
  courseId: string,
  sessionId: string,
): Promise<string[]> {
  const roster = await loadRoster(workspace, courseId);
  return mapWithoutBlocking(roster, ({ number }) => hashStudentNumber(sessionId, number));
}
