import { assertVersion, ConflictError } from '../../common/errors.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import { getPayment, type StoredPayment } from './queries.ts';

export async function getEditablePayment(
  { transaction, building }: WriteContext,
  paymentId: string,
  version: number,
): Promise<StoredPayment> {
  const payment = await getPayment(transaction, building.id, paymentId);
  if (payment.deleted) {
    throw new ConflictError('payment_deleted', `Payment ${paymentId} is deleted`);
  }
  assertVersion('Payment', payment, version);
  return payment;
}
