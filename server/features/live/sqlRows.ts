import * as z from 'zod';
import { activitySettingsSchema, type Prompt } from '../../../src/contract/liveSchemas';
import type { AnswerRule } from '../../../src/domain/live/answerRules';
import type { Answer } from '../../../src/domain/live/records';

/** The entries were validated on the way in, and every student's request reads them again. */
const createJsonListColumn = <Entry>() => z.custom<Entry[]>(Array.isArray);

export const RULES_COLUMNS = `activity.kind, activity.language, activity.rules,
  activity.score_visibility AS "scoreVisibility"`;

export const rulesRow = activitySettingsSchema.extend({
  rules: createJsonListColumn<AnswerRule>(),
});

export const promptsRow = z.object({ prompts: createJsonListColumn<Prompt>() });

export const PARTICIPANT_COLUMNS = `device_id AS "deviceId", student_number AS number, name, rank,
  CASE WHEN submitted_at IS NOT NULL THEN json_build_object(
    'attemptId', attempt_id, 'answers', answers, 'points', points,
    'submittedAt', round(1000 * extract(epoch FROM submitted_at))
  ) END AS submission`;

export const participantRow = z.object({
  deviceId: z.string(),
  number: z.string(),
  name: z.string(),
  rank: z.number().nullable(),
  submission: z
    .object({
      attemptId: z.string(),
      answers: createJsonListColumn<Answer>(),
      points: z.number(),
      submittedAt: z.number(),
    })
    .nullable(),
});
