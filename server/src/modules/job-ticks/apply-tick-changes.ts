import { sql } from 'drizzle-orm';
import { groupBy } from '../../common/arrays.ts';
import { getCalendarDate, type Instant } from '../../common/calendar.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import type { CaretakerJob } from './schemas.ts';

interface TickChange {
  type: 'tick' | 'tick_undo';
  job: CaretakerJob;
  capturedAt: Instant;
}

function isUndo(change: TickChange): boolean {
  return change.type === 'tick_undo';
}

/** Equivalent to applying `changes` one by one, each to the actor's tick on its capture date. */
export async function applyTickChanges(
  { transaction, building, actorId }: UserWriteContext,
  changes: TickChange[],
): Promise<void> {
  if (changes.length === 0) {
    return;
  }

  const datedChanges = changes.map(change => ({
    ...change,
    date: getCalendarDate(change.capturedAt),
  }));
  const groups = [...groupBy(datedChanges, ({ date, job }) => `${date} ${job}`).values()];
  const ticksAfterLastUndo = groups.flatMap(group => group[group.findLastIndex(isUndo) + 1] ?? []);

  await transaction.execute(sql`
    delete from job_ticks
    using json_to_recordset(${JSON.stringify(datedChanges.filter(isUndo))}) as undone (date date, job text)
    where building_id = ${building.id} and by_user = ${actorId}
      and job_ticks.date = undone.date and job_ticks.job = undone.job
  `);
  await transaction.execute(sql`
    insert into job_ticks (building_id, by_user, date, job, at)
    select ${building.id}, ${actorId}, date, job, "capturedAt"
    from json_to_recordset(${JSON.stringify(ticksAfterLastUndo)})
      as source (date date, job text, "capturedAt" timestamptz)
    on conflict do nothing
  `);
}
