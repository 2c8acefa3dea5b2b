import { screen } from '@testing-library/react-native';

import {
  device,
  network,
  pressControl,
  renderApp,
  restartApp,
  openPath,
  runServerCommand,
} from './support/appHarness';

test('a news item opens from the list with its HTML body', async () => {
  await runServerCommand('create_news_item', {
    title: 'New lindens',
    body: '<p>Forty <b>trees</b></p>',
  });
  await renderApp({ path: 'news' });

  await pressControl(/New lindens/);

  expect(await screen.findByText('Forty trees')).toBeOnTheScreen();
});

test('the source filter hides the other sources', async () => {
  await runServerCommand('create_news_item', { title: 'Council meets', source: 'district' });
  await runServerCommand('create_news_item', { title: 'Library hours', source: 'organisation' });
  await renderApp({ path: 'news' });

  await pressControl('Organisations', 'radio');

  expect(await screen.findByText('Library hours')).toBeOnTheScreen();
  expect(screen.queryByText('Council meets')).toBeNull();
});

test('sharing a news item sends its title and source link', async () => {
  const sourceUrl = 'https://lindenhill.example/news/1';
  const { id } = await runServerCommand('create_news_item', { title: 'New lindens', sourceUrl });
  await renderApp({ path: `news/${id}` });

  await pressControl('Share');

  expect(device.links.sharedMessages).toEqual([`New lindens\n${sourceUrl}`]);
});

test('a removed news item says that it is no longer available', async () => {
  await renderApp({ path: 'news/00000000-0000-4000-8000-000000000000' });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('a restart without the server shows the cached list and its age', async () => {
  await runServerCommand('create_news_item', { title: 'New lindens' });
  await renderApp({ path: 'news' });
  await screen.findByRole('radio', { name: 'All' });
  await screen.findByText('New lindens');

  network.setFault('unreachable');
  await restartApp();
  openPath('news');

  expect(await screen.findByText(/^Offline – last updated \d+:\d\d$/)).toBeOnTheScreen();
  expect(await screen.findByText('New lindens')).toBeOnTheScreen();
});
