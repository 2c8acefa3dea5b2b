import type { PushMessage } from '../platform/push';
import { createPersistedStore } from './createPersistedStore';

const MAX_ENTRY_COUNT = 200;

export type InboxEntry = PushMessage & { isRead: boolean };

/** The newest entry is first. */
export const useInboxStore = createPersistedStore<{ entries: InboxEntry[] }>({
  name: 'inbox',
  version: 1,
  initialState: { entries: [] },
});

/** Adds `messages`, given oldest first, and returns those that the inbox did not have yet. */
export function addInboxMessages(messages: PushMessage[]): PushMessage[] {
  const { entries } = useInboxStore.getState();
  const knownIds = new Set(entries.map((entry) => entry.id));
  const newMessages = messages.filter((message) => !knownIds.has(message.id));
  const newEntries = newMessages.map((message) => ({ ...message, isRead: false })).reverse();
  useInboxStore.setState({ entries: [...newEntries, ...entries].slice(0, MAX_ENTRY_COUNT) });
  return newMessages;
}

function markEntriesRead(isMatch: (entry: InboxEntry) => boolean): void {
  useInboxStore.setState(({ entries }) => ({
    entries: entries.map((entry) => (isMatch(entry) ? { ...entry, isRead: true } : entry)),
  }));
}

export function markAllRead(): void {
  markEntriesRead(() => true);
}

export function markEntryRead(id: string): void {
  markEntriesRead((entry) => entry.id === id);
}

export function markPathRead(path: string): void {
  markEntriesRead((entry) => entry.path === path);
}
