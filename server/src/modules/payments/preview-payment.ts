import { groupBy, sumBy } from '../../common/arrays.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { calculateAllocations, type OpenItem } from '../allocations/calculate-allocations.ts';
import { getFlatBalance, listDues } from '../dues/queries.ts';
import { listCancellableLateFees } from '../late-fees/queries.ts';
import type { PaymentPreview, PreviewQuery } from './schemas.ts';

interface PreviewLedger {
  openDues: OpenItem[];
  /** The flat's advance, plus the money already paid toward late fees that the payment replaces. */
  creditAmount: number;
  waivedLateFee: number;
}

/** The flat's open dues after `lateFee` is applied and the fees that `paidOn` cancels are waived. */
async function getPreviewLedger(
  executor: QueryExecutor,
  query: PreviewQuery,
): Promise<PreviewLedger> {
  const { buildingId, flatId, month, amount, paidOn, lateFee } = query;
  const { unpaidDues, advanceAmount } = await getFlatBalance(executor, buildingId, flatId);
  const candidates = paidOn ? [{ flatId, month, amount, paidOn }] : [];
  const cancelledFees = await listCancellableLateFees(executor, buildingId, candidates);

  const isFeeReplaced = lateFee !== undefined && !cancelledFees.some(fee => fee.month === month);
  const monthDues = isFeeReplaced ? await listDues(executor, { buildingId, flatId, month }) : [];
  const removedFees = [...cancelledFees, ...monthDues.filter(due => due.kind === 'late_fee')];
  const newFees =
    isFeeReplaced && lateFee > 0
      ? [{ id: 'lateFee', flatId, month, remainingAmount: lateFee }]
      : [];

  return {
    openDues: [
      ...unpaidDues.filter(due => !removedFees.some(fee => fee.id === due.id)),
      ...newFees,
    ],
    creditAmount: advanceAmount + sumBy(removedFees, fee => fee.paidAmount),
    waivedLateFee: sumBy(cancelledFees, fee => fee.amount),
  };
}

/** Calculates the effect of a payment without storing it. */
export async function previewPayment(
  executor: QueryExecutor,
  query: PreviewQuery,
): Promise<PaymentPreview> {
  const { openDues, creditAmount, waivedLateFee } = await getPreviewLedger(executor, query);

  const payment = { ...query, id: 'preview', remainingAmount: query.amount + creditAmount };
  const allocations = calculateAllocations([payment], openDues);
  const amountsByDueId = new Map(allocations.map(({ dueId, amount }) => [dueId, amount]));
  const allocatedAmount = sumBy(allocations, allocation => allocation.amount);

  const clearedMonths = [...groupBy(openDues, due => due.month)]
    .filter(([, dues]) => dues.every(due => amountsByDueId.get(due.id) === due.remainingAmount))
    .map(([clearedMonth]) => clearedMonth);

  return {
    clearedMonths: clearedMonths.sort(),
    unpaidAmount: sumBy(openDues, due => due.remainingAmount) - allocatedAmount,
    advanceAmount: payment.remainingAmount - allocatedAmount,
    waivedLateFee,
  };
}
