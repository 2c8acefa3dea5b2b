import { act, screen } from '@testing-library/react-native';

import { runSyncTasks } from '../src/sync/syncTasks';
import {
  openPath,
  pressControl,
  renderApp,
  restartApp,
  runServerCommand,
  setOnline,
  typeText,
} from './support/appHarness';

const DAY_MS = 86_400_000;

function typeQuery(query: string) {
  return typeText('Search the app', query);
}

function createEvent(title: string) {
  const startsAt = new Date(Date.now() + DAY_MS);
  return runServerCommand('create_event', {
    title,
    category: 'culture',
    startsAt,
    endsAt: startsAt,
  });
}

test('results are grouped by kind, whatever the case and diacritics', async () => {
  await createEvent('Koncert v Bělohorské');
  await runServerCommand('create_news_item', { title: 'Bělohorská is closed' });
  await runServerCommand('create_department', { name: 'Transport', agenda: 'Trams in Bělohorská' });
  await renderApp({ path: 'search' });

  await typeQuery('BELOHORSK');

  for (const name of ['Departments', 'Events', 'News']) {
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('a screen of the app is found by a keyword and opens', async () => {
  await renderApp({ path: 'search' });
  await typeQuery('towing');
  await screen.findByRole('heading', { name: 'In the app' });

  await pressControl('Street cleaning');

  expect(await screen.findByText('Which street is yours?')).toBeOnTheScreen();
});

test('news older than the cached page is found through the server', async () => {
  const publishedAt = new Date(Date.now() - 400 * DAY_MS);
  await runServerCommand('create_news_item', { title: 'Povodeň v Říční', publishedAt });
  for (let index = 0; index < 20; index++) {
    await runServerCommand('create_news_item', { title: `Council meeting ${index}` });
  }
  await renderApp({ path: 'search' });

  await typeQuery('povoden');

  expect(await screen.findByText('Povodeň v Říční')).toBeOnTheScreen();
});

test('a long group is shortened until all of it is requested', async () => {
  for (const title of ['Film 1', 'Film 2', 'Film 3', 'Film 4', 'Film 5']) await createEvent(title);
  await runServerCommand('create_news_item', { title: 'Film season opens' });
  await renderApp({ path: 'search' });
  await typeQuery('film');

  await pressControl('Show all 5, Events');

  expect(await screen.findAllByRole('button', { name: /^Film \d/ })).toHaveLength(5);
});

test('search works offline after a launch that showed only Home', async () => {
  await runServerCommand('create_department', { name: 'Registry Office', agenda: 'Weddings' });
  await renderApp();
  await act(() => runSyncTasks('launch'));
  setOnline(false);
  await restartApp();
  openPath('search');

  await typeQuery('wedding');

  expect(await screen.findByText('Registry Office')).toBeOnTheScreen();
});

test('a query without matches says so', async () => {
  await renderApp({ path: 'search' });

  await typeQuery('zeppelin');

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});
