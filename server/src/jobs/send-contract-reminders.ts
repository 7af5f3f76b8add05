import { and, eq, isNull, lte } from 'drizzle-orm';
import { getCalendarDate, getInstantOnDate } from '../common/calendar.ts';
import { contracts } from '../database/schema/contracts.ts';
import { buildContractReminder } from '../modules/contracts/messages.ts';
import { notifyAdmins } from '../modules/notifications/notify.ts';
import { writeEachBuilding, type JobContext } from './job.ts';

const REMINDER_HOUR = 9;

/** Clears each pending date in the transaction that notifies, so that no reminder is sent twice. */
export async function sendContractReminders(jobContext: JobContext): Promise<void> {
  const now = jobContext.clock.getNow();
  const today = getCalendarDate(now);
  if (now < getInstantOnDate(today, REMINDER_HOUR)) {
    return;
  }

  const pendingFilter = and(lte(contracts.pendingReminderDate, today), isNull(contracts.renewalId));
  const buildings = await jobContext.database
    .selectDistinct({ id: contracts.buildingId })
    .from(contracts)
    .where(pendingFilter);

  await writeEachBuilding(jobContext, buildings, async context => {
    const remindedContracts = await context.transaction
      .update(contracts)
      .set({ pendingReminderDate: null })
      .where(and(eq(contracts.buildingId, context.building.id), pendingFilter))
      .returning();
    await notifyAdmins(
      context,
      remindedContracts.map(contract => buildContractReminder(contract, today)),
    );
  });
}
