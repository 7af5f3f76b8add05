import { eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { buildings } from '../../database/schema/buildings.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { notifyAdminsAndResidents } from '../notifications/notify.ts';
import { buildUpiIdMessage } from './messages.ts';
import { settingsSchema, type Settings, type SettingsChanges } from './schemas.ts';

export async function updateSettings(
  context: UserWriteContext,
  changes: SettingsChanges,
): Promise<Settings> {
  const { transaction, building } = context;
  const before = settingsSchema.parse(building);
  const after = { ...before, ...changes };
  if (isDeepStrictEqual(before, after)) {
    return before;
  }

  await transaction.update(buildings).set(after).where(eq(buildings.id, building.id));
  await recordAuditEntries(context, [
    { entity: 'settings', entityId: building.id, action: 'update', before, after },
  ]);
  if (after.upiId !== before.upiId) {
    await notifyAdminsAndResidents(context, buildUpiIdMessage(after.upiId));
  }
  return after;
}
