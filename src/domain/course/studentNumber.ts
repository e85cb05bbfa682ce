import * as z from 'zod';

export const MAX_STUDENT_NUMBER_LENGTH = 12;

export const studentNumberSchema = z
  .string()
  .trim()
  .min(1, 'common.validation.required')
  .max(MAX_STUDENT_NUMBER_LENGTH, 'common.validation.studentNumberTooLong');

/** The form in which student numbers are compared everywhere. Leading zeros are significant. */
export function normalizeStudentNumber(studentNumber: string): string {
  return studentNumber.trim().toUpperCase();
}

export function isSameStudentNumber(first: string, second: string): boolean {
  return normalizeStudentNumber(first) === normalizeStudentNumber(second);
}
