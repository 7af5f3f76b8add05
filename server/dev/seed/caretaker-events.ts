import { randomUUID } from 'node:crypto';
import {
  addDays,
  addSeconds,
  getInstantOnDate,
  SECONDS_PER_MINUTE,
  type CalendarDate,
} from '../../src/common/calendar.ts';
import { CARETAKER_JOBS } from '../../src/database/schema/caretaker.ts';
import type { SyncItem } from '../../src/modules/caretaker/sync-schemas.ts';
import { readBody } from '../api-client.ts';
import { getDemoFlat, type DemoBuilding, type SeedEvent } from './demo-building.ts';
import { DEMO_LOGINS } from './logins.ts';

const SYNC_HOUR = 9;

/** Each sync sends the days from `firstDaysAgo` to `lastDaysAgo`, on the day `syncDaysAgo`. */
const SYNCS = [
  { firstDaysAgo: 28, lastDaysAgo: 15, syncDaysAgo: 14 },
  { firstDaysAgo: 14, lastDaysAgo: 5, syncDaysAgo: 4 },
  { firstDaysAgo: 4, lastDaysAgo: 0, syncDaysAgo: 0 },
];

/** How many of `CARETAKER_JOBS` were done, by days before today, repeating. */
const DONE_JOB_COUNTS = [2, 4, 4, 5, 3, 4, 4, 4, 0, 4, 5, 4, 3, 4];

const VISITS = [
  { flatLabel: 'A-202', name: 'Lakshmi', purpose: 'house_help', hour: 7, everyDays: 1 },
  { flatLabel: 'B-101', name: null, purpose: 'cab', hour: 7, everyDays: 4 },
  { flatLabel: 'B-302', name: 'BigBasket', purpose: 'delivery', hour: 8, everyDays: 7 },
  { flatLabel: 'A-101', name: 'Amazon', purpose: 'delivery', hour: 8, everyDays: 11 },
  { flatLabel: 'A-403', name: 'Yadagiri', purpose: 'repair', hour: 11, everyDays: 9 },
  { flatLabel: 'B-302', name: 'Sandeep', purpose: 'guest', hour: 18, everyDays: 12 },
  { flatLabel: 'B-502', name: 'Swiggy', purpose: 'delivery', hour: 20, everyDays: 2 },
] as const;

const PROBLEM = { daysAgo: 1, note: 'Water is leaking near the pump room' };

function buildCapture(
  date: CalendarDate,
  hour: number,
  minute: number,
): Pick<SyncItem, 'clientId' | 'capturedAt'> {
  const capturedAt = addSeconds(getInstantOnDate(date, hour), minute * SECONDS_PER_MINUTE);
  return { clientId: randomUUID(), capturedAt };
}

function listItemsOfDay(building: DemoBuilding, daysAgo: number): SyncItem[] {
  const date = addDays(building.today, -daysAgo);
  const doneJobs = CARETAKER_JOBS.slice(0, DONE_JOB_COUNTS[daysAgo % DONE_JOB_COUNTS.length]);
  const items = doneJobs.map((job, index): SyncItem => ({
    ...buildCapture(date, 6, 20 + index * 35 + daysAgo),
    type: 'tick',
    job,
  }));

  for (const [index, { flatLabel, name, purpose, hour, everyDays }] of VISITS.entries()) {
    if (daysAgo % everyDays === 0 && (daysAgo > 0 || hour < SYNC_HOUR)) {
      const flatId = getDemoFlat(building, flatLabel).id;
      items.push({
        ...buildCapture(date, hour, 5 + index * 13 + daysAgo),
        type: 'visitor',
        flatId,
        name,
        purpose,
      });
    }
  }
  if (daysAgo === PROBLEM.daysAgo) {
    items.push({ ...buildCapture(date, 17, 40), type: 'problem', note: PROBLEM.note });
  }
  return items;
}

async function syncDays(
  building: DemoBuilding,
  firstDaysAgo: number,
  lastDaysAgo: number,
): Promise<void> {
  const caretaker = building.memberClients.get(DEMO_LOGINS.caretaker.phone);
  if (!caretaker) {
    throw new Error('The demo caretaker has not joined');
  }

  const items = Array.from({ length: firstDaysAgo - lastDaysAgo + 1 }).flatMap((_, index) =>
    listItemsOfDay(building, firstDaysAgo - index),
  );
  await readBody(caretaker.post('/caretaker/sync', { items }));
}

export function listCaretakerEvents(building: DemoBuilding): SeedEvent[] {
  return SYNCS.map(({ firstDaysAgo, lastDaysAgo, syncDaysAgo }) => ({
    date: addDays(building.today, -syncDaysAgo),
    run: () => syncDays(building, firstDaysAgo, lastDaysAgo),
  }));
}
