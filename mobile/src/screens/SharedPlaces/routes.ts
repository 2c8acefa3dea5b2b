import { MyPlacesScreen } from './MyPlacesScreen';
import { SharePlaceScreen } from './SharePlaceScreen';

export const sharedPlacesScreens = {
  MyPlaces: { screen: MyPlacesScreen, linking: 'my-places' },
  SharePlace: { screen: SharePlaceScreen, linking: 'share-place' },
};
