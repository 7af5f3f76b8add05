/** Returns the fields that differ, so that a save leaves another person's edit of the others. */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(
    ([key, value]) => value !== original[key as keyof Fields],
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
