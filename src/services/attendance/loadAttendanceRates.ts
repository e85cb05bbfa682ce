import {
  type AttendanceRate,
  computeAttendanceRates,
} from '../../domain/attendance/attendanceRates';
import type { RecordKind } from '../../domain/workspace/recordKinds';
import type { RecordReader } from '../workspace/recordReader';

/** The kinds of record that `loadAttendanceRates` reads. */
export const ATTENDANCE_RATE_KINDS: RecordKind[] = ['attendanceSession', 'student'];

/** Returns each student's rate in the course, by normalized student number. */
export async function loadAttendanceRates(
  workspace: RecordReader,
  courseId: string,
): Promise<Map<string, AttendanceRate>> {
  const [sessions, students] = await Promise.all([
    workspace.listRecords('attendanceSession', { courseId }),
    workspace.listRecords('student', { courseId }),
  ]);
  return computeAttendanceRates(sessions, students);
}
