import * as z from 'zod';
import type { Language } from '../domain/common/language';

/** A reason for which the server declines a call. The client shows the message as it arrives. */
export interface Refusal {
  code: string;
  status: 400 | 401 | 403 | 404 | 409 | 410 | 413 | 429 | 500 | 503;
  messages: Record<Language, string>;
}

export function defineRefusal(
  code: string,
  status: Refusal['status'],
  messages: Refusal['messages'],
): Refusal {
  return { code, status, messages };
}

export const refusalBodySchema = z.object({ code: z.string(), message: z.string() });

/** Refusals that any endpoint can return. */
export const commonRefusals = {
  invalidInput: defineRefusal('invalid-input', 400, {
    en: 'The server could not accept that request. Check what you entered and try again.',
    tr: 'Sunucu bu isteği kabul edemedi. Girdiklerinizi kontrol edip yeniden deneyin.',
  }),
  unauthenticated: defineRefusal('unauthenticated', 401, {
    en: 'Your session has ended. Sign in or join again.',
    tr: 'Oturumunuz sona erdi. Yeniden giriş yapın veya katılın.',
  }),
  forbidden: defineRefusal('forbidden', 403, {
    en: 'You do not have access to this.',
    tr: 'Buna erişim izniniz yok.',
  }),
  notFound: defineRefusal('not-found', 404, {
    en: 'This could not be found on the server.',
    tr: 'Bu kayıt sunucuda bulunamadı.',
  }),
  bodyTooLarge: defineRefusal('body-too-large', 413, {
    en: 'This is too large to send.',
    tr: 'Bu içerik gönderilemeyecek kadar büyük.',
  }),
  rateLimited: defineRefusal('rate-limited', 429, {
    en: 'Too many tries. Wait a little and try again.',
    tr: 'Çok fazla deneme yapıldı. Biraz bekleyip yeniden deneyin.',
  }),
  internalError: defineRefusal('internal-error', 500, {
    en: 'The server ran into a problem. Try again in a moment.',
    tr: 'Sunucuda bir sorun oluştu. Birazdan yeniden deneyin.',
  }),
};
