import type { ParseKeys, TFunction } from 'i18next';
import type { Language } from '../domain/common/language';
import type { en } from '../locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TranslationKey = ParseKeys;

export interface Locale {
  t: TFunction;
  language: Language;
}
