import { and, eq, gt, isNotNull, sql, type SQL } from 'drizzle-orm';
import { groupBy } from '../../common/arrays.ts';
import type { CalendarDate, Month } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { flats } from '../../database/schema/buildings.ts';
import { lateFeeAssessments } from '../../database/schema/late-fees.ts';
import { dues } from '../../database/schema/ledger.ts';
import { equalsAny } from '../../database/sql.ts';
import type { Due } from '../dues/schemas.ts';
import { buildShortfall } from './shortfall.ts';

export interface CandidatePayment {
  flatId: string;
  month: Month;
  amount: number;
  paidOn: CalendarDate;
}

type CancellableLateFee = Pick<Due, 'id' | 'flatId' | 'month' | 'amount' | 'paidAmount'>;

type MissingLateFee = Pick<Due, 'flatId' | 'month' | 'amount'> & { assessedOn: CalendarDate };

/** The fee of each flat and assessed month in `filter` that was paid late and has no late fee. */
export function listMissingLateFees(
  executor: QueryExecutor,
  buildingId: string,
  filter: SQL,
): Promise<MissingLateFee[]> {
  const { month, assessedOn, feeAmount } = lateFeeAssessments;
  return executor
    .select({ flatId: flats.id, month, assessedOn, amount: feeAmount })
    .from(flats)
    .innerJoin(lateFeeAssessments, eq(lateFeeAssessments.buildingId, flats.buildingId))
    .where(
      and(
        eq(flats.buildingId, buildingId),
        filter,
        sql`not exists (
          select from dues where flat_id = ${flats.id} and dues.month = ${month} and kind = 'late_fee'
        )`,
        sql`${buildShortfall({ flatId: flats.id, month, assessedOn })} > 0`,
      ),
    );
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
