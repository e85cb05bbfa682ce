import * as z from 'zod';
import {
  classroomRefusals,
  MAX_ROSTER_BODY_BYTES,
  openSessionInput,
  sessionIdInput,
  studentIdentitySchema,
} from './classroom';
import { defineEndpoint } from './endpoint';
import { defineRefusal } from './refusal';

export const attendanceRefusals = {
  /** Returned by classroomEndpoints.admitStudent. */
  codeExpired: defineRefusal('attendance-code-expired', 410, {
    en: 'This code has expired. Scan the one that is on the screen now.',
    tr: 'Bu kodun süresi doldu. Şu anda ekranda olan kodu tarayın.',
  }),
  deviceMarked: defineRefusal('device-marked', 409, {
    en: 'Attendance is already marked from this device. Each student needs their own device.',
    tr: 'Bu cihazdan zaten yoklama verilmiş. Her öğrenci kendi cihazını kullanmalıdır.',
  }),
  numberMarked: defineRefusal('number-marked', 409, {
    en: 'This student number is already marked. If that was not you, tell your instructor.',
    tr: 'Bu öğrenci numarasıyla zaten yoklama verilmiş. Siz vermediyseniz öğretim elemanına haber verin.',
  }),
};

const rotatingCodeSchema = z.object({
  windowIndex: z.number(),
  qrToken: z.string(),
  joinCode: z.string(),
});
export type RotatingCode = z.infer<typeof rotatingCodeSchema>;

const displaySchema = z.object({
  serverTime: z.number(),
  /** The current window's code and the next few. Empty once the session has ended. */
  codes: z.array(rotatingCodeSchema),
  endedAt: z.number().nullable(),
  noticeChannel: z.string(),
});
export type AttendanceDisplay = z.infer<typeof displaySchema>;

const receiptSchema = z.object({ number: z.string(), name: z.string(), markedAt: z.number() });
export type MarkReceipt = z.infer<typeof receiptSchema>;

const monitorSchema = displaySchema.extend({
  /** `refusedNumbers` are other numbers that the same device tried afterwards. */
  marks: z.array(receiptSchema.extend({ refusedNumbers: z.array(z.string()) })),
  /** Devices that have opened the form, hold a valid join token and have not marked. */
  typingCount: z.number(),
});
export type AttendanceMonitor = z.infer<typeof monitorSchema>;

export const attendanceEndpoints = {
  /** A repeat returns the session that the first call opened. */
  openSession: defineEndpoint({
    method: 'PUT',
    path: '/attendance/sessions/:sessionId',
    access: 'instructor',
    input: openSessionInput,
    output: monitorSchema,
    refusals: [],
    maxBodyBytes: MAX_ROSTER_BODY_BYTES,
  }),
  monitorSession: defineEndpoint({
    method: 'GET',
    path: '/attendance/sessions/:sessionId',
    access: 'instructor',
    input: sessionIdInput,
    output: monitorSchema,
    refusals: [],
  }),
  /** Deletes a number's mark, so that both the number and its device can mark again. */
  releaseNumber: defineEndpoint({
    method: 'POST',
    path: '/attendance/sessions/:sessionId/releases',
    access: 'instructor',
    input: sessionIdInput.extend({ number: studentIdentitySchema.shape.number }),
    output: z.object({}),
    refusals: [classroomRefusals.sessionClosed],
  }),
  endSession: defineEndpoint({
    method: 'POST',
    path: '/attendance/sessions/:sessionId/end',
    access: 'instructor',
    input: sessionIdInput,
    output: monitorSchema,
    refusals: [],
  }),
  getProjectorView: defineEndpoint({
    method: 'GET',
    path: '/attendance/projector',
    access: 'projector',
    input: z.object({}),
    output: displaySchema.extend({ markCount: z.number() }),
    refusals: [classroomRefusals.projectorLinkUnusable],
  }),
  /** Counts the device as typing. */
  openForm: defineEndpoint({
    method: 'PUT',
    path: '/attendance/form',
    access: 'student',
    input: z.object({}),
    output: z.object({}),
    refusals: [classroomRefusals.sessionClosed, attendanceRefusals.deviceMarked],
  }),
  /** A repeat with the same `attemptId` gets the first receipt. */
  submitMark: defineEndpoint({
    method: 'POST',
    path: '/attendance/marks',
    access: 'student',
    input: studentIdentitySchema.extend({ attemptId: z.uuid() }),
    output: receiptSchema,
    refusals: [
      classroomRefusals.sessionClosed,
      classroomRefusals.notOnRoster,
      attendanceRefusals.deviceMarked,
      attendanceRefusals.numberMarked,
    ],
  }),
};
