import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'Departments',
  create: 'Add department',
  empty: 'Residents look up a department to call it, write to it or book a visit.',
  contact: 'Contact',
  room: 'Room {{room}}',
  fields: {
    name: 'Name',
    agenda: 'What it handles',
    agendaHint: 'Residents search this text, so use the words that they would.',
    hours: 'Office hours',
    phone: 'Phone',
    email: 'E-mail',
    room: 'Room',
  },
};

declare module '../../i18n/translations' {
  interface Namespaces {
    departments: typeof en;
  }
}

export default defineTranslations('departments', en, {
  title: 'Odbory',
  create: 'Přidat odbor',
  empty: 'Obyvatelé si odbor vyhledají, aby mu zavolali, napsali nebo se objednali.',
  contact: 'Kontakt',
  room: 'Místnost {{room}}',
  fields: {
    name: 'Název',
    agenda: 'Co vyřizuje',
    agendaHint: 'V tomto textu obyvatelé vyhledávají, použijte proto jejich slova.',
    hours: 'Úřední hodiny',
    phone: 'Telefon',
    email: 'E-mail',
    room: 'Místnost',
  },
});
