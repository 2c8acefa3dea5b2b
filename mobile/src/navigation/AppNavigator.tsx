import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo } from 'react';

import { useTheme } from '../theme';
import { useNavigationReadiness } from './deepLinks';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

// `initialRouteName` puts Home under a linked screen, so that "Back" has a destination.
const LINKING = { enabled: true, prefixes: ['tilia://'], config: { initialRouteName: 'Tabs' } };

export function AppNavigator({ onReady }: { onReady: () => void }): ReactElement {
  const { colors, isDark } = useTheme();
  const markReady = useNavigationReadiness();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.card },
    }),
    [colors, isDark],
  );

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Navigation
        theme={navigationTheme}
        linking={LINKING}
        onReady={() => {
          markReady();
          onReady();
        }}
      />
    </>
  );
}
