import { defineTranslations } from '../../i18n/translations';

const en = {
  cluster: 'Items here: {{count}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  loadError: 'The map could not be loaded.',
  position: 'Position on the map',
  pickedPosition: 'Picked position',
  pickHint: 'Click the map, or move it with the arrow keys and press Enter.',
  lat: 'Latitude',
  lng: 'Longitude',
};

declare module '../../i18n/translations' {
  interface Namespaces {
    map: typeof en;
  }
}

export default defineTranslations('map', en, {
  cluster: 'Počet položek zde: {{count}}',
  zoomIn: 'Přiblížit',
  zoomOut: 'Oddálit',
  loadError: 'Mapu se nepodařilo načíst.',
  position: 'Poloha na mapě',
  pickedPosition: 'Vybraná poloha',
  pickHint: 'Klikněte do mapy, nebo ji posuňte šipkami a stiskněte Enter.',
  lat: 'Zeměpisná šířka',
  lng: 'Zeměpisná délka',
});
