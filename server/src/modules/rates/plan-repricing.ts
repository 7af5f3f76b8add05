import type { Instant, Month } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { getBuilding } from '../buildings/queries.ts';
import { getFlats } from '../dues/get-flats.ts';
import type { DueChange } from '../dues/store-due-changes.ts';
import { listMaintenanceDues, listRates } from './queries.ts';
import { buildRateSchedule, findRate, type Rate, type RateSchedule } from './rate-schedule.ts';
import { resolveEffectiveMonth } from './rules.ts';
import type { ProposedRate, RepricingPreview } from './schemas.ts';

export interface RateChanges {
  effectiveMonth: Month;
  items: Pick<Rate, 'flatId' | 'amount'>[];
}

function findBilledAmount(
  schedule: RateSchedule,
  { flatId, month }: DueChange['due'],
): number | undefined {
  return (
    findRate(schedule, flatId, month)?.amount ??
    findRate(schedule, null, month)?.amount ??
    undefined
  );
}

/** Plans a change for each issued due whose rate changes, unless an admin set its amount. */
export async function planRepricing(
  executor: QueryExecutor,
  buildingId: string,
  { effectiveMonth, items }: RateChanges,
): Promise<{ dueChanges: DueChange[]; keptDueCount: number }> {
  const storedRates = await listRates(executor, buildingId);
  const newRates = items.map(item => ({ ...item, effectiveMonth }));
  const previousSchedule = buildRateSchedule(storedRates);
  const newSchedule = buildRateSchedule([...storedRates, ...newRates]);

  const issuedDues = await listMaintenanceDues(executor, buildingId, effectiveMonth);
  const affectedDues = issuedDues.filter(
    due => findBilledAmount(newSchedule, due) !== findBilledAmount(previousSchedule, due),
  );
  const dueChanges = affectedDues
    .filter(due => !due.isAmountOverridden)
    .map(due => ({ due, amount: findBilledAmount(newSchedule, due) }));

  return { dueChanges, keptDueCount: affectedDues.length - dueChanges.length };
}

export async function previewRepricing(
  executor: QueryExecutor,
  { buildingId, now }: { buildingId: string; now: Instant },
  { effectiveMonth, flatIds, amount }: ProposedRate,
): Promise<RepricingPreview> {
  const building = await getBuilding(executor, buildingId);
  await getFlats({ transaction: executor, building }, flatIds ?? []);

  const { dueChanges, keptDueCount } = await planRepricing(executor, buildingId, {
    effectiveMonth: resolveEffectiveMonth({ building, now }, effectiveMonth),
    items: (flatIds ?? [null]).map(flatId => ({ flatId, amount })),
  });
  return { months: [...new Set(dueChanges.map(({ due }) => due.month))].sort(), keptDueCount };
}
