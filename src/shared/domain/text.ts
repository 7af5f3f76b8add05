/** Joins the parts of a subtitle, such as `UPI · 3 Jan`, and skips those that are absent. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Converts an optional text field to its API value. */
export function trimToNull(text: string): string | null {
  return text.trim() || null;
}
