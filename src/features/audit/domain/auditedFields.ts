import type { AuditEntry } from '../../../shared/infrastructure/api/generated';

/** The snapshot keys that are displayed, in display order, with the type of each value. */
export const FIELD_TYPES = {
  amount: 'amount',
  totalCost: 'amount',
  name: 'text',
  category: 'category',
  kind: 'dueKind',
  role: 'role',
  reading: 'text',
  month: 'month',
  note: 'text',
  paidOn: 'date',
  date: 'date',
  dueDate: 'date',
  effectiveMonth: 'month',
  method: 'method',
  ref: 'text',
  vendorName: 'text',
  fileId: 'file',
  waived: 'flag',
  archived: 'flag',
  openingAdvance: 'amount',
  oldMeterFinal: 'text',
  newMeterFirst: 'text',
  upiId: 'text',
  dueAmount: 'amount',
  corpusOpening: 'amount',
  dueDay: 'text',
  reminderStartDay: 'text',
  reminderEveryDays: 'text',
  lateFeeEnabled: 'flag',
  lateFee: 'amount',
  hasMeters: 'flag',
  startDate: 'date',
  endDate: 'date',
  remindDaysBefore: 'text',
  documentId: 'file',
  trade: 'text',
  hasPhoneChanged: 'flag',
} as const;

export type FieldKey = keyof typeof FIELD_TYPES;

const FIELD_KEYS = Object.keys(FIELD_TYPES) as FieldKey[];
const IDENTIFYING_KEYS: FieldKey[] = [
  'amount',
  'totalCost',
  'name',
  'category',
  'kind',
  'role',
  'reading',
  'month',
];

export function listChangedKeys({ action, before, after }: AuditEntry): FieldKey[] {
  return action === 'update' ? FIELD_KEYS.filter(key => before?.[key] !== after?.[key]) : [];
}

/** The keys that say which record an entry is about, without those that it changes. */
export function listSummaryKeys(entry: AuditEntry): FieldKey[] {
  const snapshot = entry.entity === 'settings' ? null : (entry.after ?? entry.before);
  const changedKeys = listChangedKeys(entry);
  return IDENTIFYING_KEYS.filter(
    key => (snapshot?.[key] ?? null) !== null && !changedKeys.includes(key),
  );
}
