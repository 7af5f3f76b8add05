import { and, eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { getCalendarDate, getCalendarMonth, getDateInMonth } from '../../common/calendar.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { buildings, type BuildingRow } from '../../database/schema/buildings.ts';
import { dues } from '../../database/schema/ledger.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { getBuilding } from '../buildings/queries.ts';
import { assessLateFees } from '../late-fees/assess-late-fees.ts';
import { getNextLateFeeDate } from '../late-fees/schedule.ts';
import { notifyAdminsAndResidents } from '../notifications/notify.ts';
import { resolveEffectiveMonth } from '../rates/rules.ts';
import { storeRates } from '../rates/store-rates.ts';
import { buildUpiIdMessage } from './messages.ts';
import { getSettings } from './queries.ts';
import { editableSettingsSchema, type Settings, type SettingsChanges } from './schemas.ts';

/** The current month follows a new `dueDay` unless its late fees have been assessed. */
async function moveCurrentDueDates(
  { transaction, now }: UserWriteContext,
  building: BuildingRow,
): Promise<void> {
  const month = getCalendarMonth(now);
  if (building.lastAssessedMonth !== month) {
    await transaction
      .update(dues)
      .set({ dueDate: getDateInMonth(month, building.dueDay) })
      .where(
        and(eq(dues.buildingId, building.id), eq(dues.month, month), eq(dues.kind, 'maintenance')),
      );
  }
}

async function storeSettings(
  context: UserWriteContext,
  { effectiveMonth, ...fields }: SettingsChanges,
): Promise<void> {
  const { transaction, now } = context;
  const previous = await getBuilding(transaction, context.building.id);
  const updated = { ...previous, ...fields };

  const nextLateFeeDate = getNextLateFeeDate(updated, getCalendarDate(now));
  await transaction
    .update(buildings)
    .set({ ...fields, nextLateFeeDate })
    .where(eq(buildings.id, updated.id));

  if (updated.dueDay !== previous.dueDay) {
    await moveCurrentDueDates(context, updated);
  }
  if (updated.dueAmount !== previous.dueAmount || effectiveMonth) {
    const rate = { flatId: null, amount: updated.dueAmount };
    await storeRates(context, resolveEffectiveMonth(context, effectiveMonth), [rate]);
  }
}

export async function updateSettings(
  context: UserWriteContext,
  changes: SettingsChanges,
): Promise<Settings> {
  const { transaction, building } = context;
  const currentMonth = getCalendarMonth(context.now);

  // An assessment that the job has not run yet belongs to the previous settings.
  await assessLateFees(context);
  const previousSettings = await getSettings(transaction, building.id, currentMonth);
  await storeSettings(context, changes);
  const settings = await getSettings(transaction, building.id, currentMonth);

  const before = editableSettingsSchema.parse(previousSettings);
  const after = editableSettingsSchema.parse(settings);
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
