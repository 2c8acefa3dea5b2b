import { useSettingsStore } from '../../storage/settingsStore';
import { WelcomeScreen } from './WelcomeScreen';

function useIsFirstRun(): boolean {
  return useSettingsStore((settings) => !settings.hasCompletedWelcome);
}

export const welcomeScreens = {
  Welcome: { screen: WelcomeScreen, linking: 'welcome', if: useIsFirstRun },
};
