import * as z from 'zod';
import { LANGUAGES } from '../domain/common/language';
import { MAX_QUESTION_POINTS } from '../domain/common/points';
import {
  MAX_CHOICE_COUNT,
  MAX_ITEM_COUNT,
  MAX_SHORT_ANSWER_LENGTH,
  MAX_WORD_LENGTH,
  MAX_WORDS_PER_ANSWER,
} from '../domain/live/limits';
import { ACTIVITY_KINDS, ITEM_TYPES, SCORE_VISIBILITIES } from '../domain/live/records';
import { typesetTextSchema } from '../domain/richText/typesetText';

const optionIndexSchema = z
  .int()
  .min(0)
  .max(MAX_CHOICE_COUNT - 1);

export const answersSchema = z
  .array(
    z.union([
      optionIndexSchema,
      z.null(),
      z.string().max(MAX_SHORT_ANSWER_LENGTH),
      z.array(z.string().max(MAX_WORD_LENGTH)).max(MAX_WORDS_PER_ANSWER),
      z.array(optionIndexSchema).max(MAX_CHOICE_COUNT),
    ]),
  )
  .max(MAX_ITEM_COUNT);

/** `label` is `text` as one plain line, for charts and screen readers. */
const promptTextSchema = z.object({ text: typesetTextSchema, label: z.string() });

/** An item as a student sees it, without its key. */
export const promptSchema = z.object({
  type: z.enum(ITEM_TYPES),
  stem: promptTextSchema,
  options: z.array(promptTextSchema).max(MAX_CHOICE_COUNT),
});
export type Prompt = z.infer<typeof promptSchema>;

const answerRuleSchema = z.object({
  type: z.enum(ITEM_TYPES),
  optionCount: z.int().min(0).max(MAX_CHOICE_COUNT),
  correctOptionIndex: optionIndexSchema.nullable(),
  acceptedAnswers: z.array(z.string().max(1000)).max(100),
  points: z.int().min(0).max(MAX_QUESTION_POINTS),
});

export const activitySettingsSchema = z.object({
  kind: z.enum(ACTIVITY_KINDS),
  language: z.enum(LANGUAGES),
  scoreVisibility: z.enum(SCORE_VISIBILITIES),
});

export const publishedActivitySchema = activitySettingsSchema.extend({
  items: z
    .array(z.object({ prompt: promptSchema, rule: answerRuleSchema }))
    .min(1)
    .max(MAX_ITEM_COUNT),
});
export type PublishedActivity = z.infer<typeof publishedActivitySchema>;

/** What the instructor's screen and the projector both show while an activity runs. */
const joinInfoSchema = z.object({
  joinCode: z.string(),
  qrToken: z.string(),
  rosterSize: z.number(),
  noticeChannel: z.string(),
});

export const activityMonitorSchema = joinInfoSchema.extend({
  startedAt: z.number(),
  endedAt: z.number().nullable(),
  participants: z.array(
    z.object({
      number: z.string(),
      name: z.string(),
      submittedAt: z.number().nullable(),
      /** Null while scores are withheld. */
      points: z.number().nullable(),
      /** Null until a quiz ends. */
      answers: answersSchema.nullable(),
    }),
  ),
});
export type ActivityMonitor = z.infer<typeof activityMonitorSchema>;

export const studentStatusSchema = z.object({
  kind: z.enum(ACTIVITY_KINDS),
  hasEnded: z.boolean(),
  /** Null until this device joins, and after the instructor releases its number. */
  identity: z.object({ number: z.string(), name: z.string() }).nullable(),
  hasSubmitted: z.boolean(),
  /** Null while scores are withheld. */
  score: z.object({ points: z.number(), maxPoints: z.number() }).nullable(),
  standing: z
    .object({ rank: z.number(), responseCount: z.number(), averagePoints: z.number() })
    .nullable(),
  noticeChannel: z.string(),
});
export type StudentStatus = z.infer<typeof studentStatusSchema>;

const aggregateBase = z.object({ answeredCount: z.number() });
const aggregateSchema = z.discriminatedUnion('kind', [
  aggregateBase.extend({ kind: z.literal('choices'), counts: z.array(z.number()) }),
  aggregateBase.extend({
    kind: z.literal('words'),
    words: z.array(z.object({ text: z.string(), count: z.number() })),
  }),
  aggregateBase.extend({
    kind: z.literal('order'),
    entries: z.array(z.object({ optionIndex: z.number(), meanRank: z.number() })),
  }),
]);

export const projectorViewSchema = joinInfoSchema.extend({
  responseCount: z.number(),
  /** Set once a quiz has ended. It holds no student numbers. */
  leaderboard: z
    .object({
      leaders: z.array(z.object({ rank: z.number(), name: z.string(), points: z.number() })),
      averagePoints: z.number().nullable(),
      maxPoints: z.number(),
    })
    .nullable(),
  /** Set once an activity of another kind has ended. */
  itemResults: z.array(z.object({ prompt: promptSchema, aggregate: aggregateSchema })).nullable(),
});
export type ProjectorView = z.infer<typeof projectorViewSchema>;
