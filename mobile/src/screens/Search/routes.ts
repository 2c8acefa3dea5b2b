import { SearchScreen } from './SearchScreen';

export const searchScreens = {
  Search: { screen: SearchScreen, linking: 'search' },
};
