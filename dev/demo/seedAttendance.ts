import { toQrMarks } from '../../src/domain/attendance/toQrMarks';
import { createRange } from '../../src/domain/common/collections';
import { DAY_MS, MINUTE_MS } from '../../src/domain/common/time';
import { setManualMarks } from '../../src/services/attendance/manualMarks';
import type { DemoStep, DemoStudent } from './demoContext';

const WEEK_COUNT = 9;
const LECTURE_HOUR = 10;
const IRREGULAR_STUDENT_COUNT = 4;
const SESSION_DURATION_MS = 3 * MINUTE_MS;
const REFUSED_ATTEMPT_WEEK = 7;

export const seedAttendance: DemoStep = async ({ workspace, course, students, random }) => {
  const irregularStudents = [...students]
    .sort((first, second) => first.ability - second.ability)
    .slice(0, IRREGULAR_STUDENT_COUNT);
  const getAttendanceProbability = (student: DemoStudent, week: number) =>
    irregularStudents.includes(student) ? 0.8 - 0.07 * week : 0.87 + 0.07 * student.ability;

  for (const week of createRange(WEEK_COUNT, 1)) {
    const startedAt = new Date(course.createdAt + (7 * (week - 1) + 1) * DAY_MS).setHours(
      LECTURE_HOUR,
      5,
      0,
      0,
    );
    const attendees = students.filter(
      student => random() < getAttendanceProbability(student, week),
    );
    const absentees = students.filter(
      student => !attendees.includes(student) && !irregularStudents.includes(student),
    );
    const marks = attendees.map(({ number, name }, index) => ({
      number,
      name,
      markedAt: startedAt + Math.round(random() * SESSION_DURATION_MS),
      refusedNumbers:
        week === REFUSED_ATTEMPT_WEEK && index === attendees.length - 1
          ? absentees.slice(-1).map(absentee => absentee.number)
          : [],
    }));
    const session = {
      id: workspace.createId(),
      courseId: course.id,
      week,
      startedAt,
      endedAt: startedAt + SESSION_DURATION_MS,
      marks: toQrMarks(marks),
    };
    await workspace.runTransaction(transaction =>
      transaction.putRecord('attendanceSession', session),
    );
    const status = week % 2 === 0 ? 'excused' : 'present';
    await setManualMarks(workspace, { session, students: absentees.slice(0, 1), status });
  }
};
