/** Joins the parts that are present into one line of details. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present, each on a line of its own. */
export function joinLines(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('\n');
}

/** Joins the parts that are present into an accessible name, with pauses instead of dots. */
export function joinSpokenParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ').replaceAll(' · ', ', ');
}

/** Makes a screen reader say "1 1 2" and "K 7 M" instead of a number or a word. */
export function spellCharacters(text: string): string {
  return text
    .split(/\s+/)
    .map((group) => [...group].join(' '))
    .join(', ');
}
