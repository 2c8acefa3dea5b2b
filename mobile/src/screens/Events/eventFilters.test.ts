import fc from 'fast-check';

import { shiftDay } from '../../utils/districtTime';
import { formatEventPeriod } from '../../utils/eventTime';
import { matchesFilters } from './eventFilters';
import { getWeekendRange } from './eventSections';

const NOW = new Date('2027-01-10T12:00:00Z');

function createAllDayEvent(firstDay, lastDay) {
  return {
    isAllDay: true,
    startsAt: `${firstDay}T00:00:00+02:00`,
    endsAt: `${lastDay}T23:59:59+02:00`,
  };
}

test('an all-day event on the day that the clocks change is shown on that one date', () => {
  const event = {
    isAllDay: true,
    startsAt: '2027-03-28T00:00:00+01:00',
    endsAt: '2027-03-28T23:59:59+02:00',
  };

  expect(formatEventPeriod(event, NOW, 'long')).toBe('Sunday 28 March, all day');
});

test('an event that ends at midnight is shown on one date', () => {
  const event = {
    isAllDay: false,
    startsAt: '2027-06-15T20:00+02:00',
    endsAt: '2027-06-16T00:00+02:00',
  };

  expect(formatEventPeriod(event, NOW)).toBe('Tue 15 Jun, 20:00–0:00');
});

test('a month-long event matches a range inside it', () => {
  const event = createAllDayEvent('2027-06-01', '2027-06-30');

  expect(
    matchesFilters(event, { dayRange: { firstDay: '2027-06-10', lastDay: '2027-06-12' } }),
  ).toBe(true);
});

test('an event matches exactly the ranges that share a day with it', () => {
  const dayLists = fc
    .tuple(fc.nat(20), fc.nat(10))
    .map(([offset, length]) =>
      Array.from({ length: length + 1 }, (_, index) => shiftDay('2027-06-01', offset + index)),
    );

  fc.assert(
    fc.property(dayLists, dayLists, (eventDays, rangeDays) => {
      const event = createAllDayEvent(eventDays[0], eventDays.at(-1));
      const dayRange = { firstDay: rangeDays[0], lastDay: rangeDays.at(-1) };
      expect(matchesFilters(event, { dayRange })).toBe(
        eventDays.some((day) => rangeDays.includes(day)),
      );
    }),
    { seed: 1 },
  );
});

test.each([
  ['2027-05-11', { firstDay: '2027-05-15', lastDay: '2027-05-16' }],
  ['2027-05-16', { firstDay: '2027-05-16', lastDay: '2027-05-16' }],
])('the weekend seen from %s', (today, expectedRange) => {
  expect(getWeekendRange(today)).toEqual(expectedRange);
});
