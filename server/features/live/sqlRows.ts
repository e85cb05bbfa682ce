import * as z from 'zod';
import { activitySettingsSchema, type Prompt } from '../../../src/contract/liveSchemas';
import type { AnswerRule } from '../../../src/domain/live/answerRules';
import type { Answer } from '../../../src/domain/live/records';
import { timestampColumn } from '../classroom/sqlColumns';
import type { Participant } from './store';

/** The entries were validated on the way in, and every student's request reads them again. */
const createJsonListColumn = <Entry>() => z.custom<Entry[]>(Array.isArray);

export const RULES_COLUMNS = `activity.kind, activity.language, activity.rules,
  activity.score_visibility AS "scoreVisibility"`;

export const rulesRow = activitySettingsSchema.extend({
  rules: createJsonListColumn<AnswerRule>(),
});

export const promptsRow = z.object({ prompts: createJsonListColumn<Prompt>() });

export const PARTICIPANT_COLUMNS = `device_id AS "deviceId", student_number AS number, name, rank,
  attempt_id AS "attemptId", answers, points,
  submitted_at AS "submittedAt"`;

const submissionRow = z.object({
  attemptId: z.string(),
  answers: createJsonListColumn<Answer>(),
  points: z.number(),
  submittedAt: timestampColumn,
});

export const participantRow = z
  .looseObject({
    deviceId: z.string(),
    number: z.string(),
    name: z.string(),
    rank: z.number().nullable(),
  })
  .transform(({ deviceId, number, name, rank, ...columns }): Participant => ({
    deviceId,
    number,
    name,
    rank,
    submission: columns.submittedAt === null ? null : submissionRow.parse(columns),
  }));
