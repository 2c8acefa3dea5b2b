import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'Events',
  create: 'Add event',
  empty: 'No event is coming up. The next three appear on the app’s Home screen.',
  period: 'Period',
  upcoming: 'Upcoming',
  past: 'Past',
  cancelled: 'Cancelled',
  when: 'When',
  where: 'Where',
  fields: {
    title: 'Title',
    category: 'Category',
    description: 'Description',
    isAllDay: 'All day',
    startsAt: 'Starts',
    endsAt: 'Ends',
    repeatUntil: 'Repeat weekly until',
    repeatUntilHint: 'Optional. Each week becomes an event that you can edit or cancel on its own.',
    isCancelled: 'The event is cancelled',
    isCancelledHint: 'It stays in the app, marked as cancelled.',
    venueName: 'Venue',
  },
  categories: { culture: 'Culture', sport: 'Sport', social: 'Social' },
};

declare module '../../i18n/translations' {
  interface Namespaces {
    events: typeof en;
  }
}

export default defineTranslations('events', en, {
  title: 'Akce',
  create: 'Přidat akci',
  empty: 'Žádná akce se nechystá. Tři nejbližší se zobrazují na úvodní obrazovce aplikace.',
  period: 'Období',
  upcoming: 'Nadcházející',
  past: 'Proběhlé',
  cancelled: 'Zrušeno',
  when: 'Kdy',
  where: 'Kde',
  fields: {
    title: 'Název',
    category: 'Kategorie',
    description: 'Popis',
    isAllDay: 'Celý den',
    startsAt: 'Začátek',
    endsAt: 'Konec',
    repeatUntil: 'Opakovat každý týden do',
    repeatUntilHint: 'Nepovinné. Každý termín bude samostatná akce, kterou lze upravit i zrušit.',
    isCancelled: 'Akce je zrušena',
    isCancelledHint: 'V aplikaci zůstane a bude označena jako zrušená.',
    venueName: 'Místo konání',
  },
  categories: { culture: 'Kultura', sport: 'Sport', social: 'Společenské' },
});
