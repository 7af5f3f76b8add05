function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(/[\s.-]/g, '');
}

/** Ignores case, spaces, dots and hyphens, so that `a101` matches `A-101`. */
export function matchesSearch(searchText: string, values: (string | null)[]): boolean {
  const term = normalizeSearchText(searchText);
  return term === '' || values.some(value => normalizeSearchText(value ?? '').includes(term));
}
