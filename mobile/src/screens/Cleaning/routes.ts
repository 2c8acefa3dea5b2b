import { CleaningScreen } from './CleaningScreen';

export const cleaningScreens = {
  Cleaning: { screen: CleaningScreen, linking: 'cleaning' },
};
