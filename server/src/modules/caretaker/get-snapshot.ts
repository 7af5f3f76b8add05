import { gte, not } from 'drizzle-orm';
import {
  addMonths,
  getCalendarDate,
  getCalendarMonth,
  getInstantOnDate,
  type Instant,
  type Month,
} from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { flats } from '../../database/schema/buildings.ts';
import { visitors } from '../../database/schema/caretaker.ts';
import { listFlats } from '../flats/queries.ts';
import { listJobTicks } from '../job-ticks/queries.ts';
import type { Member } from '../members/access.ts';
import { calculateUsualConsumption, listHistoryMonths } from '../readings/consumption.ts';
import { getMeterHistories, listPostedMonths } from '../readings/queries.ts';
import { listVisitors } from '../visitors/queries.ts';
import { getWaterSettings } from '../water/water-settings.ts';
import { listOwnProblems, listRecentVisitors } from './queries.ts';
import type { CaretakerFlat, CaretakerSnapshot } from './snapshot-schemas.ts';

/** This month, the previous month, and the previous month's baseline. */
const SENT_MONTH_COUNT = 3;
const MAX_VISITOR_COUNT = 2_000;

async function listCaretakerFlats(
  executor: QueryExecutor,
  buildingId: string,
  currentMonth: Month,
): Promise<CaretakerFlat[]> {
  const months = listHistoryMonths(currentMonth);
  const sentMonths = months.slice(-SENT_MONTH_COUNT);
  const [activeFlats, histories] = await Promise.all([
    listFlats(executor, buildingId, not(flats.archived)),
    getMeterHistories(executor, buildingId, months),
  ]);

  return activeFlats.map(({ id, label, blockName, startMonth }) => {
    const history = histories.get(id) ?? [];
    const readings: CaretakerFlat['readings'] = {};
    for (const month of sentMonths) {
      const values = history[months.indexOf(month)];
      if (values) {
        readings[month] = values.reading;
      }
    }
    const usualConsumption = calculateUsualConsumption(history.slice(0, -1));
    return { id, label, blockName, startMonth, readings, usualConsumption };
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
  const [ticks, visitorPage, recentVisitors, caretakerFlats, settings, postedMonths, problems] =
    await Promise.all([
      listJobTicks(executor, buildingId, today),
      listVisitors(
        executor,
        { buildingId, limit: MAX_VISITOR_COUNT },
        gte(visitors.at, getInstantOnDate(today)),
      ),
      listRecentVisitors(executor, buildingId),
      listCaretakerFlats(executor, buildingId, month),
      getWaterSettings(executor, buildingId),
      listPostedMonths(executor, buildingId, [addMonths(month, -1), month]),
      listOwnProblems(executor, caretaker),
    ]);

  return {
    generatedAt: now,
    doneJobs: ticks.filter(tick => tick.byUser === userId).map(tick => tick.job),
    visitors: visitorPage.items,
    recentVisitors,
    flats: caretakerFlats,
    hasMeters: settings.hasMeters,
    postedMonths,
    problems,
  };
}
