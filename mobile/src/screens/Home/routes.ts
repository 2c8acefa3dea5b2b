import { HomeScreen } from './HomeScreen';

export const homeTab = { Home: { screen: HomeScreen, linking: '' } };
export const homeScreens = {};
