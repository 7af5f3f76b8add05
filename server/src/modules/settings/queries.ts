import type { Month } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { getBuilding } from '../buildings/queries.ts';
import { listBuildingRates } from '../rates/queries.ts';
import { buildRateSchedule, findRate, listScheduledRates } from '../rates/rate-schedule.ts';
import { getMaxEffectiveMonth } from '../rates/rules.ts';
import type { Settings } from './schemas.ts';

export async function getSettings(
  executor: QueryExecutor,
  buildingId: string,
  currentMonth: Month,
): Promise<Settings> {
  const building = await getBuilding(executor, buildingId);
  const rates = await listBuildingRates(executor, buildingId);
  const schedule = buildRateSchedule(rates);

  return {
    ...building,
    effectiveMonth: rates[0]?.effectiveMonth ?? building.startMonth,
    maxEffectiveMonth: getMaxEffectiveMonth(currentMonth),
    currentDueAmount: findRate(schedule, null, currentMonth)?.amount ?? building.dueAmount,
    scheduledRates: listScheduledRates(schedule, null, currentMonth),
  };
}
