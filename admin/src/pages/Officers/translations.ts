import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'Police officers',
  create: 'Add area',
  empty: 'Residents find the municipal police officer for their street here.',
  area: 'Area',
  officer: 'Officer',
  fields: {
    name: 'Name of the area',
    streets: 'Streets',
    streetsHint: 'A long street can belong to several areas.',
    officerRole: 'Role',
    phone: 'Phone',
    hours: 'Office hours',
  },
};

declare module '../../i18n/translations' {
  interface Namespaces {
    officers: typeof en;
  }
}

export default defineTranslations('officers', en, {
  title: 'Strážníci',
  create: 'Přidat okrsek',
  empty: 'Podle okrsků obyvatelé najdou strážníka pro svou ulici.',
  area: 'Okrsek',
  officer: 'Strážník',
  fields: {
    name: 'Název okrsku',
    streets: 'Ulice',
    streetsHint: 'Dlouhá ulice může patřit do více okrsků.',
    officerRole: 'Funkce',
    phone: 'Telefon',
    hours: 'Úřední hodiny',
  },
});
