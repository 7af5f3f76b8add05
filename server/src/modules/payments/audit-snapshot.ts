import type { AuditSnapshot } from '../../database/schema/audit.ts';
import type { Payment } from './schemas.ts';

type AuditedFields = Pick<
  Payment,
  'flatId' | 'receiptNumber' | 'month' | 'amount' | 'method' | 'paidOn' | 'ref'
>;

export function buildPaymentSnapshot(payment: AuditedFields): AuditSnapshot {
  const { flatId, receiptNumber, month, amount, method, paidOn, ref } = payment;
  return { flatId, receiptNumber, month, amount, method, paidOn, ref };
}
