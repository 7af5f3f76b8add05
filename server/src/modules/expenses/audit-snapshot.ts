import type { AuditSnapshot } from '../../database/schema/audit.ts';
import type { Expense } from './schemas.ts';

export function buildExpenseSnapshot(expense: Expense): AuditSnapshot {
  const { category, amount, date, vendorId, vendorName, method, note, fileId } = expense;
  return { category, amount, date, vendorId, vendorName, method, note, fileId };
}
