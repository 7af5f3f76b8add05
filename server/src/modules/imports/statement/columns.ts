import {
  matchColumns,
  type ColumnMatches,
  type Header,
  type HeaderRules,
} from '../tables/find-header.ts';
import { parseDirection } from '../tables/parse-amount.ts';
import { getCell } from '../tables/table.ts';

const TITLE_PATTERNS = {
  date: /^((transaction|txn|tran|trans|trn|post|posted|posting|entry|book|booking) ?){0,2}(date|dt)( (and )?time| value date| of transaction| dd .*)?$/,
  valueDate: /^val(ue)? ?(date|dat|dt)$/,
  description:
    /^(transaction|txn|tran|account)? ?(description|narration|narrative|particulars?|remarks?|details?|memo)\b/,
  ref: /^(chq|cheque|check|ref|reference|utr|instrument|instr)( |no|num|$)/,
  debit: /^(amount ?)?(debits?|withdrawals?|withdrawl|dr|(paid|money) ?out) ?(amount|amt)?( dr)?$/,
  credit: /^(amount ?)?(credits?|deposits?|cr|(paid|money) ?in) ?(amount|amt)?( cr)?$/,
  amount: /^(transaction|txn|tran)? ?(amount|amt)( dr cr| cr dr)?$|^withdrawal dr deposit cr$/,
  direction:
    /^(dr ?cr|cr ?dr|d c|c d|debit ?(or )?credit|credit ?(or )?debit)( indicator| flag)?$|^(transaction|txn|tran)? ?type$/,
  balance: /^(closing|running|available|account|ledger|total)? ?(balance|bal) ?(amount|amt)?$/,
};

type StatementField = keyof typeof TITLE_PATTERNS;

type SingleColumn =
  | 'date'
  | 'ref'
  | 'debit'
  | 'credit'
  | 'amount'
  | 'amountDirection'
  | 'balance'
  | 'balanceDirection';

/** Column indexes. Some banks split the narration into several columns. */
export type StatementColumns = Partial<Record<SingleColumn, number>> & { descriptions: number[] };

export const STATEMENT_HEADER_RULES: HeaderRules<StatementField> = {
  titlePatterns: TITLE_PATTERNS,
  isHeader: ({ date, valueDate, description, debit, credit, amount }) =>
    date.length + valueDate.length > 0 &&
    description.length > 0 &&
    (amount.length > 0 || (debit.length > 0 && credit.length > 0)),
};

/**
 * Returns the Dr/Cr columns, the amount's first. The balance can have one too, which rarely varies
 * and usually follows it. A column titled "Type" that holds the channel instead is omitted.
 * If no title is recognized, a column that holds both marks is selected.
 */
function listDirectionColumns({ titles, columns, dataRows }: Header<StatementField>): number[] {
  const countDirections = (index: number): number =>
    new Set(dataRows.flatMap(row => parseDirection(getCell(row, index)) ?? [])).size;
  const isAfterBalance = (index: number): boolean => columns.balance.includes(index - 1);

  const otherIndexes = [...titles.keys()].filter(
    index => !isAfterBalance(index) && !columns.description.includes(index),
  );

  const titledIndexes = columns.direction
    .filter(index => countDirections(index) > 0)
    .sort(
      (first, second) =>
        countDirections(second) - countDirections(first) ||
        Number(isAfterBalance(first)) - Number(isAfterBalance(second)),
    );
  return titledIndexes.length > 0 || columns.amount.length === 0
    ? titledIndexes
    : otherIndexes.filter(index => countDirections(index) === 2);
}

/** A title such as "Amount" can span the subtitles "Debit" and "Credit" on the next row. */
function applySubtitles({
  columns,
  dataRows,
}: Header<StatementField>): ColumnMatches<StatementField> {
  const subtitles = dataRows[0]?.cells ?? [];
  const { debit, credit } = matchColumns(subtitles, TITLE_PATTERNS);
  const hasSubtitles = debit.length > 0 && credit.length > 0 && !/\d/.test(subtitles.join(''));
  return hasSubtitles ? { ...columns, debit, credit } : columns;
}

export function selectColumns(header: Header<StatementField>): StatementColumns {
  const columns = applySubtitles(header);
  const hasSeparateAmounts = columns.debit.length > 0 && columns.credit.length > 0;
  const [balance] = columns.balance;
  const directions = listDirectionColumns(header);
  const amountDirection = hasSeparateAmounts ? undefined : directions[0];

  return {
    date: columns.date[0] ?? columns.valueDate[0],
    descriptions: columns.description,
    ref: columns.ref[0],
    debit: columns.debit[0],
    credit: columns.credit[0],
    amount: hasSeparateAmounts ? undefined : columns.amount[0],
    amountDirection,
    balance,
    balanceDirection: directions.find(index => index !== amountDirection && index - 1 === balance),
  };
}
