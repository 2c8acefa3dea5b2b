import { defineMessages } from '../defineMessages';

export const home = defineMessages({
  en: {
    search: 'Search',
    nextEvents: 'Next events',
    allEvents: 'All events',
    allNews: 'All news',
    noEvents: 'No events are planned right now.',
    noNews: 'No news has been published yet.',
    sectionFailed: 'This part did not load.',
    alertsFailed: 'Alerts did not load.',
    shortcuts: {
      report: { title: 'Report', label: 'Report a fault' },
      book: { title: 'Book', label: 'Book a visit' },
      waste: { title: 'Waste', label: 'Waste collection points' },
      notices: { title: 'Notices', label: 'Notices from the office' },
    },
  },
  cs: {
    search: 'Hledat',
    nextEvents: 'Nejbližší akce',
    allEvents: 'Všechny akce',
    allNews: 'Všechny aktuality',
    noEvents: 'Teď nejsou v plánu žádné akce.',
    noNews: 'Zatím nevyšly žádné aktuality.',
    sectionFailed: 'Tuto část se nepodařilo načíst.',
    alertsFailed: 'Výstrahy se nepodařilo načíst.',
    shortcuts: {
      report: { title: 'Nahlásit', label: 'Nahlásit závadu' },
      book: { title: 'Objednat', label: 'Objednat se na úřad' },
      waste: { title: 'Odpad', label: 'Odpad, stanoviště tříděného odpadu' },
      notices: { title: 'Deska', label: 'Úřední deska' },
    },
  },
});
