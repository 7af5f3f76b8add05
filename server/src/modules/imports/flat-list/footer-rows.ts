import type { TableRow } from '../tables/table.ts';
import type { SourceRow } from './schemas.ts';

const TOTAL_WORD_PATTERN = /(?<![\p{L}\p{M}])((sub|grand)?totals?|कुल|మొత్తం)(?![\p{L}\p{M}])/iu;
/** A whole cell, unlike the word in an owner's name such as "Total Solutions". */
const TOTAL_LABEL_PATTERN =
  /^((sub|grand)\W?)?(totals?|(no\.?|number) of flats|sum|count|average|कुल|योग|మొత్తం)\W*$/i;

/** A label whose value, a name or a date, can be in the column of the flat numbers. */
const SIGN_OFF_LABEL_PATTERN =
  /^(prepared|checked|verified|approved|audited|signed|generated|printed|exported|(last )?updated) (by|on|at)\b|^((authori[sz]ed )?sign(ature|atory)s?|dated?|place)\W*$/i;

/** Beside a flat number these are data, such as the owner's post or "Signature Homes". */
const FOOTER_TEXT_PATTERNS = [
  SIGN_OFF_LABEL_PATTERN,
  /^(authori[sz]ed )?sign(ature|atory)s?\b(?!\W*\d)|^sd\/-|^end of (the )?(report|list)|^page \d/i,
  /^(hon\.? )?(president|chairman|secretary|treasurer|auditor|notes?|remarks?|dated?|place|thanks|thank you)\s*(:.*|\W*)$/i,
];

/** Has a digit and is not a date. */
const FLAT_NUMBER_PATTERN = /^(?!\d\d?[ ./-]\w{1,9}[ ./-]\d{4}|\d{4}-\d\d-\d\d).*\d/;
const PHONE_PATTERN = /\d{5}[ -]?\d{5}/;

function isTotalText(text: string): boolean {
  return TOTAL_LABEL_PATTERN.test(text) || TOTAL_WORD_PATTERN.test(text);
}

function isFooterText(text: string): boolean {
  return isTotalText(text) || FOOTER_TEXT_PATTERNS.some(pattern => pattern.test(text));
}

/** Whether the row is a total, a signature, a date or a page number. It can follow each block. */
export function isFooterRow(
  row: TableRow,
  { number, ownerName, ownerPhone }: SourceRow['cells'],
): boolean {
  if (isFooterText(number)) {
    return true;
  }
  if (PHONE_PATTERN.test(ownerPhone)) {
    return false;
  }

  const firstCell = row.cells.find(Boolean) ?? '';
  if (!number) {
    return isFooterText(firstCell) || row.cells.some(isTotalText);
  }
  return (
    TOTAL_LABEL_PATTERN.test(ownerName) ||
    (firstCell !== ownerName && isTotalText(firstCell)) ||
    (SIGN_OFF_LABEL_PATTERN.test(firstCell) && !FLAT_NUMBER_PATTERN.test(number))
  );
}
