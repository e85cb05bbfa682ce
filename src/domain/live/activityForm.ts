import * as z from 'zod';
import { findOptionTextIssues, MAX_STEM_LENGTH } from '../bank/questionRules';
import type { QuestionContent } from '../bank/records';
import { createRange } from '../common/collections';
import { LANGUAGES } from '../common/language';
import { type RandomSource, shuffleItems } from '../common/random';
import { createRequiredTextSchema } from '../common/validation';
import { MAX_TITLE_LENGTH } from './limits';
import {
  ACTIVITY_KINDS,
  type ActivityDefinition,
  type ActivityItem,
  type ActivityKind,
  ITEM_TYPES,
  SCORE_VISIBILITIES,
} from './records';

const BLANK_ITEMS = {
  poll: { type: 'mc', options: ['', ''] },
  cloud: { type: 'words', options: [] },
  ranking: { type: 'order', options: ['', '', ''] },
} satisfies Record<string, Partial<ActivityItem>>;

export type UnscoredKind = Exclude<ActivityKind, 'quiz'>;

const itemFormSchema = z
  .object({
    type: z.enum(ITEM_TYPES),
    stem: createRequiredTextSchema(MAX_STEM_LENGTH),
    options: z.array(z.object({ text: z.string().trim() })).superRefine((options, context) => {
      for (const { cause, index = 0 } of findOptionTextIssues(options.map(({ text }) => text))) {
        context.addIssue({
          code: 'custom',
          message: `bank.issues.${cause}`,
          path: [index, 'text'],
        });
      }
    }),
    correctOptionIndex: z.int().nullable(),
    acceptedAnswers: z.array(z.string()),
    points: z.int(),
  })
  .transform((item): ActivityItem => ({ ...item, options: item.options.map(({ text }) => text) }));

export const activityFormSchema = z.object({
  kind: z.enum(ACTIVITY_KINDS),
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  language: z.enum(LANGUAGES),
  scoreVisibility: z.enum(SCORE_VISIBILITIES),
  items: z.array(itemFormSchema).min(1, 'live.editor.noQuestions'),
});

export type ActivityFormValues = z.input<typeof activityFormSchema>;
type ItemFormValues = z.input<typeof itemFormSchema>;

export function toItemFormValues(item: ActivityItem): ItemFormValues {
  const { type, stem, correctOptionIndex, acceptedAnswers, points } = item;
  const options = item.options.map(text => ({ text }));
  return { type, stem, options, correctOptionIndex, acceptedAnswers, points };
}

export function fromItemFormValues(values: ItemFormValues): ActivityItem {
  return itemFormSchema.parse(values);
}

export function toActivityFormValues(definition: ActivityDefinition): ActivityFormValues {
  const { kind, title, language, scoreVisibility, items } = definition;
  return { kind, title, language, scoreVisibility, items: items.map(toItemFormValues) };
}

export function createBlankItem(kind: UnscoredKind): ActivityItem {
  return {
    ...BLANK_ITEMS[kind],
    stem: '',
    correctOptionIndex: null,
    acceptedAnswers: [],
    points: 0,
  };
}

/** Imported banks often have every key on one letter, so a picked question is shuffled once. */
export function shuffleOptions(question: QuestionContent, random: RandomSource): QuestionContent {
  if (question.type !== 'mc' || question.keepOptionOrder) return question;
  const order = shuffleItems(createRange(question.options.length), random);
  return {
    ...question,
    options: order.map(index => question.options[index]),
    correctOptionIndex: order.findIndex(index => index === question.correctOptionIndex),
  };
}
