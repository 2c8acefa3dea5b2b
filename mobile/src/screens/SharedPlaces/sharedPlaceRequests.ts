import { randomUUID } from 'expo-crypto';

import { isNotFoundError } from '../../api/errors';
import {
  createSharedPlace,
  deleteOwnSharedPlace,
  type SharedPlaceForm,
  type SharedPlaceRead,
} from '../../api/generated';
import {
  listOwnSharedPlacesOptions,
  listPlacesOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { persistQuery, queryClient } from '../../api/queryClient';
import { createUploadOptions } from '../../api/upload';
import { useSharedPlaceDraftStore } from '../../storage/sharedPlaceDraftStore';

/** Shows a write at once, also when the refetch that follows it fails. */
function updateOwnPlaces(changeItems: (items: SharedPlaceRead[]) => SharedPlaceRead[]): void {
  const { queryKey } = listOwnSharedPlacesOptions();
  const page = queryClient.getQueryData(queryKey);
  if (page) {
    queryClient.setQueryData(queryKey, { ...page, items: changeItems(page.items) });
    void persistQuery(queryKey);
  }
  void queryClient.invalidateQueries({ queryKey });
}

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
  updateOwnPlaces((items) => [place, ...items.filter(({ id }) => id !== place.id)]);
}

export async function deleteSharedPlace(sharedPlaceId: string): Promise<void> {
  try {
    await deleteOwnSharedPlace({ path: { shared_place_id: sharedPlaceId } });
  } catch (error) {
    // An earlier request, whose response was lost, has already deleted it.
    if (!isNotFoundError(error)) throw error;
  }
  updateOwnPlaces((items) => items.filter(({ id }) => id !== sharedPlaceId));
  refreshPublicPlaces();
}

export function refreshPublicPlaces(): void {
  const { queryKey } = listPlacesOptions();
  void queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
}
