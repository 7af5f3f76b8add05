import { and, gt, isNotNull, lt, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { groupBy } from '../../common/arrays.ts';
import { addDays, getInstantOnDate, type CalendarDate, type Month } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { flats } from '../../database/schema/buildings.ts';
import { dues } from '../../database/schema/ledger.ts';
import { equalsAny } from '../../database/sql.ts';
import type { Due } from '../dues/schemas.ts';
import { listFlats } from '../flats/queries.ts';
import type { Flat } from '../flats/schemas.ts';
import { getAssessedMonth } from './schedule.ts';

export interface CandidatePayment {
  flatId: string;
  month: Month;
  amount: number;
  paidOn: CalendarDate;
}

type CancellableLateFee = Pick<Due, 'id' | 'flatId' | 'month' | 'amount' | 'paidAmount'>;

interface Assessment {
  flatId: SQLWrapper;
  month: SQLWrapper | Month;
  assessedOn: SQLWrapper | CalendarDate;
}

/**
 * The dues of `month` that were past their date on `assessedOn`, minus the payments dated earlier.
 * A payment for `month` counts in full; any other, less what it paid for its own or an earlier month.
 */
function buildShortfall({ flatId, month, assessedOn }: Assessment): SQL {
  return sql`(
    (
      select coalesce(sum(cause.amount), 0) from dues as cause
      where cause.flat_id = ${flatId} and cause.month = ${month} and cause.kind <> 'late_fee'
        and not cause.waived and cause.due_date < ${assessedOn}
    ) - (
      select coalesce(sum(case when payments.month = ${month} then payments.amount else advance_amount + (
        select coalesce(sum(allocations.amount), 0)
        from allocations join dues as covered on covered.id = allocations.due_id
        where allocations.payment_id = payments.id
          and covered.month >= ${month} and covered.month <> payments.month
      ) end), 0)
      from payments
      where payments.flat_id = ${flatId} and not deleted
        and last_payable_month >= ${month} and paid_on < ${assessedOn}
    )
  )`;
}

/** The flats that paid late for the month assessed on `assessedOn` and have no late fee for it. */
export function listFlatsToCharge(
  executor: QueryExecutor,
  buildingId: string,
  assessedOn: CalendarDate,
): Promise<Flat[]> {
  const month = getAssessedMonth(assessedOn);
  const filter = and(
    not(flats.archived),
    lt(flats.createdAt, getInstantOnDate(addDays(assessedOn, 1))),
    sql`not exists (
      select from dues where flat_id = ${flats.id} and month = ${month} and kind = 'late_fee'
    )`,
    sql`${buildShortfall({ flatId: flats.id, month, assessedOn })} > 0`,
  );
  return listFlats(executor, buildingId, filter);
}

/** The automatic late fees whose `waived` no longer agrees with their flat's payments. */
export function listOutdatedLateFees(
  executor: QueryExecutor,
  flatIds: string[],
  assessedAfter?: CalendarDate,
): Promise<(typeof dues.$inferSelect)[]> {
  return executor
    .select()
    .from(dues)
    .where(
      and(
        equalsAny(dues.flatId, flatIds),
        sql`${dues.kind} = 'late_fee'`,
        assessedAfter ? gt(dues.assessedOn, assessedAfter) : isNotNull(dues.assessedOn),
        sql`${dues.waived} = (${buildShortfall(dues)} > 0)`,
      ),
    );
}

/** The late fees that would be waived if all `candidatePayments` were recorded. */
export async function listCancellableLateFees(
  executor: QueryExecutor,
  buildingId: string,
  candidatePayments: CandidatePayment[],
): Promise<CancellableLateFee[]> {
  const candidatesByFlatId = Object.fromEntries(groupBy(candidatePayments, ({ flatId }) => flatId));
  const flatIds = Object.keys(candidatesByFlatId);
  const { rows } = await executor.execute<CancellableLateFee>(sql`
    select dues.id, dues.flat_id as "flatId", dues.month, dues.amount::float8,
      dues.paid_amount::float8 as "paidAmount"
    from dues
    join jsonb_to_recordset(${JSON.stringify(candidatesByFlatId)}::jsonb -> dues.flat_id::text)
      as candidate (month text, amount bigint, "paidOn" date)
      on candidate."paidOn" < dues.assessed_on
    cross join lateral (
      select coalesce(sum(unpaid.remaining_amount), 0) as amount from dues as unpaid
      where unpaid.building_id = dues.building_id and unpaid.flat_id = dues.flat_id
        and unpaid.remaining_amount > 0 and candidate.month <> dues.month
        and (unpaid.month = candidate.month or unpaid.month < dues.month)
    ) as allocated_first
    where dues.building_id = ${buildingId} and ${equalsAny(dues.flatId, flatIds)}
      and dues.kind = 'late_fee' and not dues.waived
    group by dues.id
    having sum(greatest(candidate.amount - allocated_first.amount, 0)) >= ${buildShortfall(dues)}
  `);
  return rows;
}

export async function findFlatIdsWithCancellableLateFee(
  executor: QueryExecutor,
  buildingId: string,
  candidatePayments: CandidatePayment[],
): Promise<Set<string>> {
  const fees = await listCancellableLateFees(executor, buildingId, candidatePayments);
  return new Set(fees.map(fee => fee.flatId));
}
