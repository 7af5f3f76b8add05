import type { Header, HeaderRules } from '../tables/find-header.ts';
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

export function selectColumns({ columns, dataRows }: Header<StatementField>): StatementColumns {
  const hasSeparateAmounts = columns.debit.length > 0 && columns.credit.length > 0;
  const [balance] = columns.balance;

  // A column titled "Type" can hold the channel instead, and "Dr / Cr" can also follow the balance.
  const directions = columns.direction.filter(index =>
    dataRows.some(row => parseDirection(getCell(row, index))),
  );
  const directionAfterBalance = directions.find(index => index - 1 === balance);
  const otherDirection = directions.find(index => index !== directionAfterBalance);
  const amountDirection = hasSeparateAmounts
    ? undefined
    : (otherDirection ?? directionAfterBalance);

  return {
    date: columns.date[0] ?? columns.valueDate[0],
    descriptions: columns.description,
    ref: columns.ref[0],
    debit: columns.debit[0],
    credit: columns.credit[0],
    amount: hasSeparateAmounts ? undefined : columns.amount[0],
    amountDirection,
    balance,
    balanceDirection: directionAfterBalance === amountDirection ? undefined : directionAfterBalance,
  };
}
