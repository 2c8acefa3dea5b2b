import i18next from 'i18next';

import '.';
import * as messagesByArea from './messages';

const translateToCzech = i18next.getFixedT('cs');

function listTexts(messages: object): string[] {
  return Object.values(messages).flatMap((value) =>
    typeof value === 'string' ? [value] : listTexts(value),
  );
}

function listVariables(messages: object): string[] {
  return listTexts(messages).flatMap((text) => text.match(/(?<={{)\w+/g) ?? []);
}

test.each([
  [0, '0 výsledků'],
  [1, '1 výsledek'],
  [4, '4 výsledky'],
  [5, '5 výsledků'],
  [22, '22 výsledků'],
])('the Czech plural of %i is "%s"', (count, expected) => {
  expect(translateToCzech('common.resultCount', { count })).toBe(expected);
});

test.each([
  ['8:00', 'v 8:00'],
  ['12:30', 've 12:30'],
  ['18:00', 'v 18:00'],
  ['21:00', 've 21:00'],
])('the Czech preposition before %s gives "%s"', (time, expected) => {
  expect(translateToCzech('reminders.promiseToday', { time })).toBe(
    `Připomínka přijde dnes ${expected}`,
  );
});

test.each([
  [1, 'z 1'],
  [4, 'ze 4'],
  [5, 'z 5'],
  [11, 'z 11'],
  [12, 'ze 12'],
  [24, 'ze 24'],
  [80, 'z 80'],
  [120, 'ze 120'],
  [1000, 'z 1000'],
])('the Czech preposition before %i gives "%s"', (pageCount, expected) => {
  expect(translateToCzech('documents.pageOf', { pageNumber: 1, pageCount })).toBe(
    `Strana 1 ${expected}`,
  );
});

test.each(Object.entries(messagesByArea))(
  'the Czech texts of %s use only variables that the English ones have',
  (_area, { en, cs }) => {
    expect(listVariables(en)).toEqual(expect.arrayContaining(listVariables(cs)));
  },
);
