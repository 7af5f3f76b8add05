import { and, count, desc, eq, getTableColumns, lt, not, sql, type SQL } from 'drizzle-orm';
import { NotFoundError } from '../../common/errors.ts';
import { buildPage, type Page } from '../../common/pagination.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { dues } from '../../database/schema/ledger.ts';
import { levies } from '../../database/schema/levies.ts';
import { sumPaise } from '../../database/sql.ts';
import { flatLabel, flatOrder } from '../flats/queries.ts';
import type { LeviesQuery, Levy, LevyFlat } from './schemas.ts';

function selectNewestLevies(
  executor: QueryExecutor,
  { buildingId, filter, limit }: { buildingId: string; filter?: SQL; limit: number },
): Promise<(Levy & { sequence: number })[]> {
  const totals = executor
    .select({
      raisedAmount: sumPaise(dues.amount).as('raised_amount'),
      collectedAmount: sumPaise(dues.paidAmount).as('collected_amount'),
      flatCount: count().as('flat_count'),
      paidFlatCount: sql`count(*) filter (where ${dues.remainingAmount} = 0)`
        .mapWith(Number)
        .as('paid_flat_count'),
    })
    .from(dues)
    .where(and(eq(dues.levyId, levies.id), not(dues.waived)))
    .as('totals');
  const { raisedAmount, collectedAmount, flatCount, paidFlatCount } = totals;

  return executor
    .select({ ...getTableColumns(levies), raisedAmount, collectedAmount, flatCount, paidFlatCount })
    .from(levies)
    .crossJoinLateral(totals)
    .where(and(eq(levies.buildingId, buildingId), filter))
    .orderBy(desc(levies.sequence))
    .limit(limit);
}

export async function listLevies(
  executor: QueryExecutor,
  { buildingId, cursor, limit }: LeviesQuery,
): Promise<Page<Levy>> {
  const filter = cursor ? lt(levies.sequence, cursor) : undefined;
  const rows = await selectNewestLevies(executor, { buildingId, filter, limit: limit + 1 });
  return buildPage(rows, limit, levy => levy.sequence);
}

export async function getLevy(
  executor: QueryExecutor,
  buildingId: string,
  levyId: string,
): Promise<Levy> {
  const filter = eq(levies.id, levyId);
  const [levy] = await selectNewestLevies(executor, { buildingId, filter, limit: 1 });
  if (!levy) {
    throw new NotFoundError('Levy', levyId);
  }
  return levy;
}

/** Flats that still owe come first. */
export function listLevyFlats(executor: QueryExecutor, levyId: string): Promise<LevyFlat[]> {
  const { flatId, amount, paidAmount, remainingAmount, waived } = dues;
  return executor
    .select({
      dueId: dues.id,
      flatId,
      flatLabel,
      ownerName: flats.ownerName,
      amount,
      paidAmount,
      remainingAmount,
      waived,
    })
    .from(dues)
    .innerJoin(flats, eq(flats.id, dues.flatId))
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .where(eq(dues.levyId, levyId))
    .orderBy(sql`${remainingAmount} = 0`, flatOrder);
}
