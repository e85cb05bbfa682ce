import {
  type AttendanceRate,
  computeAttendanceRates,
} from '../../domain/attendance/attendanceRates';
import type { RecordKind } from '../../domain/workspace/recordKinds';
import type { RecordReader } from '../workspace/recordReader';
import { loadMarkedSessions, loadMinimumPercent } from './loadAttendance';

/** The kinds of record that `loadAttendanceRates` reads. */
export const ATTENDANCE_RATE_KINDS: RecordKind[] = [
  'attendanceSession',
  'attendanceManualMark',
  'attendanceMinimum',
  'student',
];

/** Returns each student's rate in the course, by normalized student number. */
export async function loadAttendanceRates(
  workspace: RecordReader,
  courseId: string,
): Promise<Map<string, AttendanceRate>> {
  const [sessions, students, minimumPercent] = await Promise.all([
    loadMarkedSessions(workspace, courseId),
    workspace.listRecords('student', { courseId }),
    loadMinimumPercent(workspace, courseId),
  ]);
  return computeAttendanceRates(sessions, students, minimumPercent);
}
