import type { ComponentType } from 'react';
import type { Course } from '../../domain/course/records';

export const ExamsSegment: ComponentType<{ course: Course }> = () => null;
