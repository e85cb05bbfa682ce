import * as z from 'zod';
import { createRequiredTextSchema } from '../common/validation';
import { BOOKLET_LETTERS } from './records';

export const examDetailsSchema = z.object({
  name: createRequiredTextSchema(80),
  date: z.iso.date('common.validation.required'),
  bookletCount: z.int().min(1).max(BOOKLET_LETTERS.length),
});

export type ExamDetails = z.infer<typeof examDetailsSchema>;
