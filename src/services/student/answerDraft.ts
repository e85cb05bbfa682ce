import * as z from 'zod';
import { answersSchema, type Prompt } from '../../contract/liveSchemas';
import { createRange } from '../../domain/common/collections';
import { type RandomSource, shuffleItems } from '../../domain/common/random';
import type { Answer } from '../../domain/live/records';
import { defineStoredValue } from './storedValue';

const answerDraftSchema = z.object({
  sessionId: z.string(),
  /** Sent with every try at submitting, so that the server stores one response. */
  attemptId: z.string(),
  answers: answersSchema,
  /** Equal to the number of items on the review page. */
  pageIndex: z.int(),
});
export type AnswerDraft = z.infer<typeof answerDraftSchema>;

export const storedDraft = defineStoredValue('answerDraft', answerDraftSchema);

/** A ranking starts in a random order, so that the written order does not bias the answers. */
export function createInitialAnswers(prompts: readonly Prompt[], random: RandomSource): Answer[] {
  return prompts.map(({ type, options }) =>
    type === 'order' ? shuffleItems(createRange(options.length), random) : null,
  );
}
