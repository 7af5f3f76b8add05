import type { Flat } from '../../flats/schemas.ts';

/** `A-001`, `A1` and `Block A-01` all give `a 1`. */
function normalizeLabel(label: string): string {
  const words = label.toLowerCase().match(/\d+|[\p{L}\p{M}]+/gu) ?? [];
  return words
    .filter(word => !/^(block|wing|tower|flat|no)$/.test(word))
    .map(word => word.replace(/^0+(?=\d)/, ''))
    .join(' ');
}

/** Detects a stored flat in another spelling or without its block, which would be billed twice. */
export function createSimilarFlatDetector(
  storedFlats: Pick<Flat, 'label' | 'number'>[],
): (label: string) => boolean {
  const labels = storedFlats.flatMap(flat => [flat.label, flat.number]);
  const normalizedLabels = new Set(labels.map(normalizeLabel).filter(Boolean));
  return label => normalizedLabels.has(normalizeLabel(label));
}
