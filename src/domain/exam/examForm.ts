import * as z from 'zod';
import { areValidPoints, MAX_TOPIC_LENGTH } from '../bank/questionRules';
import { parsePoints } from '../common/points';
import { createRequiredTextSchema, createTextSchema } from '../common/validation';
import { BOOKLET_LETTERS } from './records';

export const examDetailsSchema = z.object({
  name: createRequiredTextSchema(80),
  date: z.iso.date('common.validation.required'),
  bookletCount: z.int().min(1).max(BOOKLET_LETTERS.length),
});

export type ExamDetails = z.infer<typeof examDetailsSchema>;

/** Typed points, such as "2.5". */
export const pointsTextSchema = z
  .string()
  .transform(text => parsePoints(text) ?? 0)
  .refine(areValidPoints, 'exams.form.invalidPoints');

export const itemFormSchema = z.object({
  points: pointsTextSchema,
  /** The item's number in booklet A. */
  number: z.int().min(1),
  keepOptionOrder: z.boolean(),
  topic: createTextSchema(MAX_TOPIC_LENGTH),
  outcomeIds: z.array(z.string()),
});

export const POINTS_MODES = ['each', 'total'] as const;

/** A total must leave at least one hundredth of a point for each of `itemCount` items. */
export function createPointsFormSchema(itemCount: number) {
  return z
    .object({ mode: z.enum(POINTS_MODES), points: pointsTextSchema })
    .refine(({ mode, points }) => mode === 'each' || points >= itemCount, {
      path: ['points'],
      message: 'exams.form.totalTooSmall',
    });
}

export const paperFormSchema = z.object({
  durationMinutes: z
    .string()
    .trim()
    .regex(/^([1-9]\d{0,2})?$/, 'exams.layout.invalidDuration')
    .transform(text => (text === '' ? null : Number(text))),
  instructions: createTextSchema(2000),
  columnCount: z.literal([1, 2]),
});
