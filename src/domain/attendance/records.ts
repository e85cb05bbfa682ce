import type { CourseRecord } from '../workspace/record';

export type AttendanceStatus = 'present' | 'absent' | 'excused';

export interface AttendanceMark {
  studentNumber: string;
  status: AttendanceStatus;
  source: 'qr' | 'manual';
  markedAt: number;
}

export interface AttendanceSession extends CourseRecord {
  week: number;
  startedAt: number;
  endedAt: number | null;
  /** At most one for each student. A student without one is absent. */
  marks: AttendanceMark[];
}

export interface AttendanceRecords {
  attendanceSession: AttendanceSession;
}
