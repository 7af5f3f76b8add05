import type { BankTransaction } from '../statement/schemas.ts';
import { listNamePhrases } from './narration.ts';
import { countDaysApart, MATCH_WINDOW_DAYS } from './record-pool.ts';

/** The bank's keyword is near the start. A later one is part of the payer's remark. */
const REVERSAL_PATTERN =
  /^\D{0,16}\b(CHQ|CHEQUE|CLG|NEFT|RTGS|IMPS|UPI)\W*(DEP\W*)?(RET|RTN|RETURN(ED)?|REVERSAL)\b|^(REV[-/:]|(REVERSAL|RETURN(ED)?|RTN)\b)/i;
const BANK_CHARGE_PATTERN = /\b(CHARGES?|CHR?GS?|FEES?)\b/i;
const NAME_WORD_COUNT = 2;

function hasReversalKeyword({ description }: BankTransaction): boolean {
  return REVERSAL_PATTERN.test(description) && !BANK_CHARGE_PATTERN.test(description);
}

/** The reference, then the first words of each name. */
function listPairingKeys({ ref, description }: BankTransaction, includeNames: boolean): string[] {
  const names = includeNames ? listNamePhrases(description) : [];
  return [ref ?? [], names.map(name => name.split(' ', NAME_WORD_COUNT).join(' '))].flat();
}

/** Returns bounced cheques and failed transfers, each with its original if that is identifiable. */
export function findReversals(transactions: BankTransaction[]): Set<BankTransaction> {
  const reversals = new Set(transactions.filter(hasReversalKeyword));
  const reversedAmounts = new Set([...reversals].map(({ amount }) => -amount));
  const latestByKey = new Map<string, BankTransaction>();

  for (const transaction of transactions) {
    const { amount, date } = transaction;
    const original = listPairingKeys(transaction, reversals.has(transaction))
      .flatMap(key => latestByKey.get(`${-amount} ${key}`) ?? [])
      .find(
        other => !reversals.has(other) && countDaysApart(other.date, date) <= MATCH_WINDOW_DAYS,
      );
    if (original) {
      reversals.add(original).add(transaction);
    }
    for (const key of listPairingKeys(transaction, reversedAmounts.has(amount))) {
      latestByKey.set(`${amount} ${key}`, transaction);
    }
  }
  return reversals;
}
