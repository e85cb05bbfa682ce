import * as z from 'zod';
import { MEGABYTE } from '../domain/common/fileLimits';
import {
  classroomRefusals,
  openSessionInput,
  sessionIdInput,
  studentIdentitySchema,
} from './classroom';
import { defineEndpoint } from './endpoint';
import {
  activityMonitorSchema,
  answersSchema,
  projectorViewSchema,
  type Prompt,
  promptSchema,
  publishedActivitySchema,
  studentStatusSchema,
} from './liveSchemas';
import { defineRefusal } from './refusal';

export const liveRefusals = {
  activityLocked: defineRefusal('activity-locked', 409, {
    en: 'This activity has already started, so its questions and score visibility cannot change.',
    tr: 'Bu etkinlik başladığı için soruları ve puanların ne zaman görüneceği değiştirilemez.',
  }),
  activityFull: defineRefusal('activity-full', 429, {
    en: 'This activity cannot take more students. Tell your instructor.',
    tr: 'Bu etkinliğe daha fazla öğrenci katılamıyor. Öğretim elemanına haber verin.',
  }),
  numberUsed: defineRefusal('number-used', 409, {
    en: 'This student number has already submitted. Check the number, or ask your instructor to release it.',
    tr: 'Bu öğrenci numarasıyla zaten yanıt gönderilmiş. Numarayı kontrol edin ya da öğretim elemanından serbest bırakmasını isteyin.',
  }),
  deviceUsed: defineRefusal('device-used', 409, {
    en: 'This device has already submitted. Each student needs their own device.',
    tr: 'Bu cihazdan zaten yanıt gönderilmiş. Her öğrenci kendi cihazını kullanmalıdır.',
  }),
  notJoined: defineRefusal('not-joined', 409, {
    en: 'Enter your student number and name again to go on.',
    tr: 'Devam etmek için öğrenci numaranızı ve adınızı yeniden girin.',
  }),
};

export function listPromptPictureIds(prompts: readonly Prompt[]): string[] {
  const blocks = prompts.flatMap(({ stem, options }) =>
    [stem, ...options].flatMap(part => part.text),
  );
  return [...new Set(blocks.flatMap(block => (block.kind === 'picture' ? block.fileId : [])))];
}

const MAX_PICTURE_BODY_BYTES = 8 * MEGABYTE;
const pictureIdInput = z.object({ fileId: z.string().regex(/^[\w:-]{1,200}$/) });
const pictureSchema = z.object({ dataUri: z.string().regex(/^data:image\/(png|jpeg);base64,/) });

export const liveEndpoints = {
  /** A repeat with the same `activity` changes nothing; one with another is refused. */
  startActivity: defineEndpoint({
    method: 'PUT',
    path: '/live/activities/:sessionId',
    access: 'instructor',
    input: openSessionInput.extend({ activity: publishedActivitySchema }),
    output: activityMonitorSchema,
    refusals: [liveRefusals.activityLocked],
    maxBodyBytes: 5 * MEGABYTE,
  }),
  uploadPicture: defineEndpoint({
    method: 'PUT',
    path: '/live/activities/:sessionId/pictures/:fileId',
    access: 'instructor',
    input: sessionIdInput.extend({ ...pictureIdInput.shape, ...pictureSchema.shape }),
    output: z.object({}),
    refusals: [],
    maxBodyBytes: MAX_PICTURE_BODY_BYTES,
  }),
  monitorActivity: defineEndpoint({
    method: 'GET',
    path: '/live/activities/:sessionId',
    access: 'instructor',
    input: sessionIdInput,
    output: activityMonitorSchema,
    refusals: [],
  }),
  /** Deletes what was joined or submitted under `number`, so that it can be used again. */
  releaseNumber: defineEndpoint({
    method: 'POST',
    path: '/live/activities/:sessionId/releases',
    access: 'instructor',
    input: sessionIdInput.extend({ number: studentIdentitySchema.shape.number }),
    output: z.object({}),
    refusals: [classroomRefusals.sessionClosed],
  }),
  hideWords: defineEndpoint({
    method: 'PUT',
    path: '/live/activities/:sessionId/hidden-words',
    access: 'instructor',
    input: sessionIdInput.extend({ hiddenWords: z.array(z.string()) }),
    output: z.object({}),
    refusals: [],
  }),
  endActivity: defineEndpoint({
    method: 'POST',
    path: '/live/activities/:sessionId/end',
    access: 'instructor',
    input: sessionIdInput,
    output: activityMonitorSchema,
    refusals: [],
  }),
  getStudentStatus: defineEndpoint({
    method: 'GET',
    path: '/live/student',
    access: 'student',
    input: z.object({}),
    output: studentStatusSchema,
    refusals: [classroomRefusals.sessionClosed],
  }),
  joinActivity: defineEndpoint({
    method: 'PUT',
    path: '/live/student',
    access: 'student',
    input: studentIdentitySchema,
    output: studentStatusSchema.extend({ prompts: z.array(promptSchema) }),
    refusals: [
      classroomRefusals.sessionClosed,
      classroomRefusals.notOnRoster,
      liveRefusals.activityFull,
      liveRefusals.numberUsed,
      liveRefusals.deviceUsed,
    ],
  }),
  getPrompts: defineEndpoint({
    method: 'GET',
    path: '/live/student/prompts',
    access: 'student',
    input: z.object({}),
    output: z.object({ prompts: z.array(promptSchema) }),
    refusals: [liveRefusals.notJoined],
  }),
  getPicture: defineEndpoint({
    method: 'GET',
    path: '/live/student/pictures/:fileId',
    access: 'student',
    input: pictureIdInput,
    output: pictureSchema,
    refusals: [liveRefusals.notJoined],
  }),
  /** A retry with the same `attemptId` gets the first receipt, even after the end. */
  submitResponse: defineEndpoint({
    method: 'POST',
    path: '/live/student/response',
    access: 'student',
    input: z.object({ attemptId: z.uuid(), answers: answersSchema }),
    output: studentStatusSchema,
    refusals: [
      classroomRefusals.sessionClosed,
      liveRefusals.notJoined,
      liveRefusals.numberUsed,
      liveRefusals.deviceUsed,
    ],
  }),
  getProjectorView: defineEndpoint({
    method: 'GET',
    path: '/live/projector',
    access: 'projector',
    input: z.object({}),
    output: projectorViewSchema,
    refusals: [classroomRefusals.projectorLinkUnusable],
  }),
};
