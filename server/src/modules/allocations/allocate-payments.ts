import { sql, type SQL } from 'drizzle-orm';
import type { WriteContext } from '../../database/building-transaction.ts';
import { allocations } from '../../database/schema/ledger.ts';
import { equalsAny } from '../../database/sql.ts';
import { listUnpaidDues } from '../dues/queries.ts';
import { calculateAllocations, type Allocation } from './calculate-allocations.ts';
import { listUnallocatedPayments } from './queries.ts';

function selectAllocationRows(rows: Allocation[]): SQL {
  return sql`
    select * from json_to_recordset(${JSON.stringify(rows)})
      as source ("paymentId" uuid, "dueId" uuid, amount bigint)
  `;
}

/** Updates the columns of dues and payments that summarize `allocations`, after its signed `changes`. */
async function adjustStoredSums(
  { transaction }: WriteContext,
  changes: Allocation[],
): Promise<void> {
  await transaction.execute(sql`
    with changes as (${selectAllocationRows(changes)}),
    updated_dues as (
      update dues set paid_amount = paid_amount + totals.amount
      from (select "dueId", sum(amount) as amount from changes group by 1) as totals
      where dues.id = totals."dueId"
    )
    update payments set allocated_amount = allocated_amount + totals.amount,
      covered_months = array(
        select distinct dues.month from allocations join dues on dues.id = allocations.due_id
        where allocations.payment_id = payments.id order by dues.month
      )
    from (select "paymentId", sum(amount) as amount from changes group by 1) as totals
    where payments.id = totals."paymentId"
  `);
}

async function storeAllocations(
  context: WriteContext,
  newAllocations: Allocation[],
): Promise<void> {
  const { transaction, building } = context;
  await transaction.execute(sql`
    insert into allocations (building_id, payment_id, due_id, amount)
    select ${building.id}::uuid, * from (${selectAllocationRows(newAllocations)}) as new_allocations
    on conflict (payment_id, due_id) do update set amount = allocations.amount + excluded.amount
  `);
  await adjustStoredSums(context, newAllocations);
}

/**
 * Allocates the flats' unallocated money to their unpaid dues; without `flatIds`, for every flat.
 * Call it after any change to a due or a payment. It never moves a stored allocation.
 */
export async function allocatePayments(context: WriteContext, flatIds?: string[]): Promise<void> {
  const { transaction, building } = context;

  const payments = await listUnallocatedPayments(transaction, building.id, flatIds);
  if (payments.length === 0) {
    return;
  }

  const payingFlatIds = payments.map(payment => payment.flatId);
  const dues = await listUnpaidDues(transaction, building.id, payingFlatIds);
  await storeAllocations(context, calculateAllocations(payments, dues));
}

/** Deletes the allocations that match `filter`. Follow it with `allocatePayments`. */
export async function releaseAllocations(context: WriteContext, filter: SQL): Promise<void> {
  const releasedAllocations = await context.transaction
    .delete(allocations)
    .where(filter)
    .returning();

  await adjustStoredSums(
    context,
    releasedAllocations.map(allocation => ({ ...allocation, amount: -allocation.amount })),
  );
}

/**
 * Reduces each due's allocations to `maxAmount`, releasing the latest payments first. Follow it with
 * `allocatePayments`.
 */
export async function trimAllocations(
  context: WriteContext,
  limits: { dueId: string; maxAmount: number }[],
): Promise<void> {
  const { rows: keptAllocations } = await context.transaction.execute<
    Allocation & Record<string, unknown>
  >(sql`
    select * from (
      select payment_id as "paymentId", "dueId", least(
        allocations.amount,
        "maxAmount" + allocations.amount
          - sum(allocations.amount) over (partition by due_id order by paid_on, sequence)
      )::float8 as amount
      from json_to_recordset(${JSON.stringify(limits)}) as source ("dueId" uuid, "maxAmount" bigint)
      join allocations on allocations.due_id = source."dueId"
      join payments on payments.id = allocations.payment_id
    ) as trimmed
    where amount > 0
  `);

  const dueIds = limits.map(limit => limit.dueId);
  await releaseAllocations(context, equalsAny(allocations.dueId, dueIds));
  await storeAllocations(context, keptAllocations);
}
