import { and, eq, sql } from 'drizzle-orm';
import { sumBy } from '../../common/arrays.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { dues } from '../../database/schema/ledger.ts';
import { equalsAny } from '../../database/sql.ts';
import { listUnallocatedPayments } from '../allocations/queries.ts';
import { getFlat } from '../flats/queries.ts';
import type { Due, DuesQuery, FlatBalance } from './schemas.ts';

/** A literal, not a parameter, so that prepared statements can use `dues_unpaid_index`. */
export const unpaidDueFilter = sql`${dues.remainingAmount} > 0`;

const oldestFirst = [dues.month, dues.dueDate, dues.createdAt, dues.id];

export function listDues(
  executor: QueryExecutor,
  { buildingId, flatId, month }: DuesQuery,
): Promise<Due[]> {
  return executor
    .select()
    .from(dues)
    .where(
      and(
        eq(dues.buildingId, buildingId),
        eq(dues.flatId, flatId),
        month ? eq(dues.month, month) : undefined,
      ),
    )
    .orderBy(...oldestFirst);
}

export function listUnpaidDues(
  executor: QueryExecutor,
  buildingId: string,
  flatIds: string[],
): Promise<Due[]> {
  return executor
    .select()
    .from(dues)
    .where(and(eq(dues.buildingId, buildingId), equalsAny(dues.flatId, flatIds), unpaidDueFilter))
    .orderBy(...oldestFirst);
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
