import { and, eq, isNull, or } from 'drizzle-orm';
import { getCalendarMonth, type Month } from '../../common/calendar.ts';
import { ConflictError } from '../../common/errors.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import { buildings } from '../../database/schema/buildings.ts';
import { rates } from '../../database/schema/rates.ts';
import { equalsAny, insertRows } from '../../database/sql.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { changeDues } from '../dues/change-dues.ts';
import { getFlats } from '../dues/get-flats.ts';
import { planRepricing, type RateChanges } from './plan-repricing.ts';
import { listBuildingRates } from './queries.ts';
import type { Rate } from './rate-schedule.ts';
import type { RateScope } from './schemas.ts';

function deleteRates(
  { transaction, building }: WriteContext,
  effectiveMonth: Month,
  flatIds: Rate['flatId'][],
): Promise<Rate[]> {
  const scopeFilter = or(
    equalsAny(
      rates.flatId,
      flatIds.filter(flatId => flatId !== null),
    ),
    isNull(rates.flatId).if(flatIds.includes(null)),
  );
  return transaction
    .delete(rates)
    .where(
      and(eq(rates.buildingId, building.id), scopeFilter, eq(rates.effectiveMonth, effectiveMonth)),
    )
    .returning();
}

/** `buildings.dueAmount` is a copy of the building's rate with the latest `effectiveMonth`. */
async function updateBuildingDueAmount({ transaction, building }: WriteContext): Promise<void> {
  const [latestRate] = await listBuildingRates(transaction, building.id);
  await transaction
    .update(buildings)
    .set({ dueAmount: latestRate?.amount ?? building.dueAmount })
    .where(eq(buildings.id, building.id));
}

/** Stores rates that apply from `effectiveMonth` until the next rate, and reprices issued dues. */
export async function storeRates(context: WriteContext, changes: RateChanges): Promise<void> {
  const { transaction, building } = context;
  const { effectiveMonth, items } = changes;
  const { dueChanges } = await planRepricing(transaction, building.id, changes);

  await deleteRates(
    context,
    effectiveMonth,
    items.map(item => item.flatId),
  );
  await insertRows(
    transaction,
    rates,
    items.map(item => ({ ...item, buildingId: building.id, effectiveMonth })),
  );
  await updateBuildingDueAmount(context);
  await changeDues(context, dueChanges);
}

/** Removes rates that have not started. A flat without a rate from `effectiveMonth` is skipped. */
export async function cancelScheduledRates(
  context: WriteContext,
  { effectiveMonth, flatIds }: RateScope,
): Promise<void> {
  const currentMonth = getCalendarMonth(context.now);
  if (effectiveMonth <= currentMonth) {
    throw new ConflictError(
      'rate_already_started',
      `effectiveMonth ${effectiveMonth} is not after the current month, ${currentMonth}`,
    );
  }
  await getFlats(context, flatIds ?? []);

  const deletedRates = await deleteRates(context, effectiveMonth, flatIds ?? [null]);
  await updateBuildingDueAmount(context);
  await recordAuditEntries(
    context,
    deletedRates.map(({ flatId, amount }) => ({
      entity: 'rate',
      entityId: flatId ?? context.building.id,
      action: 'delete',
      before: { flatId, amount, effectiveMonth },
      after: null,
    })),
  );
}
