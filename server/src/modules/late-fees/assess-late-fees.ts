import { and, eq, lt, ne, not, type SQL } from 'drizzle-orm';
import {
  addDays,
  addMonths,
  getCalendarDate,
  getInstantOnDate,
  type CalendarDate,
} from '../../common/calendar.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import { buildings, flats } from '../../database/schema/buildings.ts';
import { lateFeeAssessments } from '../../database/schema/late-fees.ts';
import { dues } from '../../database/schema/ledger.ts';
import { equalsAny } from '../../database/sql.ts';
import { addDues } from '../dues/add-dues.ts';
import { notifyLateFees } from './notify-late-fees.ts';
import { listMissingLateFees } from './queries.ts';
import { reconcileLateFees } from './reconcile-late-fees.ts';
import { getAssessedMonth, getLateFeeDate } from './schedule.ts';

async function chargeMissingLateFees(context: WriteContext, filter: SQL): Promise<void> {
  const fees = await listMissingLateFees(context.transaction, context.building.id, filter);
  if (fees.length === 0) {
    return;
  }

  await addDues(
    { ...context, actorId: null },
    fees.map(fee => ({ ...fee, kind: 'late_fee', dueDate: fee.assessedOn })),
  );
  await notifyLateFees(context, fees);
}

/** Stores the month's fee and the amounts of its dues that are past their date, then charges late flats. */
async function assessMonth(context: WriteContext, assessedOn: CalendarDate): Promise<void> {
  const { transaction, building } = context;
  const month = getAssessedMonth(assessedOn);

  await transaction
    .insert(lateFeeAssessments)
    .values({ buildingId: building.id, month, assessedOn, feeAmount: building.lateFee });
  await transaction
    .update(dues)
    .set({ assessedAmount: dues.amount })
    .from(flats)
    .where(
      and(
        eq(dues.buildingId, building.id),
        eq(dues.month, month),
        ne(dues.kind, 'late_fee'),
        not(dues.waived),
        lt(dues.dueDate, assessedOn),
        eq(flats.id, dues.flatId),
        not(flats.archived),
        lt(flats.createdAt, getInstantOnDate(addDays(assessedOn, 1))),
      ),
    );
  await chargeMissingLateFees(context, eq(lateFeeAssessments.month, month));
}

/**
 * `reconcileLateFees` for a change that can leave assessed dues uncovered: it also charges the months
 * in which a flat got no fee because it had paid on time.
 */
export async function reassessLateFees(context: WriteContext, flatIds: string[]): Promise<void> {
  await reconcileLateFees(context, flatIds);
  await chargeMissingLateFees(context, equalsAny(flats.id, flatIds));
}

/** Runs every assessment whose date has arrived. The months' maintenance dues must be issued. */
export async function assessLateFees(context: WriteContext): Promise<void> {
  const { transaction, building, now } = context;
  let { nextLateFeeDate } = building;

  while (nextLateFeeDate && nextLateFeeDate <= getCalendarDate(now)) {
    if (building.lateFee > 0) {
      await assessMonth(context, nextLateFeeDate);
    }

    const lastAssessedMonth = getAssessedMonth(nextLateFeeDate);
    nextLateFeeDate = getLateFeeDate(addMonths(lastAssessedMonth, 1), building.dueDay);
    await transaction
      .update(buildings)
      .set({ lastAssessedMonth, nextLateFeeDate })
      .where(eq(buildings.id, building.id));
  }
}
