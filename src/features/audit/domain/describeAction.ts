import type { AuditEntity, AuditEntry } from '../../../shared/infrastructure/api/generated';
import { listChangedKeys, type FieldKey } from './auditedFields';

const MAX_NAMED_FIELD_COUNT = 2;

const RECORD_SUBJECTS = [
  'payment',
  'expense',
  'income',
  'due',
  'settings',
] as const satisfies AuditEntity[];

const FIELD_SUBJECTS = [
  'amount',
  'paidOn',
  'date',
  'month',
  'method',
  'ref',
  'note',
  'vendorName',
  'fileId',
  'upiId',
  'role',
  'reading',
] as const satisfies FieldKey[];

interface ActionDescription {
  verb: AuditEntry['action'] | 'waive' | 'restore';
  subjects: ((typeof RECORD_SUBJECTS | typeof FIELD_SUBJECTS)[number] | 'record')[];
  /** The only subject is the only changed field, so that field needs no label. */
  isSingleField: boolean;
}

/** Chooses the words of a sentence such as "changed the amount" or "added this expense". */
export function describeAction(entry: AuditEntry): ActionDescription {
  const changedKeys = listChangedKeys(entry);
  const fields = FIELD_SUBJECTS.filter(key => changedKeys.includes(key));
  const record = RECORD_SUBJECTS.find(entity => entity === entry.entity) ?? 'record';

  if (changedKeys.includes('waived')) {
    const verb = entry.after?.waived ? 'waive' : 'restore';
    return { verb, subjects: [record], isSingleField: false };
  }
  const canNameFields =
    fields.length > 0 &&
    fields.length <= MAX_NAMED_FIELD_COUNT &&
    fields.length === changedKeys.length;
  return {
    verb: entry.action,
    subjects: canNameFields ? fields : [record],
    isSingleField: canNameFields && fields.length === 1,
  };
}
