import { en } from '../locales/en';
import { tr } from '../locales/tr';

export const appTranslations = { en: { translation: en }, tr: { translation: tr } };
