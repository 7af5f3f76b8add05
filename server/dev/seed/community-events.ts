import { addDays } from '../../src/common/calendar.ts';
import type { Vendor } from '../../src/modules/vendors/schemas.ts';
import { readBody, type ApiClient } from '../api-client.ts';
import { getDemoFlat, type DemoBuilding, type SeedEvent } from './demo-building.ts';
import {
  DEMO_ANNOUNCEMENTS,
  DEMO_REQUESTS,
  DEMO_SPLITS,
  type DemoRequest,
  type DemoRequestUpdate,
  type DemoSplit,
} from './demo-community.ts';
import { DEMO_VENDORS, type DemoVendorKey } from './demo-vendors.ts';

const OWNER_LOGIN_FLAT_LABEL = 'B-302';
const UNREAD_DAY_COUNT = 3;

function getOwnerClient(building: DemoBuilding, flatLabel: string): ApiClient {
  const client = building.memberClients.get(getDemoFlat(building, flatLabel).ownerPhone ?? '');
  if (!client) {
    throw new Error(`The owner of demo flat ${flatLabel} has not joined`);
  }
  return client;
}

async function findVendorId(
  admin: ApiClient,
  vendorKey: DemoVendorKey,
): Promise<string | undefined> {
  const { items } = await readBody<{ items: Vendor[] }>(admin.get('/vendors'));
  return items.find(vendor => vendor.name === DEMO_VENDORS[vendorKey].name)?.id;
}

function listAnnouncementEvents(building: DemoBuilding): SeedEvent[] {
  return DEMO_ANNOUNCEMENTS.map(({ daysAgo, ...fields }) => ({
    date: addDays(building.today, -daysAgo),
    run: async () => {
      const { id } = await readBody<{ id: string }>(building.admin.post('/announcements', fields));
      if (daysAgo > UNREAD_DAY_COUNT) {
        const owner = getOwnerClient(building, OWNER_LOGIN_FLAT_LABEL);
        await readBody(owner.post(`/announcements/${id}/read`));
      }
    },
  }));
}

function listRequestEvents(building: DemoBuilding, demoRequest: DemoRequest): SeedEvent[] {
  const { admin, today } = building;
  const { flatLabel, title, description, updates = [] } = demoRequest;
  let request = { id: '', version: 1 };

  async function raiseRequest(): Promise<void> {
    const body = { title, description, flatId: getDemoFlat(building, flatLabel).id };
    request = await readBody(getOwnerClient(building, flatLabel).post('/requests', body));
  }

  function buildUpdateEvent({ daysAgo, vendorKey, ...changes }: DemoRequestUpdate): SeedEvent {
    const date = addDays(today, -daysAgo);
    const expense = changes.cost ? { date, method: 'upi', note: title } : undefined;
    return {
      date,
      run: async () => {
        const vendorId = vendorKey && (await findVendorId(admin, vendorKey));
        const body = { ...changes, vendorId, expense, version: request.version };
        request = await readBody(admin.patch(`/requests/${request.id}`, body));
      },
    };
  }

  return [
    { date: addDays(today, -demoRequest.daysAgo), run: raiseRequest },
    ...updates.map(buildUpdateEvent),
  ];
}

async function createDemoSplit(
  building: DemoBuilding,
  { title, total, flatLabels, settledFlatLabels }: DemoSplit,
): Promise<void> {
  const creator = getOwnerClient(building, flatLabels[0]);
  const getUserId = (label: string): string => getOwnerClient(building, label).identity.userId;
  const shares = flatLabels.map(label => ({ userId: getUserId(label) }));

  const { id } = await readBody<{ id: string }>(
    creator.post('/splits', { title, total, method: 'equal', shares }),
  );
  for (const label of settledFlatLabels) {
    await readBody(creator.put(`/splits/${id}/shares/${getUserId(label)}`, { settled: true }));
  }
}

export function listCommunityEvents(building: DemoBuilding): SeedEvent[] {
  return [
    ...listAnnouncementEvents(building),
    ...DEMO_REQUESTS.flatMap(request => listRequestEvents(building, request)),
    ...DEMO_SPLITS.map(split => ({
      date: addDays(building.today, -split.daysAgo),
      run: () => createDemoSplit(building, split),
    })),
  ];
}
