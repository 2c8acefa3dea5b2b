import { insertNoBreakSpaces } from './lineBreaks';

test.each([
  ['Změny v mé ulici', 'Změny v~mé ulici'],
  ['K Rybníku 40', 'K~Rybníku 40'],
  ['do 13. ledna', 'do 13.~ledna'],
  ['So 16. 1. 10:00', 'So 16.~1.~10:00'],
  ['PDF · 56 kB', 'PDF · 56~kB'],
  ['Room 104 · 20 minutes', 'Room 104 · 20~minutes'],
])('"%s" keeps its pairs on one line', (text, expectedText) => {
  expect(insertNoBreakSpaces(text)).toBe(expectedText.replaceAll('~', '\u00A0'));
});

test.each(['k nejbližšímu kontejneru', 'Call 156. Then wait', '3 more', "The council's plan"])(
  '"%s" is unchanged',
  (text) => {
    expect(insertNoBreakSpaces(text)).toBe(text);
  },
);
