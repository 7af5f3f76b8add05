import { gte, not } from 'drizzle-orm';
import {
  addMonths,
  getCalendarDate,
  getCalendarMonth,
  getInstantOnDate,
  listMonths,
  type Instant,
  type Month,
} from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { flats } from '../../database/schema/buildings.ts';
import { visitors } from '../../database/schema/caretaker.ts';
import { listFlats } from '../flats/queries.ts';
import { listJobTicks } from '../job-ticks/queries.ts';
import type { Member } from '../members/access.ts';
import { calculateUsualConsumption } from '../readings/consumption.ts';
import { buildReadingKey, getReadingsByKey, listPostedMonths } from '../readings/queries.ts';
import { listVisitors } from '../visitors/queries.ts';
import { getWaterSettings } from '../water/water-settings.ts';
import { listOwnProblems, listRecentVisitors } from './queries.ts';
import type { CaretakerFlat, CaretakerSnapshot } from './snapshot-schemas.ts';

/** Four readings give three months of consumption. */
const HISTORY_MONTH_COUNT = 4;
/** This month, the previous month, and the previous month's baseline. */
const SENT_MONTH_COUNT = 3;
const MAX_VISITOR_COUNT = 2_000;

async function listCaretakerFlats(
  executor: QueryExecutor,
  buildingId: string,
  currentMonth: Month,
): Promise<CaretakerFlat[]> {
  const months = listMonths(addMonths(currentMonth, -HISTORY_MONTH_COUNT), currentMonth);
  const activeFlats = await listFlats(executor, buildingId, not(flats.archived));
  const readingsByKey = await getReadingsByKey(executor, { buildingId, months });

  return activeFlats.map(({ id, label, blockName, startMonth }) => {
    const history = months.map(month => readingsByKey.get(buildReadingKey(id, month)));
    const sentRows = history.slice(-SENT_MONTH_COUNT).filter(row => row !== undefined);
    return {
      id,
      label,
      blockName,
      startMonth,
      readings: Object.fromEntries(sentRows.map(row => [row.month, row.reading])),
      usualConsumption: calculateUsualConsumption(history.slice(0, -1)),
    };
  });
}

/** Everything that a caretaker's device needs to work without a connection. */
export async function getCaretakerSnapshot(
  executor: QueryExecutor,
  caretaker: Member,
  now: Instant,
): Promise<CaretakerSnapshot> {
  const { buildingId, userId } = caretaker;
  const today = getCalendarDate(now);
  const month = getCalendarMonth(now);
  const ticks = await listJobTicks(executor, buildingId, today);
  const visitorPage = await listVisitors(
    executor,
    { buildingId, limit: MAX_VISITOR_COUNT },
    gte(visitors.at, getInstantOnDate(today)),
  );

  return {
    generatedAt: now,
    doneJobs: ticks.filter(tick => tick.byUser === userId).map(tick => tick.job),
    visitors: visitorPage.items,
    recentVisitors: await listRecentVisitors(executor, buildingId),
    flats: await listCaretakerFlats(executor, buildingId, month),
    hasMeters: (await getWaterSettings(executor, buildingId)).hasMeters,
    postedMonths: await listPostedMonths(executor, buildingId, [addMonths(month, -1), month]),
    problems: await listOwnProblems(executor, caretaker),
  };
}
