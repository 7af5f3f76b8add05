import { and, eq } from 'drizzle-orm';
import { addMonths, type Month } from '../../common/calendar.ts';
import { ConflictError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { meterReadings } from '../../database/schema/water.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import type { Flat } from '../flats/schemas.ts';
import { buildReadingSnapshot } from './audit-snapshot.ts';
import { getBilledFlatIds } from './queries.ts';
import { isBilled } from './rules.ts';

/** Also removes the month's meter replacement. Does nothing if the flat has no reading in `month`. */
export async function removeReading(
  context: UserWriteContext,
  flat: Flat,
  month: Month,
): Promise<void> {
  const { transaction, building } = context;
  const months = [month, addMonths(month, 1)];
  const billedFlatIds = await getBilledFlatIds(transaction, {
    buildingId: building.id,
    months,
    flatIds: [flat.id],
  });
  if (isBilled(billedFlatIds, flat.id, months)) {
    throw new ConflictError(
      'reading_frozen',
      `A posted bill uses the reading of flat ${flat.id} for month ${month}`,
    );
  }

  const removedRows = await transaction
    .delete(meterReadings)
    .where(
      and(
        eq(meterReadings.buildingId, building.id),
        eq(meterReadings.month, month),
        eq(meterReadings.flatId, flat.id),
      ),
    )
    .returning();
  await recordAuditEntries(
    context,
    removedRows.map(row => ({
      entity: 'reading',
      entityId: row.id,
      action: 'delete',
      before: buildReadingSnapshot(row, flat.label),
      after: null,
    })),
  );
}
