// Each limit is today's number of React commits. Raise one only for a render that the user needs.
import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { measureRenders } from 'reassure';

import { listPlacesOptions } from '../src/api/generated/@tanstack/react-query.gen';
import { queryClient } from '../src/api/queryClient';
import { EventsScreen } from '../src/screens/Events/EventsScreen';
import { HomeScreen } from '../src/screens/Home/HomeScreen';
import { NewsListScreen } from '../src/screens/News/NewsListScreen';
import { ReportFormScreen } from '../src/screens/Reports/ReportFormScreen';
import { SearchScreen } from '../src/screens/Search/SearchScreen';
import { SuggestionScreen } from '../src/screens/Suggestions/SuggestionScreen';
import { ThemeProvider } from '../src/theme/ThemeProvider';
import { renderApp, runServerCommand } from './support/appHarness';

const MINUTE_MS = 60_000;
const KEYSTROKE_INTERVAL_MS = 100;
const SETTLE_MS = 1000;
const TEN_CHARACTERS = 'lindens of';

// Fills the cache from the server, so that no response adds a render.
beforeEach(async () => {
  const startsAt = new Date(Date.now() + 60 * MINUTE_MS);
  const event = { title: 'Lindens of the hill', category: 'culture', startsAt, endsAt: startsAt };
  await runServerCommand('create_event', event);
  await runServerCommand('create_news_item', { title: 'New lindens of Lipová' });
  await renderApp();
  // The list that is prefetched last.
  await waitFor(() => expect(queryClient.getQueryData(listPlacesOptions().queryKey)).toBeDefined());
  cleanup();
});

function Providers({ children }: { children: ReactElement }) {
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

function advanceClock(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

async function countRenders(Screen: ComponentType, interact: () => void = () => {}) {
  const Navigation = createStaticNavigation(
    createNativeStackNavigator({ screenOptions: { headerShown: false }, screens: { Screen } }),
  );
  // From the start of a minute, so that `useNow` does not tick.
  jest.useFakeTimers({ now: Date.now() - (Date.now() % MINUTE_MS) });
  const { meanCount } = await measureRenders(<Navigation />, {
    wrapper: Providers,
    runs: 1,
    warmupRuns: 0,
    removeOutliers: false,
    writeFile: false,
    scenario: async () => {
      advanceClock(SETTLE_MS);
      interact();
    },
  }).finally(() => jest.useRealTimers());
  return meanCount;
}

function typeCharacters(label: RegExp, text: string) {
  for (let length = 1; length <= text.length; length += 1) {
    fireEvent.changeText(screen.getByLabelText(label), text.slice(0, length));
    advanceClock(KEYSTROKE_INTERVAL_MS);
  }
}

test.each([
  { name: 'Home', Screen: HomeScreen, title: 'New lindens of Lipová', maxCount: 1 },
  { name: 'News', Screen: NewsListScreen, title: 'New lindens of Lipová', maxCount: 6 },
  { name: 'Events', Screen: EventsScreen, title: 'Lindens of the hill', maxCount: 6 },
])('$name opens from the cache within its render limit', async ({ Screen, title, maxCount }) => {
  const renderCount = await countRenders(Screen, () => screen.getByText(title));

  expect(renderCount).toBeLessThanOrEqual(maxCount);
});

test.each([
  { name: 'Events', Screen: EventsScreen, label: /^Search events/, maxCount: 20 },
  { name: 'Search', Screen: SearchScreen, label: /^Search the app/, maxCount: 38 },
  { name: 'a report', Screen: ReportFormScreen, label: /^What is wrong/, maxCount: 10 },
  { name: 'a suggestion', Screen: SuggestionScreen, label: /^Your suggestion/, maxCount: 12 },
])('ten keystrokes in $name stay within the render limit', async ({ Screen, label, maxCount }) => {
  const openingCount = await countRenders(Screen);

  const totalCount = await countRenders(Screen, () => typeCharacters(label, TEN_CHARACTERS));

  expect(totalCount - openingCount).toBeLessThanOrEqual(maxCount);
});
