import { sql } from 'drizzle-orm';
import type { WriteContext } from '../../database/building-transaction.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { buildReadingSnapshot } from './audit-snapshot.ts';
import { hasSameValues, type ReadingChange } from './rules.ts';

/** Audits every change of a value. Of several changes to one row, the last is stored. */
export async function storeReadingChanges(
  context: WriteContext,
  changes: ReadingChange[],
): Promise<void> {
  const effectiveChanges = changes.filter(({ before, after }) => !hasSameValues(before, after));
  const rowsById = new Map(effectiveChanges.map(({ after }) => [after.id, after]));

  await context.transaction.execute(sql`
    insert into meter_readings (
      id, building_id, flat_id, month, reading, old_meter_final, new_meter_first, captured_at, entered_by
    )
    select * from json_to_recordset(${JSON.stringify([...rowsById.values()])}) as source (
      id uuid, "buildingId" uuid, "flatId" uuid, month text, reading numeric,
      "oldMeterFinal" numeric, "newMeterFirst" numeric, "capturedAt" timestamptz, "enteredBy" uuid
    )
    on conflict (id) do update set
      reading = excluded.reading,
      old_meter_final = excluded.old_meter_final,
      new_meter_first = excluded.new_meter_first,
      captured_at = excluded.captured_at,
      entered_by = excluded.entered_by
  `);
  await recordAuditEntries(
    context,
    effectiveChanges.map(({ flat, before, after }) => ({
      entity: 'reading',
      entityId: after.id,
      action: before ? 'update' : 'create',
      before: before ? buildReadingSnapshot(before, flat.label) : null,
      after: buildReadingSnapshot(after, flat.label),
    })),
  );
}
