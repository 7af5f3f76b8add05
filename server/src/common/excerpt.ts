const MAX_EXCERPT_LENGTH = 160;
const GRAPHEME_SEGMENTER = new Intl.Segmenter();

/** One line for a notification or a list row. Truncates between grapheme clusters. */
export function buildExcerpt(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  const firstOmitted = GRAPHEME_SEGMENTER.segment(line).containing(MAX_EXCERPT_LENGTH);
  return firstOmitted ? `${line.slice(0, firstOmitted.index).trimEnd()}…` : line;
}
