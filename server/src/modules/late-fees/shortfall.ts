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

/** A payment for `month` counts in full; any other, less what it paid for its own or an earlier month. */
function buildPaidAmount({ flatId, month, assessedOn }: Assessment): SQL {
  return sql`(
    select coalesce(sum(case when payments.month = ${month} then payments.amount else advance_amount + (
      select coalesce(sum(allocations.amount), 0)
      from allocations join dues as covered on covered.id = allocations.due_id
      where allocations.payment_id = payments.id
        and covered.month >= ${month} and covered.month <> payments.month
    ) end), 0)
    from payments
    where payments.flat_id = ${flatId} and not deleted
      and last_payable_month >= ${month} and paid_on < ${assessedOn}
  )`;
}

/** The assessed dues of `month`, minus the money that was paid before `assessedOn`. */
export function buildShortfall(assessment: Assessment): SQL {
  return sql`(${buildAssessedAmount(assessment)} - ${buildPaidAmount(assessment)})`;
}
