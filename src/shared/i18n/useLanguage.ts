import { useTranslation } from 'react-i18next';
import type { Language } from '../infrastructure/api/generated';

export function useLanguage(): [language: Language, setLanguage: (language: Language) => void] {
  const { i18n } = useTranslation();
  return [i18n.language as Language, language => i18n.changeLanguage(language)];
}
