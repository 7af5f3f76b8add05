import {
  addMonths,
  getMonthOfDate,
  type CalendarDate,
  type Month,
} from '../../src/common/calendar.ts';
import type { NewBuilding } from '../../src/modules/buildings/schemas.ts';
import type { Flat } from '../../src/modules/flats/schemas.ts';
import { readBody, type ApiClient } from '../api-client.ts';
import type { DevApp } from '../app.ts';

export interface DemoBuilding {
  devApp: DevApp;
  id: string;
  admin: ApiClient;
  flats: Flat[];
  startMonth: Month;
  today: CalendarDate;
  /** By phone number. Filled as the events in which members join are run. */
  memberClients: Map<string, ApiClient>;
}

/** API calls that the seed makes with the clock set to `date`. */
export interface SeedEvent {
  date: CalendarDate;
  run: () => Promise<unknown>;
}

export function getDemoFlat(building: DemoBuilding, label: string): Flat {
  const flat = building.flats.find(candidate => candidate.label === label);
  if (!flat) {
    throw new Error(`Demo building has no flat with label ${label}`);
  }
  return flat;
}

export async function createDemoBuilding(
  { devApp, user, today }: { devApp: DevApp; user: ApiClient; today: CalendarDate },
  { monthCount, ...fields }: NewBuilding & { monthCount: number },
): Promise<DemoBuilding> {
  const startMonth = addMonths(getMonthOfDate(today), -monthCount);
  devApp.clock.setNow(`${startMonth}-01T03:30:00.000Z`);

  const { id } = await readBody<{ id: string }>(user.post('/buildings', { ...fields, startMonth }));
  const admin = user.scopeToBuilding(id);
  const { items: flats } = await readBody<{ items: Flat[] }>(admin.get('/flats'));

  const memberClients = new Map([[admin.identity.phone, admin]]);
  return { devApp, id, admin, flats, startMonth, today, memberClients };
}
