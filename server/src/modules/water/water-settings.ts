import { eq } from 'drizzle-orm';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { waterSettings } from '../../database/schema/water.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';

export type WaterSettings = Omit<typeof waterSettings.$inferSelect, 'buildingId'>;

export async function getWaterSettings(
  executor: QueryExecutor,
  buildingId: string,
): Promise<WaterSettings> {
  const [settings] = await executor
    .select({ hasMeters: waterSettings.hasMeters })
    .from(waterSettings)
    .where(eq(waterSettings.buildingId, buildingId));
  return settings ?? { hasMeters: true };
}

export async function updateWaterSettings(
  context: UserWriteContext,
  after: WaterSettings,
): Promise<WaterSettings> {
  const { transaction, building } = context;
  const before = await getWaterSettings(transaction, building.id);
  if (before.hasMeters === after.hasMeters) {
    return before;
  }

  await transaction
    .insert(waterSettings)
    .values({ buildingId: building.id, ...after })
    .onConflictDoUpdate({ target: waterSettings.buildingId, set: after });
  await recordAuditEntries(context, [
    { entity: 'settings', entityId: building.id, action: 'update', before, after },
  ]);
  return after;
}
