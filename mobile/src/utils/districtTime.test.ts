import fc from 'fast-check';
import i18next from 'i18next';

import { formatDateTime, formatTimeAgo, formatUpdateTime } from './dateFormat';
import { createDistrictInstant, getDistrictDay, getDistrictTime, shiftDay } from './districtTime';

const NOW = new Date('2027-05-11T10:00:00Z');

afterEach(() => i18next.changeLanguage('en'));

test('a time inside the device zone’s daylight-saving gap is the district’s', () => {
  expect(getDistrictTime('2027-03-14T02:30:00+01:00')).toBe('02:30');
});

test('a wall-clock time round-trips on every day of the year', () => {
  const hours = fc.integer({ min: 0, max: 23 }).filter((hour) => hour !== 2);

  fc.assert(
    fc.property(fc.nat(364), hours, (dayOffset, hour) => {
      const day = shiftDay('2027-01-01', dayOffset);
      const time = `${String(hour).padStart(2, '0')}:15`;
      const instant = createDistrictInstant(day, time);
      expect([getDistrictDay(instant), getDistrictTime(instant)]).toEqual([day, time]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('an update time names its date only when that is not today', () => {
  expect(formatUpdateTime('2027-05-11T06:12:00Z', NOW)).toBe('8:12');
  expect(formatUpdateTime('2027-05-10T06:12:00Z', NOW)).toBe('10 May, 8:12');
});

test('Czech dates use the genitive of the month', async () => {
  await i18next.changeLanguage('cs');

  expect(formatDateTime('2027-06-15T06:00:00Z', NOW, 'long')).toBe('Úterý 15. června, 8:00');
});

test('Czech plurals follow the count', async () => {
  await i18next.changeLanguage('cs');

  const texts = [1, 2, 5].map((count) => i18next.t('common.resultCount', { count }));

  expect(texts).toEqual(['1 výsledek', '2 výsledky', '5 výsledků']);
});

test('a time earlier today is given in hours', () => {
  expect(formatTimeAgo('2027-05-11T07:30:00Z', NOW)).toBe('2 hours ago');
});
