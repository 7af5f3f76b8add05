import { and, desc, eq, getTableColumns, gte, lt, not, or, type SQL } from 'drizzle-orm';
import type { Instant, Month } from '../../common/calendar.ts';
import { NotFoundError } from '../../common/errors.ts';
import { buildPage, type Page } from '../../common/pagination.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { dues } from '../../database/schema/ledger.ts';
import { users } from '../../database/schema/users.ts';
import { waterBills, waterShares } from '../../database/schema/water.ts';
import { buildVisibleDueFilter } from '../dues/queries.ts';
import { flatLabel, flatOrder } from '../flats/queries.ts';
import type {
  FlatSharesQuery,
  FlatWaterShare,
  WaterBill,
  WaterBillDetail,
  WaterBillsQuery,
} from './schemas.ts';

function selectLatestBills(
  executor: QueryExecutor,
  { buildingId, filter, limit = 1 }: { buildingId: string; filter?: SQL; limit?: number },
): Promise<(WaterBill & { sequence: number })[]> {
  return executor
    .select({ ...getTableColumns(waterBills), postedByName: users.name })
    .from(waterBills)
    .innerJoin(users, eq(users.id, waterBills.postedBy))
    .where(and(eq(waterBills.buildingId, buildingId), filter))
    .orderBy(desc(waterBills.sequence))
    .limit(limit);
}

function buildCursorFilter(cursor: number | undefined): SQL | undefined {
  return cursor === undefined ? undefined : lt(waterBills.sequence, cursor);
}

export async function listWaterBills(
  executor: QueryExecutor,
  { buildingId, cursor, limit }: WaterBillsQuery,
): Promise<Page<WaterBill>> {
  const rows = await selectLatestBills(executor, {
    buildingId,
    filter: buildCursorFilter(cursor),
    limit: limit + 1,
  });
  return buildPage(rows, limit, bill => bill.sequence);
}

export async function findPostedBill(
  executor: QueryExecutor,
  buildingId: string,
  month: Month,
): Promise<WaterBill | null> {
  const filter = and(eq(waterBills.month, month), not(waterBills.reversed));
  const [bill] = await selectLatestBills(executor, { buildingId, filter });
  return bill ?? null;
}

export async function getWaterBill(
  executor: QueryExecutor,
  buildingId: string,
  billId: string,
): Promise<WaterBillDetail> {
  const [bill] = await selectLatestBills(executor, {
    buildingId,
    filter: eq(waterBills.id, billId),
  });
  if (!bill) {
    throw new NotFoundError('Water bill', billId);
  }

  const shares = await executor
    .select({ ...getTableColumns(waterShares), flatLabel })
    .from(waterShares)
    .innerJoin(flats, eq(flats.id, waterShares.flatId))
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .where(eq(waterShares.billId, billId))
    .orderBy(flatOrder);
  return { ...bill, shares };
}

/** Lists the shares posted from `historyStart` on, and earlier ones whose due the member may read. */
export async function listFlatWaterShares(
  executor: QueryExecutor,
  { buildingId, flatId, cursor, limit, historyStart }: FlatSharesQuery & { historyStart: Instant },
): Promise<Page<FlatWaterShare>> {
  const rows = await executor
    .select({ ...getTableColumns(waterShares), bill: waterBills, due: dues })
    .from(waterShares)
    .innerJoin(waterBills, eq(waterBills.id, waterShares.billId))
    .leftJoin(dues, eq(dues.id, waterShares.dueId))
    .where(
      and(
        eq(waterBills.buildingId, buildingId),
        eq(waterShares.flatId, flatId),
        or(gte(waterBills.postedAt, historyStart), buildVisibleDueFilter(historyStart)),
        buildCursorFilter(cursor),
      ),
    )
    .orderBy(desc(waterBills.sequence))
    .limit(limit + 1);
  return buildPage(rows, limit, share => share.bill.sequence);
}
