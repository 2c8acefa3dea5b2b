import { getISODay } from 'date-fns';
import i18next from 'i18next';

import type { EventRead } from '../../api/generated';
import type { ListSection } from '../../components/GroupedList';
import { capitalizeText, formatDay } from '../../utils/dateFormat';
import { type Day, parseDay, shiftDay } from '../../utils/districtTime';
import { type DayRange, getEventDays } from '../../utils/eventTime';

const SATURDAY = 6;
const SUNDAY = 7;

/** What is left of this week's Saturday and Sunday. */
export function getWeekendRange(today: Day): DayRange {
  const weekday = getISODay(parseDay(today));
  return {
    firstDay: shiftDay(today, Math.max(SATURDAY - weekday, 0)),
    lastDay: shiftDay(today, SUNDAY - weekday),
  };
}

function formatMonthTitle(day: Day, today: Day): string {
  return capitalizeText(
    formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'month' : 'monthYear'),
  );
}

function groupByTitle(
  events: EventRead[],
  getTitle: (firstDay: Day) => string,
): ListSection<EventRead>[] {
  const eventsByTitle = new Map<string, EventRead[]>();
  const titlesByDay = new Map<Day, string>();
  for (const event of events) {
    const { firstDay } = getEventDays(event);
    const title = titlesByDay.get(firstDay) ?? getTitle(firstDay);
    titlesByDay.set(firstDay, title);
    if (!eventsByTitle.has(title)) eventsByTitle.set(title, []);
    eventsByTitle.get(title)?.push(event);
  }
  return [...eventsByTitle].map(([title, items]) => ({ title, items }));
}

/** Groups by start: today, then what is still running from earlier days, then the future. */
export function groupUpcomingEvents(events: EventRead[], today: Day): ListSection<EventRead>[] {
  const weekend = getWeekendRange(today);
  const getTitle = (day: Day): string => {
    if (day < today) return i18next.t('events.ongoing');
    if (day === today) return i18next.t('common.time.today');
    if (day === shiftDay(today, 1)) return i18next.t('common.time.tomorrow');
    if (day < weekend.firstDay) return i18next.t('events.later');
    if (day <= weekend.lastDay) return i18next.t('events.dates.weekend');
    return formatMonthTitle(day, today);
  };
  const getRank = (event: EventRead): number => (getEventDays(event).firstDay === today ? 0 : 1);
  const sortedEvents = [...events].sort(
    (a, b) => getRank(a) - getRank(b) || Date.parse(a.startsAt) - Date.parse(b.startsAt),
  );
  return groupByTitle(sortedEvents, getTitle);
}

export function groupPastEvents(events: EventRead[], today: Day): ListSection<EventRead>[] {
  return groupByTitle(events, (day) => formatMonthTitle(day, today));
}
