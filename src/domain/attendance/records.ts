import type { CourseRecord } from '../workspace/record';

export interface AttendanceSession extends CourseRecord {
  week: number;
  startedAt: number;
  endedAt: number | null;
}

export interface AttendanceRecords {
  attendanceSession: AttendanceSession;
}
