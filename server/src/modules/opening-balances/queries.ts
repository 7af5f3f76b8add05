import { and, eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { dues, payments } from '../../database/schema/ledger.ts';
import { flatLabel, flatOrder } from '../flats/queries.ts';
import type { FlatOpeningBalance } from './schemas.ts';

export const openingDueFilter = sql`${dues.kind} = 'opening_balance'`;
export const openingAdvanceFilter = sql`${payments.kind} = 'opening_advance'`;

/** Lists an archived flat only if it has an opening balance. Waived arrears count as 0. */
export function listOpeningBalances(
  executor: QueryExecutor,
  buildingId: string,
): Promise<FlatOpeningBalance[]> {
  const amount = sql`coalesce(${dues.amount}, 0) - coalesce(${payments.amount}, 0)`.mapWith(Number);

  return executor
    .select({
      flatId: flats.id,
      flatLabel,
      blockName: blocks.name,
      ownerName: flats.ownerName,
      amount,
    })
    .from(flats)
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .leftJoin(dues, and(eq(dues.flatId, flats.id), openingDueFilter, eq(dues.waived, false)))
    .leftJoin(payments, and(eq(payments.flatId, flats.id), openingAdvanceFilter))
    .where(and(eq(flats.buildingId, buildingId), sql`(not ${flats.archived} or ${amount} <> 0)`))
    .orderBy(flatOrder);
}
