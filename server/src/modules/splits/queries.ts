import { and, desc, eq, getTableColumns, gt, lt, not, or, sql, type SQL } from 'drizzle-orm';
import { NotFoundError } from '../../common/errors.ts';
import { buildPage, type Page } from '../../common/pagination.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { splits, splitShares } from '../../database/schema/splits.ts';
import { users } from '../../database/schema/users.ts';
import { getOnlyRow, sumPaise } from '../../database/sql.ts';
import type { Member } from '../members/access.ts';
import type { Split, SplitsQuery, SplitTotals } from './schemas.ts';

export type Reader = Pick<Member, 'buildingId' | 'userId'>;

const unsettledAmount = sql`(
  select coalesce(sum(shares.amount), 0) from split_shares shares
  where shares.split_id = splits.id and not shares.settled
)`.mapWith(Number);

/** Only its creator and participants can read a split. An admin has no further access. */
function buildAccessFilter({ buildingId, userId }: Reader): SQL {
  return sql`splits.id in (
    select split_id from split_shares where building_id = ${buildingId} and user_id = ${userId}
    union
    select id from splits where building_id = ${buildingId} and created_by = ${userId}
  )`;
}

function selectNewestSplits(
  executor: QueryExecutor,
  reader: Reader,
  { filter, limit }: { filter?: SQL; limit: number },
): Promise<(Split & { sequence: number })[]> {
  return executor
    .select({
      ...getTableColumns(splits),
      creatorName: users.name,
      isCreator: sql<boolean>`${splits.createdBy} = ${reader.userId}`,
      myShare: { amount: splitShares.amount, settled: splitShares.settled },
      unsettledAmount,
    })
    .from(splits)
    .innerJoin(users, eq(users.id, splits.createdBy))
    .leftJoin(
      splitShares,
      and(eq(splitShares.splitId, splits.id), eq(splitShares.userId, reader.userId)),
    )
    .where(and(buildAccessFilter(reader), filter))
    .orderBy(desc(splits.sequence))
    .limit(limit);
}

export async function listSplits(
  executor: QueryExecutor,
  reader: Reader,
  { status, cursor, limit }: SplitsQuery,
): Promise<Page<Split>> {
  const receivableFilter = and(eq(splits.createdBy, reader.userId), gt(unsettledAmount, 0));
  const filter = and(
    status === 'pending' ? or(not(splitShares.settled), receivableFilter) : undefined,
    cursor ? lt(splits.sequence, cursor) : undefined,
  );
  const rows = await selectNewestSplits(executor, reader, { filter, limit: limit + 1 });
  return buildPage(rows, limit, split => split.sequence);
}

export async function getSplit(
  executor: QueryExecutor,
  reader: Reader,
  splitId: string,
): Promise<Split> {
  const filter = eq(splits.id, splitId);
  const [split] = await selectNewestSplits(executor, reader, { filter, limit: 1 });
  if (!split) {
    throw new NotFoundError('Split', splitId);
  }
  return split;
}

export async function getSplitTotals(
  executor: QueryExecutor,
  { buildingId, userId }: Reader,
): Promise<SplitTotals> {
  const rows = await executor
    .select({
      payableAmount: sumPaise(splitShares.amount, eq(splitShares.userId, userId)),
      receivableAmount: sumPaise(splitShares.amount, eq(splits.createdBy, userId)),
    })
    .from(splitShares)
    .innerJoin(splits, eq(splits.id, splitShares.splitId))
    .where(and(eq(splitShares.buildingId, buildingId), not(splitShares.settled)));
  return getOnlyRow(rows);
}
