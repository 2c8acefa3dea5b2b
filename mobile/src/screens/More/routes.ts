import { DisplaySettingsScreen } from './DisplaySettingsScreen';
import { MoreScreen } from './MoreScreen';

export const moreTab = { More: { screen: MoreScreen, linking: 'more' } };
export const moreScreens = {
  DisplaySettings: { screen: DisplaySettingsScreen, linking: 'display' },
};
