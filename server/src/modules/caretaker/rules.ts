import { addSeconds, SECONDS_PER_DAY, type Instant } from '../../common/calendar.ts';

const MAX_QUEUED_SECONDS = 365 * SECONDS_PER_DAY;
const MAX_TITLE_LENGTH = 80;
const GRAPHEME_SEGMENTER = new Intl.Segmenter();

/** Replaces an implausible `capturedAt` with `now`, so that a wrong device clock loses no item. */
export function resolveCaptureTime(capturedAt: string, now: Instant): Instant {
  const instant = new Date(capturedAt).toISOString();
  const isPlausible = instant <= now && instant >= addSeconds(now, -MAX_QUEUED_SECONDS);
  return isPlausible ? instant : now;
}

/** A note that does not fit on one line of a title is kept in full as the description. */
export function splitProblemNote(note: string): { title: string; description: string | null } {
  const line = note.replace(/\s+/g, ' ');
  const firstOmitted = GRAPHEME_SEGMENTER.segment(line).containing(MAX_TITLE_LENGTH);
  const title = firstOmitted ? `${line.slice(0, firstOmitted.index).trimEnd()}…` : line;
  return { title, description: title === note ? null : note };
}
