import AsyncStorage from '@react-native-async-storage/async-storage';

import { cacheListItem } from './cachedLists';
import { persistQuery, queryClient } from './queryClient';

const queryKey = ['places'];
const createPage = (...ids) => ({ items: ids.map((id) => ({ id })), nextCursor: null });

beforeEach(async () => {
  queryClient.clear();
  await AsyncStorage.clear();
});

test('a first response that was requested before the write does not hide the item', async () => {
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  const options = { queryKey, queryFn: () => response };
  const prefetch = queryClient.prefetchQuery(options);

  const caching = cacheListItem(options, { id: 'new' });
  resolveResponse(createPage('old'));
  await Promise.all([prefetch, caching]);

  expect(queryClient.getQueryData(queryKey)).toEqual(createPage('new', 'old'));
});

test('items that are only in storage are kept', async () => {
  queryClient.setQueryData(queryKey, createPage('old'));
  await persistQuery(queryKey);
  queryClient.clear();
  const options = { queryKey, queryFn: () => Promise.reject(new Error('offline')) };

  await cacheListItem(options, { id: 'new' });

  expect(queryClient.getQueryData(queryKey)).toEqual(createPage('new', 'old'));
});
