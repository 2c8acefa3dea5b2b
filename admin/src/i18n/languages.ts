/** Each language under its own name. */
export const LANGUAGE_NAMES = { en: 'English', cs: 'Čeština' };

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value,
  label,
}));
