import {
  isSubscribed,
  type PushMessage,
  type PushMessageHandler,
  type PushService,
  type Topic,
} from '../../../mobile/src/platform/push';

export type FakePush = PushService & {
  getRegistration: () => { installId?: string; topics: readonly Topic[] };
  /** Delivers the messages together, except those whose topic is off. */
  emitMessages: (...messages: Partial<PushMessage>[]) => Promise<void>;
};

export function createFakePush(): FakePush {
  const handlers = new Set<PushMessageHandler>();
  let installId: string | undefined;
  let topics: readonly Topic[] = [];
  let messageCount = 0;

  function createMessage(values: Partial<PushMessage>): PushMessage {
    messageCount += 1;
    return {
      id: `message-${messageCount}`,
      topic: 'news',
      path: 'news',
      title: `Message ${messageCount}`,
      body: '',
      createdAt: new Date().toISOString(),
      expiresAt: null,
      ...values,
    };
  }

  return {
    async register(newInstallId, newTopics) {
      installId = newInstallId;
      topics = newTopics;
    },
    async setTopics(newTopics) {
      topics = newTopics;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    getRegistration: () => ({ installId, topics }),
    async emitMessages(...values) {
      const messages = values.map(createMessage).filter((item) => isSubscribed(item, topics));
      await Promise.all([...handlers].flatMap((handler) => messages.map((item) => handler(item))));
    },
  };
}
