// The time policy: instants are shown in the district's zone, never the device's. A calendar date
// is a `Day` string, so no arithmetic on it depends on the device's zone.
import { addDays, differenceInCalendarDays, lightFormat, parseISO } from 'date-fns';
import { fromZonedTime } from 'date-fns-tz';

import { useDistrictStore } from '../storage/districtStore';

/** YYYY-MM-DD. */
export type Day = string;
export type Instant = Date | string | number;

type WallClock = { day: Day; time: string };

const MAX_CACHED_WALL_CLOCKS = 5000;

const formattersByZone = new Map<string, Intl.DateTimeFormat>();
// Intl calls cross into native code under Hermes, and lists ask for the same instants repeatedly.
const wallClockCache = new Map<string, WallClock>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formattersByZone.set(timeZone, formatter);
  return formatter;
}

// Not `formatInTimeZone`: it is an hour off inside the device zone's daylight-saving gap.
function getWallClock(instant: Instant): WallClock {
  const { timeZone } = useDistrictStore.getState();
  const date = new Date(instant);
  const cacheKey = `${timeZone}${date.getTime()}`;
  const cachedWallClock = wallClockCache.get(cacheKey);
  if (cachedWallClock) return cachedWallClock;

  const [month, day, year, hour, minute] = getFormatter(timeZone).format(date).split(/\D+/);
  const wallClock = { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
  if (wallClockCache.size >= MAX_CACHED_WALL_CLOCKS) wallClockCache.clear();
  wallClockCache.set(cacheKey, wallClock);
  return wallClock;
}

export function getDistrictDay(instant: Instant): Day {
  return getWallClock(instant).day;
}

/** Returns HH:mm. */
export function getDistrictTime(instant: Instant): string {
  return getWallClock(instant).time;
}

/** Returns the instant at which the district's clocks show `time` (HH:mm or HH:mm:ss) on `day`. */
export function createDistrictInstant(day: Day, time: string): Date {
  return fromZonedTime(`${day}T${time}`, useDistrictStore.getState().timeZone);
}

/** Returns local noon of `day`, for date-fns functions that read only the calendar date. */
export function parseDay(day: Day): Date {
  return parseISO(`${day}T12:00`);
}

export function shiftDay(day: Day, dayCount: number): Day {
  return lightFormat(addDays(parseDay(day), dayCount), 'yyyy-MM-dd');
}

export function countDaysBetween(fromDay: Day, toDay: Day): number {
  return differenceInCalendarDays(parseDay(toDay), parseDay(fromDay));
}
