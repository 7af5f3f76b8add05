import { and, eq, exists, gt, ne, or } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection.ts';
import { flats } from '../../database/schema/buildings.ts';
import { dues, payments } from '../../database/schema/ledger.ts';
import { memberships } from '../../database/schema/members.ts';
import { visitors } from '../../database/schema/caretaker.ts';
import { requests } from '../../database/schema/requests.ts';
import { waterShares } from '../../database/schema/water.ts';
import { equalsAny } from '../../database/sql.ts';

/** The tables in which any row that references a flat is history. */
const FLAT_HISTORY_TABLES = [payments, memberships, requests, visitors, waterShares];

/** The unchanged maintenance dues that were issued when a flat was added are not history. */
export async function findFlatIdsWithHistory(
  executor: QueryExecutor,
  flatIds: string[],
): Promise<Set<string>> {
  const referencingRows = FLAT_HISTORY_TABLES.map(table =>
    executor.select().from(table).where(eq(table.flatId, flats.id)),
  );
  const laterDues = executor
    .select()
    .from(dues)
    .where(
      and(
        eq(dues.flatId, flats.id),
        or(gt(dues.createdAt, flats.createdAt), ne(dues.kind, 'maintenance'), gt(dues.version, 1)),
      ),
    );

  const rows = await executor
    .select({ id: flats.id })
    .from(flats)
    .where(
      and(equalsAny(flats.id, flatIds), or(...referencingRows.map(exists), exists(laterDues))),
    );
  return new Set(rows.map(row => row.id));
}
