import { AboutScreen } from './AboutScreen';
import { AccessibilityScreen, PrivacyScreen } from './StatementScreens';

export const aboutScreens = {
  About: { screen: AboutScreen, linking: 'about' },
  Privacy: { screen: PrivacyScreen, linking: 'privacy' },
  Accessibility: { screen: AccessibilityScreen, linking: 'accessibility' },
};
