import { getBackoffDelay, parseRetryAfter } from './reportRetry';

const NOW = Date.parse('2027-05-11T10:00:00Z');

test('the backoff doubles from 5 seconds and stops at 5 minutes', () => {
  const delays = [1, 2, 3, 7, 2000].map((failureCount) => getBackoffDelay(failureCount, 0));

  expect(delays).toEqual([5_000, 10_000, 20_000, 300_000, 300_000]);
});

test('jitter takes off at most half of the backoff', () => {
  expect(getBackoffDelay(1, 1)).toBe(2_500);
});

test.each([
  ['120', '2027-05-11T10:02:00Z'],
  ['Tue, 11 May 2027 12:00:00 GMT', '2027-05-11T12:00:00Z'],
  [undefined, '2027-05-11T10:01:00Z'],
])('Retry-After %s means %s', (header, expectedTime) => {
  expect(parseRetryAfter(header, NOW)).toBe(Date.parse(expectedTime));
});
