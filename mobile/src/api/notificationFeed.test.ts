import { AxiosError, type AxiosResponse } from 'axios';

import { listNotifications, type NotificationFeed, saveSubscription } from './generated';
import { fetchMissedMessages } from './notificationFeed';

jest.mock('./generated');

const SUBSCRIPTION = { topics: ['news' as const], street: 'Lipová' };

function queuePage(messageId: string, values: Partial<NotificationFeed> = {}) {
  const page = { nextCursor: '9', hasMore: false, subscription: SUBSCRIPTION, ...values };
  const data = { ...page, items: [{ id: messageId }] };
  jest.mocked(listNotifications).mockResolvedValueOnce({ data } as never);
}

async function fetchMessageIds() {
  const { messages } = await fetchMissedMessages('1', SUBSCRIPTION);
  return messages.map(({ id }) => id);
}

beforeEach(() => jest.resetAllMocks());

test('all pages are fetched, each from the cursor of the one before', async () => {
  queuePage('first', { nextCursor: '5', hasMore: true });
  queuePage('second');

  const messageIds = await fetchMessageIds();

  const cursors = jest.mocked(listNotifications).mock.calls.map(([call]) => call?.query?.cursor);
  expect([messageIds, cursors]).toEqual([
    ['first', 'second'],
    ['1', '5'],
  ]);
});

test('an unchanged subscription is not saved again', async () => {
  queuePage('first');

  await fetchMessageIds();

  expect(saveSubscription).not.toHaveBeenCalled();
});

test('a page that was filtered by another street is discarded and fetched again', async () => {
  queuePage('for the old street', { subscription: { ...SUBSCRIPTION, street: 'Školní' } });
  queuePage('for the new street');

  expect(await fetchMessageIds()).toEqual(['for the new street']);
});

test('messages arrive even when saving the subscription is rate limited', async () => {
  const response = { data: { code: 'rate_limited', status: 429 } } as AxiosResponse;
  jest
    .mocked(saveSubscription)
    .mockRejectedValue(new AxiosError('status 429', undefined, undefined, undefined, response));
  queuePage('alert', { subscription: null });
  queuePage('alert', { subscription: null });

  expect(await fetchMessageIds()).toEqual(['alert']);
});
