import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'Magazine',
  create: 'Add issue',
  empty: 'Upload an issue as a PDF. Its first page becomes the cover in the app.',
  issue: 'Issue {{number}}/{{year}}',
  fields: { year: 'Year', number: 'Number', title: 'Cover story (optional)' },
  file: 'PDF',
  replaceFile: 'Replace the PDF',
  cover: 'Cover',
  coverHint: 'The cover is made from the first page when you save.',
};

declare module '../../i18n/translations' {
  interface Namespaces {
    magazine: typeof en;
  }
}

export default defineTranslations('magazine', en, {
  title: 'Zpravodaj',
  create: 'Přidat číslo',
  empty: 'Nahrajte číslo jako PDF. Z jeho první strany vznikne obálka v aplikaci.',
  issue: 'Číslo {{number}}/{{year}}',
  fields: { year: 'Rok', number: 'Číslo', title: 'Hlavní téma (nepovinné)' },
  file: 'PDF',
  replaceFile: 'Nahradit PDF',
  cover: 'Obálka',
  coverHint: 'Obálka vznikne z první strany při uložení.',
});
