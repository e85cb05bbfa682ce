import * as z from 'zod';
import { createRequiredTextSchema } from '../common/validation';

export const MAX_WEEK_COUNT = 16;
export const DEFAULT_WEEK_COUNT = 14;

/** `lastUsedWeek` is the highest week of the course's questions; the course cannot end before it. */
export function createCourseFormSchema(lastUsedWeek = 1) {
  return z.object({
    code: createRequiredTextSchema(20),
    name: createRequiredTextSchema(120),
    term: createRequiredTextSchema(40),
    weekCount: z
      .int('courses.form.weekCountRange')
      .min(1, 'courses.form.weekCountRange')
      .max(MAX_WEEK_COUNT, 'courses.form.weekCountRange')
      .refine(weekCount => weekCount >= lastUsedWeek, 'courses.form.weekInUse'),
  });
}

export type CourseFormValues = z.infer<ReturnType<typeof createCourseFormSchema>>;

/** Suggests the term that a course created at `timestamp` is likely to belong to. */
export function suggestTerm(timestamp: number): { season: 'spring' | 'autumn'; year: number } {
  const date = new Date(timestamp);
  return { season: date.getMonth() < 6 ? 'spring' : 'autumn', year: date.getFullYear() };
}
