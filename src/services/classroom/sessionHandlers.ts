import type { SessionKind } from '../../contract/classroom';
import type { RecordKind } from '../../domain/workspace/recordKinds';
import { refreshSession } from '../attendance/runSession';
import { copyActivityResults } from '../live/copyActivityResults';
import type { ClassroomServices } from './classroomServices';

interface SessionHandler {
  /** The workspace record that has the session's id. Deleting it deletes the session. */
  recordKind: RecordKind;
  /** Fetches an ended session and stores it in the workspace. Must be safe to repeat. */
  copyResults(services: ClassroomServices, sessionId: string): Promise<unknown>;
}

export const SESSION_HANDLERS: Record<SessionKind, SessionHandler> = {
  live: { recordKind: 'liveActivity', copyResults: copyActivityResults },
  attendance: { recordKind: 'attendanceSession', copyResults: refreshSession },
};
