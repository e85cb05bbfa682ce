import type { TFunction } from 'i18next';
import { ConnectionError, RefusedCallError } from '../contract/errors';
import { UserFacingError } from '../services/userFacingError';
import { translateKey } from './translateKey';

/** Returns the text that the user sees for `error`. */
export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof ConnectionError) return t('common.errors.connectionNeeded');
  if (error instanceof RefusedCallError) return error.message;
  if (error instanceof UserFacingError) {
    return translateKey(t, error.messageKey, error.messageValues);
  }
  return t('common.errors.unexpected');
}
