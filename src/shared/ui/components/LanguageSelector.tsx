import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import type { Language } from '../../infrastructure/api/generated';
import type { Option } from './options';
import { SegmentedControl } from './SegmentedControl';

/** Each language is named in its own script, whichever language is active. */
const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'te', label: 'తెలుగు' },
  { value: 'hi', label: 'हिन्दी' },
  { value: 'en', label: 'English' },
];

export function LanguageSelector(): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useLanguage();

  return (
    <SegmentedControl
      label={t('language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={setLanguage}
    />
  );
}
