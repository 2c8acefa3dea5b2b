import { hashKey } from '@tanstack/react-query';
import i18next from 'i18next';

import { queryClient } from '../api/queryClient';
import { useReminderStore } from '../storage/reminderStore';
import { useSettingsStore } from '../storage/settingsStore';
import { reconcileReminders } from './reminders/reconcileReminders';
import { useNotificationPermissionStore } from './notificationPermission';
import { listReminderSources, listSourceRecords } from './reminders/reminderSources';
import type { SyncTask } from './types';

function startReconciliation(): void {
  reconcileReminders().catch((error: unknown) => {
    console.warn('Reconciling reminders failed', error);
  });
}

/** Reconciles whenever a list, a choice, the street, the permission or the language changes. */
function subscribeToReminderInputs(): () => void {
  const queryHashes = listReminderSources().map(({ queryKey }) => hashKey(queryKey));
  const unsubscribeFunctions = [
    queryClient.getQueryCache().subscribe((event) => {
      const hasNewData = event.type === 'updated' && event.action.type === 'success';
      if (hasNewData && queryHashes.includes(event.query.queryHash)) startReconciliation();
    }),
    useReminderStore.subscribe((state, previous) => {
      const isToggled = state.isAlwaysOnForSavedStreet !== previous.isAlwaysOnForSavedStreet;
      if (isToggled || state.choicesById !== previous.choicesById) startReconciliation();
    }),
    useSettingsStore.subscribe((state, previous) => {
      if (state.savedStreet !== previous.savedStreet) startReconciliation();
    }),
    useNotificationPermissionStore.subscribe((state, previous) => {
      if (state.permission !== previous.permission) startReconciliation();
    }),
  ];
  i18next.on('languageChanged', startReconciliation);

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    i18next.off('languageChanged', startReconciliation);
  };
}

export const reminderSync: SyncTask = {
  startTask: subscribeToReminderInputs,

  async runTask() {
    // "Always remind me" needs new cleaning dates; the other lists matter only to existing reminders.
    const sources = listReminderSources().filter(
      (source) => source.kind === 'cleaning' || listSourceRecords(source).length > 0,
    );
    // A change of the permission applies without waiting for the network.
    startReconciliation();
    // Offline, the cached lists are reconciled.
    await Promise.allSettled(sources.map((source) => source.refreshList()));
    await reconcileReminders();
  },
};
