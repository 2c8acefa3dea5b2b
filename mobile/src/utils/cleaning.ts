import i18next from 'i18next';

import type { CleaningSlotRead } from '../api/generated';
import { formatClockTime } from './dateFormat';
import { createDistrictInstant } from './districtTime';

/** Crews start early, so a date without times is treated as starting then. */
const DEFAULT_START_TIME = '07:00';
const DEFAULT_END_TIME = '23:59:59';

export function getCleaningStart({ date, fromTime }: CleaningSlotRead): Date {
  return createDistrictInstant(date, fromTime ?? DEFAULT_START_TIME);
}

/** Returns the street's slots that have not ended, in the order of `slots`. */
export function listUpcomingSlots(
  slots: readonly CleaningSlotRead[],
  streetName: string,
  now: Date,
): CleaningSlotRead[] {
  return slots.filter(
    ({ street, date, toTime }) =>
      street === streetName && createDistrictInstant(date, toTime ?? DEFAULT_END_TIME) > now,
  );
}

/** Returns "8:00–14:00", or words for what is known when a time is missing. */
export function formatCleaningWindow({ fromTime, toTime }: CleaningSlotRead): string {
  if (fromTime && toTime) return `${formatClockTime(fromTime)}–${formatClockTime(toTime)}`;
  if (fromTime) return i18next.t('cleaning.fromTime', { time: formatClockTime(fromTime) });
  if (toTime) return i18next.t('cleaning.untilTime', { time: formatClockTime(toTime) });
  return i18next.t('cleaning.duringDay');
}
