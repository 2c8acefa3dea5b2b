import i18next from 'i18next';

import type { EventRead } from '../api/generated';
import { type DayStyle, formatDay, formatRelativeDay, formatTime } from './dateFormat';
import { type Day, getDistrictDay } from './districtTime';

export type EventTimes = Pick<EventRead, 'startsAt' | 'endsAt' | 'isAllDay'>;
export type DayRange = { firstDay: Day; lastDay: Day };

export function getEventDays({ startsAt, endsAt }: EventTimes): DayRange {
  // An event that ends at midnight does not take place on the next day.
  const lastInstant = Math.max(Date.parse(startsAt), Date.parse(endsAt) - 1);
  return { firstDay: getDistrictDay(startsAt), lastDay: getDistrictDay(lastInstant) };
}

export function hasEventStarted(event: EventTimes, now: Date): boolean {
  return now.getTime() >= Date.parse(event.startsAt);
}

export function hasEventEnded(event: EventTimes, now: Date): boolean {
  return now.getTime() > Date.parse(event.endsAt);
}

/** Returns "19:00–21:30", "all day" or "Until 30 June", for a row that shows the first day. */
export function formatEventHours(event: EventTimes): string {
  const { firstDay, lastDay } = getEventDays(event);
  if (firstDay !== lastDay)
    return i18next.t('events.until', { date: formatDay(lastDay, 'dayMonth') });
  if (event.isAllDay) return i18next.t('events.allDay');
  return [...new Set([formatTime(event.startsAt), formatTime(event.endsAt)])].join('–');
}

/** Returns "Today, 19:00–21:30" or "Tue 1 Jun – Wed 30 Jun". */
export function formatEventPeriod(event: EventTimes, now: Date, style: DayStyle = 'short'): string {
  const { firstDay, lastDay } = getEventDays(event);
  if (firstDay === lastDay)
    return `${formatRelativeDay(firstDay, now, style)}, ${formatEventHours(event)}`;

  const formatBoundary = (instant: string): string => {
    const day = formatRelativeDay(getDistrictDay(instant), now, style);
    return event.isAllDay ? day : `${day}, ${formatTime(instant)}`;
  };
  return `${formatBoundary(event.startsAt)} – ${formatBoundary(event.endsAt)}`;
}

/** Returns "Today 19:00", or "Until 30 June" for an event that began on an earlier day. */
export function formatEventStart(event: EventTimes, now: Date): string {
  const { firstDay } = getEventDays(event);
  if (firstDay < getDistrictDay(now)) return formatEventHours(event);
  const day = formatRelativeDay(firstDay, now);
  return event.isAllDay ? day : `${day} ${formatTime(event.startsAt)}`;
}
