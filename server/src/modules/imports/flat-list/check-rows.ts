import { FLAT_FIELDS } from './fields.ts';
import { parseRows, type ParsedCells, type ParsedRow } from './parse-cells.ts';
import type { CellError, FlatListRow, FlatValues, SourceRow } from './schemas.ts';
import { createSimilarFlatDetector } from './similar-flats.ts';

const MAX_BLOCK_CODE_LENGTH = 2;

export interface StoredFlat extends FlatValues {
  id: string;
  label: string;
  archived: boolean;
}

export interface CheckedRow extends FlatListRow {
  stored: StoredFlat | null;
}

/** Maps each lower-cased block name to one spelling: the stored one, or the first with a capital. */
function selectBlockSpellings(names: string[], storedFlats: StoredFlat[]): Map<string, string> {
  const spellings = new Map<string, string>();
  for (const name of names) {
    const key = name.toLowerCase();
    if ((spellings.get(key) ?? key) === key) {
      spellings.set(key, name.length <= MAX_BLOCK_CODE_LENGTH ? name.toUpperCase() : name);
    }
  }
  for (const name of storedFlats.flatMap(flat => flat.blockName ?? [])) {
    spellings.set(name.toLowerCase(), name);
  }
  return spellings;
}

/** A blank cell keeps the stored value. */
function mergeValues(
  parsed: ParsedCells,
  blockName: string | null,
  stored: StoredFlat | null,
): FlatValues {
  return {
    blockName: stored ? stored.blockName : blockName,
    number: stored?.number ?? parsed.number.value ?? '',
    ownerName: parsed.ownerName.value ?? stored?.ownerName ?? null,
    ownerPhone: parsed.ownerPhone.value ?? stored?.ownerPhone ?? null,
    dueAmount: parsed.dueAmount.value ?? stored?.dueAmount ?? null,
    openingBalance: parsed.openingBalance.value ?? stored?.openingBalance ?? 0,
  };
}

function listErrors(rowNumber: number, parsed: ParsedCells): CellError[] {
  return FLAT_FIELDS.flatMap(column => {
    const code = parsed[column].errorCode;
    return code ? { row: rowNumber, column, code } : [];
  });
}

function getStatus(values: FlatValues, stored: StoredFlat | null): FlatListRow['status'] {
  if (!stored) {
    return 'new';
  }
  return FLAT_FIELDS.some(field => values[field] !== stored[field]) ? 'changed' : 'unchanged';
}

/** Compares each row with the stored flat that has the same label. */
export function compareRows(parsedRows: ParsedRow[], storedFlats: StoredFlat[]): CheckedRow[] {
  const blockNames = parsedRows.flatMap(({ parsed }) => parsed.blockName.value ?? []);
  const blockSpellings = selectBlockSpellings(blockNames, storedFlats);
  const storedByKey = new Map(storedFlats.map(flat => [flat.label.toLowerCase(), flat]));
  const hasSimilarFlat = createSimilarFlatDetector(storedFlats);
  const seenKeys = new Set<string>();

  return parsedRows.map(({ row, parsed }) => {
    const blockName = blockSpellings.get(parsed.blockName.value?.toLowerCase() ?? '') ?? null;
    const label = parsed.number.value
      ? [blockName, parsed.number.value].filter(Boolean).join('-')
      : '';
    const key = label.toLowerCase();
    const stored = storedByKey.get(key) ?? null;
    const values = mergeValues(parsed, blockName, stored);
    const status = getStatus(values, stored);

    if (key && seenKeys.has(key)) {
      parsed.number.errorCode = 'flat_duplicate';
    } else if (stored?.archived && status === 'changed') {
      parsed.number.errorCode = 'flat_archived';
    } else if (!stored && hasSimilarFlat(label)) {
      parsed.number.errorCode = 'flat_similar';
    }
    seenKeys.add(key);

    const errors = listErrors(row.rowNumber, parsed);
    return {
      ...row,
      ...values,
      label,
      stored,
      errors,
      status: errors.length > 0 ? 'invalid' : status,
    };
  });
}

export function checkRows({
  rows,
  storedFlats,
}: {
  rows: SourceRow[];
  storedFlats: StoredFlat[];
}): CheckedRow[] {
  return compareRows(parseRows(rows), storedFlats);
}
