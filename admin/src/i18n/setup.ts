import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import commonTranslations from './common';
import type { Translations } from './translations';

const LANGUAGE_STORAGE_KEY = 'tilia-language';

const areaTranslations = import.meta.glob<Translations>(
  ['../**/translations.ts', '!./translations.ts'],
  {
    eager: true,
    import: 'default',
  },
);
const allTranslations = [commonTranslations, ...Object.values(areaTranslations)];

function collectTexts(language: 'en' | 'cs'): Record<string, object> {
  return Object.fromEntries(allTranslations.map((entry) => [entry.namespace, entry[language]]));
}

i18next.on('languageChanged', (language) => {
  document.documentElement.lang = language;
  localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
});

void i18next.use(initReactI18next).init({
  lng:
    localStorage.getItem(LANGUAGE_STORAGE_KEY) ??
    (navigator.language.startsWith('cs') ? 'cs' : 'en'),
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: collectTexts('en'), cs: collectTexts('cs') },
  // React escapes text.
  interpolation: { escapeValue: false },
});
