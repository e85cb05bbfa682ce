import type { ComponentType } from 'react';
import type { Course } from '../../domain/course/records';

export const AttendanceSegment: ComponentType<{ course: Course }> = () => null;
