import i18next from 'i18next';

import { formatDistance } from './positionFormat';

test.each([
  ['en', 0, '10 m'],
  ['en', 124, '120 m'],
  ['en', 996, '1.0 km'],
  ['en', 1240, '1.2 km'],
  ['en', 9990, '10 km'],
  ['cs', 1240, '1,2 km'],
])('in %s, %d metres read "%s"', async (language, meters, expectedText) => {
  await i18next.changeLanguage(language);

  expect(formatDistance(meters)).toBe(expectedText.replace(' ', '\u00a0'));
});
