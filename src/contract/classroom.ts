import * as z from 'zod';
import { MAX_ROSTER_SIZE, rosterEntrySchema } from '../domain/course/roster';
import { API_PREFIX, defineEndpoint } from './endpoint';
import { defineRefusal } from './refusal';

export const NOTICE_SOCKET_PATH = `${API_PREFIX}/socket`;
/** The only socket event. It has no payload: the listener fetches what changed over HTTP. */
export const NOTICE_EVENT = 'changed';

export const classroomRefusals = {
  unknownCode: defineRefusal('unknown-code', 404, {
    en: 'That code does not match anything. Check the screen in the room and try again.',
    tr: 'Bu kodla eşleşen bir şey yok. Sınıftaki ekrana bakıp yeniden deneyin.',
  }),
  tooManyGuesses: defineRefusal('too-many-guesses', 429, {
    en: 'Too many wrong codes. Scan the QR code instead, or wait a few minutes.',
    tr: 'Çok fazla yanlış kod girildi. Bunun yerine QR kodu tarayın ya da birkaç dakika bekleyin.',
  }),
  sessionClosed: defineRefusal('session-closed', 409, {
    en: 'This session has ended. If you missed it, tell your instructor.',
    tr: 'Bu oturum sona erdi. Kaçırdıysanız öğretim elemanına haber verin.',
  }),
  notOnRoster: defineRefusal('not-on-roster', 403, {
    en: 'Not on this course list',
    tr: 'Bu dersin listesinde yok',
  }),
  projectorLinkUnusable: defineRefusal('projector-link-unusable', 410, {
    en: 'This link has been used, stopped or has expired. Make a new one with “Show on another screen”.',
    tr: 'Bu bağlantı kullanılmış, durdurulmuş ya da süresi dolmuş. “Başka ekranda göster” ile yenisini oluşturun.',
  }),
};

const sessionKindSchema = z.enum(['live', 'attendance']);
export type SessionKind = z.infer<typeof sessionKindSchema>;

/** A PostgreSQL text column cannot hold NUL. */
function isStorableText(text: string): boolean {
  return !text.includes('\0');
}

function createStorableTextSchema(maxLength: number) {
  return z.string().max(maxLength).refine(isStorableText);
}

export const studentIdentitySchema = z.object({
  number: rosterEntrySchema.shape.number.refine(isStorableText),
  name: rosterEntrySchema.shape.name.refine(isStorableText),
});

export const sessionIdInput = z.object({ sessionId: z.uuid() });
const deviceIdSchema = z.string().regex(/^[\w-]{1,64}$/);

/** From hashStudentNumber. An empty list admits any number. */
const rosterHashesSchema = z.array(z.string().regex(/^[0-9a-f]{24}$/)).max(MAX_ROSTER_SIZE);
export const MAX_ROSTER_BODY_BYTES = 256 * 1024;

/** The input fields that opening a session of either kind has. */
export const openSessionInput = sessionIdInput.extend({
  courseId: createStorableTextSchema(64),
  title: createStorableTextSchema(200),
  rosterHashes: rosterHashesSchema,
});
export type OpenSessionInput = z.infer<typeof openSessionInput>;

const admissionSchema = z.object({
  kind: sessionKindSchema,
  sessionId: z.uuid(),
  title: z.string(),
  /** The bearer token for this one session. */
  token: z.string(),
});
export type Admission = z.infer<typeof admissionSchema>;

const sessionSummarySchema = z.object({
  id: z.uuid(),
  kind: sessionKindSchema,
  courseId: z.string(),
  endedAt: z.number().nullable(),
  copyConfirmedAt: z.number().nullable(),
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

const redeemCodeInput = z.object({ code: z.string().max(200), deviceId: deviceIdSchema });

const projectorStatusSchema = z.object({
  /** The code of a link that no browser has opened yet. */
  unusedCode: z.string().nullable(),
  screenCount: z.number(),
  noticeChannel: z.string(),
});

export const classroomEndpoints = {
  /** Exchanges a typed code or a QR token for a join token. */
  admitStudent: defineEndpoint({
    method: 'POST',
    path: '/classroom/admissions',
    access: 'public',
    input: redeemCodeInput,
    output: admissionSchema,
    refusals: [
      classroomRefusals.unknownCode,
      classroomRefusals.tooManyGuesses,
      classroomRefusals.sessionClosed,
    ],
  }),
  /** Binds a projector link to the first device that presents it. That device may repeat this. */
  admitProjector: defineEndpoint({
    method: 'POST',
    path: '/classroom/projectors',
    access: 'public',
    input: redeemCodeInput,
    output: admissionSchema,
    refusals: [classroomRefusals.projectorLinkUnusable],
  }),
  listSessions: defineEndpoint({
    method: 'GET',
    path: '/classroom/sessions',
    access: 'instructor',
    input: z.object({}),
    output: z.object({ sessions: z.array(sessionSummarySchema) }),
    refusals: [],
  }),
  replaceRoster: defineEndpoint({
    method: 'PUT',
    path: '/classroom/sessions/:sessionId/roster',
    access: 'instructor',
    input: sessionIdInput.extend({ rosterHashes: rosterHashesSchema }),
    output: z.object({}),
    refusals: [classroomRefusals.sessionClosed],
    maxBodyBytes: MAX_ROSTER_BODY_BYTES,
  }),
  /** Tells the server that a workspace holds an ended session's results. */
  confirmCopy: defineEndpoint({
    method: 'PUT',
    path: '/classroom/sessions/:sessionId/copy',
    access: 'instructor',
    input: sessionIdInput,
    output: z.object({}),
    refusals: [],
  }),
  deleteSession: defineEndpoint({
    method: 'DELETE',
    path: '/classroom/sessions/:sessionId',
    access: 'instructor',
    input: sessionIdInput,
    output: z.object({}),
    refusals: [],
  }),
  deleteAllSessions: defineEndpoint({
    method: 'DELETE',
    path: '/classroom/sessions',
    access: 'instructor',
    input: z.object({}),
    output: z.object({}),
    refusals: [],
  }),
  getProjectorStatus: defineEndpoint({
    method: 'GET',
    path: '/classroom/sessions/:sessionId/projectors',
    access: 'instructor',
    input: sessionIdInput,
    output: projectorStatusSchema,
    refusals: [],
  }),
  /** Returns the session's unused link when it has one. */
  createProjectorLink: defineEndpoint({
    method: 'POST',
    path: '/classroom/sessions/:sessionId/projectors',
    access: 'instructor',
    input: sessionIdInput,
    output: z.object({ code: z.string() }),
    refusals: [],
  }),
  revokeProjectorLinks: defineEndpoint({
    method: 'DELETE',
    path: '/classroom/sessions/:sessionId/projectors',
    access: 'instructor',
    input: sessionIdInput,
    output: z.object({}),
    refusals: [],
  }),
};
