import { defineTranslations } from '../../i18n/translations';

const en = {
  choose: 'Choose a PDF or drop it here',
  formats: 'PDF, up to 100 MB',
  open: 'Open the PDF',
  pageCount_one: '{{count}} page',
  pageCount_other: '{{count}} pages',
  hasText: 'Readable as text',
  hasNoText: 'No text',
  hasNoTextHint:
    'Blind residents cannot read a scan. If you can, upload a PDF saved from the original document.',
};

declare module '../../i18n/translations' {
  interface Namespaces {
    documents: typeof en;
  }
}

export default defineTranslations('documents', en, {
  choose: 'Vyberte PDF nebo ho sem přetáhněte',
  formats: 'PDF, nejvýše 100 MB',
  open: 'Otevřít PDF',
  pageCount_one: '{{count}} strana',
  pageCount_few: '{{count}} strany',
  pageCount_other: '{{count}} stran',
  hasText: 'Lze číst jako text',
  hasNoText: 'Bez textu',
  hasNoTextHint:
    'Sken si nevidomí obyvatelé nepřečtou. Pokud můžete, nahrajte PDF uložené z původního dokumentu.',
});
