import { addDays, parseISO } from 'date-fns';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarAdapter, CalendarEvent } from '../calendar';

/** All-day dates are in the device's zone. Android's end is exclusive, and iOS's inclusive. */
function convertAllDayRange({
  firstDay,
  lastDay,
}: NonNullable<CalendarEvent['allDayRange']>): object {
  const endDate = addDays(parseISO(lastDay), Platform.OS === 'android' ? 1 : 0);
  return { allDay: true, startDate: parseISO(firstDay), endDate };
}

export const nativeCalendar: CalendarAdapter = {
  async addCalendarEvent({ allDayRange, ...event }) {
    // The system's form needs no permission on Android, or from iOS 17 on.
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) {
      await requestCalendarPermissionsAsync();
    }
    await createEventInCalendarAsync({
      ...event,
      ...(allDayRange && convertAllDayRange(allDayRange)),
    });
  },
};
