import * as z from 'zod';
import {
  SIGN_IN_CHANNELS,
  SIGN_IN_CODE_LENGTH,
  signInAddressSchema,
} from '../domain/account/signIn';
import { planSchema } from '../domain/plan/plan';
import { defineEndpoint } from './endpoint';
import { defineRefusal } from './refusal';

export const authRefusals = {
  codeRejected: defineRefusal('code-rejected', 403, {
    en: 'That code is wrong or has expired. Check it, or send a new one.',
    tr: 'Kod yanlış veya süresi dolmuş. Kontrol edin ya da yeni bir kod isteyin.',
  }),
  channelUnavailable: defineRefusal('channel-unavailable', 409, {
    en: 'This server cannot send text messages. Sign in by email.',
    tr: 'Bu sunucu kısa mesaj gönderemiyor. E-posta ile giriş yapın.',
  }),
  deliveryFailed: defineRefusal('delivery-failed', 503, {
    en: 'The code could not be sent. Check the address and try again.',
    tr: 'Kod gönderilemedi. Adresi kontrol edip yeniden deneyin.',
  }),
};

const accountSchema = z.object({ id: z.uuid(), address: z.string(), plan: planSchema });
export type Account = z.infer<typeof accountSchema>;

export const credentialsSchema = z.object({
  account: accountSchema,
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

const refreshTokenInput = z.object({ refreshToken: z.string().max(200) });

export const authEndpoints = {
  getSignInChannels: defineEndpoint({
    method: 'GET',
    path: '/auth/channels',
    access: 'public',
    input: z.object({}),
    output: z.object({ channels: z.array(z.enum(SIGN_IN_CHANNELS)) }),
    refusals: [],
  }),
  requestSignInCode: defineEndpoint({
    method: 'POST',
    path: '/auth/codes',
    access: 'public',
    input: z.object({ recipient: signInAddressSchema }),
    output: z.object({}),
    refusals: [authRefusals.channelUnavailable, authRefusals.deliveryFailed],
  }),
  redeemSignInCode: defineEndpoint({
    method: 'POST',
    path: '/auth/sessions',
    access: 'public',
    input: z.object({
      recipient: signInAddressSchema,
      code: z.string().length(SIGN_IN_CODE_LENGTH),
    }),
    output: credentialsSchema,
    refusals: [authRefusals.codeRejected],
  }),
  refreshSession: defineEndpoint({
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    input: refreshTokenInput,
    output: credentialsSchema,
    refusals: [],
  }),
  revokeSession: defineEndpoint({
    method: 'POST',
    path: '/auth/revoke',
    access: 'public',
    input: refreshTokenInput,
    output: z.object({}),
    refusals: [],
  }),
  getAccount: defineEndpoint({
    method: 'GET',
    path: '/account',
    access: 'instructor',
    input: z.object({}),
    output: accountSchema,
    refusals: [],
  }),
};
