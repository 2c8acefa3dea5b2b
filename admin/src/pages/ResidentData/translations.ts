import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'Residents’ data',
  contact: 'E-mail or phone',
  contactHint: 'Verify the person’s identity before you hand over or erase anything.',
  find: 'Find records',
  introTitle: 'Answer a request for access or erasure',
  introText: 'Find the appointments, fault reports and suggestions that hold a resident’s contact.',
  emptyTitle: 'No records',
  emptyText: 'No appointment, fault report or suggestion holds {{contact}}.',
  resultTitle: 'Records of {{contact}}',
  appointments: 'Appointments ({{total}})',
  reports: 'Fault reports ({{total}})',
  suggestions: 'Suggestions ({{total}})',
  export: 'Export',
  erase: 'Erase',
  erased: 'The records have been erased',
  confirmTitle: 'Erase the records of {{contact}}?',
  confirmText:
    'Upcoming appointments are cancelled without a message. Appointments and fault reports stay without the name and contact. Suggestions and waiting mail are deleted. This cannot be undone.',
};

declare module '../../i18n/translations' {
  interface Namespaces {
    residentData: typeof en;
  }
}

export default defineTranslations('residentData', en, {
  title: 'Údaje obyvatel',
  contact: 'E-mail nebo telefon',
  contactHint: 'Než cokoli předáte nebo vymažete, ověřte totožnost žadatele.',
  find: 'Najít záznamy',
  introTitle: 'Vyřiďte žádost o přístup nebo výmaz',
  introText: 'Najděte rezervace, hlášení závad a náměty, u kterých je kontakt žadatele.',
  emptyTitle: 'Žádné záznamy',
  emptyText: 'Kontakt {{contact}} není u žádné rezervace, hlášení ani námětu.',
  resultTitle: 'Záznamy kontaktu {{contact}}',
  appointments: 'Rezervace ({{total}})',
  reports: 'Hlášení závad ({{total}})',
  suggestions: 'Náměty ({{total}})',
  export: 'Exportovat',
  erase: 'Vymazat',
  erased: 'Záznamy byly vymazány',
  confirmTitle: 'Vymazat záznamy kontaktu {{contact}}?',
  confirmText:
    'Budoucí rezervace se zruší bez upozornění. Rezervace a hlášení závad zůstanou bez jména a kontaktu. Náměty a neodeslané e-maily se smažou. Tento krok nelze vrátit.',
});
