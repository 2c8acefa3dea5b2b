import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'Life situations',
  create: 'Add guide',
  empty: 'A guide takes residents through one matter, such as moving or registering a dog.',
  stepCount_one: '{{count}} step',
  stepCount_other: '{{count}} steps',
  fields: {
    title: 'Title',
    summary: 'Summary (optional)',
    category: 'Category',
    categoryHint: 'Choose one, or type a new one.',
    icon: 'Icon',
    feesText: 'Fees (optional)',
  },
  steps: { title: 'Steps', item: 'Step {{number}}', add: 'Add a step' },
  documents: { title: 'What to bring', item: 'Document {{number}}', add: 'Add a document' },
  icons: {
    identity: 'ID card',
    housing: 'House',
    family: 'Family',
    transport: 'Car',
    animals: 'Paw',
    care: 'Heart',
    business: 'Briefcase',
    environment: 'Leaf',
    other: 'Signpost',
  },
};

declare module '../../i18n/translations' {
  interface Namespaces {
    situations: typeof en;
  }
}

export default defineTranslations('situations', en, {
  title: 'Životní situace',
  create: 'Přidat návod',
  empty: 'Návod provede obyvatele jednou záležitostí, třeba stěhováním nebo přihlášením psa.',
  stepCount_one: '{{count}} krok',
  stepCount_few: '{{count}} kroky',
  stepCount_other: '{{count}} kroků',
  fields: {
    title: 'Název',
    summary: 'Shrnutí (nepovinné)',
    category: 'Kategorie',
    categoryHint: 'Vyberte ji, nebo napište novou.',
    icon: 'Ikona',
    feesText: 'Poplatky (nepovinné)',
  },
  steps: { title: 'Postup', item: 'Krok {{number}}', add: 'Přidat krok' },
  documents: { title: 'Co vzít s sebou', item: 'Doklad {{number}}', add: 'Přidat doklad' },
  icons: {
    identity: 'Průkaz',
    housing: 'Dům',
    family: 'Rodina',
    transport: 'Auto',
    animals: 'Tlapka',
    care: 'Srdce',
    business: 'Kufřík',
    environment: 'List',
    other: 'Rozcestník',
  },
});
