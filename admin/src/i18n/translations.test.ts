import { expect, test } from 'vitest';

import type { Translations } from './translations';

const allTranslations = Object.values(
  import.meta.glob<Translations>(['../**/translations.ts', '!./translations.ts', './common.ts'], {
    eager: true,
    import: 'default',
  }),
);

function flattenTexts(texts: object, prefix: string): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function collectTexts(language: 'en' | 'cs'): Map<string, string> {
  return new Map(
    allTranslations.flatMap((entry) => flattenTexts(entry[language], `${entry.namespace}:`)),
  );
}

function listPlaceholders(text = ''): string {
  return [...new Set(text.match(/{{(?!count)\w+/g))].sort().join();
}

test('no two files define the same namespace', () => {
  const namespaces = allTranslations.map(({ namespace }) => namespace);

  expect(namespaces).toEqual([...new Set(namespaces)]);
});

test('each Czech text has the placeholders of its English text', () => {
  const czechTexts = collectTexts('cs');

  const mismatches = [...collectTexts('en')].filter(
    ([key, text]) => listPlaceholders(text) !== listPlaceholders(czechTexts.get(key)),
  );

  expect(mismatches).toEqual([]);
});

test('each Czech plural has the form for two to four', () => {
  const czechTexts = collectTexts('cs');

  const incompleteKeys = [...czechTexts.keys()].filter(
    (key) => key.endsWith('_one') && !czechTexts.has(key.replace(/_one$/, '_few')),
  );

  expect(incompleteKeys).toEqual([]);
});
