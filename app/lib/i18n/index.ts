import { pickLanguage, type Language } from '@safety/core/languages';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { deviceLanguages } from '../device/locale';
import { translations } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translations.en };
  }
}

/** Each in its own language, so that it can be found from any other. */
export const languageNames: Record<Language, string> = {
  'es-419': 'Español (Latinoamérica)',
  es: 'Español (España)',
  ca: 'Català',
  en: 'English',
  fr: 'Français',
  it: 'Italiano',
  de: 'Deutsch',
  pt: 'Português',
  nl: 'Nederlands',
  ru: 'Русский',
  ja: '日本語',
  zh: '中文',
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries(translations).map(([tag, translation]) => [tag, { translation }]),
  ),
  lng: pickLanguage(deviceLanguages()),
  fallbackLng: 'en',
  initAsync: false,
  // React shows strings as text, so HTML escaping would only garble names.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => i18n.language as Language;
