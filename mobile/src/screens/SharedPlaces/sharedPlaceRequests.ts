import { randomUUID } from 'expo-crypto';

import { cacheListItem, updateCachedList } from '../../api/cachedLists';
import { isNotFoundError } from '../../api/errors';
import { createSharedPlace, deleteOwnSharedPlace, type SharedPlaceForm } from '../../api/generated';
import {
  listOwnSharedPlacesOptions,
  listPlacesOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { reloadQueries } from '../../api/queryClient';
import { createUploadOptions } from '../../api/upload';
import { useSharedPlaceDraftStore } from '../../storage/sharedPlaceDraftStore';

export async function sendSharedPlace(body: Omit<SharedPlaceForm, 'photo'>): Promise<void> {
  const draft = useSharedPlaceDraftStore.getState();
  const idempotencyKey = draft.idempotencyKey ?? randomUUID();
  useSharedPlaceDraftStore.setState({ idempotencyKey });
  const headers = { 'Idempotency-Key': idempotencyKey };
  const { data: place } = await createSharedPlace({
    ...createUploadOptions('photo', draft.photoPaths),
    body,
    headers,
  });
  await cacheListItem(listOwnSharedPlacesOptions(), place);
}

export async function deleteSharedPlace(sharedPlaceId: string): Promise<void> {
  try {
    await deleteOwnSharedPlace({ path: { shared_place_id: sharedPlaceId } });
  } catch (error) {
    // An earlier request, whose response was lost, has already deleted it.
    if (!isNotFoundError(error)) throw error;
  }
  await updateCachedList(listOwnSharedPlacesOptions(), (items) =>
    items.filter(({ id }) => id !== sharedPlaceId),
  );
  refreshPublicPlaces();
}

export function refreshPublicPlaces(): void {
  void reloadQueries(listPlacesOptions().queryKey);
}
