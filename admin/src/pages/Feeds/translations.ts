import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'Feeds',
  subtitle: 'Read every ten minutes from the district’s own systems.',
  create: 'Add feed',
  feedTitle: 'Feed: {{kind}}',
  emptyTitle: 'No feeds yet',
  emptyText:
    'Add the address of your RSS feed, notice board or forecast, and nobody has to publish twice.',
  skipped: 'Skipped {{itemCount}}',
  fields: { kind: 'Content', url: 'Address', isEnabled: 'Read this feed' },
  hints: {
    news: 'An RSS or Atom feed. After the first reading, residents are notified of new items.',
    notices:
      'The board’s open data in the open formal norm (OFN). After the first reading, residents are notified of new notices. A notice that leaves the board is hidden.',
    weather: 'JSON with “now” and “days”, in the form that Tilia’s import guide describes.',
  },
  states: { paused: 'Paused', waiting: 'Waiting', failing: 'Failing', working: 'Working' },
  status: {
    title: 'Status',
    lastSuccess: 'Last read {{time}}',
    neverRead: 'Not read yet.',
    dataKept: 'The last good data stays in the app.',
    poll: 'Read now',
    requested: 'The feed will be read in a few seconds',
  },
};

declare module '../../i18n/translations' {
  interface Namespaces {
    feeds: typeof en;
  }
}

export default defineTranslations('feeds', en, {
  title: 'Datové zdroje',
  subtitle: 'Načítají se každých deset minut z vlastních systémů městské části.',
  create: 'Přidat zdroj',
  feedTitle: 'Zdroj: {{kind}}',
  emptyTitle: 'Zatím žádný zdroj',
  emptyText:
    'Zadejte adresu kanálu RSS, úřední desky nebo předpovědi a nic nebudete zveřejňovat dvakrát.',
  skipped: 'Vynecháno {{itemCount}}',
  fields: { kind: 'Obsah', url: 'Adresa', isEnabled: 'Načítat tento zdroj' },
  hints: {
    news: 'Kanál RSS nebo Atom. Po prvním načtení dostávají obyvatelé oznámení o nových položkách.',
    notices:
      'Data úřední desky podle otevřené formální normy (OFN). Po prvním načtení dostávají obyvatelé oznámení o nových dokumentech. Dokument sejmutý z desky se skryje.',
    weather: 'JSON s údaji „now“ a „days“ v podobě, kterou popisuje příručka k importu.',
  },
  states: { paused: 'Pozastaveno', waiting: 'Čeká', failing: 'Nefunguje', working: 'Funguje' },
  status: {
    title: 'Stav',
    lastSuccess: 'Naposledy načteno {{time}}',
    neverRead: 'Zatím nenačteno.',
    dataKept: 'V aplikaci zůstávají poslední správná data.',
    poll: 'Načíst teď',
    requested: 'Zdroj se načte během několika sekund',
  },
});
