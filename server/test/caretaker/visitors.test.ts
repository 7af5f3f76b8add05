import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { readBody, type ApiClient } from '../../dev/api-client.ts';
import { addSeconds } from '../../src/common/calendar.ts';
import type { Page } from '../../src/common/pagination.ts';
import { memberships } from '../../src/database/schema/members.ts';
import type { Visitor } from '../../src/modules/visitors/schemas.ts';
import { addTestMember, listItems } from '../support/buildings.ts';
import { runJobsOn, setUpTestContext } from '../support/context.ts';
import { listInbox } from '../support/notifications.ts';
import { buildVisitor, createStaffedBuilding, getSnapshot, syncItems } from './support.ts';

const YESTERDAY_EVENING = '2027-01-11T18:30:00+05:30';

const context = setUpTestContext();

async function listVisitorNames(client: ApiClient, url = '/visitors/mine') {
  return (await listItems<Visitor>(client, url)).map(visitor => visitor.name);
}

describe('visitors', () => {
  it('notifies the owner of a flat without tenants, with the time of the visit', async () => {
    const building = await createStaffedBuilding(context);
    const owner = await addTestMember(building, 'owner');

    await syncItems(building, [buildVisitor(building, { capturedAt: YESTERDAY_EVENING })]);

    const [notification] = await listInbox(owner);
    expect(notification?.target).toBe('visitors');
    expect(notification?.body).toMatch(/^101 · Suresh · 11 Jan 2027, 6:30\spm$/);
  });

  it.each([
    ['hi', 'शाम 6:30'],
    ['te', 'సాయంత్రం 6:30'],
  ])('states the time in language %s as %s', async (language, expectedTime) => {
    const building = await createStaffedBuilding(context);
    const owner = await addTestMember(building, 'owner');
    await owner.patch('/me', { language });

    await syncItems(building, [buildVisitor(building, { capturedAt: YESTERDAY_EVENING })]);

    expect((await listInbox(owner))[0]?.body).toContain(expectedTime);
  });

  it("hides a tenant's visitor from the owner and from neighbours", async () => {
    const building = await createStaffedBuilding(context);
    const owner = await addTestMember(building, 'owner');
    const neighbour = await addTestMember(building, 'tenant', building.flatIds[1]);
    const tenant = await addTestMember(building, 'tenant');

    await syncItems(building, [buildVisitor(building)]);

    expect(await listVisitorNames(tenant)).toEqual(['Suresh']);
    expect(await listInbox(tenant)).toHaveLength(1);
    for (const client of [owner, neighbour]) {
      expect([...(await listVisitorNames(client)), ...(await listInbox(client))]).toEqual([]);
    }
  });

  it('shows an owner only the visits before and after a tenancy', async () => {
    const building = await createStaffedBuilding(context);
    const owner = await addTestMember(building, 'owner');
    await syncItems(building, [buildVisitor(building, { name: 'Before' })]);
    const { userId } = (await addTestMember(building, 'tenant')).identity;
    await syncItems(building, [buildVisitor(building, { name: 'During' })]);
    await context.database
      .update(memberships)
      .set({ active: false })
      .where(eq(memberships.userId, userId));

    await syncItems(building, [buildVisitor(building, { name: 'After' })]);

    expect(await listVisitorNames(owner)).toEqual(['After', 'Before']);
  });

  it('assigns a visit that was queued before a tenant joined to the owner', async () => {
    const building = await createStaffedBuilding(context);
    const owner = await addTestMember(building, 'owner');
    const tenant = await addTestMember(building, 'tenant');

    await syncItems(building, [buildVisitor(building, { capturedAt: YESTERDAY_EVENING })]);

    expect(await listVisitorNames(owner)).toEqual(['Suresh']);
    expect(await listVisitorNames(tenant)).toEqual([]);
  });

  it('hides a visit that was queued before a tenant left from the owner', async () => {
    const building = await createStaffedBuilding(context);
    const owner = await addTestMember(building, 'owner');
    const { userId } = (await addTestMember(building, 'tenant')).identity;
    const capturedAt = context.clock.getNow();
    context.clock.setNow(addSeconds(capturedAt, 60));
    await building.admin.delete(`/members/${userId}`);

    await syncItems(building, [
      buildVisitor(building, { name: 'During', capturedAt }),
      buildVisitor(building, { name: 'After' }),
    ]);

    expect(await listVisitorNames(owner)).toEqual(['After']);
    expect(JSON.stringify(await listInbox(owner))).not.toContain('During');
  });

  it("gives a caretaker today's visitors and the names of earlier ones", async () => {
    const building = await createStaffedBuilding(context);

    await syncItems(building, [
      buildVisitor(building, { capturedAt: YESTERDAY_EVENING }),
      buildVisitor(building, { name: null }),
    ]);

    expect(await getSnapshot(building)).toMatchObject({
      visitors: [{ flatLabel: '101', name: null }],
      recentVisitors: [{ name: 'Suresh', purpose: 'guest' }],
    });
  });

  it('pages through visits that have the same time', async () => {
    const building = await createStaffedBuilding(context);
    await syncItems(
      building,
      ['A', 'B', 'C'].map(name => buildVisitor(building, { name })),
    );
    const { nextCursor } = await readBody<Page<Visitor>>(
      building.admin.get('/visitors', { limit: 2 }),
    );

    const secondPage = await readBody(building.admin.get('/visitors', { cursor: nextCursor }));

    expect(secondPage).toMatchObject({ items: [{ name: 'A' }], nextCursor: null });
  });

  it('deletes a visit after 365 days', async () => {
    const building = await createStaffedBuilding(context);
    await syncItems(building, [
      buildVisitor(building, { name: 'Expired', capturedAt: YESTERDAY_EVENING }),
      buildVisitor(building, { name: 'Retained' }),
    ]);

    await runJobsOn(context, '2028-01-12', '09:00');

    expect(await listVisitorNames(building.admin, '/visitors')).toEqual(['Retained']);
  });
});
