import i18next from 'i18next';

import '../i18n';
import type { PushMessage, Topic } from '../platform/push';
import { isExpired, planNotifications } from './pushMessages';

function createMessages(...topics: (Topic | null)[]): PushMessage[] {
  return topics.map((topic, index) => ({
    id: String(index),
    topic,
    path: `items/${index}`,
    title: `Title ${index}`,
    body: 'Body',
    createdAt: '2027-06-14T06:00:00Z',
    expiresAt: '2027-06-14T08:00:00Z',
  }));
}

afterEach(() => i18next.changeLanguage('en'));

test('a few messages each use the channel of their topic', () => {
  const notifications = planNotifications(createMessages('news', 'cleaning', null));

  expect(notifications.map(({ channel }) => channel)).toEqual(['news', 'cleaning', 'personal']);
});

test('many messages become one summary that opens the inbox', () => {
  const notifications = planNotifications(createMessages('news', 'news', 'events', 'news'));

  expect(notifications).toMatchObject([{ title: '4 new messages', path: 'inbox' }]);
});

test('a summary uses the channel of its most important message', () => {
  const notifications = planNotifications(createMessages('news', 'news', 'cleaning', 'news'));

  expect(notifications).toMatchObject([{ channel: 'cleaning' }]);
});

test('an emergency is never folded into a summary', () => {
  const messages = createMessages('emergencies', 'news', 'news', 'news', 'news', 'emergencies');

  const paths = planNotifications(messages).map(({ path }) => path);

  expect(paths).toEqual(['inbox', 'items/0', 'items/5']);
});

test('a summary uses the Czech plural', async () => {
  await i18next.changeLanguage('cs');

  const notifications = planNotifications(createMessages('news', 'news', 'news', 'news'));

  expect(notifications).toMatchObject([{ title: '4 nové zprávy' }]);
});

test.each([
  ['2027-06-14T07:59:59Z', false],
  ['2027-06-14T08:00:00Z', true],
])('at %s, isExpired is %s for a message that expires at 08:00', (now, expected) => {
  const [message] = createMessages('emergencies');

  expect(isExpired(message!, new Date(now))).toBe(expected);
});
