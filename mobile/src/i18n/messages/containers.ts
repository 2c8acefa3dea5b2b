import { defineMessages } from '../defineMessages';

export const containers = defineMessages({
  en: {
    title: 'Large containers',
    search: 'Street or waste',
    nearUser: 'Near me',
    inPlace: 'In place now',
    emptyTitle: 'No containers planned',
    emptyMessage: 'Until the office announces new dates, a waste yard takes bulky waste.',
    showWasteYards: 'Show waste yards',
  },
  cs: {
    title: 'Kontejnery',
    search: 'Ulice nebo odpad',
    nearUser: 'Poblíž mě',
    inPlace: 'Právě přistaven',
    emptyTitle: 'Žádné kontejnery v plánu',
    emptyMessage: 'Než úřad vyhlásí nové termíny, odvezte objemný odpad do sběrného dvora.',
    showWasteYards: 'Zobrazit sběrné dvory',
  },
});
