const SENTENCE_END_PATTERN = /[.!?:]["”“)]?$/;
const LIST_ITEM_PATTERN = /^([•●▪–-]|\d{1,2}\.|[a-z]\))\s/;
const LOWER_CASE_START_PATTERN = /^\p{Ll}/u;
/** A line shorter than this share of the page's longest line did not wrap at the margin. */
const FULL_LINE_RATIO = 0.75;

function isContinuation(previousLine: string, line: string, maxLength: number): boolean {
  if (previousLine === '' || LIST_ITEM_PATTERN.test(line)) return false;
  if (LOWER_CASE_START_PATTERN.test(line)) return true;
  return (
    previousLine.length >= maxLength * FULL_LINE_RATIO && !SENTENCE_END_PATTERN.test(previousLine)
  );
}

/** Rejoins the lines that a PDF wraps, so that text reflows and a screen reader reads sentences. */
export function splitParagraphs(pageText: string): string[] {
  const lines = pageText.split('\n').map((line) => line.trim());
  const maxLength = lines.reduce((length, line) => Math.max(length, line.length), 0);
  const paragraphs: string[][] = [];

  lines.forEach((line, index) => {
    if (line === '') return;
    if (isContinuation(lines[index - 1] ?? '', line, maxLength)) paragraphs.at(-1)?.push(line);
    else paragraphs.push([line]);
  });
  return paragraphs.map((paragraphLines) => paragraphLines.join(' '));
}
