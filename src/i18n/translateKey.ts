import type { TFunction } from 'i18next';

/** Translates a key that is known only at run time, such as a validation issue's message. */
export function translateKey(
  t: TFunction,
  key: string,
  values: Record<string, string | number> = {},
): string {
  return t(key, { ...values, defaultValue: key });
}
