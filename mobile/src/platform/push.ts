export type Topic = 'news' | 'events' | 'notices' | 'cleaning' | 'emergencies';

export type PushMessage = {
  id: string;
  /** Null in a personal message, which no topic switch turns off. */
  topic: Topic | null;
  /** A deep link, such as `news/<id>`. */
  path: string;
  title: string;
  body: string;
  createdAt: string;
  expiresAt: string | null;
};

/** A message whose handler rejects is delivered again later, with the same `id`. */
export type PushMessageHandler = (message: PushMessage) => void | Promise<void>;

export type PushService = {
  /** Subscribes the device, and resolves once the messages that it missed have been handled. */
  register: (installId: string, topics: readonly Topic[]) => Promise<void>;
  /** Applies on the device at once, even when it rejects because the server is unreachable. */
  setTopics: (topics: readonly Topic[]) => Promise<void>;
  /** Returns the function that removes `handler`. */
  onMessage: (handler: PushMessageHandler) => () => void;
};

export function isSubscribed(
  message: Pick<PushMessage, 'topic'>,
  topics: readonly Topic[],
): boolean {
  return message.topic === null || topics.includes(message.topic);
}
