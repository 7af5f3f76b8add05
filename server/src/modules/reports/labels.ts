import { formatMonth } from '../../common/formatting.ts';
import type { DueDescription } from '../dues/schemas.ts';
import type { ExpenseCategory, IncomeKind, IncomeMethod } from './schemas.ts';

const MAX_BLOCK_CODE_LENGTH = 2;

/** Stands for a user who has no profile name or has deleted their account. */
export const UNNAMED_MEMBER_LABEL = 'Unnamed member';

export const INCOME_KIND_LABELS: Record<IncomeKind, string> = {
  maintenance: 'Maintenance',
  water: 'Water',
  late_fee: 'Late fee',
  opening_balance: 'Earlier dues',
  levy: 'Levy',
  advance: 'Advance',
  interest: 'Bank interest',
  rent: 'Rent',
  other: 'Other',
};

export const METHOD_LABELS: Record<IncomeMethod, string> = {
  upi: 'UPI',
  cash: 'Cash',
  bank: 'Bank',
  cheque: 'Cheque',
  unspecified: 'Not stated',
};

/** The order of the keys selects the chart colours, which match those of the app. */
export const EXPENSE_CATEGORY_LABELS: Record<ExpenseCategory, string> = {
  salary: 'Salaries',
  electricity: 'Electricity',
  amc: 'Contracts',
  water: 'Water',
  repair: 'Repairs',
  other: 'Other',
};

/** `Maintenance`, a levy's name, or `December 2026 water, 16 units`. */
export function formatChargeName({ kind, levyName, waterUsage }: DueDescription): string {
  if (!waterUsage) {
    return levyName ?? INCOME_KIND_LABELS[kind];
  }

  const { month, consumption } = waterUsage;
  const name = `${formatMonth(month, 'en')} water`;
  if (consumption === null) {
    return name;
  }
  return `${name}, ${consumption.toLocaleString('en-IN')} ${consumption === 1 ? 'unit' : 'units'}`;
}

/** `Block A` for `A`. A longer name, such as `Tower 2`, is returned unchanged. */
export function formatBlockName(name: string): string {
  return name.length > MAX_BLOCK_CODE_LENGTH ? name : `Block ${name}`;
}

export function joinLabels(labels: (string | null | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}
