import * as z from 'zod';

// The message of a validation issue is a translation key; FormTextField translates it.

/** A trimmed string of at most `maxLength` characters, which may be empty. */
export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, 'common.validation.tooLong');
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, 'common.validation.required');
}
