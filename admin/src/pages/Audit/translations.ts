import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'Audit log',
  empty: 'Every change made in the back office is recorded here, with its author.',
  actions: { created: 'Created', updated: 'Changed', deleted: 'Deleted', exported: 'Exported' },
  tables: {
    appointments: 'Appointment',
    cleaning_slots: 'Street cleaning',
    closures: 'Closure',
    counters: 'Counter',
    departments: 'Department',
    district: 'District settings',
    emergency_alerts: 'Alert',
    events: 'Event',
    feeds: 'Feed',
    import_runs: 'Import',
    life_situations: 'Life situation',
    magazine_issues: 'Magazine',
    news_items: 'News',
    notices: 'Notice',
    officer_areas: 'Police officer',
    places: 'Place',
    reply_templates: 'Reply template',
    reports: 'Fault report',
    residents: 'Resident’s data',
    shared_places: 'Shared place',
    staff_members: 'Staff account',
    streets: 'Street',
    suggestions: 'Suggestion',
    weather_days: 'Forecast',
    weather_now: 'Current weather',
  },
};

declare module '../../i18n/translations' {
  interface Namespaces {
    audit: typeof en;
  }
}

export default defineTranslations('audit', en, {
  title: 'Historie změn',
  empty: 'Zaznamená se tu každá změna ve správě i její autor.',
  actions: {
    created: 'Vytvořeno',
    updated: 'Změněno',
    deleted: 'Smazáno',
    exported: 'Exportováno',
  },
  tables: {
    appointments: 'Rezervace',
    cleaning_slots: 'Blokové čištění',
    closures: 'Uzavření přepážky',
    counters: 'Přepážka',
    departments: 'Odbor',
    district: 'Nastavení',
    emergency_alerts: 'Výstraha',
    events: 'Akce',
    feeds: 'Zdroj dat',
    import_runs: 'Import',
    life_situations: 'Životní situace',
    magazine_issues: 'Zpravodaj',
    news_items: 'Aktualita',
    notices: 'Úřední deska',
    officer_areas: 'Strážník',
    places: 'Místo',
    reply_templates: 'Šablona odpovědi',
    reports: 'Hlášení závady',
    residents: 'Údaje občana',
    shared_places: 'Sdílené místo',
    staff_members: 'Účet zaměstnance',
    streets: 'Ulice',
    suggestions: 'Námět',
    weather_days: 'Předpověď',
    weather_now: 'Aktuální počasí',
  },
});
