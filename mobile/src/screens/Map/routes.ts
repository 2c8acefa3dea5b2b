import { MapScreen } from './MapScreen';
import { PlaceDetailScreen } from './PlaceDetailScreen';

export const mapTab = {
  // A venue is an object, which only another screen can pass; a URL's text is dropped.
  Map: {
    screen: MapScreen,
    linking: { path: 'map', parse: { venue: (): undefined => undefined } },
  },
};

export const mapScreens = {
  PlaceDetail: { screen: PlaceDetailScreen, linking: 'places/:id' },
};
