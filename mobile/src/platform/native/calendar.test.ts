import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { nativeCalendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = { title: 'Jazz', startDate: new Date(0), endDate: new Date(1000) };

function setSystemVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.clearAllMocks();
  setSystemVersion('17.0');
});

test('a timed event opens the system form without a permission prompt', async () => {
  await nativeCalendar.addCalendarEvent(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('only iOS asks for permission before version 17', async () => {
  setSystemVersion('16.4');

  await nativeCalendar.addCalendarEvent(EVENT);

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 1, android: 0 }),
  );
});

test('an all-day event keeps its date in the device’s zone', async () => {
  const allDayRange = { firstDay: '2027-03-28', lastDay: '2027-03-28' };

  await nativeCalendar.addCalendarEvent({ ...EVENT, allDayRange });

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Jazz',
    allDay: true,
    startDate: new Date(2027, 2, 28),
    endDate: new Date(2027, 2, Platform.select({ ios: 28, android: 29 })),
  });
});
