// A joined word is short, so that the pair still fits a 320 pt line at 200 % text.
const UNBREAKABLE_SPACE_PATTERNS = [
  // A Czech one-letter preposition: "v ulici".
  /((?:^|\s)[ksvzou]) (?=\S{1,9}(?:\s|$))/gi,
  // A day and its month: "13. ledna", "13. 1.".
  /(\b\d{1,2}\.) (?=[a-zá-ž\d])/g,
  // A number and its unit: "56 kB", "20 minut".
  /(\d) (?=(?:m|km|mm|kB|MB|%|minut\w*)(?:[\s,.]|$))/g,
];

/** Replaces each space at which a line must not end with a no-break space. */
export function insertNoBreakSpaces(text: string): string {
  return UNBREAKABLE_SPACE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '$1\u00A0'),
    text,
  );
}
