import { formatAmount, formatDate, formatShortMonth } from '../../../common/formatting.ts';
import type { AuditEntry } from '../../audit/schemas.ts';
import {
  EXPENSE_CATEGORY_LABELS,
  INCOME_KIND_LABELS,
  joinLabels,
  METHOD_LABELS,
} from '../labels.ts';

type Snapshot = AuditEntry['before'];

export const ENTITY_LABELS: Record<AuditEntry['entity'], string> = {
  payment: 'Payment',
  expense: 'Expense',
  income: 'Other income',
  due: 'Due',
  rate: 'Rate',
  levy: 'Levy',
  reading: 'Meter reading',
  water_bill: 'Water bill',
  settings: 'Settings',
  flat: 'Flat',
  membership: 'Member',
  contract: 'Contract',
  vendor: 'Vendor',
};

const ENUM_LABELS: Record<string, string> = {
  ...INCOME_KIND_LABELS,
  ...EXPENSE_CATEGORY_LABELS,
  ...METHOD_LABELS,
};

const VALUE_FORMATTERS = {
  text: value => value,
  amount: value => formatAmount(Number(value)),
  date: value => formatDate(value, 'en'),
  month: value => formatShortMonth(value, 'en'),
  enum: value => ENUM_LABELS[value] ?? value,
  flag: value => (value === 'true' ? 'yes' : 'no'),
} satisfies Record<string, (value: string) => string>;

const FIELDS = {
  amount: ['Amount', 'amount'],
  totalCost: ['Total cost', 'amount'],
  name: ['Name', 'text'],
  category: ['Category', 'enum'],
  kind: ['Kind', 'enum'],
  role: ['Role', 'text'],
  month: ['Month', 'month'],
  paidOn: ['Date', 'date'],
  date: ['Date', 'date'],
  dueDate: ['Due date', 'date'],
  effectiveMonth: ['From', 'month'],
  method: ['Method', 'enum'],
  ref: ['Reference', 'text'],
  note: ['Note', 'text'],
  vendorName: ['Vendor', 'text'],
  waived: ['Waived', 'flag'],
  archived: ['Archived', 'flag'],
  reversed: ['Reversed', 'flag'],
  openingAdvance: ['Opening advance', 'amount'],
  reading: ['Reading', 'text'],
  oldMeterFinal: ['Old meter', 'text'],
  newMeterFirst: ['New meter', 'text'],
  upiId: ['UPI ID', 'text'],
  dueAmount: ['Monthly due', 'amount'],
  corpusOpening: ['Opening corpus', 'amount'],
  dueDay: ['Due day', 'text'],
  reminderStartDay: ['First reminder day', 'text'],
  reminderEveryDays: ['Days between reminders', 'text'],
  lateFeeEnabled: ['Late fee charged', 'flag'],
  lateFee: ['Late fee', 'amount'],
  hasMeters: ['Water meters', 'flag'],
  startDate: ['Start date', 'date'],
  endDate: ['End date', 'date'],
  remindDaysBefore: ['Days before the end to remind', 'text'],
  trade: ['Trade', 'text'],
} satisfies Record<string, [label: string, type: keyof typeof VALUE_FORMATTERS]>;

type FieldKey = keyof typeof FIELDS;

function formatField(snapshot: Snapshot, key: FieldKey): string | null {
  const value = snapshot?.[key] ?? null;
  const [, type] = FIELDS[key];
  return value === null ? null : VALUE_FORMATTERS[type](String(value));
}

/** Identifies the record as it was before the change, such as `Receipt 12 · A-101 · 5 Dec 2026`. */
export function describeRecord({ entity, before, flatLabel, memberName }: AuditEntry): string {
  if (entity === 'settings') {
    return ENTITY_LABELS.settings;
  }
  return joinLabels([
    before?.receiptNumber ? `Receipt ${before.receiptNumber}` : ENTITY_LABELS[entity],
    memberName,
    flatLabel,
    formatField(before, 'name') ?? formatField(before, 'category') ?? formatField(before, 'kind'),
    formatField(before, 'paidOn') ?? formatField(before, 'date') ?? formatField(before, 'month'),
  ]);
}

export function describeChange({ action, before, after }: AuditEntry): string {
  if (action === 'delete') {
    return joinLabels([
      'Deleted',
      formatField(before, 'amount') ?? formatField(before, 'totalCost'),
      formatField(before, 'note') ?? formatField(before, 'role'),
      after?.deletionReason?.toString(),
    ]);
  }

  const lines = (Object.keys(FIELDS) as FieldKey[]).flatMap(key => {
    const [label] = FIELDS[key];
    const [oldValue, newValue] = [formatField(before, key), formatField(after, key)];
    return oldValue === newValue ? [] : `${label}: ${oldValue ?? 'none'} to ${newValue ?? 'none'}`;
  });
  if (before?.fileId !== after?.fileId) {
    lines.push(after?.fileId ? 'New bill attached' : 'Bill removed');
  }
  if (before?.documentId !== after?.documentId) {
    lines.push(after?.documentId ? 'New document attached' : 'Document removed');
  }
  if (after?.hasPhoneChanged) {
    lines.push('Phone number changed');
  }
  return lines.join('\n');
}
