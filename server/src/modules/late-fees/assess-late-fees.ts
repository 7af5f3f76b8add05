import { eq } from 'drizzle-orm';
import { addMonths, getCalendarDate, type CalendarDate } from '../../common/calendar.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import { buildings } from '../../database/schema/buildings.ts';
import { addDues } from '../dues/add-dues.ts';
import { notifyFlatResidents } from '../notifications/notify.ts';
import { buildLateFeeMessage } from './messages.ts';
import { listFlatsToCharge } from './queries.ts';
import { getAssessedMonth, getLateFeeDate } from './schedule.ts';

async function chargeLateFees(context: WriteContext, assessedOn: CalendarDate): Promise<void> {
  const { transaction, building } = context;
  const lateFlats = await listFlatsToCharge(transaction, building.id, assessedOn);
  const fee = { month: getAssessedMonth(assessedOn), amount: building.lateFee };

  await addDues(
    context,
    lateFlats.map(flat => ({
      ...fee,
      flatId: flat.id,
      kind: 'late_fee',
      dueDate: assessedOn,
      assessedOn,
    })),
  );
  await notifyFlatResidents(
    context,
    lateFlats.map(flat => buildLateFeeMessage(flat, fee)),
  );
}

/** Runs every assessment whose date has arrived. The months' maintenance dues must be issued. */
export async function assessLateFees(context: WriteContext): Promise<void> {
  const { transaction, building, now } = context;
  let { nextLateFeeDate } = building;

  while (nextLateFeeDate && nextLateFeeDate <= getCalendarDate(now)) {
    if (building.lateFee > 0) {
      await chargeLateFees({ ...context, actorId: null }, nextLateFeeDate);
    }

    const lastAssessedMonth = getAssessedMonth(nextLateFeeDate);
    nextLateFeeDate = getLateFeeDate(addMonths(lastAssessedMonth, 1), building.dueDay);
    await transaction
      .update(buildings)
      .set({ lastAssessedMonth, nextLateFeeDate })
      .where(eq(buildings.id, building.id));
  }
}
