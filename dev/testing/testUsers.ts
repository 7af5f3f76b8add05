import { createServices } from '../../src/app/bootstrap/createServices';
import type {
  CreateBuildingData,
  CreateJoinCodeData,
  RecordPaymentData,
} from '../../src/shared/infrastructure/api/generated';
import { FakeNetwork } from '../fakes/FakeNetwork';
import { createTestDevice } from './createTestDevice';
import type { TestServer } from './startTestServer';
import { readSmsCode } from './testServer';

export type TestUser = Awaited<ReturnType<typeof createSignedInUser>>;
export type DemoUser = Awaited<ReturnType<typeof signInDemoUser>>;
export type TestAdmin = Awaited<ReturnType<typeof createAdmin>>;

let phoneCount = 0;

export function generatePhone() {
  phoneCount += 1;
  return `+91${9_800_000_000 + phoneCount}`;
}

/** `device` holds the user's session. `api` shares it, but is not affected by network faults. */
async function signInUser(server: TestServer, phone: string) {
  const device = createTestDevice(server);
  const network = new FakeNetwork();
  const { api, sessionStore } = await createServices({
    ...device,
    networkMonitor: network,
    httpAdapter: network.sendRequest,
  });

  await api.requestSmsCode({ body: { phone } });
  const { data } = await api.verifySmsCode({
    body: { phone, code: await readSmsCode(server, phone) },
  });
  await sessionStore.startSession(data.user.id, data);
  return { userId: data.user.id, phone, device, api, sessionStore };
}

export async function createSignedInUser(server: TestServer, name: string | null = 'Anita Rao') {
  const user = await signInUser(server, generatePhone());
  if (name) {
    await user.api.updateProfile({ body: { name } });
  }
  return user;
}

/** Opens Lake View Residency on a server with demo data. */
export async function signInDemoUser(server: TestServer, login: { name: string; phone: string }) {
  const user = await signInUser(server, login.phone);
  const { items } = (await user.api.listBuildings()).data;
  const building = items.find(({ name }) => name === 'Lake View Residency')!;
  await user.sessionStore.selectBuilding(building.id);
  return { ...user, name: login.name, building, query: { buildingId: building.id } };
}

/** By default the building has flats and B-101 at ₹2,000 a month. */
export async function createAdmin(
  server: TestServer,
  overrides: Partial<CreateBuildingData['body']> = {},
) {
  const user = await createSignedInUser(server);
  const { data: building } = await user.api.createBuilding({
    body: {
      name: 'Green Meadows',
      dueAmount: 200_000,
      corpusOpening: 0,
      flats: [
        { blockName: 'A', number: '101', ownerName: 'Meera Nair' },
        { blockName: 'A', number: '102', ownerName: 'Imran Ali' },
        { blockName: 'B', number: '101' },
      ],
      ...overrides,
    },
  });
  await user.sessionStore.selectBuilding(building.id);

  const query = { buildingId: building.id };
  const flats = (await user.api.listFlats({ query })).data.items;
  return { ...user, query, flats };
}

/** By default ₹2,000 in cash for the first flat's current month. */
export async function recordPayment(
  { api, query, flats }: TestAdmin,
  overrides: Partial<RecordPaymentData['body']> = {},
) {
  const { data } = await api.recordPayment({
    query,
    body: {
      flatId: flats[0]!.id,
      month: '2027-01',
      amount: 200_000,
      method: 'cash',
      paidOn: '2027-01-12',
      ...overrides,
    },
  });
  return data;
}

/** Joins the admin's building, by default as the owner of its first flat. */
export async function createMember(
  server: TestServer,
  admin: TestAdmin,
  { name = 'Meera Nair', ...invite }: Partial<CreateJoinCodeData['body']> & { name?: string } = {},
) {
  const user = await createSignedInUser(server, name);
  const { query, flats } = admin;
  const { data } = await admin.api.createJoinCode({
    query,
    body: { role: 'owner', flatId: flats[0]!.id, phone: user.phone, ...invite },
  });

  await user.api.joinBuilding({ body: { code: data.code } });
  await user.sessionStore.selectBuilding(query.buildingId);
  return { ...user, query };
}
