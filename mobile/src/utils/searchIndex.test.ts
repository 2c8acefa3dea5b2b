import fc from 'fast-check';

import { buildSearchIndex, queryIndex } from './searchIndex';

function searchTitles(titles: string[], query: string) {
  return queryIndex(
    buildSearchIndex(titles, (title) => [title]),
    query,
  );
}

describe('queryIndex', () => {
  it.each(['belohorska', 'BĚLOHORSKÁ', 'Bělohorská'.normalize('NFD')])(
    'finds Bělohorská by %s',
    (query) => {
      expect(searchTitles(['Lipová', 'Bělohorská'], query)).toEqual(['Bělohorská']);
    },
  );

  it('ignores the order of words and punctuation', () => {
    expect(searchTitles(['Mírová', 'náměstí Míru'], 'Míru, nám.')).toEqual(['náměstí Míru']);
  });

  it('ranks the start of a title, then the start of a word, then the rest', () => {
    const titles = ['Skatepark', 'River park', 'Parking permits'];

    expect(searchTitles(titles, 'park')).toEqual(['Parking permits', 'River park', 'Skatepark']);
  });

  it('matches words across the title and the details', () => {
    const events = [{ title: 'Jazz', venue: 'Old Mill' }];
    const index = buildSearchIndex(events, ({ title, venue }) => [title, null, venue]);

    expect(queryIndex(index, 'mill jazz')).toEqual(events);
  });

  it('returns every item in order for an empty query', () => {
    expect(searchTitles(['Školní', 'Lipová'], ' ')).toEqual(['Školní', 'Lipová']);
  });

  it('finds any item by its own title', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (title) => {
      expect(searchTitles([title], title)).toEqual([title]);
    });

    fc.assert(property, { seed: 1 });
  });
});
