import { eq } from 'drizzle-orm';
import { getCalendarDate, type CalendarDate } from '../../common/calendar.ts';
import type { ErrorCode } from '../../common/error-codes.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import { buildings } from '../../database/schema/buildings.ts';
import { getFlats } from '../dues/get-flats.ts';
import { notifyFlatResidents } from '../notifications/notify.ts';
import { listUnpaidFlats } from '../overdue/queries.ts';
import type { UnpaidFlat } from '../overdue/schemas.ts';
import { buildReminderMessage } from './messages.ts';
import type { ReminderResult } from './schemas.ts';

function findSkipReason(flat: UnpaidFlat | undefined): ErrorCode | undefined {
  if (!flat || flat.prepaidAmount >= flat.unpaidAmount) {
    return 'reminder_nothing_due';
  }
  if (flat.isCoveredByClaims) {
    return 'reminder_claim_pending';
  }
  return flat.hasResident ? undefined : 'reminder_no_resident';
}

async function remindFlats(context: WriteContext, unpaidFlats: UnpaidFlat[]): Promise<void> {
  const flatsToRemind = unpaidFlats.filter(flat => !findSkipReason(flat));
  await notifyFlatResidents(context, flatsToRemind.map(buildReminderMessage));
}

export async function sendScheduledReminders(
  context: WriteContext,
  today: CalendarDate,
): Promise<void> {
  const { transaction, building } = context;
  if (building.lastRemindedOn === today) {
    return;
  }

  await remindFlats(context, await listUnpaidFlats(transaction, building.id, today));
  await transaction
    .update(buildings)
    .set({ lastRemindedOn: today })
    .where(eq(buildings.id, building.id));
}

export async function sendRemindersNow(
  context: WriteContext,
  flatIds: string[],
): Promise<ReminderResult[]> {
  const { transaction, building, now } = context;
  const requestedFlats = await getFlats(context, flatIds);
  const unpaidFlats = await listUnpaidFlats(transaction, building.id, getCalendarDate(now));
  const unpaidFlatsById = new Map(unpaidFlats.map(flat => [flat.flatId, flat]));

  await remindFlats(
    context,
    requestedFlats.flatMap(flat => unpaidFlatsById.get(flat.id) ?? []),
  );
  return requestedFlats.map(({ id: flatId }) => {
    const errorCode = findSkipReason(unpaidFlatsById.get(flatId));
    return { flatId, status: errorCode ? 'failed' : 'reminded', errorCode };
  });
}
