import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { ApiClient, readBody } from '../../dev/api-client.ts';
import { DEMO_LOGINS } from '../../dev/seed/logins.ts';
import { seedDemoData } from '../../dev/seed/seed-demo-data.ts';
import { buildings } from '../../src/database/schema/buildings.ts';
import type { CaretakerSnapshot } from '../../src/modules/caretaker/snapshot-schemas.ts';
import { buildNewBuilding, createTestBuilding, createTestUser } from '../support/buildings.ts';
import { CURRENT_MONTH, setUpTestContext } from '../support/context.ts';
import { createImage, uploadPhoto } from '../support/files.ts';
import { listInbox } from '../support/notifications.ts';
import { listOperations } from '../support/route-table.ts';
import { signIn } from '../support/sign-in.ts';

const SEED_TIMEOUT_MS = 180_000;
const REPAIR_COST = 7_654_300;
const FLAT_LIST = 'Block,Flat\nA,101';
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const FORBIDDEN_PATTERNS = [
  /₹/,
  /\d{10}/,
  /"(?!showPhone")\w*(amount|balance|corpus|cost|due|fee|paid|phone|total|upi)\w*":/i,
  // The demo building's rate and the repair cost, in paise and in rupees.
  /\b(250000|2,500|7654300|76,543)\b/,
];

const context = setUpTestContext();
const routeNames = (await listOperations())
  .filter(
    ({ access }) => access === 'user' || (access !== 'public' && access.includes('caretaker')),
  )
  .map(({ method, path }) => `${method} ${path}`);
/** These end the caretaker's access, so they run last. */
const FINAL_ROUTE_NAMES = ['POST /leave', 'DELETE /me'];

let caretaker: ApiClient;
let signInResult: object;
let fileId: string;
let snapshot: CaretakerSnapshot;

/** A route without an entry is called without input, and fails the test if it needs any. */
const REQUESTS: Record<string, () => ReturnType<ApiClient['get']>> = {
  'GET /notifications/poll': () =>
    caretaker.get('/notifications/poll', { afterId: 0, timeoutSeconds: 0 }),
  'PATCH /me': () => caretaker.patch('/me', { showPhone: true }),
  'POST /buildings': () =>
    caretaker.post('/buildings', buildNewBuilding({ dueAmount: REPAIR_COST })),
  'POST /devices': () => caretaker.post('/devices', { token: 'device-1' }),
  'POST /files': async () => caretaker.uploadFile('/files', await createImage().jpeg().toBuffer()),
  'POST /notifications/read': () =>
    caretaker.post('/notifications/read', { firstId: 0, lastId: 1 }),
  'POST /caretaker/sync': () =>
    syncItem({ type: 'reading', flatId: snapshot.flats[0]!.id, month: CURRENT_MONTH, reading: 9 }),
  'POST /join': async () => {
    const { admin } = await createTestBuilding(context);
    const invite = { role: 'caretaker', phone: caretaker.identity.phone };
    const { code } = await readBody<{ code: string }>(admin.post('/join-codes', invite));
    return caretaker.post('/join', { code });
  },
};

/** These return the caller's own flat list, so they have fields for amounts and phone numbers. */
const PARSING_REQUESTS: Record<string, (client: ApiClient) => ReturnType<ApiClient['get']>> = {
  'POST /imports/flats/preview': client =>
    client.uploadFile('/imports/flats/preview', Buffer.from(FLAT_LIST)),
  'POST /imports/flats/preview-text': previewFlatList,
  'POST /imports/flats/validate': async client => {
    const { rows } = await readBody<{ rows: object[] }>(previewFlatList(client));
    return client.post('/imports/flats/validate', { rows });
  },
};

function previewFlatList(client: ApiClient) {
  return client.post('/imports/flats/preview-text', { text: FLAT_LIST });
}

function syncItem(item: { type: string; [field: string]: unknown }) {
  const items = [{ clientId: item.type, capturedAt: context.clock.getNow(), ...item }];
  return caretaker.post('/caretaker/sync', { items });
}

function callRoute(routeName: string) {
  const [method, path] = routeName.split(' ') as ['GET', string];
  return (
    REQUESTS[routeName]?.() ?? caretaker.sendRequest({ method, url: path.replace('{id}', fileId) })
  );
}

function findLeaks(text: string) {
  const textWithoutIds = text.replace(UUID_PATTERN, '');
  return FORBIDDEN_PATTERNS.flatMap(pattern => pattern.exec(textWithoutIds)?.[0] ?? []);
}

async function signInToDemoBuilding(phone: string) {
  const [building] = await context.database
    .select()
    .from(buildings)
    .where(eq(buildings.name, 'Lake View Residency'));
  const result = await signIn(context, phone);
  const identity = {
    userId: result.user.id,
    phone,
    sessionToken: result.sessionToken,
    buildingId: building!.id,
  };
  return { result, client: new ApiClient(context.app, identity) };
}

beforeAll(async () => {
  await seedDemoData(context);
  const admin = (await signInToDemoBuilding(DEMO_LOGINS.admin.phone)).client;
  ({ client: caretaker, result: signInResult } = await signInToDemoBuilding(
    DEMO_LOGINS.caretaker.phone,
  ));

  fileId = await uploadPhoto(caretaker);
  await readBody(syncItem({ type: 'problem', note: 'Pump is leaking', fileId }));
  snapshot = await readBody(caretaker.get('/caretaker/snapshot'));

  const note = 'Pay ₹76,543 to the plumber on 9123456789';
  await readBody(
    admin.patch(`/requests/${snapshot.problems[0]!.id}`, {
      version: 1,
      state: 'done',
      cost: REPAIR_COST,
      note,
    }),
  );
  await readBody(admin.post('/announcements', { title: note, body: note }));
}, SEED_TIMEOUT_MS);

describe('a caretaker in a building with a year of money records', () => {
  it('receives no amount or phone number at sign-in', () => {
    expect(
      findLeaks(JSON.stringify({ ...signInResult, sessionToken: '', refreshToken: '' })),
    ).toEqual([]);
  });

  it("is notified of a report's state without its note or cost", async () => {
    const inbox = await listInbox(caretaker);

    expect(inbox[0]?.body).toBe('Work is done');
    expect(findLeaks(JSON.stringify(inbox))).toEqual([]);
  });

  it.each(Object.entries(PARSING_REQUESTS))(
    'receives no more from %s than a user without a building',
    async (_routeName, sendRequest) => {
      const expectedBody = await readBody(sendRequest(await createTestUser(context)));

      const body = await readBody(sendRequest(caretaker));

      expect(body).toEqual(expectedBody);
      expect(body).toMatchObject({
        rows: [{ ownerPhone: null, dueAmount: null, openingBalance: 0 }],
      });
    },
  );

  it.each([
    ...routeNames.filter(name => !FINAL_ROUTE_NAMES.includes(name) && !PARSING_REQUESTS[name]),
    ...FINAL_ROUTE_NAMES,
  ])('receives no amount or phone number from %s', async routeName => {
    const response = await callRoute(routeName);

    expect(response.statusCode).toBeLessThan(300);
    expect(findLeaks(response.body)).toEqual([]);
  });
});
