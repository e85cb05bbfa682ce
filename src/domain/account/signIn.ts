import * as z from 'zod';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/time';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_CODE_ATTEMPTS = 5;
export const CODE_SEND_LIMIT = { maxCount: 10, windowMs: HOUR_MS };

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
export const REFRESH_TOKEN_LIFETIME_MS = 180 * DAY_MS;
/** How long a used refresh token still returns its successor, for a reply that was lost. */
export const REFRESH_GRACE_PERIOD_MS = 2 * MINUTE_MS;

export const SIGN_IN_CHANNELS = ['email', 'sms'] as const;
export type SignInChannel = (typeof SIGN_IN_CHANNELS)[number];

const emailAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'auth.invalidEmail')
  .pipe(z.email('auth.invalidEmail'));

/** Normalizes to E.164. */
const phoneNumberSchema = z
  .string()
  .overwrite(text => text.replace(/[\s().-]/g, ''))
  .regex(/^\+[1-9]\d{6,14}$/, 'auth.invalidPhone');

export const signInAddressSchema = z.discriminatedUnion('channel', [
  z.object({ channel: z.literal('email'), address: emailAddressSchema }),
  z.object({ channel: z.literal('sms'), address: phoneNumberSchema }),
]);

export type SignInAddress = z.infer<typeof signInAddressSchema>;
