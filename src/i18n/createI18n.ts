import { createInstance, type i18n, type Resource } from 'i18next';
import type { Language } from '../domain/common/language';

export function createI18n(translations: Resource, language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources: translations,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React and the document builders treat every string as text.
    interpolation: { escapeValue: false },
  });
  return instance;
}
