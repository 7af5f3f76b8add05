import { groupBy, sumBy } from '../../common/arrays.ts';
import { getCalendarDate, type Instant } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { calculateAllocations, type OpenDue } from '../allocations/calculate-allocations.ts';
import { listUnallocatedPayments } from '../allocations/queries.ts';
import { getBuilding } from '../buildings/queries.ts';
import { listDues, listUnpaidDues } from '../dues/queries.ts';
import { getFlat } from '../flats/queries.ts';
import { listCancellableLateFees } from '../late-fees/queries.ts';
import type { PaymentPreview, PreviewQuery } from './schemas.ts';

interface PreviewLedger {
  openDues: OpenDue[];
  /** The money already paid toward late fees that the payment replaces. */
  releasedAmount: number;
  waivedLateFee: number;
}

/** The flat's open dues after `lateFee` is applied and the fees that `paidOn` cancels are waived. */
async function getPreviewLedger(
  executor: QueryExecutor,
  query: PreviewQuery,
  now: Instant,
): Promise<PreviewLedger> {
  const { buildingId, flatId, month, amount, paidOn, lateFee } = query;
  const unpaidDues = await listUnpaidDues(executor, buildingId, [flatId]);
  const candidates = paidOn ? [{ flatId, month, amount, paidOn }] : [];
  const cancelledFees = await listCancellableLateFees(executor, buildingId, candidates);

  const isFeeReplaced = lateFee !== undefined && !cancelledFees.some(fee => fee.month === month);
  const monthDues = isFeeReplaced ? await listDues(executor, { buildingId, flatId, month }) : [];
  const removedFees = [...cancelledFees, ...monthDues.filter(due => due.kind === 'late_fee')];
  const newFee = { id: 'lateFee', flatId, month, dueDate: getCalendarDate(now), createdAt: now };
  const newFees = isFeeReplaced && lateFee > 0 ? [{ ...newFee, remainingAmount: lateFee }] : [];

  return {
    openDues: [
      ...unpaidDues.filter(due => !removedFees.some(fee => fee.id === due.id)),
      ...newFees,
    ],
    releasedAmount: sumBy(removedFees, fee => fee.paidAmount),
    waivedLateFee: sumBy(cancelledFees, fee => fee.amount),
  };
}

/** Calculates the effect of a payment without storing it. */
export async function previewPayment(
  executor: QueryExecutor,
  query: PreviewQuery,
  now: Instant,
): Promise<PaymentPreview> {
  const { buildingId, flatId } = query;
  await getFlat(executor, buildingId, flatId);
  const [{ dueDay }, advances, { openDues, releasedAmount, waivedLateFee }] = await Promise.all([
    getBuilding(executor, buildingId),
    listUnallocatedPayments(executor, buildingId, [flatId]),
    getPreviewLedger(executor, query, now),
  ]);

  const remainingAmount = query.amount + releasedAmount;
  const payments = [...advances, { ...query, id: 'preview', remainingAmount, createdAt: now }];
  const allocations = calculateAllocations(payments, openDues, { dueDay, now });
  const allocationsByDueId = groupBy(allocations, allocation => allocation.dueId);
  const isCleared = (due: OpenDue): boolean =>
    sumBy(allocationsByDueId.get(due.id) ?? [], ({ amount }) => amount) === due.remainingAmount;
  const allocatedAmount = sumBy(allocations, allocation => allocation.amount);

  const clearedMonths = [...groupBy(openDues, due => due.month)]
    .filter(([, dues]) => dues.every(isCleared))
    .map(([clearedMonth]) => clearedMonth);

  return {
    clearedMonths: clearedMonths.sort(),
    unpaidAmount: sumBy(openDues, due => due.remainingAmount) - allocatedAmount,
    advanceAmount: sumBy(payments, item => item.remainingAmount) - allocatedAmount,
    waivedLateFee,
  };
}
