import type { ComponentType } from 'react';
import type { Course } from '../../domain/course/records';

export const EvidenceSegment: ComponentType<{ course: Course }> = () => null;
