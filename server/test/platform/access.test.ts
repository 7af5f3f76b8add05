import { beforeAll, describe, expect, it } from 'vitest';
import { ApiClient } from '../../dev/api-client.ts';
import { addTestMember, createTestBuilding } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { listOperations, type Operation } from '../support/route-table.ts';

const CALLER_ROLES = {
  anonymous: null,
  'non-member': null,
  admin: 'admin',
  owner: 'resident',
  tenant: 'resident',
  resident: 'resident',
  caretaker: 'caretaker',
} as const;
const PUBLIC_PATH_PATTERN = /^\/(health$|auth\/)/;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

type Caller = keyof typeof CALLER_ROLES;

const context = setUpTestContext();
const operations = await listOperations();
let clients: Record<Caller, ApiClient>;

async function createClients() {
  const building = await createTestBuilding(context);
  const otherBuilding = await createTestBuilding(context);
  clients = {
    anonymous: new ApiClient(context.app, { ...building.admin.identity, sessionToken: '' }),
    'non-member': otherBuilding.admin.scopeToBuilding(building.id),
    admin: building.admin,
    owner: await addTestMember(building, 'owner'),
    tenant: await addTestMember(building, 'tenant'),
    resident: await addTestMember(building, 'resident'),
    caretaker: await addTestMember(building, 'caretaker'),
  };
}

function getExpectedOutcome({ access }: Operation, caller: Caller) {
  if (access === 'public') {
    return 'allowed';
  }
  if (caller === 'anonymous') {
    return 401;
  }
  if (access === 'user') {
    return 'allowed';
  }
  if (caller === 'non-member') {
    return 404;
  }
  return access.includes(CALLER_ROLES[caller]) ? 'allowed' : 403;
}

/** A request that passes authorization is `allowed`, even if its empty input is then refused. */
async function getOutcome({ method, path }: Operation, caller: Caller) {
  const url = path.replace(/\{\w+\}/g, UNKNOWN_ID);
  const response = await clients[caller].sendRequest({ method, url });
  const isDenied = /Bearer token|Building \S+ was not found|Route requires/.test(response.body);
  return isDenied || response.statusCode >= 500 ? response.statusCode : 'allowed';
}

describe.each(operations)('$method $path', operation => {
  beforeAll(createClients);

  it.each(Object.keys(CALLER_ROLES) as Caller[])('applies its access rule to %s', async caller => {
    expect(await getOutcome(operation, caller)).toBe(getExpectedOutcome(operation, caller));
  });
});

describe('route table', () => {
  it('has no public route outside sign-in and the health check', () => {
    const unexpectedOperations = operations.filter(
      ({ access, path }) => access === 'public' && !PUBLIC_PATH_PATTERN.test(path),
    );

    expect(unexpectedOperations).toEqual([]);
  });

  it('lists roles on every route that takes buildingId', () => {
    const unguardedOperations = operations.filter(
      ({ access, parameters = [] }) =>
        !Array.isArray(access) && parameters.some(({ name }) => name === 'buildingId'),
    );

    expect(unguardedOperations).toEqual([]);
  });
});
