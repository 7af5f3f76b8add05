import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { memberships } from '../../src/database/schema/members.ts';
import { addTestMember, createTestBuilding, DUE_AMOUNT } from '../support/buildings.ts';
import { CURRENT_MONTH, setUpTestContext, TODAY } from '../support/context.ts';
import { recordPayment } from '../support/ledger.ts';
import { listInbox } from '../support/notifications.ts';

const context = setUpTestContext();

async function createOwner() {
  const building = await createTestBuilding(context);
  return { building, owner: await addTestMember(building, 'owner') };
}

describe('payment notifications', () => {
  it("reach the flat's owner with the receipt number", async () => {
    const { building, owner } = await createOwner();

    const { id } = await recordPayment(building);

    expect(await listInbox(owner)).toMatchObject([
      {
        title: 'Payment received',
        body: '₹2,000.00 for 101. Receipt 1.',
        target: 'payment',
        targetId: id,
      },
    ]);
  });

  it('do not reach a neighbour', async () => {
    const { building, owner } = await createOwner();

    await recordPayment(building, { flatId: building.flatIds[1] });

    expect(await listInbox(owner)).toEqual([]);
  });

  it('do not reach the admin who recorded the payment of their own flat', async () => {
    const building = await createTestBuilding(context, {
      flats: [{ number: '1', isOwnFlat: true }],
    });

    await recordPayment(building);

    expect(await listInbox(building.admin)).toEqual([]);
  });

  it("are in the recipient's language", async () => {
    const { building, owner } = await createOwner();
    await owner.patch('/me', { language: 'te' });

    await recordPayment(building);

    expect(await listInbox(owner)).toMatchObject([{ title: 'చెల్లింపు అందింది' }]);
  });

  it('give each flat of a quick collect its own receipt', async () => {
    const building = await createTestBuilding(context);
    const tenant = await addTestMember(building, 'tenant', building.flatIds[2]);
    const items = building.flatIds.map(flatId => ({ flatId, amount: DUE_AMOUNT }));

    await building.admin.post('/payments/bulk', {
      month: CURRENT_MONTH,
      method: 'cash',
      paidOn: TODAY,
      items,
    });

    expect(await listInbox(tenant)).toMatchObject([{ body: '₹2,000.00 for 103. Receipt 3.' }]);
  });

  it('follow an edit and a deletion', async () => {
    const { building, owner } = await createOwner();
    const { id } = await recordPayment(building);

    await building.admin.patch(`/payments/${id}`, { version: 1, amount: 100 });
    await building.admin.delete(`/payments/${id}`, { version: 2, reason: 'Cheque bounced' });

    const titles = (await listInbox(owner)).map(notification => notification.title);
    expect(titles).toEqual(['Payment cancelled', 'Payment corrected', 'Payment received']);
  });
});

describe('inbox', () => {
  it('counts only the notifications that are not marked read', async () => {
    const { building, owner } = await createOwner();
    await Promise.all([1, 2, 3].map(() => recordPayment(building)));
    const { id } = (await listInbox(owner))[1]!;

    await owner.post('/notifications/read', { firstId: id, lastId: id });

    expect((await owner.get('/notifications/unread-count')).json()).toEqual({ unreadCount: 2 });
  });

  it("does not mark another user's notifications read", async () => {
    const { building, owner } = await createOwner();
    await recordPayment(building);

    await building.admin.post('/notifications/read', { firstId: 0, lastId: 1_000_000 });

    expect((await owner.get('/notifications/unread-count')).json()).toEqual({ unreadCount: 1 });
  });

  it('omits a building in which the membership has ended', async () => {
    const { building, owner } = await createOwner();
    await recordPayment(building);

    await context.database
      .update(memberships)
      .set({ active: false })
      .where(eq(memberships.userId, owner.identity.userId));

    expect(await listInbox(owner)).toEqual([]);
  });
});
