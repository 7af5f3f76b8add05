import { groupBy, sumBy } from '../../common/arrays.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { calculateAllocations } from '../allocations/calculate-allocations.ts';
import { getFlatBalance } from '../dues/queries.ts';
import type { PaymentPreview, PreviewQuery } from './schemas.ts';

/** Calculates the effect of a payment without storing it. */
export async function previewPayment(
  executor: QueryExecutor,
  { buildingId, flatId, month, amount }: PreviewQuery,
): Promise<PaymentPreview> {
  const { unpaidDues, unpaidAmount } = await getFlatBalance(executor, buildingId, flatId);

  const payment = { id: 'preview', flatId, month, remainingAmount: amount };
  const allocations = calculateAllocations([payment], unpaidDues);
  const amountsByDueId = new Map(allocations.map(({ dueId, amount }) => [dueId, amount]));
  const allocatedAmount = sumBy(allocations, allocation => allocation.amount);

  const clearedMonths = [...groupBy(unpaidDues, due => due.month)]
    .filter(([, dues]) => dues.every(due => amountsByDueId.get(due.id) === due.remainingAmount))
    .map(([clearedMonth]) => clearedMonth);

  return {
    clearedMonths,
    unpaidAmount: unpaidAmount - allocatedAmount,
    advanceAmount: amount - allocatedAmount,
  };
}
