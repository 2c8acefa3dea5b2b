import { OfficerScreen } from './OfficerScreen';

export const officersScreens = {
  Officer: { screen: OfficerScreen, linking: 'officer' },
};
