import { createInstance, type i18n as I18n } from 'i18next';
import 'intl-pluralrules';
import type { KeyValueStorage } from '../application/ports/KeyValueStorage';
import { RESOURCES } from './resources';

const LANGUAGE_KEY = 'language';

/** Starts in the stored language, and stores each change. */
export async function createI18n(storage: KeyValueStorage): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    resources: RESOURCES,
    lng: (await storage.getItem(LANGUAGE_KEY)) ?? 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    interpolation: { escapeValue: false },
  });

  i18n.on('languageChanged', language => storage.setItem(LANGUAGE_KEY, language));
  return i18n;
}
