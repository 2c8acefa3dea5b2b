import { queryClient, reloadQueries } from './queryClient';

test('reloading during a first fetch replaces its older answer', async () => {
  const queryKey = ['places'];
  const queryFn = jest.fn().mockResolvedValueOnce('before').mockResolvedValueOnce('after');
  const prefetch = queryClient.prefetchQuery({ queryKey, queryFn });

  await Promise.all([prefetch, reloadQueries(queryKey)]);

  expect(queryClient.getQueryData(queryKey)).toBe('after');
});
