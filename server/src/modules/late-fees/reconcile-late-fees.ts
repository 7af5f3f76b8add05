import type { CalendarDate } from '../../common/calendar.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import { storeDueChanges } from '../dues/store-due-changes.ts';
import { findEarliestAffectedDate } from './affected-date.ts';
import { notifyLateFees } from './notify-late-fees.ts';
import { listOutdatedLateFees } from './queries.ts';

/**
 * Waives each automatic late fee whose dues were paid on time, and restores each whose dues no
 * longer are. Repeats, because the money that a waiver releases can cover a later month.
 * `assessedAfter` excludes earlier fees, which the caller's change cannot affect.
 */
export async function reconcileLateFees(
  context: WriteContext,
  flatIds: string[],
  assessedAfter?: CalendarDate,
): Promise<void> {
  const outdatedFees = await listOutdatedLateFees(context.transaction, flatIds, assessedAfter);
  if (outdatedFees.length === 0) {
    return;
  }

  const affectedDate = await findEarliestAffectedDate(
    context,
    outdatedFees.map(due => due.id),
  );
  await storeDueChanges(
    { ...context, actorId: null },
    outdatedFees.map(due => ({ due, waived: !due.waived })),
  );
  const restoredFees = outdatedFees.filter(due => due.waived);
  await notifyLateFees(context, restoredFees);
  await reconcileLateFees(
    context,
    outdatedFees.map(due => due.flatId),
    affectedDate,
  );
}
