import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection.ts';
import { unpaidDueFilter } from '../dues/queries.ts';
import { flatLabel, flatOrder } from '../flats/queries.ts';
import { getPaymentStatus } from './payment-status.ts';
import type { CollectionsQuery, FlatCollection } from './schemas.ts';

/**
 * Lists the flats that have dues in `month` or unpaid dues before it. Sums are cast to `float8`,
 * which is exact below 2^53 and which the driver returns as a number.
 */
export async function listCollections(
  executor: QueryExecutor,
  { buildingId, month, blockId }: CollectionsQuery,
): Promise<FlatCollection[]> {
  const { rows } = await executor.execute<Omit<FlatCollection, 'status'>>(sql`
    with month_dues as (
      select flat_id, sum(paid_amount) as paid_amount, sum(remaining_amount) as remaining_amount
      from dues
      where building_id = ${buildingId} and month = ${month}
      group by flat_id
    ),
    unpaid_dues as (
      select flat_id, sum(remaining_amount) as arrears_amount
      from dues
      where building_id = ${buildingId} and month < ${month} and ${unpaidDueFilter}
      group by flat_id
    ),
    last_payments as (
      select distinct on (dues.flat_id) dues.flat_id, payments.method, payments.paid_on
      from dues
      join allocations on allocations.due_id = dues.id
      join payments on payments.id = allocations.payment_id
      where dues.building_id = ${buildingId} and dues.month = ${month} and dues.paid_amount > 0
      order by dues.flat_id, payments.paid_on desc, payments.sequence desc
    )
    select
      flats.id as "flatId",
      ${flatLabel} as "flatLabel",
      blocks.name as "blockName",
      flats.owner_name as "ownerName",
      coalesce(month_dues.paid_amount + month_dues.remaining_amount, 0)::float8 as "totalDueAmount",
      coalesce(month_dues.paid_amount, 0)::float8 as "paidAmount",
      coalesce(month_dues.remaining_amount, 0)::float8 as "remainingAmount",
      coalesce(unpaid_dues.arrears_amount, 0)::float8 as "arrearsAmount",
      last_payments.method as "lastPaymentMethod",
      last_payments.paid_on as "lastPaidOn"
    from flats
    left join blocks on blocks.id = flats.block_id and blocks.building_id = ${buildingId}
    left join month_dues on month_dues.flat_id = flats.id
    left join unpaid_dues on unpaid_dues.flat_id = flats.id
    left join last_payments on last_payments.flat_id = flats.id
    where flats.building_id = ${buildingId}
      and (month_dues.flat_id is not null or unpaid_dues.flat_id is not null)
      ${sql`and flats.block_id = ${blockId}`.if(blockId)}
    order by ${flatOrder}
  `);

  return rows.map(row => ({ ...row, status: getPaymentStatus(row) }));
}
