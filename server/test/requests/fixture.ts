import { beforeEach } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import type { MaintenanceRequest, RequestDetail } from '../../src/modules/requests/schemas.ts';
import { addTestMember, createTestBuilding } from '../support/buildings.ts';
import type { TestContext } from '../support/context.ts';
import { uploadPhoto } from '../support/files.ts';

async function createRequestFixture(context: TestContext) {
  const building = await createTestBuilding(context);
  const { admin, flatId } = building;
  const owner = await addTestMember(building, 'owner');
  const fileId = await uploadPhoto(owner);
  const { id } = await readBody<MaintenanceRequest>(
    owner.post('/requests', { flatId, fileId, title: 'Tap leaks' }),
  );
  const url = `/requests/${id}`;

  function getDetail() {
    return readBody<RequestDetail>(owner.get(url));
  }

  /** Sends the current version unless `changes` has one. */
  async function patchRequest(changes: object) {
    return admin.patch(url, { version: (await getDetail()).version, ...changes });
  }

  return { building, admin, owner, id, url, fileId, getDetail, patchRequest };
}

/** Before each test, the owner of flat 101 raises a request with a photo in a new building. */
export function setUpRequestFixture(context: TestContext) {
  const fixture = {} as Awaited<ReturnType<typeof createRequestFixture>>;
  beforeEach(async () => {
    Object.assign(fixture, await createRequestFixture(context));
  });
  return fixture;
}
