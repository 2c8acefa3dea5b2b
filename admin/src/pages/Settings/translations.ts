import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'District settings',
  office: 'Office',
  calendar: 'Time and holidays',
  center: 'Centre of the district',
  tiles: 'Map background',
  fields: {
    name: 'District name',
    officeEmail: 'Office e-mail',
    officeEmailHint: 'Residents’ suggestions are sent here.',
    officeLanguage: 'Language of e-mails to the office',
    timeZone: 'Time zone',
    holidayCountry: 'Country code',
    holidayCountryHint: 'Such as CZ. Counters are closed on its public holidays.',
    tileUrl: 'Tile address',
    tileUrlHint:
      'Optional, with {z}, {x} and {y}. Without it, back-office maps draw the district’s streets.',
    tileAttribution: 'Credit for the tiles',
  },
};

declare module '../../i18n/translations' {
  interface Namespaces {
    settings: typeof en;
  }
}

export default defineTranslations('settings', en, {
  title: 'Nastavení',
  office: 'Úřad',
  calendar: 'Čas a svátky',
  center: 'Střed městské části',
  tiles: 'Mapový podklad',
  fields: {
    name: 'Název městské části',
    officeEmail: 'E-mail úřadu',
    officeEmailHint: 'Sem chodí náměty obyvatel.',
    officeLanguage: 'Jazyk e-mailů pro úřad',
    timeZone: 'Časové pásmo',
    holidayCountry: 'Kód země',
    holidayCountryHint: 'Například CZ. O jejích státních svátcích jsou přepážky zavřené.',
    tileUrl: 'Adresa dlaždic',
    tileUrlHint: 'Nepovinné, s {z}, {x} a {y}. Bez ní mapy ve správě kreslí ulice městské části.',
    tileAttribution: 'Autor podkladu',
  },
});
