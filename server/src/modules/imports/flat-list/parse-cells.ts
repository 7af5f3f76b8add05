import { LIMITS } from '../../../common/limits.ts';
import { normalizePhone } from '../../../common/phone.ts';
import { normalizeDigits } from '../tables/normalize-digits.ts';
import { getSignedPaise, parseAmount } from '../tables/parse-amount.ts';
import { cleanCellText } from '../tables/read-sheet-rows.ts';
import { isBlankCell } from '../tables/table.ts';
import type { CellErrorCode, FlatField, FlatValues, SourceRow } from './schemas.ts';

/** A blank cell has neither a value nor an error. */
interface ParsedCell<Value> {
  value?: Value;
  errorCode?: CellErrorCode;
}

export type ParsedCells = { [Field in FlatField]: ParsedCell<NonNullable<FlatValues[Field]>> };

export interface ParsedRow {
  row: SourceRow;
  parsed: ParsedCells;
}

/** What a save in a legacy encoding leaves of the characters that the encoding lacks. */
const DAMAGED_TEXT_PATTERN = /\uFFFD|\?{2}/;
const SCIENTIFIC_NOTATION_PATTERN = /^[\d.,]+e\+?\d+$/i;
/** What a spreadsheet makes of a flat number such as `1-2`. */
const DATE_PATTERN =
  /^\d{4}-\d\d-\d\d$|^\d\d?[/-]\d\d?[/-]20\d\d$|^\d\d?-(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\b/i;
/** Three words without a digit, a label with a colon, or a page number. */
const NOTE_PATTERN = /(\b[a-z]{2,}\b[^a-z\d]*){3}|: |^page \d/i;
/** A line of a message, such as `101 - Rao`, `101 Anita Rao` or `101 Rao 90000 00101`. */
const UNSPLIT_LINE_PATTERN = /\d [-–] \p{L}{2}|\d [\p{L}\p{M}.]+ [\p{L}\p{M}]{3}|\d{5} ?\d{5}/u;

function parseName(text: string): ParsedCell<string> {
  if (text.length > LIMITS.maxNameLength) {
    return { errorCode: 'text_too_long' };
  }
  return DAMAGED_TEXT_PATTERN.test(text) ? { errorCode: 'text_damaged' } : { value: text };
}

function parseFlatNumber(text: string, hasOtherCells: boolean): ParsedCell<string> {
  if (isBlankCell(text)) {
    return { errorCode: 'flat_missing' };
  }
  if (DATE_PATTERN.test(text)) {
    return { errorCode: 'flat_is_date' };
  }
  if (!hasOtherCells && NOTE_PATTERN.test(text)) {
    return { errorCode: 'flat_is_note' };
  }
  return !hasOtherCells && UNSPLIT_LINE_PATTERN.test(text)
    ? { errorCode: 'flat_has_details' }
    : parseName(text);
}

function parsePhone(text: string): ParsedCell<string> {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    return { errorCode: 'phone_damaged' };
  }
  // A number format adds grouping commas and zero decimals without changing a digit.
  const unformattedText = normalizeDigits(text)
    .replace(/[.,]00?$/, '')
    .replace(/(?<=\d),(?=\d{2,3}\b)/g, '');
  const phone = /[,;#]/.test(unformattedText) ? null : normalizePhone(unformattedText);
  return phone ? { value: phone } : { errorCode: 'phone_invalid' };
}

/** In a flat's account, `Dr` is owed and `Cr` is an advance. */
function parseBalance(text: string): ParsedCell<number> {
  const amount = parseAmount(text);
  if (!amount) {
    return { errorCode: 'amount_invalid' };
  }
  const value = getSignedPaise(amount, 'debit');
  return Math.abs(value) > LIMITS.maxAmount ? { errorCode: 'amount_too_large' } : { value };
}

function parseDueAmount(text: string): ParsedCell<number> {
  const cell = parseBalance(text);
  return (cell.value ?? 0) < 0 ? { errorCode: 'amount_negative' } : cell;
}

function parseOptionalCell<Value>(
  rawText: string,
  parseText: (text: string) => ParsedCell<Value>,
): ParsedCell<Value> {
  const text = cleanCellText(rawText);
  return isBlankCell(text) ? {} : parseText(text);
}

function parseCells({ number, blockName, ...details }: SourceRow['cells']): ParsedCells {
  return {
    number: parseFlatNumber(cleanCellText(number), Object.values(details).some(Boolean)),
    blockName: parseOptionalCell(blockName, parseName),
    ownerName: parseOptionalCell(details.ownerName, parseName),
    ownerPhone: parseOptionalCell(details.ownerPhone, parsePhone),
    dueAmount: parseOptionalCell(details.dueAmount, parseDueAmount),
    openingBalance: parseOptionalCell(details.openingBalance, parseBalance),
  };
}

export function parseRows(rows: SourceRow[]): ParsedRow[] {
  return rows.map(row => ({ row, parsed: parseCells(row.cells) }));
}
