import type { AuditedChange } from '../audit/record-audit-entries.ts';
import type { Flat } from './schemas.ts';

export function describeArchiveChange(flat: Flat, archived: boolean): AuditedChange {
  return {
    entity: 'flat',
    entityId: flat.id,
    action: 'update',
    before: { flatLabel: flat.label, archived: flat.archived },
    after: { flatLabel: flat.label, archived },
  };
}

export function describeFlatDeletion(flat: Flat, deletedDueAmount: number): AuditedChange {
  return {
    entity: 'flat',
    entityId: flat.id,
    action: 'delete',
    before: { flatLabel: flat.label, startMonth: flat.startMonth, amount: deletedDueAmount },
    after: null,
  };
}
