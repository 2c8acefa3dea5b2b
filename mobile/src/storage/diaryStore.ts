import { randomUUID } from 'expo-crypto';

import type { EventRead } from '../api/generated';
import { createPersistedStore } from './createPersistedStore';

export type DiaryEntry = {
  id: string;
  eventId: string;
  eventTitle: string;
  eventDate: string;
  note: string | null;
  /** 1 to 5. */
  rating: number | null;
  createdAt: string;
};

export const useDiaryStore = createPersistedStore<{ entries: DiaryEntry[] }>({
  name: 'diary',
  version: 1,
  initialState: { entries: [] },
});

function saveEntries(updateEntries: (entries: DiaryEntry[]) => DiaryEntry[]): Promise<void> {
  useDiaryStore.setState(({ entries }) => ({ entries: updateEntries(entries) }));
  return useDiaryStore.waitUntilSaved();
}

export function useDiaryEntry(eventId: string): DiaryEntry | undefined {
  return useDiaryStore(({ entries }) => entries.find((entry) => entry.eventId === eventId));
}

/** Does nothing when the event is already in the diary. */
export function addDiaryEntry(event: Pick<EventRead, 'id' | 'title' | 'startsAt'>): Promise<void> {
  const newEntry: DiaryEntry = {
    id: randomUUID(),
    eventId: event.id,
    eventTitle: event.title,
    eventDate: event.startsAt,
    note: null,
    rating: null,
    createdAt: new Date().toISOString(),
  };
  return saveEntries((entries) =>
    entries.some((entry) => entry.eventId === event.id) ? entries : [...entries, newEntry],
  );
}

export function updateDiaryEntry(
  id: string,
  changes: Partial<Pick<DiaryEntry, 'note' | 'rating'>>,
): Promise<void> {
  return saveEntries((entries) =>
    entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)),
  );
}

export function deleteDiaryEntry(id: string): Promise<void> {
  return saveEntries((entries) => entries.filter((entry) => entry.id !== id));
}
