import { defineTranslations } from '../../i18n/translations';

const en = {
  title: 'Streets',
  create: 'Add street',
  empty:
    'Residents choose their street from this list. Import it from a file, or add streets here.',
  name: 'Name',
  renameHint: 'After a change of name, residents who saved this street must choose it again.',
  geometryTypes: { MultiLineString: 'Drawn as a line', MultiPoint: 'Drawn as address points' },
  withoutGeometry: 'Not on the map',
  map: {
    title: 'Course on the map',
    hint: 'Click along the street, or move the map with the arrow keys and press Enter. The app uses these points to find a resident’s nearest street.',
    start: 'First point',
    end: 'Last point',
    pointCount_one: '{{count}} point',
    pointCount_other: '{{count}} points',
    newLine: 'Start another part',
    removeLastPoint: 'Remove last point',
    clear: 'Clear',
  },
  select: {
    loading: 'Loading streets…',
    loadError: 'The streets could not be loaded.',
    noMatch: 'No such street in the street list.',
  },
};

declare module '../../i18n/translations' {
  interface Namespaces {
    streets: typeof en;
  }
}

export default defineTranslations('streets', en, {
  title: 'Ulice',
  create: 'Přidat ulici',
  empty:
    'Z tohoto seznamu si obyvatelé vybírají svou ulici. Nahrajte ho ze souboru, nebo ulice přidejte zde.',
  name: 'Název',
  renameHint: 'Kdo má ulici uloženou, musí si ji po přejmenování vybrat znovu.',
  geometryTypes: { MultiLineString: 'Zakreslena čarou', MultiPoint: 'Zakreslena adresními body' },
  withoutGeometry: 'Není v mapě',
  map: {
    title: 'Průběh v mapě',
    hint: 'Klikejte podél ulice, nebo mapu posouvejte šipkami a stiskněte Enter. Podle těchto bodů aplikace hledá nejbližší ulici.',
    start: 'První bod',
    end: 'Poslední bod',
    pointCount_one: '{{count}} bod',
    pointCount_few: '{{count}} body',
    pointCount_other: '{{count}} bodů',
    newLine: 'Začít další část',
    removeLastPoint: 'Odebrat poslední bod',
    clear: 'Vymazat',
  },
  select: {
    loading: 'Načítáme ulice…',
    loadError: 'Ulice se nepodařilo načíst.',
    noMatch: 'Taková ulice v seznamu není.',
  },
});
