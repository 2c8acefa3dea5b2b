import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'Street cleaning',
  create: 'Add cleaning',
  empty: 'Residents see the dates for their street and can be reminded the evening before.',
  upcoming: 'Upcoming',
  past: 'Past',
  withoutTime: 'No time given',
  fields: {
    street: 'Street',
    streetSection: 'Section',
    streetSectionHint: 'Leave it empty for the whole street.',
    date: 'Date',
    fromTime: 'From',
    toTime: 'To',
  },
  notification: {
    title: 'Residents are told',
    text: 'When you add, change or delete a date within the next 14 days, residents who saved this street get a notification.',
  },
};

declare module '../../i18n/translations' {
  interface Namespaces {
    cleaning: typeof en;
  }
}

export default defineTranslations('cleaning', en, {
  title: 'Blokové čištění',
  create: 'Přidat čištění',
  empty: 'Obyvatelé uvidí termíny pro svou ulici a mohou si je nechat večer předem připomenout.',
  upcoming: 'Nadcházející',
  past: 'Proběhlá',
  withoutTime: 'Čas neuveden',
  fields: {
    street: 'Ulice',
    streetSection: 'Úsek',
    streetSectionHint: 'Pro celou ulici nechte prázdné.',
    date: 'Datum',
    fromTime: 'Od',
    toTime: 'Do',
  },
  notification: {
    title: 'Obyvatelé se to dozvědí',
    text: 'Když přidáte, změníte nebo smažete termín v příštích 14 dnech, dostane oznámení každý, kdo má tuto ulici uloženou.',
  },
});
