import { useTranslation } from 'react-i18next';
import { resolveLanguage } from '../domain/common/language';

export function useLocale() {
  const { t, i18n } = useTranslation();
  return { t, language: resolveLanguage(i18n.language) };
}
