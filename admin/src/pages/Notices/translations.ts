import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'Notice board',
  create: 'Post a notice',
  empty: 'Residents see a notice from its posting date to the end of its removal date.',
  fields: {
    title: 'Title',
    referenceNumber: 'Reference number',
    postedAt: 'Posted on',
    removeAt: 'Removed after',
    removeAtHint: 'Leave empty to keep it posted.',
  },
  openPeriod: 'From {{postedAt}}',
  attachmentCount_one: '{{count}} attachment',
  attachmentCount_other: '{{count}} attachments',
  expired: 'Removed',
  attachments: {
    title: 'Attachments',
    name: 'Name of attachment {{number}}',
    item: 'attachment {{number}}',
    link: 'Link of attachment {{number}}',
    addLink: 'Add a link',
  },
};

declare module '../../i18n/translations' {
  interface Namespaces {
    notices: typeof en;
  }
}

export default defineTranslations('notices', en, {
  title: 'Úřední deska',
  create: 'Vyvěsit dokument',
  empty: 'Obyvatelé vidí dokument ode dne vyvěšení do konce dne sejmutí.',
  fields: {
    title: 'Název',
    referenceNumber: 'Číslo jednací',
    postedAt: 'Datum vyvěšení',
    removeAt: 'Datum sejmutí',
    removeAtHint: 'Bez data zůstane dokument vyvěšený.',
  },
  openPeriod: 'Od {{postedAt}}',
  attachmentCount_one: '{{count}} příloha',
  attachmentCount_few: '{{count}} přílohy',
  attachmentCount_other: '{{count}} příloh',
  expired: 'Sejmuto',
  attachments: {
    title: 'Přílohy',
    name: 'Název přílohy {{number}}',
    item: 'příloha {{number}}',
    link: 'Odkaz na přílohu {{number}}',
    addLink: 'Přidat odkaz',
  },
});
