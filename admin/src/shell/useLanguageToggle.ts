import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '../i18n/languages';

/** Returns the props of a button that switches to the other language. */
export function useLanguageToggle(): { lang: string; children: string; onClick: () => void } {
  const { i18n } = useTranslation();
  const otherLanguage = i18n.language === 'cs' ? 'en' : 'cs';

  return {
    lang: otherLanguage,
    children: LANGUAGE_NAMES[otherLanguage],
    onClick: () => void i18n.changeLanguage(otherLanguage),
  };
}
