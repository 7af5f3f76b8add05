import { sql } from 'drizzle-orm';
import { dues } from '../../database/schema/ledger.ts';
import type { DueDescription } from './schemas.ts';

/** Selects a `DueDescription`. The query must include `dues`. */
export const dueDescriptionFields = {
  month: dues.month,
  kind: dues.kind,
  levyName: sql<DueDescription['levyName']>`case when dues.kind = 'levy' then (
    select levies.name from levies where levies.id = dues.levy_id
  ) end`,
  waterUsage: sql<DueDescription['waterUsage']>`case when dues.kind = 'water' then (
    select jsonb_build_object('month', water_bills.month, 'consumption', water_shares.consumption)
    from water_shares join water_bills on water_bills.id = water_shares.bill_id
    where water_shares.due_id = dues.id
  ) end`,
};
