const MAX_TITLE_LENGTH = 80;
const GRAPHEME_SEGMENTER = new Intl.Segmenter();

/** A note that does not fit on one line of a title is kept in full as the description. */
export function splitProblemNote(note: string): { title: string; description: string | null } {
  const line = note.replace(/\s+/g, ' ');
  const firstOmitted = GRAPHEME_SEGMENTER.segment(line).containing(MAX_TITLE_LENGTH);
  const title = firstOmitted ? `${line.slice(0, firstOmitted.index).trimEnd()}…` : line;
  return { title, description: title === note ? null : note };
}
