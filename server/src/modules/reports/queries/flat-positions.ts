import { sql } from 'drizzle-orm';
import { sumBy } from '../../../common/arrays.ts';
import { getMonthOfDate } from '../../../common/calendar.ts';
import type { QueryExecutor } from '../../../database/connection.ts';
import { getPaymentStatus } from '../../collections/payment-status.ts';
import type { PaymentStatus } from '../../collections/schemas.ts';
import { flatLabel, flatOrder } from '../../flats/queries.ts';
import type { ReportScope } from '../period.ts';
import type { ReportCollection } from '../schemas.ts';

interface FlatRow {
  flatLabel: string;
  ownerName: string | null;
  /** The unwaived dues of the month of `lastDate`. */
  dueAmount: number;
  /** The part of `dueAmount` that is for water. */
  waterAmount: number;
  paidAmount: number;
  /** Dues through that month minus payments through `lastDate`. */
  balance: number;
}

export interface FlatPosition extends Omit<FlatRow, 'balance'> {
  status: PaymentStatus;
  /** The part of `outstandingAmount` that is for earlier months. */
  arrearsAmount: number;
  outstandingAmount: number;
  advanceAmount: number;
}

/**
 * A backdated payment can be allocated to a later month, so the month's remainder is capped at
 * what the flat owed in total.
 */
function calculatePosition({ balance, ...row }: FlatRow): FlatPosition {
  const outstandingAmount = Math.max(balance, 0);
  const remainingAmount = Math.min(row.dueAmount - row.paidAmount, outstandingAmount);
  const paidAmount = row.dueAmount - remainingAmount;

  return {
    ...row,
    paidAmount,
    status: getPaymentStatus({ paidAmount, remainingAmount }),
    arrearsAmount: outstandingAmount - remainingAmount,
    outstandingAmount,
    advanceAmount: outstandingAmount - balance,
  };
}

/**
 * Lists the flats that had dues in the month of `lastDate` or a balance on that date. The balance
 * is the current one without later dues and payments, so settled history is not read.
 */
export async function listFlatPositions(
  executor: QueryExecutor,
  { buildingId, blockId, lastDate }: Pick<ReportScope, 'buildingId' | 'blockId' | 'lastDate'>,
): Promise<FlatPosition[]> {
  const month = getMonthOfDate(lastDate);
  const { rows } = await executor.execute<Pick<FlatRow, keyof FlatRow>>(sql`
    with terms (flat_id, balance, due_amount, water_amount, paid_amount) as (
      select flat_id, remaining_amount, null::bigint, 0, 0 from dues
      where building_id = ${buildingId} and remaining_amount > 0
      union all
      select flat_id, -advance_amount, null, 0, 0 from payments
      where building_id = ${buildingId} and advance_amount > 0
      union all
      select flat_id, -amount, null, 0, 0 from dues
      where building_id = ${buildingId} and month > ${month} and not waived
      union all
      select flat_id, amount, null, 0, 0 from payments
      where building_id = ${buildingId} and paid_on > ${lastDate} and not deleted
      union all
      select flat_id, 0, paid_amount + remaining_amount,
        case when kind = 'water' and not waived then amount else 0 end, paid_amount
      from dues
      where building_id = ${buildingId} and month = ${month}
      union all
      select payments.flat_id, 0, null, 0, -allocations.amount
      from payments
      join allocations on allocations.payment_id = payments.id
      join dues on dues.id = allocations.due_id and dues.month = ${month}
      where payments.building_id = ${buildingId} and paid_on > ${lastDate}
        and ${month} = any(covered_months)
    ),
    totals as (
      select flat_id, coalesce(sum(due_amount), 0) as due_amount, sum(water_amount) as water_amount,
        sum(paid_amount) as paid_amount, sum(balance) as balance
      from terms
      group by flat_id
      having count(due_amount) > 0 or sum(balance) <> 0
    )
    select ${flatLabel} as "flatLabel", flats.owner_name as "ownerName",
      totals.due_amount::float8 as "dueAmount", totals.water_amount::float8 as "waterAmount",
      totals.paid_amount::float8 as "paidAmount", totals.balance::float8
    from totals
    join flats on flats.building_id = ${buildingId} and flats.id = totals.flat_id
    left join blocks on blocks.id = flats.block_id
    ${sql`where flats.block_id = ${blockId}`.if(blockId)}
    order by ${flatOrder}
  `);

  return rows.map(calculatePosition);
}

export function summarizePositions(flats: FlatPosition[]): ReportCollection {
  return {
    paidCount: flats.filter(flat => flat.status === 'paid').length,
    partialCount: flats.filter(flat => flat.status === 'partial').length,
    pendingCount: flats.filter(flat => flat.status === 'pending').length,
    dueAmount: sumBy(flats, flat => flat.dueAmount),
    paidAmount: sumBy(flats, flat => flat.paidAmount),
    outstandingAmount: sumBy(flats, flat => flat.outstandingAmount),
    advanceAmount: sumBy(flats, flat => flat.advanceAmount),
  };
}
