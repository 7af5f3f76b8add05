import type { WriteContext } from '../../database/building-transaction.ts';
import { auditEntries } from '../../database/schema/audit.ts';
import { insertRows } from '../../database/sql.ts';
import type { AuditEntry } from './schemas.ts';

export type AuditedChange = Pick<AuditEntry, 'entity' | 'entityId' | 'action' | 'before' | 'after'>;

export async function recordAuditEntries(
  { transaction, building, actorId, now }: WriteContext,
  changes: AuditedChange[],
): Promise<void> {
  await insertRows(
    transaction,
    auditEntries,
    changes.map(change => ({ ...change, buildingId: building.id, byUser: actorId, at: now })),
  );
}
