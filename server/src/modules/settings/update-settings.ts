import { eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { getCalendarDate, getCalendarMonth } from '../../common/calendar.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { buildings } from '../../database/schema/buildings.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { getBuilding } from '../buildings/queries.ts';
import { assessLateFees } from '../late-fees/assess-late-fees.ts';
import { getAssessedMonth, getNextLateFeeDate } from '../late-fees/schedule.ts';
import { notifyAdminsAndResidents } from '../notifications/notify.ts';
import { listBuildingRates } from '../rates/queries.ts';
import { buildRateSchedule, findRate } from '../rates/rate-schedule.ts';
import { resolveEffectiveMonth } from '../rates/rules.ts';
import { storeRates } from '../rates/store-rates.ts';
import { getIssuedDueDate, moveCurrentDueDates } from './due-dates.ts';
import { buildUpiIdMessage } from './messages.ts';
import { getSettings } from './queries.ts';
import { editableSettingsSchema, type Settings, type SettingsChanges } from './schemas.ts';

type RateFields = Pick<SettingsChanges, 'dueAmount' | 'effectiveMonth'>;

async function storeSettings(
  context: UserWriteContext,
  fields: Omit<SettingsChanges, keyof RateFields>,
): Promise<void> {
  const { transaction, now } = context;
  const today = getCalendarDate(now);
  const previous = await getBuilding(transaction, context.building.id);
  const updated = { ...previous, ...fields };

  if (updated.dueDay !== previous.dueDay) {
    await moveCurrentDueDates({ ...context, building: previous }, updated.dueDay);
  }

  const issuedDueDate = await getIssuedDueDate(transaction, updated, getAssessedMonth(today));
  const nextLateFeeDate = getNextLateFeeDate(updated, { today, issuedDueDate });
  await transaction
    .update(buildings)
    .set({ ...fields, nextLateFeeDate })
    .where(eq(buildings.id, updated.id));
}

/** Returns the rate of the effective month before and after the change, if there is a change. */
async function storeBuildingRate(
  context: UserWriteContext,
  { dueAmount, effectiveMonth: requestedMonth }: RateFields,
): Promise<{ before: RateFields; after: RateFields } | undefined> {
  if (dueAmount === undefined || (dueAmount === context.building.dueAmount && !requestedMonth)) {
    return undefined;
  }

  const effectiveMonth = resolveEffectiveMonth(context, requestedMonth);
  const rates = await listBuildingRates(context.transaction, context.building.id);
  const previous = findRate(buildRateSchedule(rates), null, effectiveMonth);
  await storeRates(context, { effectiveMonth, items: [{ flatId: null, amount: dueAmount }] });

  return {
    before: { dueAmount: previous?.amount ?? undefined, effectiveMonth: previous?.effectiveMonth },
    after: { dueAmount, effectiveMonth },
  };
}

export async function updateSettings(
  context: UserWriteContext,
  { dueAmount, effectiveMonth, ...fields }: SettingsChanges,
): Promise<Settings> {
  const { transaction, building } = context;
  const currentMonth = getCalendarMonth(context.now);

  // An assessment that the job has not run yet belongs to the previous settings.
  await assessLateFees(context);
  const previousSettings = await getSettings(transaction, building.id, currentMonth);
  await storeSettings(context, fields);
  const rateChange = await storeBuildingRate(context, { dueAmount, effectiveMonth });
  const settings = await getSettings(transaction, building.id, currentMonth);

  const before = editableSettingsSchema.parse({ ...previousSettings, ...rateChange?.before });
  const after = editableSettingsSchema.parse({ ...settings, ...rateChange?.after });
  if (!isDeepStrictEqual(before, after)) {
    await recordAuditEntries(context, [
      { entity: 'settings', entityId: building.id, action: 'update', before, after },
    ]);
  }
  if (after.upiId !== before.upiId) {
    await notifyAdminsAndResidents(context, buildUpiIdMessage(after.upiId));
  }
  return settings;
}
