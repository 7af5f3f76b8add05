import { and, eq, ne } from 'drizzle-orm';
import { assertVersion } from '../../common/errors.ts';
import type { UserWriteContext, WriteContext } from '../../database/building-transaction.ts';
import { flats } from '../../database/schema/buildings.ts';
import { dues } from '../../database/schema/ledger.ts';
import { findEarliestAffectedDate } from '../late-fees/affected-date.ts';
import { reassessLateFees } from '../late-fees/assess-late-fees.ts';
import { reconcileLateFees } from '../late-fees/reconcile-late-fees.ts';
import { buildFlatRate } from '../rates/queries.ts';
import { getDue } from './queries.ts';
import type { Due, DueChanges } from './schemas.ts';
import { storeDueChanges, type DueChange } from './store-due-changes.ts';

export async function changeDues(context: WriteContext, changes: DueChange[]): Promise<void> {
  const dueIds = changes.map(({ due }) => due.id);
  const flatIds = changes.map(({ due }) => due.flatId);

  const affectedDate = await findEarliestAffectedDate(context, dueIds);
  await storeDueChanges(context, changes);
  await reconcileLateFees(context, flatIds, affectedDate);
}

async function markAmountOverride(
  { transaction }: WriteContext,
  { due, amount = due.amount }: DueChange,
): Promise<void> {
  if (due.kind === 'maintenance' && amount !== due.amount) {
    await transaction
      .update(dues)
      .set({ isAmountOverridden: ne(buildFlatRate(due.month), amount) })
      .from(flats)
      .where(and(eq(dues.id, due.id), eq(flats.id, dues.flatId)));
  }
}

/** An admin's change. A late fee that an admin waives or restores is no longer automatic. */
export async function overrideDue(context: UserWriteContext, change: DueChange): Promise<void> {
  const isRestored = change.due.waived && change.waived === false;
  if (change.waived || isRestored) {
    await context.transaction
      .update(dues)
      .set({ assessedOn: null })
      .where(eq(dues.id, change.due.id));
  }
  await markAmountOverride(context, change);
  await storeDueChanges(context, [change]);
  await reassessLateFees(context, [change.due.flatId]);
}

export async function updateDue(
  context: UserWriteContext,
  dueId: string,
  { version, ...changes }: DueChanges,
): Promise<Due> {
  const { transaction, building } = context;
  const due = await getDue(transaction, building.id, dueId);
  assertVersion('Due', due, version);

  await overrideDue(context, { due, ...changes });
  return getDue(transaction, building.id, dueId);
}
