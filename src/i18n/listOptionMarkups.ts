import type { TFunction } from 'i18next';

/** Returns the options to show. A true/false question stores none, so they are translated here. */
export function listOptionMarkups(
  item: { type: string; options: string[] },
  t: TFunction,
): string[] {
  return item.type === 'tf' ? [t('common.true'), t('common.false')] : item.options;
}
