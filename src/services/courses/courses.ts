import type { CourseFormValues } from '../../domain/course/courseForm';
import type { Course } from '../../domain/course/records';
import type { RosterEntry } from '../../domain/course/roster';
import { replaceRoster } from '../roster/roster';
import type { Workspace } from '../workspace/createWorkspace';

export interface CourseSummary {
  course: Course;
  studentCount: number;
  questionCount: number;
  examCount: number;
}

/** Lists courses, newest first. */
export async function listCourses(workspace: Workspace): Promise<Course[]> {
  const courses = await workspace.listRecords('course');
  return courses.sort((first, second) => second.createdAt - first.createdAt);
}

export async function summarizeCourse(
  workspace: Workspace,
  course: Course,
): Promise<CourseSummary> {
  const filter = { courseId: course.id };
  const [students, questionCount, examCount] = await Promise.all([
    workspace.listRecords('student', filter),
    workspace.countRecords('question', filter),
    workspace.countRecords('exam', filter),
  ]);
  const studentCount = students.filter(student => student.leftAt === null).length;
  return { course, studentCount, questionCount, examCount };
}

export async function getLastUsedWeek(workspace: Workspace, courseId: string): Promise<number> {
  const questions = await workspace.listRecords('question', { courseId });
  return questions.reduce((lastWeek, question) => Math.max(lastWeek, question.week), 1);
}

/** Creates the course and its roster in one transaction, and returns the course's id. */
export function createCourse(
  workspace: Workspace,
  values: CourseFormValues,
  roster: readonly RosterEntry[] = [],
): Promise<string> {
  return workspace.runTransaction(async transaction => {
    const id = workspace.createId();
    transaction.putRecord('course', { ...values, id, createdAt: workspace.clock.now() });
    await replaceRoster(workspace, transaction, id, roster);
    return id;
  });
}

export function updateCourse(workspace: Workspace, course: Course): Promise<void> {
  return workspace.runTransaction(transaction => transaction.putRecord('course', course));
}

export function deleteCourse(workspace: Workspace, courseId: string): Promise<void> {
  return workspace.runTransaction(transaction => transaction.deleteCourse(courseId));
}
