import { getCalendarMonth, type Month } from '../../common/calendar.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { setOpeningBalances } from '../opening-balances/set-opening-balances.ts';
import { listBuildingRates } from '../rates/queries.ts';
import { setFlatRates } from '../rates/set-flat-rates.ts';

export interface InitialAmounts {
  dueAmount?: number | null;
  openingBalance?: number | null;
}

/**
 * Call it before the flats' first dues are issued. A flat whose `dueAmount` equals the building's
 * gets no rate of its own, so it follows the building's later changes.
 */
export async function storeInitialAmounts(
  context: UserWriteContext,
  flats: (InitialAmounts & { id: string })[],
  startMonth: Month,
): Promise<void> {
  const currentMonth = getCalendarMonth(context.now);
  const buildingRates = await listBuildingRates(context.transaction, context.building.id);
  const buildingAmount = buildingRates.find(rate => rate.effectiveMonth <= currentMonth)?.amount;

  const ownRates = flats
    .map(flat => ({ flatId: flat.id, amount: flat.dueAmount ?? null }))
    .filter(({ amount }) => amount !== null && amount !== buildingAmount);
  if (ownRates.length > 0) {
    await setFlatRates(context, { items: ownRates, effectiveMonth: startMonth });
  }

  const balances = flats
    .map(flat => ({ flatId: flat.id, amount: flat.openingBalance ?? 0 }))
    .filter(({ amount }) => amount !== 0);
  if (balances.length > 0) {
    await setOpeningBalances(context, balances);
  }
}
