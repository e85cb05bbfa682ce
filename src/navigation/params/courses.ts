export const COURSE_SEGMENTS = ['outcomes', 'exams', 'attendance', 'evidence'] as const;
type CourseSegment = (typeof COURSE_SEGMENTS)[number];

export type CourseParams = {
  NewCourse: undefined;
  EditCourse: { courseId: string };
  Course: { courseId: string; segment?: CourseSegment };
};
