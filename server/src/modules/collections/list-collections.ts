import { sql } from 'drizzle-orm';
import type { Database } from '../../database/connection.ts';
import { prepareRawQuery } from '../../database/sql.ts';
import { unpaidDueFilter } from '../dues/queries.ts';
import { flatLabel, flatOrder } from '../flats/queries.ts';
import { getPaymentStatus } from './payment-status.ts';
import type { CollectionsQuery, FlatCollection } from './schemas.ts';

const buildingId = sql.placeholder('buildingId');
const month = sql.placeholder('month');
const blockId = sql.placeholder('blockId');

/** Sums are cast to `float8`, which is exact below 2^53 and which the driver returns as a number. */
const selectCollections = prepareRawQuery<Omit<FlatCollection, 'status'>>(
  'list_collections',
  sql`
    with totals as (
      select
        flat_id,
        coalesce(sum(paid_amount) filter (where month = ${month}), 0)::float8 as paid,
        coalesce(sum(remaining_amount) filter (where month = ${month}), 0)::float8 as remaining,
        coalesce(sum(remaining_amount) filter (where month <> ${month}), 0)::float8 as arrears
      from dues
      where building_id = ${buildingId}
        and (month = ${month} or (month < ${month} and ${unpaidDueFilter}))
      group by flat_id
    )
    select
      flats.id as "flatId",
      ${flatLabel} as "flatLabel",
      blocks.name as "blockName",
      flats.owner_name as "ownerName",
      totals.paid + totals.remaining as "totalDueAmount",
      totals.paid as "paidAmount",
      totals.remaining as "remainingAmount",
      totals.arrears as "arrearsAmount",
      last_payment.method as "lastPaymentMethod",
      last_payment.paid_on::text as "lastPaidOn"
    from totals
    join flats on flats.building_id = ${buildingId} and flats.id = totals.flat_id
    left join blocks on blocks.id = flats.block_id
    left join lateral (
      select method, paid_on from payments
      where totals.paid > 0 and payments.flat_id = totals.flat_id
        and last_payable_month >= ${month} and ${month} = any(covered_months)
      order by paid_on desc, sequence desc
      limit 1
    ) as last_payment on true
    where ${blockId}::uuid is null or flats.block_id = ${blockId}
    order by ${flatOrder}
  `,
);

/** Lists the flats that have dues in `query.month` or unpaid dues before it. */
export async function listCollections(
  database: Database,
  query: CollectionsQuery,
): Promise<FlatCollection[]> {
  const rows = await selectCollections(database, { blockId: null, ...query });
  return rows.map(row => ({ status: getPaymentStatus(row), ...row }));
}
