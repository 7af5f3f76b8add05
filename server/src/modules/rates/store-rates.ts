import { and, eq, gte, isNull, or } from 'drizzle-orm';
import type { Month } from '../../common/calendar.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import { rates } from '../../database/schema/rates.ts';
import { equalsAny, insertRows } from '../../database/sql.ts';
import { changeDues } from '../dues/change-dues.ts';
import { listDuesWithRates } from './queries.ts';

/**
 * Replaces the rates from `effectiveMonth` on, and reprices each issued due whose rate changed.
 * A null `flatId` is the building's rate.
 */
export async function storeRates(
  context: WriteContext,
  effectiveMonth: Month,
  newRates: { flatId: string | null; amount: number | null }[],
): Promise<void> {
  const { transaction } = context;
  const buildingId = context.building.id;
  const previousDues = await listDuesWithRates(transaction, buildingId, effectiveMonth);
  const previousRates = new Map(previousDues.map(due => [due.id, due.rate]));

  const flatIds = newRates.flatMap(rate => rate.flatId ?? []);
  const hasBuildingRate = flatIds.length < newRates.length;
  const scopeFilter = or(
    equalsAny(rates.flatId, flatIds),
    isNull(rates.flatId).if(hasBuildingRate),
  );
  await transaction
    .delete(rates)
    .where(
      and(eq(rates.buildingId, buildingId), scopeFilter, gte(rates.effectiveMonth, effectiveMonth)),
    );
  await insertRows(
    transaction,
    rates,
    newRates.map(rate => ({ ...rate, buildingId, effectiveMonth })),
  );

  const issuedDues = await listDuesWithRates(transaction, buildingId, effectiveMonth);
  const duesToReprice = issuedDues.filter(due => due.rate !== previousRates.get(due.id));
  await changeDues(
    context,
    duesToReprice.map(due => ({ due, amount: due.rate })),
  );
}
