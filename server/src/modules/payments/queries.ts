import { and, desc, eq, getTableColumns, lt, not, sql, type SQL } from 'drizzle-orm';
import { NotFoundError } from '../../common/errors.ts';
import { buildPage, type Page } from '../../common/pagination.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { allocations, dues, payments } from '../../database/schema/ledger.ts';
import { flatLabel } from '../flats/queries.ts';
import type { CoveredDue, Payment, PaymentsQuery } from './schemas.ts';

function selectNewestPayments(
  executor: QueryExecutor,
  { buildingId, filter, limit }: { buildingId: string; filter?: SQL; limit: number },
): Promise<(Payment & { sequence: number })[]> {
  return executor
    .select({ ...getTableColumns(payments), flatLabel })
    .from(payments)
    .innerJoin(flats, eq(flats.id, payments.flatId))
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .where(and(eq(payments.buildingId, buildingId), filter))
    .orderBy(desc(payments.sequence))
    .limit(limit);
}

/** Includes deleted payments, so that every receipt number is accounted for. */
export async function listPayments(
  executor: QueryExecutor,
  { buildingId, flatId, cursor, limit }: PaymentsQuery,
): Promise<Page<Payment>> {
  const filter = and(
    flatId ? eq(payments.flatId, flatId) : undefined,
    cursor ? lt(payments.sequence, cursor) : undefined,
  );
  const rows = await selectNewestPayments(executor, { buildingId, filter, limit: limit + 1 });
  return buildPage(rows, limit, payment => payment.sequence);
}

export async function getPayment(
  executor: QueryExecutor,
  buildingId: string,
  paymentId: string,
): Promise<Payment> {
  const filter = eq(payments.id, paymentId);
  const [payment] = await selectNewestPayments(executor, { buildingId, filter, limit: 1 });
  if (!payment) {
    throw new NotFoundError('Payment', paymentId);
  }
  return payment;
}

export async function findPaymentByRef(
  executor: QueryExecutor,
  buildingId: string,
  ref: string,
): Promise<Payment | undefined> {
  const filter = and(sql`lower(${payments.ref}) = lower(${ref})`, not(payments.deleted));
  const [payment] = await selectNewestPayments(executor, { buildingId, filter, limit: 1 });
  return payment;
}

export function listCoveredDues(executor: QueryExecutor, paymentId: string): Promise<CoveredDue[]> {
  return executor
    .select({ dueId: dues.id, month: dues.month, kind: dues.kind, amount: allocations.amount })
    .from(allocations)
    .innerJoin(dues, eq(dues.id, allocations.dueId))
    .where(eq(allocations.paymentId, paymentId))
    .orderBy(dues.month, dues.dueDate);
}
