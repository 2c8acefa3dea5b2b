import { expect, test } from 'vitest';

import { createDistrictTime } from './districtTime';

const prague = createDistrictTime('Europe/Prague', 'en');

test.each([
  ['2027-10-26T14:00', '2027-10-26T12:00:00.000Z'],
  ['2027-11-02T14:00', '2027-11-02T13:00:00.000Z'],
  ['2027-07-01T00:30', '2027-06-30T22:30:00.000Z'],
])('district time %s converts to %s and back', (localTime, instant) => {
  expect(prague.toInstant(localTime)).toBe(instant);
  expect(prague.toLocalTime(instant)).toBe(localTime);
});

test('an instant before UTC midnight is formatted with the district date', () => {
  expect(prague.formatDateTime('2027-06-30T22:30:00Z')).toBe('1 Jul 2027, 00:30');
});

test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])('a day does not shift in %s', (zone) => {
  expect(createDistrictTime(zone, 'en').formatDate('2027-03-28')).toBe('28 Mar 2027');
});

test('Czech dates are numeric', () => {
  expect(createDistrictTime('Europe/Prague', 'cs').formatDate('2027-03-28')).toBe('28. 3. 2027');
});
