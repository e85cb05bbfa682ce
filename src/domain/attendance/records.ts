import type { CourseRecord } from '../workspace/record';

export const ATTENDANCE_STATUSES = ['present', 'absent', 'excused'] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

export interface AttendanceMark {
  studentNumber: string;
  /** Shown for a student who is not on the roster. */
  name: string;
  status: AttendanceStatus;
  source: 'qr' | 'manual';
  markedAt: number;
  /** The number that the server has for a QR mark, when it has since been corrected. */
  enteredNumber?: string;
  /** Other numbers that the device of a QR mark tried afterwards. */
  refusedNumbers?: string[];
}

export interface AttendanceSession extends CourseRecord {
  week: number;
  startedAt: number;
  /** Equals `startedAt` for a session that was taken by hand. */
  endedAt: number | null;
  /** The QR marks, copied from the server when the session ends. */
  marks: AttendanceMark[];
}

/** A record of its own, so that marking on one device and ending on another is no sync conflict. */
export interface ManualMark extends CourseRecord, AttendanceMark {
  sessionId: string;
}

/** Has the id of its course. */
interface AttendanceMinimum extends CourseRecord {
  percent: number;
}

export interface AttendanceRecords {
  attendanceSession: AttendanceSession;
  attendanceManualMark: ManualMark;
  attendanceMinimum: AttendanceMinimum;
}
