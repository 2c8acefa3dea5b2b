import { containsAllWords, splitSearchWords } from './searchText';

type IndexEntry<Item> = {
  item: Item;
  /** Normalized words, each after one space, so that ` ${word}` matches the start of a word. */
  title: string;
  titleAndDetails: string;
};

export type SearchIndex<Item> = readonly IndexEntry<Item>[];

/** An item's title, followed by any other text that should find it. */
export type SearchFields = [title: string, ...details: (string | null | undefined)[]];

function joinWords(words: readonly string[]): string {
  return ` ${words.join(' ')}`;
}

/** Normalizes all text once, which is the expensive part of a search. */
export function buildSearchIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
): SearchIndex<Item> {
  return items.map((item) => {
    const [rawTitle, ...details] = getFields(item);
    const title = joinWords(splitSearchWords(rawTitle));
    return { item, title, titleAndDetails: title + joinWords(splitSearchWords(details.join(' '))) };
  });
}

/**
 * Returns the items that contain every word of `query`: first those whose title starts with it,
 * then those whose title has words starting so, then the rest. Ties keep the index's order.
 */
export function queryIndex<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const words = splitSearchWords(query);
  const phrase = joinWords(words);
  const distinctWords = [...new Set(words)];
  const wordStarts = distinctWords.map((word) => ` ${word}`);
  const prefixMatches: Item[] = [];
  const titleMatches: Item[] = [];
  const otherMatches: Item[] = [];

  for (const { item, title, titleAndDetails } of index) {
    if (!containsAllWords(titleAndDetails, distinctWords)) continue;
    if (title.startsWith(phrase)) prefixMatches.push(item);
    else if (containsAllWords(title, wordStarts)) titleMatches.push(item);
    else otherMatches.push(item);
  }
  return prefixMatches.concat(titleMatches, otherMatches);
}
