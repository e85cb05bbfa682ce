import type { RandomSource } from '../../src/domain/common/random';
import type { Course, Student } from '../../src/domain/course/records';
import type { LearningOutcome } from '../../src/domain/outcomes/records';
import type { AppServices } from '../../src/services/createAppServices';
import type { Workspace } from '../../src/services/workspace/createWorkspace';

export interface DemoStudent extends Student {
  /** From 0 to 1. Drives the student's exam, quiz and attendance records alike. */
  ability: number;
}

export interface DemoContext {
  services: AppServices;
  workspace: Workspace;
  random: RandomSource;
  /** `course.createdAt` is the first day of the term, which is now in its tenth week. */
  course: Course;
  students: DemoStudent[];
  /** Limits, derivatives, optimisation and integrals, in that order. */
  outcomes: LearningOutcome[];
}

export type DemoStep = (context: DemoContext) => Promise<void>;
