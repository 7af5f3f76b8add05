import { and } from 'drizzle-orm';
import { addMonths, getLastDateOfMonth, type Month } from '../../common/calendar.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { dues } from '../../database/schema/ledger.ts';
import { equalsAny } from '../../database/sql.ts';
import { allocatePayments } from '../allocations/allocate-payments.ts';
import { addDues } from '../dues/add-dues.ts';
import { getFlats } from '../dues/get-flats.ts';
import { storeDueChanges } from '../dues/store-due-changes.ts';
import { voidDues } from '../dues/void-dues.ts';
import { reassessLateFees } from '../late-fees/assess-late-fees.ts';
import { openingDueFilter } from './queries.ts';
import type { OpeningBalance } from './schemas.ts';
import { storeOpeningAdvances } from './store-opening-advances.ts';

async function storeOpeningArrears(
  context: UserWriteContext,
  month: Month,
  amountsByFlatId: Map<string, number>,
): Promise<void> {
  const storedDues = await context.transaction
    .select()
    .from(dues)
    .where(and(equalsAny(dues.flatId, [...amountsByFlatId.keys()]), openingDueFilter));
  const storedFlatIds = new Set(storedDues.map(due => due.flatId));
  const changes = storedDues.map(due => ({
    due,
    amount: amountsByFlatId.get(due.flatId),
    waived: false,
  }));
  const removedDueIds = changes.filter(({ amount }) => amount === 0).map(({ due }) => due.id);
  const newArrears = [...amountsByFlatId].filter(
    ([flatId, amount]) => amount > 0 && !storedFlatIds.has(flatId),
  );
  const sharedFields = {
    kind: 'opening_balance',
    month,
    dueDate: getLastDateOfMonth(month),
  } as const;

  await storeDueChanges(
    context,
    changes.filter(({ amount }) => amount !== 0),
  );
  await addDues(
    context,
    newArrears.map(([flatId, amount]) => ({ ...sharedFields, flatId, amount })),
  );
  await voidDues(context, removedDueIds);
}

/**
 * Replaces the opening balances of any number of flats: a positive `amount` is arrears, a negative
 * one an advance. A flat may appear in `balances` only once.
 */
export async function setOpeningBalances(
  context: UserWriteContext,
  balances: OpeningBalance[],
): Promise<void> {
  const flatIds = balances.map(balance => balance.flatId);
  await getFlats(context, flatIds);

  const month = addMonths(context.building.startMonth, -1);
  const advances = new Map(balances.map(({ flatId, amount }) => [flatId, Math.max(-amount, 0)]));
  const arrears = new Map(balances.map(({ flatId, amount }) => [flatId, Math.max(amount, 0)]));
  await storeOpeningAdvances(context, month, advances);
  await storeOpeningArrears(context, month, arrears);

  await allocatePayments(context, flatIds);
  await reassessLateFees(context, flatIds);
}
