import { CourseScreen } from '../../screens/courses/CourseScreen';
import { EditCourseScreen } from '../../screens/courses/EditCourseScreen';
import { NewCourseScreen } from '../../screens/courses/NewCourseScreen';
import type { CourseParams } from '../params/courses';
import type { RouteTable } from './routeTable';

export const courseRoutes: RouteTable<CourseParams> = {
  NewCourse: { path: 'courses/new', screen: NewCourseScreen },
  Course: { path: 'courses/:courseId', screen: CourseScreen },
  EditCourse: { path: 'courses/:courseId/edit', screen: EditCourseScreen },
};
