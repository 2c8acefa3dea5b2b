// The only code that schedules or cancels local notifications.
import { shallow } from 'zustand/shallow';

import { getPlatformAdapters } from '../../platform';
import { type ReminderRecord, useReminderStore } from '../../storage/reminderStore';
import { serializeCalls } from '../../utils/serializeCalls';
import { readNotificationPermission } from '../notificationPermission';
import { planReminders } from './reminderPlan';
import { listReminderSources, listSourceRecords } from './reminderSources';

function listExpectedRecords(isPermitted: boolean, now: number): ReminderRecord[] {
  // A list that is not loaded says nothing about its reminders, so they stay as they are.
  const targets = listReminderSources().flatMap(
    (source) => source.listTargets() ?? listSourceRecords(source),
  );
  const records = planReminders(targets, useReminderStore.getState().records, now);
  return isPermitted ? records : records.filter(({ remindsAt }) => remindsAt <= now);
}

async function applyExpectedRecords(): Promise<void> {
  const { localNotifications } = getPlatformAdapters();
  const isPermitted = await readNotificationPermission();
  const pendingIds = await localNotifications.listPendingIds();
  const previousRecords = useReminderStore.getState().records;
  const records = listExpectedRecords(isPermitted, Date.now());

  // A due reminder that is still pending is kept: Android delivers inexact alarms late.
  for (const id of pendingIds) {
    if (!records.some((record) => record.id === id))
      await localNotifications.cancelNotification(id);
  }
  for (const record of records) {
    const { id, title, body, path, remindsAt } = record;
    const isUnchanged = previousRecords.some((previous) => shallow(previous, record));
    if (remindsAt <= Date.now() || (isUnchanged && pendingIds.includes(id))) continue;
    const notification = { title, body, path, channel: 'reminders' } as const;
    await localNotifications.scheduleNotification(id, notification, new Date(remindsAt));
  }

  if (JSON.stringify(records) === JSON.stringify(previousRecords)) return;
  useReminderStore.setState({ records });
  await useReminderStore.waitUntilSaved();
}

/** Makes the system's pending notifications match the cached lists and the user's choices. */
export const reconcileReminders = serializeCalls(applyExpectedRecords);
