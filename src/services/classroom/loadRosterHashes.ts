import { hashStudentNumber } from '../../domain/classroom/hashStudentNumber';
import { createYielder } from '../createYielder';
import { loadRoster } from '../roster/roster';
import type { Workspace } from '../workspace/createWorkspace';

/** The form in which the server receives a course's roster. */
export async function loadRosterHashes(
  workspace: Workspace,
  courseId: string,
  sessionId: string,
): Promise<string[]> {
  const yieldIfDue = createYielder();
  const hashes: string[] = [];
  for (const { number } of await loadRoster(workspace, courseId)) {
    hashes.push(hashStudentNumber(sessionId, number));
    await yieldIfDue();
  }
  return hashes;
}
