import type { TranslationKey } from '../i18n/types';

/** A failure that the user caused or can fix. The UI shows the translation of `messageKey`. */
export class UserFacingError extends Error {
  constructor(
    readonly messageKey: TranslationKey,
    readonly messageValues: Record<string, string | number> = {},
    options?: ErrorOptions,
  ) {
    super(`Operation failed with messageKey ${messageKey}`, options);
  }
}
