import type { AppointmentRead, CleaningSlotRead, PlaceRead } from '../../api/generated';
import '../../i18n';
import {
  describeNearestContainer,
  describeNextAppointment,
  describeNextCleaning,
} from './subtitles';

// A Monday.
const NOW = new Date('2027-05-10T08:00:00Z');
const ORIGIN = { lat: 50, lng: 14 };

function createAppointment(start: string, status = 'booked') {
  return { start, end: start, status } as AppointmentRead;
}

function createContainer(lat: number, validFrom: string) {
  return { type: 'large_container', lat, lng: 14, validFrom } as PlaceRead;
}

test('the next appointment skips past and cancelled ones', () => {
  const appointments = [
    createAppointment('2027-05-20T07:00:00Z'),
    createAppointment('2027-05-12T07:20:00Z'),
    createAppointment('2027-05-11T07:00:00Z', 'cancelled'),
    createAppointment('2027-05-09T07:00:00Z'),
  ];

  expect(describeNextAppointment(appointments, NOW)).toBe('Next: Wed 9:20');
});

test.each([
  ['2027-05-11', '08:00:00', 'Lipová: tomorrow 8:00'],
  ['2027-05-17', null, 'Lipová: 17 May'],
  ['2027-05-09', null, 'Lipová: no date planned'],
])('cleaning on %s from %s reads "%s"', (date, fromTime, expectedText) => {
  const slot = { street: 'Lipová', date, fromTime, toTime: null } as CleaningSlotRead;

  expect(describeNextCleaning([slot], 'Lipová', NOW)).toBe(expectedText);
});

test('the nearest container site shows its earliest date', () => {
  const containers = [
    createContainer(50.01, '2027-05-11T12:00:00Z'),
    createContainer(50.0027, '2027-05-28T12:00:00Z'),
    createContainer(50.0027, '2027-05-14T12:00:00Z'),
  ];

  expect(describeNearestContainer(containers, ORIGIN, NOW)).toBe('Nearest: Fri, 300\u00a0m');
});
