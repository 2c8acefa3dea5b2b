import { expect, test } from 'vitest';

import { createDistrictTime } from '../../utils/districtTime';
import { formatEventTime } from './eventTime';

const districtTime = createDistrictTime('Europe/Prague', 'en');

test.each([
  ['2027-06-15T06:00:00Z', '2027-06-15T08:00:00Z', false, '15 Jun 2027, 08:00–10:00'],
  [
    '2027-06-15T20:00:00Z',
    '2027-06-15T23:00:00Z',
    false,
    '15 Jun 2027, 22:00 – 16 Jun 2027, 01:00',
  ],
  ['2027-03-27T23:00:00Z', '2027-03-28T21:59:59Z', true, '28 Mar 2027'],
  ['2027-05-31T22:00:00Z', '2027-06-30T21:59:59Z', true, '1 Jun 2027 – 30 Jun 2027'],
])('an event from %s to %s (all day: %s) reads "%s"', (startsAt, endsAt, isAllDay, expected) => {
  expect(formatEventTime({ startsAt, endsAt, isAllDay }, districtTime)).toBe(expected);
});
