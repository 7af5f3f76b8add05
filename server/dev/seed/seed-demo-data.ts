import { lt, sql } from 'drizzle-orm';
import { groupBy } from '../../src/common/arrays.ts';
import {
  addSeconds,
  getCalendarDate,
  SECONDS_PER_DAY,
  type Instant,
} from '../../src/common/calendar.ts';
import { notifications } from '../../src/database/schema/notifications.ts';
import { runScheduledJobs } from '../../src/jobs/scheduled-jobs.ts';
import { createUserClient } from '../api-client.ts';
import type { DevApp } from '../app.ts';
import { listCaretakerEvents } from './caretaker-events.ts';
import { listClaimEvents } from './claim-events.ts';
import { listCommunityEvents } from './community-events.ts';
import { createDemoBuilding, type SeedEvent } from './demo-building.ts';
import { listDueEvents } from './due-events.ts';
import { listExpenseEvents } from './expense-events.ts';
import { LAKE_VIEW_FLATS } from './lake-view-flats.ts';
import { DEMO_LOGINS } from './logins.ts';
import { listMemberEvents } from './member-events.ts';
import { listCorrectionEvents, listMonthlyPaymentEvents } from './payment-events.ts';
import { listWaterEvents } from './water-events.ts';

/** Events of one date run in the order of this list. */
const LAKE_VIEW_EVENT_SOURCES = [
  listMemberEvents,
  listDueEvents,
  listWaterEvents,
  listMonthlyPaymentEvents,
  listCorrectionEvents,
  listClaimEvents,
  listExpenseEvents,
  listCommunityEvents,
  listCaretakerEvents,
];

const EVENT_INTERVAL_SECONDS = 420;
const UNREAD_PERIOD_SECONDS = 3 * SECONDS_PER_DAY;

/** Runs each date's scheduled jobs and events from 09:00, but never later than `now`. */
async function runEvents(devApp: DevApp, events: SeedEvent[], now: Instant): Promise<void> {
  const eventsByDate = groupBy(events, event => event.date);

  for (const date of [...eventsByDate.keys()].sort()) {
    for (const [index, event] of (eventsByDate.get(date) ?? []).entries()) {
      const eventTime = addSeconds(`${date}T03:30:00.000Z`, index * EVENT_INTERVAL_SECONDS);
      devApp.clock.setNow(eventTime < now ? eventTime : now);
      if (index === 0) {
        await runScheduledJobs({ ...devApp, logger: devApp.app.log });
      }
      await event.run();
    }
  }
}

/** Marks the replayed notifications delivered, and all but the latest ones read. */
async function finalizeNotifications({ database }: DevApp, now: Instant): Promise<void> {
  const cutoff = addSeconds(now, -UNREAD_PERIOD_SECONDS);
  await database.update(notifications).set({ deliveredAt: now });
  await database
    .update(notifications)
    .set({ readAt: now })
    .where(lt(notifications.createdAt, cutoff));
  await database.execute(
    sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );
}

/** Replays a year of use through the API, ending at the clock's current instant. */
export async function seedDemoData(devApp: DevApp): Promise<void> {
  const now = devApp.clock.getNow();
  const user = await createUserClient(devApp, DEMO_LOGINS.admin);
  const creator = { devApp, user, today: getCalendarDate(now) };

  const lakeView = await createDemoBuilding(creator, {
    name: 'Lake View Residency',
    dueAmount: 250_000,
    corpusOpening: 32_500_000,
    flats: LAKE_VIEW_FLATS,
    monthCount: 12,
  });
  const saiEnclave = await createDemoBuilding(creator, {
    name: 'Sai Enclave',
    dueAmount: 150_000,
    corpusOpening: 4_200_000,
    flats: ['G1', 'G2', '101', '102', '201', '202'].map(number => ({ number })),
    monthCount: 2,
  });

  const lakeViewEvents = LAKE_VIEW_EVENT_SOURCES.flatMap(listEvents => listEvents(lakeView));
  await runEvents(devApp, [...lakeViewEvents, ...listMonthlyPaymentEvents(saiEnclave)], now);
  devApp.clock.setNow(now);
  await finalizeNotifications(devApp, now);
}
