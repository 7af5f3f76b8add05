import { describe, expect, it } from 'vitest';
import { addTestMember, listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { listInbox } from '../support/notifications.ts';
import { createBuildingWithOwner, getResidentHome } from './support.ts';

const context = setUpTestContext();
const upiId = 'lakeview@examplebank';

describe('changing upiId', () => {
  it('publishes it to residents', async () => {
    const { admin, owner } = await createBuildingWithOwner(context);

    await admin.patch('/settings', { upiId });

    expect(await getResidentHome(owner)).toMatchObject({ upiId });
  });

  it('writes one audit entry, also when the request is repeated', async () => {
    const { admin } = await createBuildingWithOwner(context);

    await admin.patch('/settings', { upiId });
    await admin.patch('/settings', { upiId });

    const entries = await listItems<{ action: string }>(admin, '/audit', { entity: 'settings' });
    expect(entries.filter(entry => entry.action === 'update')).toMatchObject([
      { byUser: admin.identity.userId, before: { upiId: null }, after: { upiId } },
    ]);
  });

  it.each([
    ['admin', 1],
    ['tenant', 1],
    ['caretaker', 0],
  ] as const)('sends role %s %i notifications', async (role, expectedCount) => {
    const building = await createBuildingWithOwner(context);
    const member = await addTestMember(building, role);

    await building.admin.patch('/settings', { upiId });

    const notifications = await listInbox(member);
    expect(notifications.filter(({ body }) => body.includes(upiId))).toHaveLength(expectedCount);
  });

  it.each(['lakeview', 'lake view@bank', 'lakeview@bank&am=1'])(
    'returns 400 for %s',
    async invalidId => {
      const { admin } = await createBuildingWithOwner(context);

      expect((await admin.patch('/settings', { upiId: invalidId })).statusCode).toBe(400);
    },
  );
});
