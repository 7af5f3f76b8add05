import { addMonths, getCalendarMonth } from '../../common/calendar.ts';
import { LIMITS } from '../../common/limits.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { buildings } from '../../database/schema/buildings.ts';
import { rates } from '../../database/schema/rates.ts';
import { getOnlyRow } from '../../database/sql.ts';
import { addFlats } from '../flats/add-flats.ts';
import { assertStartMonth } from '../flats/rules.ts';
import { addMembership } from '../members/add-membership.ts';
import { getUserBuilding } from './queries.ts';
import type { Building, NewBuilding } from './schemas.ts';

export async function createBuilding(
  { transaction, actorId, now }: Omit<UserWriteContext, 'building'>,
  { flats, ...fields }: NewBuilding,
): Promise<Building> {
  const currentMonth = getCalendarMonth(now);
  const startMonth = fields.startMonth ?? currentMonth;
  assertStartMonth(startMonth, addMonths(currentMonth, -LIMITS.maxStartMonthsBack), currentMonth);

  const building = getOnlyRow(
    await transaction
      .insert(buildings)
      .values({ ...fields, startMonth, lastBilledMonth: currentMonth, createdAt: now })
      .returning(),
  );
  await transaction
    .insert(rates)
    .values({ buildingId: building.id, effectiveMonth: startMonth, amount: building.dueAmount });

  const context = { transaction, building, actorId, now };
  await addMembership(context, { userId: actorId, role: 'admin', flatId: null });
  await addFlats(context, { flats, startMonth });

  return getUserBuilding(transaction, actorId, building.id);
}
