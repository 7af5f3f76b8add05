import { assertVersion, ConflictError, NotFoundError } from '../../common/errors.ts';
import type { Expense } from './schemas.ts';

export function assertExpenseEditable(expense: Expense, version: number): void {
  if (expense.deleted) {
    throw new ConflictError('expense_deleted', `Expense ${expense.id} is deleted`);
  }
  assertVersion('Expense', expense, version);
}

/** Throws if `vendorId` is set and has no entry in `vendorNames`. */
export function resolveVendorName(
  vendorNames: Map<string, string>,
  vendorId?: string | null,
): string | null {
  if (!vendorId) {
    return null;
  }
  const vendorName = vendorNames.get(vendorId);
  if (vendorName === undefined) {
    throw new NotFoundError('Vendor', vendorId);
  }
  return vendorName;
}
