import {
  and,
  desc,
  eq,
  getTableColumns,
  lt,
  not,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import type { Instant } from '../../common/calendar.ts';
import { NotFoundError } from '../../common/errors.ts';
import { buildPage, type Page } from '../../common/pagination.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { allocations, dues, payments } from '../../database/schema/ledger.ts';
import { memoizeQuery, type PreparableQuery } from '../../database/sql.ts';
import { dueDescriptionFields } from '../dues/description.ts';
import { flatLabel } from '../flats/queries.ts';
import { canReadFlat, getFlatHistoryStart, type Member } from '../members/access.ts';
import type {
  CoveredDue,
  Payment,
  PaymentDetail,
  PaymentMethod,
  PaymentsQuery,
} from './schemas.ts';
import { buildVisiblePaymentFilter } from './visibility.ts';

export type StoredPayment = Omit<PaymentDetail, 'coveredDues'> & {
  sequence: number;
  createdAt: Instant;
};

const LATEST_PAYMENT_COUNT = 3;

/** `method` and `receiptNumber` are null only on opening advances, which these queries exclude. */
const paymentFields = {
  ...getTableColumns(payments),
  flatLabel,
  method: sql<PaymentMethod>`${payments.method}`,
  receiptNumber: sql<number>`${payments.receiptNumber}`,
};

function selectNewestPayments(
  executor: QueryExecutor,
  { buildingId, filter, limit }: { buildingId: string | Placeholder; filter?: SQL; limit: number },
): PreparableQuery<StoredPayment> {
  return executor
    .select(paymentFields)
    .from(payments)
    .innerJoin(flats, eq(flats.id, payments.flatId))
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .where(and(eq(payments.buildingId, buildingId), eq(payments.kind, 'payment'), filter))
    .orderBy(desc(payments.sequence))
    .limit(limit);
}

/** Includes deleted payments, so that every receipt number is accounted for. */
export async function listPayments(
  executor: QueryExecutor,
  { buildingId, flatId, cursor, limit, historyStart }: PaymentsQuery & { historyStart?: Instant },
): Promise<Page<Payment>> {
  const filter = and(
    flatId ? eq(payments.flatId, flatId) : undefined,
    historyStart ? buildVisiblePaymentFilter(historyStart) : undefined,
    cursor ? lt(payments.sequence, cursor) : undefined,
  );
  const rows = await selectNewestPayments(executor, { buildingId, filter, limit: limit + 1 });
  return buildPage(rows, limit, payment => payment.sequence);
}

const getLatestPaymentsQuery = memoizeQuery(executor =>
  selectNewestPayments(executor, {
    buildingId: sql.placeholder('buildingId'),
    limit: LATEST_PAYMENT_COUNT,
  }).prepare('list_latest_payments'),
);

export function listLatestPayments(
  executor: QueryExecutor,
  buildingId: string,
): Promise<Payment[]> {
  return getLatestPaymentsQuery(executor).execute({ buildingId });
}

export async function getPayment(
  executor: QueryExecutor,
  buildingId: string,
  paymentId: string,
): Promise<StoredPayment> {
  const filter = eq(payments.id, paymentId);
  const [payment] = await selectNewestPayments(executor, { buildingId, filter, limit: 1 });
  if (!payment) {
    throw new NotFoundError('Payment', paymentId);
  }
  return payment;
}

/** Throws `NotFoundError` for a payment that `member` may not read. */
export async function getVisiblePayment(
  executor: QueryExecutor,
  member: Member,
  paymentId: string,
): Promise<StoredPayment> {
  const payment = await getPayment(executor, member.buildingId, paymentId);
  if (canReadFlat(member, payment.flatId)) {
    const visibleFilter = buildVisiblePaymentFilter(getFlatHistoryStart(member, payment.flatId));
    if (await executor.$count(payments, and(eq(payments.id, paymentId), visibleFilter))) {
      return payment;
    }
  }
  throw new NotFoundError('Payment', paymentId);
}

export async function findPaymentByRef(
  executor: QueryExecutor,
  buildingId: string,
  ref: string,
): Promise<StoredPayment | undefined> {
  const filter = and(sql`lower(${payments.ref}) = lower(${ref})`, not(payments.deleted));
  const [payment] = await selectNewestPayments(executor, { buildingId, filter, limit: 1 });
  return payment;
}

export function listCoveredDues(executor: QueryExecutor, paymentId: string): Promise<CoveredDue[]> {
  return executor
    .select({
      dueId: dues.id,
      ...dueDescriptionFields,
      amount: allocations.amount,
    })
    .from(allocations)
    .innerJoin(dues, eq(dues.id, allocations.dueId))
    .where(eq(allocations.paymentId, paymentId))
    .orderBy(dues.month, dues.dueDate);
}
