/** Removes the differences of case, diacritics and Unicode form. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns the normalized words of `text`. White space and punctuation separate them. */
export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text)
    .split(/[\s!-/:-@[-`{-~\u00d7\u2010-\u2027]+/)
    .filter(Boolean);
}

/** Tells whether `normalizedText` contains each of `words`, which come from splitSearchWords. */
export function containsAllWords(normalizedText: string, words: readonly string[]): boolean {
  // This runs once per record and keystroke; without a JIT, for-of allocates an iterator each time.
  for (let index = 0; index < words.length; index++) {
    if (!normalizedText.includes(words[index]!)) return false;
  }
  return true;
}
