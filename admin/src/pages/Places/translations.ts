import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'Places',
  create: 'Add place',
  createContainer: 'Add container',
  empty: 'Places and large containers appear on the app’s map. Add them here, or import a file.',
  map: 'Map of the listed places',
  approximate: 'Approximate',
  filters: {
    all: 'All',
    sport: 'Sport',
    playground: 'Playgrounds',
    barrier_free: 'Barrier-free',
    waste_yard: 'Waste yards',
    collection_point: 'Collection points',
    large_container: 'Large containers',
    interesting: 'Interesting',
    expired: 'Ended',
  },
  types: {
    sport: 'Sports facility',
    playground: 'Playground',
    barrier_free: 'Barrier-free place',
    waste_yard: 'Waste yard',
    collection_point: 'Collection point',
    large_container: 'Large container',
    interesting: 'Interesting place',
  },
  wasteTypes: {
    plastic: 'Plastic',
    paper: 'Paper',
    electro: 'Electrical',
    glass_clear: 'Clear glass',
    glass_coloured: 'Coloured glass',
  },
  sections: { position: 'Position', waste: 'Waste', availability: 'When and for whom' },
  fields: {
    name: 'Name',
    type: 'Type',
    address: 'Address',
    isApproximate: 'Tell residents that the position is approximate',
    hours: 'Opening hours',
    accessNotes: 'Accessibility notes',
    description: 'Description',
    wasteTypes: 'Sorted waste',
    wasteDescription: 'What it takes',
    validFrom: 'In place from',
    validTo: 'In place until',
  },
  hints: {
    wasteDescription: 'For example, bulky waste or branches.',
    validTo: 'The district’s time. It then disappears from the app.',
  },
};

declare module '../../i18n/translations' {
  interface Namespaces {
    places: typeof en;
  }
}

export default defineTranslations('places', en, {
  title: 'Místa',
  create: 'Přidat místo',
  createContainer: 'Přidat kontejner',
  empty: 'Místa a kontejnery se zobrazují na mapě v aplikaci. Přidejte je zde, nebo je importujte.',
  map: 'Mapa míst ze seznamu',
  approximate: 'Přibližná poloha',
  filters: {
    all: 'Vše',
    sport: 'Sport',
    playground: 'Dětská hřiště',
    barrier_free: 'Bez bariér',
    waste_yard: 'Sběrné dvory',
    collection_point: 'Tříděný odpad',
    large_container: 'Kontejnery',
    interesting: 'Zajímavosti',
    expired: 'Ukončené',
  },
  types: {
    sport: 'Sportoviště',
    playground: 'Dětské hřiště',
    barrier_free: 'Bezbariérové místo',
    waste_yard: 'Sběrný dvůr',
    collection_point: 'Tříděný odpad',
    large_container: 'Velkoobjemový kontejner',
    interesting: 'Zajímavé místo',
  },
  wasteTypes: {
    plastic: 'Plast',
    paper: 'Papír',
    electro: 'Elektro',
    glass_clear: 'Čiré sklo',
    glass_coloured: 'Barevné sklo',
  },
  sections: { position: 'Poloha', waste: 'Odpad', availability: 'Kdy a pro koho' },
  fields: {
    name: 'Název',
    type: 'Druh',
    address: 'Adresa',
    isApproximate: 'Upozornit obyvatele, že poloha je přibližná',
    hours: 'Otevírací doba',
    accessNotes: 'Přístupnost',
    description: 'Popis',
    wasteTypes: 'Tříděný odpad',
    wasteDescription: 'Co sem patří',
    validFrom: 'Přistaveno od',
    validTo: 'Přistaveno do',
  },
  hints: {
    wasteDescription: 'Například objemný odpad nebo větve.',
    validTo: 'Místní čas. Poté z aplikace zmizí.',
  },
});
