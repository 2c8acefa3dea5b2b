import type commonTranslations from './common';

/** Has the keys of the English texts, and may add Czech's `_few` and `_many` plural forms. */
type CzechTexts<English> = {
  [Key in keyof English]: English[Key] extends string ? string : CzechTexts<English[Key]>;
} & { [pluralKey: `${string}_${'few' | 'many'}`]: string };

export type Translations<English = object> = { namespace: string; en: English; cs: object };

export function defineTranslations<English extends object>(
  namespace: string,
  en: English,
  cs: NoInfer<CzechTexts<English>>,
): Translations<English> {
  return { namespace, en, cs };
}

/** Each area's `translations.ts` adds its namespace by module augmentation. */
export interface Namespaces {
  common: typeof commonTranslations.en;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Namespaces;
  }
}
