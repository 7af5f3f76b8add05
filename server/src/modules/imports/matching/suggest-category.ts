import type { ExpenseCategory } from '../../expenses/schemas.ts';
import type { BankTransaction, Decision } from '../statement/schemas.ts';

const INTEREST_PATTERN = /\b(interest|sbint|int\.? ?(pd|paid|cr|credit))\b/i;
const HALL_RENT_PATTERN = /\b(hall|club ?house) (rent|booking)\b/i;
/** Such a credit is not only income: it includes dues or the principal of a deposit. */
const MIXED_CREDIT_PATTERN = /\b(maint(enance)?|dues?|principal|closure|maturity)\b/i;

const EXPENSE_PATTERNS: [ExpenseCategory, RegExp][] = [
  ['salary', /\b(salary|salaries|wages?)\b/i],
  ['amc', /\bamc\b/i],
  ['repair', /\b(repairs?|plumb(er|ing)|electrician|painting)\b/i],
  ['electricity', /\b(electricity|(power|current) bill|[a-z]+pdcl|[a-z]escom|msedcl|tneb|bses)\b/i],
  ['water', /\b(water|tankers?|hmwssb|bwssb)\b/i],
  ['other', /\b(sms|bank|service|cheque book) (alert )?(charges?|chgs?)\b/i],
];

/** The bank's own interest has no reference, unlike a resident's "dues with interest". */
export function suggestCategory({
  amount,
  description,
  method,
  ref,
}: BankTransaction): Decision | null {
  if (method === 'cash' || (amount > 0 && MIXED_CREDIT_PATTERN.test(description))) {
    return null;
  }
  if (amount < 0) {
    const category = EXPENSE_PATTERNS.find(([, pattern]) => pattern.test(description))?.[0];
    return category ? { type: 'expense', category } : null;
  }
  if (!ref && INTEREST_PATTERN.test(description)) {
    return { type: 'income', category: 'interest' };
  }
  return HALL_RENT_PATTERN.test(description) ? { type: 'income', category: 'rent' } : null;
}
