import type { AuditSnapshot } from '../../database/schema/audit.ts';
import type { Due } from './schemas.ts';

type AuditedFields = Pick<Due, 'flatId' | 'month' | 'kind' | 'amount' | 'waived'>;

export function buildDueSnapshot(due: AuditedFields): AuditSnapshot {
  const { flatId, month, kind, amount, waived } = due;
  return { flatId, month, kind, amount, waived };
}
