import i18next from 'i18next';

import type { CounterSummary } from '../../api/generated';
import { type DayStyle, formatDay, formatTime } from '../../utils/dateFormat';
import { countDaysBetween, getDistrictDay } from '../../utils/districtTime';
import { joinDetails } from '../../utils/text';

export function formatBookingCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

/** Returns "Wed 12 May, 9:20": always the date, never "Tomorrow". */
export function formatSlot(start: string, style: DayStyle): string {
  return `${formatDay(getDistrictDay(start), style)}, ${formatTime(start)}`;
}

/** Returns "Wed 9:20" within the next six days, and "12 May, 9:20" later. */
export function formatCompactSlot(start: string, now: Date): string {
  const day = getDistrictDay(start);
  return countDaysBetween(getDistrictDay(now), day) < 7
    ? `${formatDay(day, 'weekdayShort')} ${formatTime(start)}`
    : formatSlot(start, 'dayMonth');
}

export function formatRoom({ room }: CounterSummary): string {
  return room && i18next.t('departments.room', { room });
}

export function formatCounterDetails(counter: CounterSummary): string {
  return joinDetails(
    formatRoom(counter),
    i18next.t('appointments.duration', { count: counter.slotMinutes }),
  );
}
