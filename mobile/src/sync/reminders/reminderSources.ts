import type { QueryKey } from '@tanstack/react-query';

import type { CleaningSlotRead } from '../../api/generated';
import {
  listAppointmentsOptions,
  listCleaningSlotsOptions,
  listPlacesOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { queryClient, refreshQuery } from '../../api/queryClient';
import { type ReminderState, useReminderStore } from '../../storage/reminderStore';
import { useSettingsStore } from '../../storage/settingsStore';
import type { ReminderTarget } from './reminderPlan';
import {
  buildReminderId,
  createAppointmentTarget,
  createCleaningTarget,
  createContainerTarget,
  type ReminderKind,
} from './reminderTargets';

/** One kind of reminder, and the cached list that it comes from. */
export type ReminderSource = {
  kind: ReminderKind;
  queryKey: QueryKey;
  refreshList: () => Promise<unknown>;
  /** Returns the targets whose reminder is on, or undefined while the list is not loaded. */
  listTargets: () => ReminderTarget[] | undefined;
};

export function isCleaningReminderOn(
  slot: CleaningSlotRead,
  { choicesById, isAlwaysOnForSavedStreet }: ReminderState,
  savedStreet: string | null,
): boolean {
  const isOnByDefault = isAlwaysOnForSavedStreet && slot.street === savedStreet;
  return choicesById[buildReminderId('cleaning', slot.id)] ?? isOnByDefault;
}

function createCleaningSource(): ReminderSource {
  const options = listCleaningSlotsOptions();
  return {
    kind: 'cleaning',
    queryKey: options.queryKey,
    refreshList: () => refreshQuery(options),
    listTargets() {
      const { savedStreet } = useSettingsStore.getState();
      return queryClient
        .getQueryData(options.queryKey)
        ?.items.filter((slot) =>
          isCleaningReminderOn(slot, useReminderStore.getState(), savedStreet),
        )
        .map(createCleaningTarget);
    },
  };
}

function createContainerSource(): ReminderSource {
  const options = listPlacesOptions();
  return {
    kind: 'container',
    queryKey: options.queryKey,
    refreshList: () => refreshQuery(options),
    listTargets() {
      const { choicesById } = useReminderStore.getState();
      return queryClient
        .getQueryData(options.queryKey)
        ?.items.filter(({ id }) => choicesById[buildReminderId('container', id)])
        .map(createContainerTarget);
    },
  };
}

function createAppointmentSource(): ReminderSource {
  const options = listAppointmentsOptions();
  return {
    kind: 'appointment',
    queryKey: options.queryKey,
    refreshList: () => refreshQuery(options),
    listTargets: () =>
      queryClient
        .getQueryData(options.queryKey)
        ?.items.filter(({ status }) => status === 'booked')
        .map(createAppointmentTarget),
  };
}

export function listReminderSources(): ReminderSource[] {
  return [createCleaningSource(), createContainerSource(), createAppointmentSource()];
}

export function listSourceRecords({ kind }: ReminderSource): ReminderState['records'] {
  const idPrefix = buildReminderId(kind, '');
  return useReminderStore.getState().records.filter(({ id }) => id.startsWith(idPrefix));
}
