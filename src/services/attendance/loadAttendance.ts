import { applyManualMarks, type MarkedSession } from '../../domain/attendance/markedSession';
import type { AttendanceSession, ManualMark } from '../../domain/attendance/records';
import {
  buildRegister,
  DEFAULT_MINIMUM_PERCENT,
  type Register,
} from '../../domain/attendance/register';
import type { NumberCorrection } from '../../domain/classroom/records';
import type { Course, Student } from '../../domain/course/records';
import { listNumberCorrections } from '../classroom/numberCorrections';
import { loadRoster } from '../roster/roster';
import type { Workspace } from '../workspace/createWorkspace';
import type { RecordReader } from '../workspace/recordReader';

export interface CourseAttendance {
  course: Course;
  roster: Student[];
  /** Open ones too, oldest first. */
  sessions: MarkedSession[];
  register: Register;
}

export interface SessionDetail {
  course: Course;
  roster: Student[];
  session: AttendanceSession;
  manualMarks: ManualMark[];
  numberCorrections: NumberCorrection[];
}

export async function loadMarkedSessions(
  workspace: RecordReader,
  courseId: string,
): Promise<MarkedSession[]> {
  const [sessions, manualMarks] = await Promise.all([
    workspace.listRecords('attendanceSession', { courseId }),
    workspace.listRecords('attendanceManualMark', { courseId }),
  ]);
  return applyManualMarks(sessions, manualMarks);
}

export async function loadMinimumPercent(
  workspace: RecordReader,
  courseId: string,
): Promise<number> {
  const minimum = await workspace.getRecord('attendanceMinimum', courseId);
  return minimum?.percent ?? DEFAULT_MINIMUM_PERCENT;
}

export async function listManualMarks(
  workspace: RecordReader,
  { id, courseId }: AttendanceSession,
): Promise<ManualMark[]> {
  const marks = await workspace.listRecords('attendanceManualMark', { courseId });
  return marks.filter(mark => mark.sessionId === id);
}

export async function loadCourseAttendance(
  workspace: Workspace,
  courseId: string,
): Promise<CourseAttendance | null> {
  const [course, roster, sessions, minimumPercent] = await Promise.all([
    workspace.getRecord('course', courseId),
    loadRoster(workspace, courseId),
    loadMarkedSessions(workspace, courseId),
    loadMinimumPercent(workspace, courseId),
  ]);
  if (!course) return null;
  const register = buildRegister(sessions, roster, minimumPercent);
  return { course, roster, sessions, register };
}

export async function loadSessionDetail(
  workspace: Workspace,
  sessionId: string,
): Promise<SessionDetail | null> {
  const session = await workspace.getRecord('attendanceSession', sessionId);
  if (!session) return null;
  const [course, roster, manualMarks, numberCorrections] = await Promise.all([
    workspace.getRecord('course', session.courseId),
    loadRoster(workspace, session.courseId),
    listManualMarks(workspace, session),
    listNumberCorrections(workspace, session.courseId),
  ]);
  return course && { course, roster, session, manualMarks, numberCorrections };
}
