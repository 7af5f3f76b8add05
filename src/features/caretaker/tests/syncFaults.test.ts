import { TEST_NOW } from '../../../../dev/testing/startTestServer';
import { createStaffedBuilding } from '../../../../dev/testing/testCaretakers';
import { setServerClock, setUpTestServer } from '../../../../dev/testing/testServer';
import type { TestAdmin } from '../../../../dev/testing/testUsers';
import { createServices } from '../../../app/bootstrap/createServices';
import { isUnsent, type NewItem } from '../domain/queueEntry';

const ITEM_COUNT = 500;
const REJECTED_INDEX = 137;
const TOKEN_EXPIRY_INDEX = 250;
const UNKNOWN_FLAT_ID = '00000000-0000-4000-8000-000000000000';
const TWO_HOURS_MS = 7_200_000;

const server = setUpTestServer();

/** The Park-Miller generator. Returns numbers between 0 and 1. */
function createRandomGenerator(seed: number) {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** Every item carries its index, so that the stored order can be checked. */
function buildItem(index: number, flatId: string): NewItem {
  if (index % 25 === 0) {
    return { type: 'problem', note: String(index) };
  }
  if (index % 5 === 0) {
    return { type: 'reading', flatId, month: '2027-01', reading: index };
  }
  return {
    type: 'visitor',
    flatId: index === REJECTED_INDEX ? UNKNOWN_FLAT_ID : flatId,
    name: String(index),
    purpose: 'guest',
  };
}

async function listStoredIndexes({ api, query: buildingQuery }: TestAdmin) {
  const query = { ...buildingQuery, limit: 200 };
  const visitorNames = [];
  let cursor: string | undefined;
  do {
    const { data } = await api.listVisitors({ query: { ...query, cursor } });
    visitorNames.push(...data.items.map(visitor => visitor.name));
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  const requests = (await api.listRequests({ query })).data.items;
  const auditEntries = (await api.listAuditEntries({ query: { ...query, entity: 'reading' } })).data
    .items;

  return {
    visitor: visitorNames.map(Number).reverse(),
    problem: requests.map(request => Number(request.title)).reverse(),
    reading: auditEntries.map(entry => entry.after?.reading).reverse(),
  };
}

it.each([7, 2027])(
  'stores 500 items exactly once and in order through faults, seed %d',
  async seed => {
    const getRandom = createRandomGenerator(seed);
    const { admin, caretaker, device } = await createStaffedBuilding(server);
    const items = Array.from({ length: ITEM_COUNT }, (_, index) =>
      buildItem(index, admin.flats[0]!.id),
    );
    const startApp = async () =>
      (await createServices(device)).caretakerStores.getStore({
        userId: caretaker.userId,
        ...admin.query,
      });
    let store = await startApp();
    const faults = {
      dropRequest: () => device.network.injectFault('dropRequest'),
      dropResponse: () => device.network.injectFault('dropResponse'),
      disconnect: () => device.network.setOnline(false),
      restart: async () => (store = await startApp()),
      recover: () => {
        device.network.clearFault();
        device.network.setOnline(true);
      },
    };
    const faultNames = Object.keys(faults) as (keyof typeof faults)[];
    const injectedNames = new Set<string>();

    for (const [index, item] of items.entries()) {
      if (index === TOKEN_EXPIRY_INDEX) {
        await setServerClock(server, new Date(Date.parse(TEST_NOW) + TWO_HOURS_MS).toISOString());
      }
      await store.addItem(item);
      if (getRandom() < 0.15) {
        await store.sendQueue();
        const faultName = faultNames[Math.floor(getRandom() * faultNames.length)]!;
        injectedNames.add(faultName);
        await faults[faultName]();
      }
    }
    faults.recover();
    await store.refreshSnapshot();

    const listExpectedIndexes = (type: NewItem['type']) =>
      items.flatMap((item, index) => (item.type === type && index !== REJECTED_INDEX ? index : []));
    expect(injectedNames.size).toBe(faultNames.length);
    expect(device.network.requestLog).toContain('POST /auth/refresh');
    expect(store.queue.getEntries().filter(isUnsent)).toMatchObject([
      { status: 'rejected', item: items[REJECTED_INDEX] },
    ]);
    expect(await listStoredIndexes(admin)).toEqual({
      visitor: listExpectedIndexes('visitor'),
      problem: listExpectedIndexes('problem'),
      reading: listExpectedIndexes('reading'),
    });
  },
);
