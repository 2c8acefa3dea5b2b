import i18next from 'i18next';
import { useTranslation } from 'react-i18next';

import { setReminderChoice, useReminderStore } from '../../storage/reminderStore';
import {
  requestNotificationPermission,
  useNotificationPermissionStore,
} from '../../sync/notificationPermission';
import { getReminderTime, type ReminderTarget } from '../../sync/reminders/reminderPlan';
import { formatDay, formatTime } from '../../utils/dateFormat';
import { countDaysBetween, getDistrictDay } from '../../utils/districtTime';
import { openAppSettings } from '../deviceActions';
import { confirmAction } from '../Dialog';
import { showSuccessToast } from '../Toast';
import { useNow } from './useNow';

/** `blocked` is on, but without the system's permission. */
export type ReminderStatus = 'off' | 'on' | 'blocked' | 'sent' | 'tooLate';

type Reminder = {
  status: ReminderStatus;
  /** A sentence that says when the reminder comes, or why it does not. */
  description: string;
  toggleReminder: () => void;
};

/** Asks for the permission and, when it is refused, offers the system's settings. */
export async function confirmReminderPermission(): Promise<boolean> {
  if (await requestNotificationPermission()) return true;
  const opensSettings = await confirmAction({
    title: i18next.t('reminders.blocked'),
    message: i18next.t('reminders.blockedMessage'),
    confirmTitle: i18next.t('common.openSettings'),
    cancelTitle: i18next.t('common.close'),
  });
  if (opensSettings) openAppSettings();
  return false;
}

function formatPromise(remindsAt: number, now: Date): string {
  const day = getDistrictDay(remindsAt);
  const dayOffset = countDaysBetween(getDistrictDay(now), day);
  const time = formatTime(remindsAt);
  if (dayOffset === 0) return i18next.t('reminders.promiseToday', { time });
  if (dayOffset === 1) return i18next.t('reminders.promiseTomorrow', { time });
  return i18next.t('reminders.promiseLater', { day: formatDay(day, 'dayMonth'), time });
}

export function useReminder(target: ReminderTarget, isOnByDefault: boolean): Reminder {
  const { t } = useTranslation();
  const now = useNow();
  const { choicesById, records } = useReminderStore();
  const permission = useNotificationPermissionStore((state) => state.permission);
  const isOn = choicesById[target.id] ?? isOnByDefault;
  const remindsAt = getReminderTime(target, records, now.getTime());

  if (remindsAt === undefined || remindsAt <= now.getTime()) {
    const status = remindsAt === undefined ? 'tooLate' : 'sent';
    const reason = target.startsAt <= now.getTime() ? 'started' : status;
    return { status, description: t(`reminders.reasons.${reason}`), toggleReminder: () => {} };
  }

  const promise = formatPromise(remindsAt, now);
  const turnOn = async (): Promise<void> => {
    // The choice is kept either way, so that allowing notifications later is enough.
    setReminderChoice(target.id, true);
    if (await confirmReminderPermission()) showSuccessToast(promise);
  };
  const turnOff = (): void => {
    setReminderChoice(target.id, false);
    showSuccessToast(t('reminders.turnedOff'));
  };

  if (!isOn) return { status: 'off', description: promise, toggleReminder: () => void turnOn() };
  return permission === undefined || permission === 'granted'
    ? { status: 'on', description: promise, toggleReminder: turnOff }
    : { status: 'blocked', description: t('reminders.blockedMessage'), toggleReminder: turnOff };
}
