import type { PickedLocation } from '../components/LocationPicker';
import { getPlatformAdapters } from '../platform';
import { createPersistedStore } from './createPersistedStore';

export type SharedPlaceDraft = {
  name: string;
  description: string;
  photoPaths: string[];
  location: PickedLocation | null;
  /** Set by the first attempt to send and cleared by an edit, so that only a true retry repeats it. */
  idempotencyKey: string | null;
};

const EMPTY_DRAFT: SharedPlaceDraft = {
  name: '',
  description: '',
  photoPaths: [],
  location: null,
  idempotencyKey: null,
};

/** Persisted because Android can kill the app while the camera is open. */
export const useSharedPlaceDraftStore = createPersistedStore<SharedPlaceDraft>({
  name: 'sharedPlaceDraft',
  version: 1,
  initialState: EMPTY_DRAFT,
});

export function editSharedPlaceDraft(changes: Partial<SharedPlaceDraft>): void {
  useSharedPlaceDraftStore.setState({ ...changes, idempotencyKey: null });
}

export function clearSharedPlaceDraft(): void {
  const { photoPaths } = useSharedPlaceDraftStore.getState();
  useSharedPlaceDraftStore.setState(EMPTY_DRAFT);
  for (const path of photoPaths) getPlatformAdapters().files.deleteFile(path);
}
