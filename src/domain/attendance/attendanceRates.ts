import { indexBy } from '../common/collections';
import type { Student } from '../course/records';
import { normalizeStudentNumber } from '../course/studentNumber';
import type { AttendanceSession } from './records';

export interface AttendanceRate {
  presentCount: number;
  /** Ended sessions, less those excused and those missed before the student joined. */
  sessionCount: number;
  /** Null while no session counts for the student. */
  ratio: number | null;
}

/** Returns the rate of each of `students`, by normalized student number. */
export function computeAttendanceRates(
  sessions: readonly AttendanceSession[],
  students: readonly Student[],
): Map<string, AttendanceRate> {
  const endedSessions = sessions
    .filter(session => session.endedAt !== null)
    .map(({ startedAt, marks }) => ({
      startedAt,
      marksByNumber: indexBy(marks, mark => normalizeStudentNumber(mark.studentNumber)),
    }));

  return new Map(
    students.map(student => {
      const studentNumber = normalizeStudentNumber(student.number);
      let presentCount = 0;
      let sessionCount = 0;
      for (const { startedAt, marksByNumber } of endedSessions) {
        const unmarkedStatus = startedAt < student.addedAt ? 'excused' : 'absent';
        const status = marksByNumber.get(studentNumber)?.status ?? unmarkedStatus;
        if (status !== 'excused') sessionCount++;
        if (status === 'present') presentCount++;
      }
      const ratio = sessionCount > 0 ? presentCount / sessionCount : null;
      return [studentNumber, { presentCount, sessionCount, ratio }];
    }),
  );
}
