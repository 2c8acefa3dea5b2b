import { defineTranslations } from '../../i18n/translations';

const en = {
  kinds: {
    streets: 'Streets',
    places: 'Places',
    containers: 'Large containers',
    cleaning: 'Street cleaning',
    events: 'Events',
    officers: 'Police officers',
    departments: 'Departments',
    weather: 'Forecast',
    notices: 'Notice board',
    news: 'News',
  },
  actions: {
    rejected: 'Problem',
    kept: 'Staff edit kept',
    removed: 'Removed',
    missing: 'Not in the file',
    released: 'In another source',
    updated: 'Updated',
    created: 'New',
    unchanged: 'Unchanged',
  },
  row: 'Row {{rowNumber}}',
  skipped: 'Skipped',
  skippedRows: 'Skipped rows',
  unlistedRows: 'Further rows, not listed: {{rowCount}}',
};

declare module '../../i18n/translations' {
  interface Namespaces {
    importResults: typeof en;
  }
}

export default defineTranslations('importResults', en, {
  kinds: {
    streets: 'Ulice',
    places: 'Místa',
    containers: 'Velkoobjemové kontejnery',
    cleaning: 'Blokové čištění',
    events: 'Akce',
    officers: 'Strážníci',
    departments: 'Odbory',
    weather: 'Předpověď počasí',
    notices: 'Úřední deska',
    news: 'Aktuality',
  },
  actions: {
    rejected: 'Chyba',
    kept: 'Úprava zachována',
    removed: 'Odstraněné',
    missing: 'Chybí v souboru',
    released: 'V jiném zdroji',
    updated: 'Změněné',
    created: 'Nové',
    unchanged: 'Beze změny',
  },
  row: 'Řádek {{rowNumber}}',
  skipped: 'Vynechané',
  skippedRows: 'Vynechané řádky',
  unlistedRows: 'Další, zde neuvedené řádky: {{rowCount}}',
});
