import type { Session } from '../backend/createSession';
import type { Workspace } from '../workspace/createWorkspace';

/** What the instructor's side of a live activity or an attendance session works with. */
export interface ClassroomServices {
  workspace: Workspace;
  session: Pick<Session, 'callEndpoint'>;
}
