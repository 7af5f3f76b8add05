import { getCalendarDate, type Month } from '../../common/calendar.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { addDues } from '../dues/add-dues.ts';
import { overrideDue } from '../dues/change-dues.ts';
import { listDues } from '../dues/queries.ts';
import type { Flat } from '../flats/schemas.ts';
import { notifyFlatResidents } from '../notifications/notify.ts';
import { buildLateFeeMessage } from './messages.ts';

/** Creates or changes the flat's one late fee for `month`. An `amount` of 0 waives it. */
export async function setLateFee(
  context: UserWriteContext,
  flat: Flat,
  { month, amount }: { month: Month; amount: number },
): Promise<void> {
  const { transaction, building, now } = context;
  const monthDues = await listDues(transaction, {
    buildingId: building.id,
    flatId: flat.id,
    month,
  });
  const due = monthDues.find(({ kind }) => kind === 'late_fee');

  if (due) {
    await overrideDue(context, amount > 0 ? { due, amount, waived: false } : { due, waived: true });
  } else if (amount > 0) {
    const dueDate = getCalendarDate(now);
    await addDues(context, [{ flatId: flat.id, kind: 'late_fee', month, amount, dueDate }]);
    await notifyFlatResidents(context, [buildLateFeeMessage(flat, { month, amount })]);
  }
}
