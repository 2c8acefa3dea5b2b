import i18next from 'i18next';

import type { AppointmentRead, CleaningSlotRead, PlaceRead } from '../../api/generated';
import { formatCleaningWindow, getCleaningStart } from '../../utils/cleaning';
import { capitalizeText, formatDay, formatTime } from '../../utils/dateFormat';
import { type Day, getDistrictDay } from '../../utils/districtTime';
import { joinDetails } from '../../utils/text';
import type { ReminderTarget } from './reminderPlan';

export type ReminderKind = 'cleaning' | 'container' | 'appointment';

export function buildReminderId(kind: ReminderKind, entityId: string): string {
  return `${kind}:${entityId}`;
}

/** A notification is read long after it is written, so its text never says "tomorrow". */
function formatSchedule(day: Day, time: string): string {
  return `${capitalizeText(formatDay(day, 'long'))}, ${time}`;
}

export function createCleaningTarget(slot: CleaningSlotRead): ReminderTarget {
  return {
    id: buildReminderId('cleaning', slot.id),
    startsAt: getCleaningStart(slot).getTime(),
    title: i18next.t('reminders.cleaningTitle', { street: slot.street }),
    body: joinDetails(formatSchedule(slot.date, formatCleaningWindow(slot)), slot.streetSection),
    path: `cleaning?street=${encodeURIComponent(slot.street)}`,
  };
}

export function createContainerTarget(place: PlaceRead): ReminderTarget {
  // The server requires `validFrom` of a container; without it, a reminder is always too late.
  const startsAt = new Date(place.validFrom ?? 0).getTime();
  const time = i18next.t('reminders.fromTime', { time: formatTime(startsAt) });
  return {
    id: buildReminderId('container', place.id),
    startsAt,
    title: i18next.t('reminders.containerTitle', { name: place.name }),
    body: joinDetails(formatSchedule(getDistrictDay(startsAt), time), place.wasteDescription),
    path: 'containers',
  };
}

export function createAppointmentTarget({ id, start, counter }: AppointmentRead): ReminderTarget {
  return {
    id: buildReminderId('appointment', id),
    startsAt: new Date(start).getTime(),
    title: i18next.t('reminders.appointmentTitle'),
    body: joinDetails(formatSchedule(getDistrictDay(start), formatTime(start)), counter.name),
    path: 'appointments',
  };
}
