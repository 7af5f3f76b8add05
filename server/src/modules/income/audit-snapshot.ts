import type { AuditSnapshot } from '../../database/schema/audit.ts';
import type { IncomeEntry } from './schemas.ts';

export function buildIncomeSnapshot({
  category,
  amount,
  date,
  method,
  note,
}: IncomeEntry): AuditSnapshot {
  return { category, amount, date, method, note };
}
