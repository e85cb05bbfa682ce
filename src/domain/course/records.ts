import type { CourseRecord, WorkspaceRecord } from '../workspace/record';

export interface Course extends WorkspaceRecord {
  code: string;
  name: string;
  term: string;
  weekCount: number;
  createdAt: number;
}

export interface Student extends CourseRecord {
  number: string;
  name: string;
  /** Attendance sessions before this time do not count against the student. */
  addedAt: number;
  /** A student who leaves the roster is kept, so that earlier results still have a name. */
  leftAt: number | null;
  /** Periods off the roster, during which the student could not mark attendance. */
  rosterGaps?: { leftAt: number; returnedAt: number }[];
}

export interface CourseRecords {
  course: Course;
  student: Student;
}
