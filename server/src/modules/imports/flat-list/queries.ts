import type { Month } from '../../../common/calendar.ts';
import type { QueryExecutor } from '../../../database/connection.ts';
import { listFlats } from '../../flats/queries.ts';
import { listOpeningBalances } from '../../opening-balances/queries.ts';
import { listFlatRates } from '../../rates/queries.ts';
import type { StoredFlat } from './check-rows.ts';

/** `dueAmount` includes an own rate that starts next month, so a repeated import finds no change. */
export async function listStoredFlats(
  executor: QueryExecutor,
  buildingId: string,
  currentMonth: Month,
): Promise<StoredFlat[]> {
  const flats = await listFlats(executor, buildingId);
  const rates = await listFlatRates(executor, buildingId, currentMonth);
  const balances = await listOpeningBalances(executor, buildingId);
  const dueAmounts = new Map(
    rates.map(rate => [rate.flatId, rate.ownAmount ?? rate.currentAmount]),
  );
  const openingBalances = new Map(balances.map(balance => [balance.flatId, balance.amount]));

  return flats.map(flat => ({
    ...flat,
    dueAmount: dueAmounts.get(flat.id) ?? null,
    openingBalance: openingBalances.get(flat.id) ?? 0,
  }));
}
