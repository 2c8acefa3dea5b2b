import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from './api/queryClient';
import { DialogHost } from './components/Dialog';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/Toast';
import { useLanguageUpdates } from './i18n';
import { type AppEnvironment, initializeApp } from './initializeApp';
import { AppNavigator } from './navigation/AppNavigator';
import { startForegroundSync } from './sync/startForegroundSync';
import { FONT_ASSETS } from './theme/fonts';
import { ThemeProvider } from './theme/ThemeProvider';

void SplashScreen.preventAutoHideAsync();

function InitializedApp(): ReactElement {
  useLanguageUpdates();
  useEffect(startForegroundSync, []);

  return (
    <QueryClientProvider client={queryClient}>
      <AppNavigator onReady={SplashScreen.hide} />
      <ToastHost />
      <DialogHost />
    </QueryClientProvider>
  );
}

function AppLoader({ apiUrl, platformAdapters }: AppEnvironment): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isInitialized, setIsInitialized] = useState(false);
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    initializeApp({ apiUrl, platformAdapters }).then(() => setIsInitialized(true), setError);
  }, [apiUrl, platformAdapters]);

  if (error) throw error;
  return isInitialized && (areFontsLoaded || fontError) ? <InitializedApp /> : null;
}

export function App(environment: AppEnvironment): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <ErrorBoundary onError={SplashScreen.hide}>
              <AppLoader {...environment} />
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
