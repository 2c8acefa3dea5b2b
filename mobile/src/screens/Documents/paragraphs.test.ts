import * as fc from 'fast-check';

import { splitParagraphs } from './paragraphs';

test('lines that wrap at the margin become one paragraph', () => {
  const text = 'The street will be closed between\nHusova and Nádražní for\nšest týdnů.';

  expect(splitParagraphs(text)).toEqual([text.replaceAll('\n', ' ')]);
});

test('a short heading stays apart from its text', () => {
  const lines = ['Decision', 'Three ash trees may be felled this year.'];

  expect(splitParagraphs(lines.join('\n'))).toEqual(lines);
});

test('each list item is a paragraph', () => {
  const lines = ['1. Report on resolutions', '2. Amendment to the budget', 'a) income'];

  expect(splitParagraphs(lines.join('\n'))).toEqual(lines);
});

test('every word is kept, in order', () => {
  const splitWords = (text: string) => text.split(/\s+/).filter(Boolean);
  const pageText = fc.string({
    unit: fc.constantFrom('a', 'Ž', '.', '1', '•', ' ', '\n'),
    size: 'medium',
  });

  fc.assert(
    fc.property(pageText, (text) => {
      expect(splitWords(splitParagraphs(text).join(' '))).toEqual(splitWords(text));
    }),
    { seed: 1 },
  );
});
