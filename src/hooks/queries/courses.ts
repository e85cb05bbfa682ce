import type { CourseFormValues } from '../../domain/course/courseForm';
import type { RosterEntry } from '../../domain/course/roster';
import {
  createCourse,
  deleteCourse,
  getLastUsedWeek,
  listCourses,
  summarizeCourse,
  updateCourse,
} from '../../services/courses/courses';
import { listPendingWork } from '../../services/courses/listPendingWork';
import { GRADED_EXAM_KINDS } from '../../services/grading/loadGradedExam';
import { usePreference } from '../usePreference';
import { useWorkspaceAction } from './useWorkspaceAction';
import { useWorkspaceQuery } from './useWorkspaceQuery';

const courseKeys = {
  list: ['courses', 'list'],
  summaries: ['courses', 'summaries'],
  pendingWork: ['courses', 'pendingWork'],
  scannableExams: ['courses', 'scannableExams'],
  getDetailKey: (courseId: string) => ['courses', 'detail', courseId],
  getSummaryKey: (courseId: string) => ['courses', 'summary', courseId],
  getFormKey: (courseId: string) => ['courses', 'form', courseId],
};

export function useCourseList() {
  return useWorkspaceQuery({ key: courseKeys.list, kinds: ['course'], load: listCourses });
}

export function useCourse(courseId: string) {
  return useWorkspaceQuery({
    key: courseKeys.getDetailKey(courseId),
    kinds: ['course'],
    load: workspace => workspace.getRecord('course', courseId),
  });
}

/** The course that the Bank, Live and Reports tabs show: the last one chosen, or else the newest. */
export function useSelectedCourse() {
  const coursesQuery = useCourseList();
  const [selectedCourseId, selectCourse] = usePreference('selectedCourseId');
  const courses = coursesQuery.data ?? [];
  const course = courses.find(({ id }) => id === selectedCourseId) ?? courses.at(0) ?? null;
  return { coursesQuery, courses, course, selectCourse };
}

export function useCourseSummaries() {
  return useWorkspaceQuery({
    key: courseKeys.summaries,
    kinds: ['course', 'student', 'question', 'exam'],
    async load(workspace) {
      const courses = await listCourses(workspace);
      return Promise.all(courses.map(course => summarizeCourse(workspace, course)));
    },
  });
}

export function useCourseSummary(courseId: string) {
  return useWorkspaceQuery({
    key: courseKeys.getSummaryKey(courseId),
    kinds: ['course', 'student', 'question', 'exam'],
    async load(workspace) {
      const course = await workspace.getRecord('course', courseId);
      return course && summarizeCourse(workspace, course);
    },
  });
}

export function useCourseToEdit(courseId: string) {
  return useWorkspaceQuery({
    key: courseKeys.getFormKey(courseId),
    kinds: ['course', 'question'],
    async load(workspace) {
      const course = await workspace.getRecord('course', courseId);
      return course && { course, lastUsedWeek: await getLastUsedWeek(workspace, courseId) };
    },
  });
}

export function usePendingWork() {
  return useWorkspaceQuery({
    key: courseKeys.pendingWork,
    kinds: ['course', ...GRADED_EXAM_KINDS],
    load: listPendingWork,
  });
}

/** Generated exams of every course, latest date first. */
export function useScannableExams() {
  return useWorkspaceQuery({
    key: courseKeys.scannableExams,
    kinds: ['exam'],
    async load(workspace) {
      const exams = await workspace.listRecords('exam');
      return exams
        .filter(exam => exam.currentGenerationId !== null)
        .sort((first, second) => second.date.localeCompare(first.date));
    },
  });
}

export function useAssertCourseCapacity() {
  return useWorkspaceAction(workspace => workspace.assertCapacity('courses', 1));
}

export function useCreateCourse() {
  return useWorkspaceAction(
    (workspace, { values, roster }: { values: CourseFormValues; roster: RosterEntry[] }) =>
      createCourse(workspace, values, roster),
  );
}

export function useUpdateCourse() {
  return useWorkspaceAction(updateCourse);
}

export function useDeleteCourse() {
  return useWorkspaceAction(deleteCourse);
}
