import { and, eq, getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { sumBy } from '../../common/arrays.ts';
import type { Instant } from '../../common/calendar.ts';
import { NotFoundError } from '../../common/errors.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { dues } from '../../database/schema/ledger.ts';
import {
  equalsAny,
  memoizeQuery,
  UNNAMED_STATEMENT,
  type PreparableQuery,
} from '../../database/sql.ts';
import { listUnallocatedPayments } from '../allocations/queries.ts';
import { getFlat } from '../flats/queries.ts';
import { buildVisiblePaymentFilter } from '../payments/visibility.ts';
import { dueDescriptionFields } from './description.ts';
import type { Due, DuesQuery, FlatBalance } from './schemas.ts';

/** A literal, not a parameter, so that prepared statements can use `dues_unpaid_index`. */
export const unpaidDueFilter = sql`${dues.remainingAmount} > 0`;

/** Open dues, dues created from `historyStart` on, and dues that a visible payment went to. */
export function buildVisibleDueFilter(historyStart: Instant): SQL {
  return sql`(${unpaidDueFilter} or ${dues.createdAt} >= ${historyStart} or exists (
    select from allocations join payments on payments.id = allocations.payment_id
    where allocations.due_id = ${dues.id} and ${buildVisiblePaymentFilter(historyStart)}
  ))`;
}

function selectOldestDues(
  executor: QueryExecutor,
  buildingId: string | Placeholder,
  filter: SQL | undefined,
): PreparableQuery<Due> {
  return executor
    .select({ ...getTableColumns(dues), ...dueDescriptionFields })
    .from(dues)
    .where(and(eq(dues.buildingId, buildingId), filter))
    .orderBy(dues.month, dues.dueDate, dues.createdAt, dues.id);
}

export function listDues(
  executor: QueryExecutor,
  { buildingId, flatId, month, historyStart }: DuesQuery & { historyStart?: Instant },
): Promise<Due[]> {
  const filter = and(
    eq(dues.flatId, flatId),
    month ? eq(dues.month, month) : undefined,
    historyStart ? buildVisibleDueFilter(historyStart) : undefined,
  );
  return selectOldestDues(executor, buildingId, filter);
}

const getUnpaidDuesQuery = memoizeQuery(executor => {
  const filter = and(equalsAny(dues.flatId, sql.placeholder('flatIds')), unpaidDueFilter);
  return selectOldestDues(executor, sql.placeholder('buildingId'), filter).prepare(
    UNNAMED_STATEMENT,
  );
});

export function listUnpaidDues(
  executor: QueryExecutor,
  buildingId: string,
  flatIds: string[],
): Promise<Due[]> {
  return getUnpaidDuesQuery(executor).execute({ buildingId, flatIds });
}

export async function getDue(
  executor: QueryExecutor,
  buildingId: string,
  dueId: string,
): Promise<Due> {
  const [due] = await selectOldestDues(executor, buildingId, eq(dues.id, dueId));
  if (!due) {
    throw new NotFoundError('Due', dueId);
  }
  return due;
}

export async function getFlatBalance(
  executor: QueryExecutor,
  buildingId: string,
  flatId: string,
): Promise<FlatBalance> {
  const [flat, unpaidDues, advances] = await Promise.all([
    getFlat(executor, buildingId, flatId),
    listUnpaidDues(executor, buildingId, [flatId]),
    listUnallocatedPayments(executor, buildingId, [flatId]),
  ]);

  return {
    flatId,
    flatLabel: flat.label,
    ownerName: flat.ownerName,
    unpaidDues,
    unpaidAmount: sumBy(unpaidDues, due => due.remainingAmount),
    advanceAmount: sumBy(advances, payment => payment.remainingAmount),
  };
}
