// Hermes has no Intl.PluralRules, without which Czech plurals are silently wrong.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/cs.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import { getLocales, useLocales } from 'expo-localization';
import i18next from 'i18next';
import { useEffect } from 'react';
import { initReactI18next } from 'react-i18next';

import { useSettingsStore } from '../storage/settingsStore';
import { prefixCzechAt, prefixCzechOf } from './czechPrepositions';
import * as messagesByArea from './messages';

export type Language = 'en' | 'cs';

type MessagesByArea = typeof messagesByArea;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof MessagesByArea]: MessagesByArea[Area]['en'] } };
  }
}

function createResource(language: Language): { translation: object } {
  const entries = Object.entries(messagesByArea).map(([area, texts]) => [area, texts[language]]);
  return { translation: Object.fromEntries(entries) as object };
}

function isSupportedLanguage(code: string | null): code is Language {
  return code === 'en' || code === 'cs';
}

function resolveLanguage(): Language {
  const deviceLanguages = getLocales().map((locale) => locale.languageCode);
  const { language } = useSettingsStore.getState();
  return [language, ...deviceLanguages].find(isSupportedLanguage) ?? 'en';
}

void i18next.use(initReactI18next).init({
  resources: { en: createResource('en'), cs: createResource('cs') },
  lng: resolveLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
// Used in messages as {{time, czechAt}} and {{total, czechOf}}.
i18next.services.formatter?.add('czechAt', prefixCzechAt);
i18next.services.formatter?.add('czechOf', prefixCzechOf);

export function getLanguage(): Language {
  return i18next.language === 'cs' ? 'cs' : 'en';
}

export function applyLanguageSetting(): void {
  const language = resolveLanguage();
  if (language !== i18next.language) void i18next.changeLanguage(language);
}

/** Follows changes of the language setting and of the device's languages. */
export function useLanguageUpdates(): void {
  const languageSetting = useSettingsStore((settings) => settings.language);
  const deviceLocales = useLocales();
  useEffect(applyLanguageSetting, [languageSetting, deviceLocales]);
}
