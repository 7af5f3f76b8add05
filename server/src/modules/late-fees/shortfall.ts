import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

interface Assessment {
  flatId: SQLWrapper;
  month: SQLWrapper;
  assessedOn: SQLWrapper;
}

/** A due that was reduced or waived since the assessment counts less, and never more. */
function buildAssessedAmount({ flatId, month }: Assessment): SQL {
  return sql`(
    select coalesce(sum(least(cause.amount, cause.assessed_amount)), 0) from dues as cause
    where cause.flat_id = ${flatId} and cause.month = ${month}
      and cause.assessed_amount is not null and not cause.waived
  )`;
}

/**
 * A payment for `month` counts in full. Any other counts less what it paid for an earlier month, and
 * for the dues that its own month had when it was recorded.
 */
function buildPaidAmount({ flatId, month, assessedOn }: Assessment): SQL {
  return sql`(
    select coalesce(sum(case when payments.month = ${month} then payments.amount else advance_amount + (
      select coalesce(sum(allocations.amount), 0)
      from allocations join dues as covered on covered.id = allocations.due_id
      where allocations.payment_id = payments.id
        and covered.month >= ${month}
        and (covered.month <> payments.month or covered.created_at > payments.created_at)
    ) end), 0)
    from payments
    where payments.flat_id = ${flatId} and not deleted
      and last_payable_month >= ${month} and paid_on < ${assessedOn}
  )`;
}

/** What was overdue for earlier months on `assessedOn`. */
function buildArrearsAmount({ flatId, month, assessedOn }: Assessment): SQL {
  return sql`(
    select coalesce(sum(earlier.amount - (
      select coalesce(sum(allocations.amount), 0)
      from allocations join payments on payments.id = allocations.payment_id
      where allocations.due_id = earlier.id and payments.paid_on < ${assessedOn}
    )), 0)
    from dues as earlier
    where earlier.flat_id = ${flatId} and earlier.month < ${month}
      and earlier.due_date < ${assessedOn} and not earlier.waived
  )`;
}

/** The money on earlier months' dues that were not yet due. Like an advance, it covers arrears first. */
function buildPrepaidAmount(assessment: Assessment): SQL {
  const { flatId, month, assessedOn } = assessment;
  return sql`coalesce((
    select greatest(sum(prepayment.amount) - ${buildArrearsAmount(assessment)}, 0)
    from dues as deferred_due
    join allocations as prepayment on prepayment.due_id = deferred_due.id
    join payments as source on source.id = prepayment.payment_id
    where deferred_due.flat_id = ${flatId} and deferred_due.kind in ('levy', 'water')
      and deferred_due.due_date >= ${assessedOn} and deferred_due.month < ${month}
      and source.month <> ${month} and source.paid_on < ${assessedOn}
    having count(*) > 0
  ), 0)`;
}

/** The assessed dues of `month`, minus the money that was paid before `assessedOn`. */
export function buildShortfall(assessment: Assessment): SQL {
  return sql`(
    ${buildAssessedAmount(assessment)} - ${buildPaidAmount(assessment)} - ${buildPrepaidAmount(assessment)}
  )`;
}
