import { describe, expect, it } from 'vitest';
import type { ApiClient } from '../../dev/api-client.ts';
import { runBuildingTransaction } from '../../src/database/building-transaction.ts';
import { grantAdminRole } from '../../src/modules/members/admin-role.ts';
import { addTestMember, createTestBuilding, listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { listBuildings } from '../support/members.ts';

const context = setUpTestContext();

function getAdminUrl({ identity }: ApiClient) {
  return `/admins/${identity.userId}`;
}

describe('PUT /admins/:userId', () => {
  it('makes an owner an admin who keeps their flat', async () => {
    const building = await createTestBuilding(context);
    const owner = await addTestMember(building, 'owner');

    await building.admin.put(getAdminUrl(owner), {});

    expect(await listBuildings(owner)).toMatchObject([
      { role: 'admin', flats: [{ label: '101' }] },
    ]);
  });

  it('audits a repeated request once', async () => {
    const building = await createTestBuilding(context);
    const owner = await addTestMember(building, 'owner');

    await building.admin.put(getAdminUrl(owner), {});
    await building.admin.put(getAdminUrl(owner), {});

    expect(await listItems(building.admin, '/audit', { entity: 'membership' })).toMatchObject([
      { action: 'create', after: { userId: owner.identity.userId, role: 'admin' } },
      { action: 'create', after: { userId: building.admin.identity.userId } },
    ]);
  });

  it('refuses a caretaker', async () => {
    const building = await createTestBuilding(context);
    const caretaker = await addTestMember(building, 'caretaker');

    const response = await building.admin.put(getAdminUrl(caretaker), {});

    expect(response.json().code).toBe('member_is_caretaker');
  });

  it('refuses an actor who is not an admin once the building is locked', async () => {
    const building = await createTestBuilding(context);
    const { userId } = (await addTestMember(building, 'resident')).identity;

    const write = runBuildingTransaction(
      context,
      { buildingId: building.id, actorId: userId },
      writeContext => grantAdminRole(writeContext, userId),
    );

    await expect(write).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('DELETE /admins/:userId', () => {
  it('changes an admin without a flat to resident, with an audit entry', async () => {
    const building = await createTestBuilding(context);
    const otherAdmin = await addTestMember(building, 'admin');

    await otherAdmin.delete(getAdminUrl(otherAdmin));

    const [entry] = await listItems(building.admin, '/audit', { entity: 'membership' });
    expect(await listBuildings(otherAdmin)).toMatchObject([{ role: 'resident', flats: [] }]);
    expect(entry).toMatchObject({ before: { role: 'admin' }, after: { role: 'resident' } });
  });

  it('leaves a former admin their flat', async () => {
    const building = await createTestBuilding(context);
    const owner = await addTestMember(building, 'owner');
    await building.admin.put(getAdminUrl(owner), {});

    await building.admin.delete(getAdminUrl(owner));

    expect(await listBuildings(owner)).toMatchObject([
      { role: 'resident', flats: [{ label: '101' }] },
    ]);
  });
});

describe.each([
  ['stepping down', (actor: ApiClient) => actor.delete(getAdminUrl(actor))],
  ['leaving', (actor: ApiClient) => actor.post('/leave')],
  ['revoking a role', (actor: ApiClient, target: ApiClient) => actor.delete(getAdminUrl(target))],
  [
    'removal',
    (actor: ApiClient, target: ApiClient) => actor.delete(`/members/${target.identity.userId}`),
  ],
])('last-admin check on %s', (_name, sendRequest) => {
  it('refuses the only admin', async () => {
    const { admin } = await createTestBuilding(context);

    expect((await sendRequest(admin, admin)).json().code).toBe('last_admin');
  });

  it('lets one of two concurrent admins succeed', async () => {
    const building = await createTestBuilding(context);
    const otherAdmin = await addTestMember(building, 'admin');

    const responses = await Promise.all([
      sendRequest(building.admin, otherAdmin),
      sendRequest(otherAdmin, building.admin),
    ]);

    expect(responses.filter(response => response.statusCode === 204)).toHaveLength(1);
  });
});
