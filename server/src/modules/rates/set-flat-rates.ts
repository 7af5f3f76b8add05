import type { WriteContext } from '../../database/building-transaction.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { getFlats } from '../dues/get-flats.ts';
import { listRates } from './queries.ts';
import { buildRateSchedule, findRate } from './rate-schedule.ts';
import type { FlatRateChanges } from './schemas.ts';
import { resolveEffectiveMonth } from './rules.ts';
import { storeRates } from './store-rates.ts';

/** Sets the own rates of any number of flats. A flat may appear in `items` only once. */
export async function setFlatRates(context: WriteContext, changes: FlatRateChanges): Promise<void> {
  const items = changes.items.map(({ flatId, amount }) => ({ flatId, amount }));
  const effectiveMonth = resolveEffectiveMonth(context, changes.effectiveMonth);
  await getFlats(
    context,
    items.map(item => item.flatId),
  );

  const schedule = buildRateSchedule(await listRates(context.transaction, context.building.id));

  await recordAuditEntries(
    context,
    items.map(({ flatId, amount }) => ({
      entity: 'rate',
      entityId: flatId,
      action: 'update',
      before: {
        flatId,
        amount: null,
        effectiveMonth: null,
        ...findRate(schedule, flatId, effectiveMonth),
      },
      after: { flatId, amount, effectiveMonth },
    })),
  );
  await storeRates(context, { effectiveMonth, items });
}
