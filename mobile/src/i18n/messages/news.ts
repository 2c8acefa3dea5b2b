import { defineMessages } from '../defineMessages';

export const news = defineMessages({
  en: {
    title: 'News',
    sourceFilter: 'Source',
    sources: { district: 'District', organisation: 'Organisations', other: 'Other' },
    emptyTitle: 'No news yet',
    emptyMessage: 'Updates from the district will appear here.',
    readAtSource: 'Read at the source',
  },
  cs: {
    title: 'Aktuality',
    sourceFilter: 'Zdroj',
    sources: { district: 'Městská část', organisation: 'Organizace', other: 'Ostatní' },
    emptyTitle: 'Zatím žádné aktuality',
    emptyMessage: 'Tady se objeví novinky z městské části.',
    readAtSource: 'Přečíst na původním webu',
  },
});
