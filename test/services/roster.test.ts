import { expect, test } from 'vitest';
import { createManualSession } from '../../src/services/attendance/editAttendance';
import { loadAttendanceRates } from '../../src/services/attendance/loadAttendanceRates';
import { loadGradedExam } from '../../src/services/grading/loadGradedExam';
import { correctStudent } from '../../src/services/roster/correctStudent';
import {
  addStudent,
  importRoster,
  loadRoster,
  removeStudent,
} from '../../src/services/roster/roster';
import type { Workspace } from '../../src/services/workspace/createWorkspace';
import { COURSE_ID, EXAM_ID } from '../support/buildRecords';
import { createAssessedCourse } from '../support/createAssessedCourse';
import { createTestWorkspace } from '../support/createTestWorkspace';

const CORRECTED_ENTRY = { number: '90009', name: 'Mira Tolland' };

async function loadRosterNumbers(workspace: Workspace) {
  return (await loadRoster(workspace, COURSE_ID)).map(student => student.number);
}

async function loadPointsByStudent(workspace: Workspace) {
  const { gradedResults } = (await loadGradedExam(workspace, EXAM_ID))!;
  return Object.fromEntries(
    gradedResults.map(({ student, score }) => [student?.number, score.points]),
  );
}

test('importing again replaces the roster', async () => {
  const { workspace, students } = await createAssessedCourse();
  await importRoster(workspace, COURSE_ID, [students[1], { number: '90004', name: 'Yuki Mori' }]);
  expect(await loadRosterNumbers(workspace)).toEqual(['90002', '90004']);
});

test('students who leave keep their results', async () => {
  const { workspace, students } = await createAssessedCourse();
  await importRoster(workspace, COURSE_ID, [students[1]]);
  expect(await loadPointsByStudent(workspace)).toEqual({ 90001: 300, 90002: 200, 90003: 0 });
});

test('a removed student can be added again', async () => {
  const { workspace, students } = await createAssessedCourse();
  await removeStudent(workspace, students[0]);
  await addStudent(workspace, COURSE_ID, students[0]);
  expect(await loadRosterNumbers(workspace)).toEqual(['90001', '90002', '90003']);
});

test('a session held while a student was off the roster does not count against them', async () => {
  const { workspace, clock } = await createTestWorkspace();
  await importRoster(workspace, COURSE_ID, [CORRECTED_ENTRY]);
  await importRoster(workspace, COURSE_ID, []);
  clock.advanceBy(1000);
  await createManualSession(workspace, { courseId: COURSE_ID, week: 1 });
  clock.advanceBy(1000);
  await addStudent(workspace, COURSE_ID, CORRECTED_ENTRY);
  const rates = await loadAttendanceRates(workspace, COURSE_ID);
  expect(rates.get(CORRECTED_ENTRY.number)?.sessionCount).toBe(0);
});

test('a corrected number takes its results along', async () => {
  const { workspace, students } = await createAssessedCourse();
  await correctStudent(workspace, students[0], CORRECTED_ENTRY);
  expect(await loadPointsByStudent(workspace)).toEqual({ 90009: 300, 90002: 200, 90003: 0 });
});

test('a corrected number takes its attendance along', async () => {
  const { workspace, students } = await createAssessedCourse();
  await workspace.runTransaction(transaction =>
    transaction.putRecord('attendanceSession', {
      id: 'session',
      courseId: COURSE_ID,
      week: 1,
      startedAt: 1,
      endedAt: 2,
      marks: [
        { studentNumber: '90001', name: 'Mira', status: 'present', source: 'qr', markedAt: 1 },
      ],
    }),
  );
  await correctStudent(workspace, students[0], CORRECTED_ENTRY);
  expect((await loadAttendanceRates(workspace, COURSE_ID)).get('90009')?.ratio).toBe(1);
});

test('a corrected number takes its live responses along', async () => {
  const { workspace, students } = await createAssessedCourse();
  const response = { number: '90001', name: 'Mira', submittedAt: 2, answers: [0] };
  await workspace.runTransaction(transaction =>
    transaction.putRecord('liveResult', {
      id: 'quiz',
      courseId: COURSE_ID,
      startedAt: 1,
      responses: [response],
      absentees: [],
      rosterCount: 3,
    }),
  );
  await correctStudent(workspace, students[0], CORRECTED_ENTRY);
  expect(await workspace.getRecord('liveResult', 'quiz')).toMatchObject({
    responses: [{ ...response, number: '90009' }],
  });
});

test('a classmate’s number is refused, and nothing changes', async () => {
  const { workspace, students } = await createAssessedCourse();
  const rosterBefore = await loadRoster(workspace, COURSE_ID);
  await expect(
    correctStudent(workspace, students[0], { number: '90002', name: 'Mira' }),
  ).rejects.toMatchObject({ messageKey: 'roster.numberInUse' });
  expect(await loadRoster(workspace, COURSE_ID)).toEqual(rosterBefore);
});

test('the number of a student who left is refused', async () => {
  const { workspace, students } = await createAssessedCourse();
  await removeStudent(workspace, students[1]);
  await expect(correctStudent(workspace, students[0], students[1])).rejects.toMatchObject({
    messageKey: 'roster.numberOfFormerStudent',
  });
});
