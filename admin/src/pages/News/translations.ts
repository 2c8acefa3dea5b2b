import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'News',
  create: 'Add news',
  empty: 'The five newest items appear on the app’s Home screen.',
  fields: { title: 'Title', body: 'Text', source: 'Source', sourceUrl: 'Link to the original' },
  sources: { district: 'District', organisation: 'Organisation', other: 'Other' },
};

declare module '../../i18n/translations' {
  interface Namespaces {
    news: typeof en;
  }
}

export default defineTranslations('news', en, {
  title: 'Aktuality',
  create: 'Přidat aktualitu',
  empty: 'Pět nejnovějších aktualit se zobrazuje na úvodní obrazovce aplikace.',
  fields: { title: 'Titulek', body: 'Text', source: 'Zdroj', sourceUrl: 'Odkaz na původní článek' },
  sources: { district: 'Městská část', organisation: 'Organizace', other: 'Ostatní' },
});
