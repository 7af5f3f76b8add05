import { randomUUID } from 'node:crypto';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { getFlat } from '../flats/queries.ts';
import { setLateFee } from '../late-fees/set-late-fee.ts';
import { insertPayments } from './insert-payments.ts';
import { getPayment } from './queries.ts';
import { assertPaymentPeriod, assertUnusedRef } from './rules.ts';
import type { NewPayment, Payment } from './schemas.ts';

export async function recordPayment(
  context: UserWriteContext,
  { allowDuplicateRef, lateFee, ref = null, ...fields }: NewPayment,
): Promise<Payment> {
  const { transaction, building } = context;

  const flat = await getFlat(transaction, building.id, fields.flatId);
  assertPaymentPeriod(context, fields);
  if (ref && !allowDuplicateRef) {
    await assertUnusedRef(context, ref);
  }

  if (lateFee !== undefined) {
    await setLateFee(context, flat, { month: fields.month, amount: lateFee });
  }

  const id = randomUUID();
  await insertPayments(context, [{ ...fields, id, ref, flatLabel: flat.label }]);
  return getPayment(transaction, building.id, id);
}
