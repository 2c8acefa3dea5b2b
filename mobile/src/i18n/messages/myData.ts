import { defineMessages } from '../defineMessages';

export const myData = defineMessages({
  en: {
    title: 'My data',
    subtitle: 'See, export or erase it',
    deviceTitle: 'On this phone',
    street: 'My street',
    none: 'Not set',
    diary: 'Diary entries',
    messages: 'Inbox messages',
    reminders: 'Reminders',
    unsentReports: 'Unsent reports',
    officeTitle: 'At the office',
    office: {
      appointments: 'Appointments',
      reports: 'Fault reports',
      followedReportIds: 'Followed reports',
      sharedPlaces: 'Shared places',
      suggestions: 'Suggestions',
    },
    officeNote_one:
      'The office also has your street and topics, for notifications. Your name and contact are removed {{count}} day after a matter ends.',
    officeNote_other:
      'The office also has your street and topics, for notifications. Your name and contact are removed {{count}} days after a matter ends.',
    offline: 'Seeing the office’s records, exporting and erasing need a connection.',
    export: 'Export my data',
    erase: 'Erase my data',
    privacy: 'How we handle your data',
    confirmTitle: 'Erase all your data?',
    confirmMessage:
      'Your upcoming appointments will be cancelled. Your diary, inbox, unsent reports, shared places and contact details will be deleted. Sent reports stay with the office, without your contact. This cannot be undone.',
    confirmAction: 'Erase everything',
    erased: 'Your data has been erased',
  },
  cs: {
    title: 'Moje údaje',
    subtitle: 'Přehled, export a výmaz',
    deviceTitle: 'V tomto telefonu',
    street: 'Moje ulice',
    none: 'Nevybrána',
    diary: 'Záznamy v deníku',
    messages: 'Přijaté zprávy',
    reminders: 'Připomínky',
    unsentReports: 'Neodeslaná hlášení',
    officeTitle: 'Na úřadě',
    office: {
      appointments: 'Rezervace',
      reports: 'Hlášení závad',
      followedReportIds: 'Sledovaná hlášení',
      sharedPlaces: 'Sdílená místa',
      suggestions: 'Náměty',
    },
    officeNote_one:
      'Kvůli oznámením má úřad také vaši ulici a témata. Jméno a kontakt se smažou {{count}} den po vyřízení věci.',
    officeNote_few:
      'Kvůli oznámením má úřad také vaši ulici a témata. Jméno a kontakt se smažou {{count}} dny po vyřízení věci.',
    officeNote_other:
      'Kvůli oznámením má úřad také vaši ulici a témata. Jméno a kontakt se smažou {{count}} dní po vyřízení věci.',
    offline: 'K zobrazení záznamů úřadu, exportu i výmazu je potřeba připojení.',
    export: 'Exportovat údaje',
    erase: 'Vymazat údaje',
    privacy: 'Jak s údaji zacházíme',
    confirmTitle: 'Vymazat všechny vaše údaje?',
    confirmMessage:
      'Nadcházející rezervace se zruší. Smaže se deník, zprávy, neodeslaná hlášení, sdílená místa i kontaktní údaje. Odeslaná hlášení zůstanou na úřadě, ale bez vašeho kontaktu. Tento krok nelze vrátit.',
    confirmAction: 'Vymazat vše',
    erased: 'Vaše údaje byly vymazány',
  },
});
