// Each function returns what is true for this resident now, or undefined for the default subtitle.
import i18next from 'i18next';

import type {
  AppointmentRead,
  CleaningSlotRead,
  OfficerAreaRead,
  PlaceRead,
} from '../../api/generated';
import { listUpcomingSlots } from '../../utils/cleaning';
import { formatClockTime, formatDay, formatTime } from '../../utils/dateFormat';
import { getDistanceMeters, type Position } from '../../utils/distance';
import { countDaysBetween, type Day, getDistrictDay } from '../../utils/districtTime';
import { formatDistance } from '../../utils/positionFormat';

const WEEK_DAY_COUNT = 7;

/** Returns "today", "tomorrow", a weekday within the next week, or the date. */
function formatUpcomingDay(day: Day, now: Date): string {
  const dayOffset = countDaysBetween(getDistrictDay(now), day);
  if (dayOffset <= 0) return i18next.t('services.today');
  if (dayOffset === 1) return i18next.t('services.tomorrow');
  return formatDay(day, dayOffset < WEEK_DAY_COUNT ? 'weekdayShort' : 'dayMonth');
}

export function describeNextAppointment(
  appointments: AppointmentRead[],
  now: Date,
): string | undefined {
  const startTimes = appointments
    .filter(({ status, end }) => status === 'booked' && Date.parse(end) > now.getTime())
    .map(({ start }) => Date.parse(start));
  if (startTimes.length === 0) return undefined;
  const start = Math.min(...startTimes);
  const day = formatUpcomingDay(getDistrictDay(start), now);
  return i18next.t('services.nextAppointment', { day, time: formatTime(start) });
}

export function describeNextCleaning(slots: CleaningSlotRead[], street: string, now: Date): string {
  const [slot] = listUpcomingSlots(slots, street, now);
  if (!slot) return i18next.t('services.noCleaning', { street });
  const time = slot.fromTime ? ` ${formatClockTime(slot.fromTime)}` : '';
  return `${street}: ${formatUpcomingDay(slot.date, now)}${time}`;
}

export function describeNearestContainer(
  activePlaces: PlaceRead[],
  origin: Position,
  now: Date,
): string | undefined {
  const [nearest] = activePlaces
    .filter(({ type }) => type === 'large_container')
    .map((place) => ({
      meters: getDistanceMeters(origin, place),
      start: place.validFrom ? Date.parse(place.validFrom) : now.getTime(),
    }))
    .sort((first, second) => first.meters - second.meters || first.start - second.start);
  if (!nearest) return undefined;
  return i18next.t('services.nearestContainer', {
    day: formatUpcomingDay(getDistrictDay(nearest.start), now),
    distance: formatDistance(nearest.meters),
  });
}

export function describeOfficerArea(areas: OfficerAreaRead[], street: string): string | undefined {
  const area = areas.find(({ streets }) => streets.includes(street));
  return area?.name ?? area?.officerRole;
}
