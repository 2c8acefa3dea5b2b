import { getProblem } from './errors';
import {
  listNotifications,
  type NotificationFeed,
  type NotificationRead,
  saveSubscription,
  type SubscriptionRead,
} from './generated';

async function fetchFeedPage(cursor: string | null): Promise<NotificationFeed> {
  return (await listNotifications({ query: { cursor }, throwOnError: true })).data;
}

function isSameSubscription(stored: SubscriptionRead | null, own: SubscriptionRead): boolean {
  return stored?.street === own.street && stored.topics.join() === own.topics.join();
}

async function saveSubscriptionUnlessLimited(body: SubscriptionRead): Promise<void> {
  try {
    await saveSubscription({ body, throwOnError: true });
  } catch (error) {
    // Phones share a carrier's address and its write limit, which must not hold back an alert.
    if (getProblem(error)?.status !== 429) throw error;
  }
}

/**
 * Returns all messages after `cursor`, and the cursor that follows them. The server's copy of
 * `subscription` is replaced first when it differs, which also applies a change made offline.
 */
export async function fetchMissedMessages(
  cursor: string | null,
  subscription: SubscriptionRead,
): Promise<{ messages: NotificationRead[]; cursor: string }> {
  let page = await fetchFeedPage(cursor);
  if (!isSameSubscription(page.subscription, subscription)) {
    await saveSubscriptionUnlessLimited(subscription);
    page = await fetchFeedPage(cursor ?? page.nextCursor);
  }
  const messages = [...page.items];
  while (page.hasMore) {
    page = await fetchFeedPage(page.nextCursor);
    messages.push(...page.items);
  }
  return { messages, cursor: page.nextCursor };
}
