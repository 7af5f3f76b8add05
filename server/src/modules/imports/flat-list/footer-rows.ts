import type { TableRow } from '../tables/table.ts';
import type { SourceRow } from './schemas.ts';

const TOTAL_WORD_PATTERN = /(?<![\p{L}\p{M}])((sub|grand)?totals?|कुल|మొత్తం)(?![\p{L}\p{M}])/iu;
/** A whole cell, unlike the word in an owner's name such as "Total Solutions". */
const TOTAL_LABEL_PATTERN =
  /^((sub|grand)\W?)?(totals?|(no\.?|number) of flats|sum|count|average|कुल|योग|మొత్తం)\W*$/i;

const FOOTER_PATTERNS = [
  /^(prepared|checked|verified|approved|audited|signed|generated|printed|exported|(last )?updated) (by|on|at)\b/i,
  /^(authori[sz]ed )?sign(ature|atory)s?\b|^sd\/-|^end of (the )?(report|list)|^page \d/i,
  /^(hon\.? )?(president|chairman|secretary|treasurer|auditor|notes?|remarks?|dated?|place|thanks|thank you)\s*(:.*|\W*)$/i,
];

/** Has a digit and is not a date. */
const FLAT_NUMBER_PATTERN = /^(?!\d\d?[ ./-]\w{1,9}[ ./-]\d{4}|\d{4}-\d\d-\d\d).*\d/;

function isTotalRow(row: TableRow, { number, ownerName }: SourceRow['cells']): boolean {
  const labels = number ? [number, row.cells.find(Boolean) ?? '', ownerName] : row.cells;
  return labels.some(
    label =>
      TOTAL_LABEL_PATTERN.test(label) ||
      (TOTAL_WORD_PATTERN.test(label) && (!number || label !== ownerName)),
  );
}

/** A row that starts with "Secretary" and has a flat number is that person's flat. */
function isSignOffRow(row: TableRow, { number }: SourceRow['cells']): boolean {
  const labels = FLAT_NUMBER_PATTERN.test(number)
    ? [number]
    : [number, row.cells.find(Boolean) ?? ''];
  return labels.some(label => FOOTER_PATTERNS.some(pattern => pattern.test(label)));
}

/** Whether the row is a total, a signature, a date or a page number. It can follow each block. */
export function isFooterRow(row: TableRow, cells: SourceRow['cells']): boolean {
  return isTotalRow(row, cells) || isSignOffRow(row, cells);
}
