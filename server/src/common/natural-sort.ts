const PADDED_DIGIT_COUNT = 12;

/** In byte order, the keys sort without regard to case and with 2 before 10. */
export function buildNaturalSortKey(text: string): string {
  const lowerCaseText = text.toLowerCase();
  const paddedText = lowerCaseText.replace(/\d+/g, digits =>
    digits.padStart(PADDED_DIGIT_COUNT, '0'),
  );
  // The suffix orders values that differ only in leading zeros.
  return `${paddedText}\t${lowerCaseText}`;
}
